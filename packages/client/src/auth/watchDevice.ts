import { hasErrorCode } from '@waxwing/core/errors';
import { onAuthStateChanged } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import type { Api } from '../api/api';
import { getBackoffMs } from '../async';
import type { ClientServices } from '../services';

interface DeviceListeners {
  onRevoked(): void;
  onSessionLost(): void;
}

/** Follows a signed-in device. Only the status `revoked` counts: a denied read erases nothing. */
export function watchDevice(
  { auth, firestore, logger }: ClientServices,
  deviceId: string,
  { onRevoked, onSessionLost }: DeviceListeners,
): () => void {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let stopListening = listenToDocument();

  function listenToDocument(): () => void {
    return onSnapshot(
      doc(firestore, 'devices', deviceId),
      (snapshot) => {
        if (snapshot.get('status') === 'revoked') onRevoked();
      },
      (error) => {
        if (auth.currentUser) logger.logError(`Listening to deviceId ${deviceId} failed`, error);
        retryTimer = setTimeout(() => (stopListening = listenToDocument()), getBackoffMs(++failureCount));
      },
    );
  }

  const stopObservingAuth = onAuthStateChanged(auth, (user) => {
    if (user === null) onSessionLost();
  });

  return () => {
    clearTimeout(retryTimer);
    stopListening();
    stopObservingAuth();
  };
}

/** Removing a member also ends their Firebase session, after which the device has to ask instead. */
export function watchSignedOutDevice(
  { network, logger }: ClientServices,
  api: Api,
  deviceId: string,
  onRevoked: () => void,
): () => void {
  async function checkDevice(): Promise<void> {
    try {
      if ((await api.callOperation('checkDeviceRevoked', { deviceId })).isRevoked) onRevoked();
    } catch (error) {
      if (!hasErrorCode(error, 'offline')) logger.logError(`Checking deviceId ${deviceId} failed`, error);
    }
  }

  return network.subscribe((isConnected) => {
    if (isConnected) void checkDevice();
  });
}
