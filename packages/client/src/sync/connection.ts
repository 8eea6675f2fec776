import { hasErrorCode } from '@waxwing/core/errors';
import { SECOND_MS } from '@waxwing/core/limits';
import { isInFuture } from '@waxwing/core/sync/mergeFields';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/api';
import { getBackoffMs } from '../async';
import type { ClientServices } from '../services';
import type { EncryptedStorage } from '../storage/encryptedStorage';

const CLOCK_OFFSET_KEY = 'clockOffsetMs';
const MAX_BACKOFF_MS = 30 * SECOND_MS;

export interface ConnectionState {
  /** `online` means that the server answered, not only that the device has a network. */
  status: 'connecting' | 'online' | 'offline';
}

export interface Connection {
  store: StoreApi<ConnectionState>;
  isOnline(): boolean;
  /** The device clock, corrected by the offset measured at the last connection. */
  getServerTime(): number;
  /** What the server's own clock read at the last connection. No change of the device clock affects it. */
  getConnectedAt(): number;
  /** As `getServerTime`, but later than `previousEditTime` and than every earlier result. */
  getEditTime(previousEditTime?: number): number;
  /** Checks the server now and measures the clock offset again. Never rejects. */
  connect(): Promise<void>;
  start(): Promise<void>;
  stop(): void;
}

export function createConnection(services: ClientServices, api: Api, storage: EncryptedStorage): Connection {
  const { clock, firestore, logger, network } = services;
  const store = createStore<ConnectionState>(() => ({ status: 'connecting' }));
  let clockOffsetMs = 0;
  let connectedAt = 0;
  let lastEditTime = 0;
  let hasNetwork = false;
  let isFirestoreDisabled = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromNetwork: (() => void) | undefined;

  const getServerTime = (): number => clock.now() + clockOffsetMs;

  function setStatus(status: ConnectionState['status']): void {
    if (store.getState().status !== status) store.setState({ status });
  }

  function reportUnreachable(): void {
    setStatus('offline');
    clearTimeout(retryTimer);
    if (hasNetwork)
      retryTimer = setTimeout(() => void connect(), getBackoffMs(++failureCount, MAX_BACKOFF_MS));
  }

  async function measureClockOffset(): Promise<void> {
    const requestedAt = clock.now();
    const { serverTime } = await api.callOperation('getServerTime', {});
    connectedAt = serverTime;
    if (isInFuture(lastEditTime, serverTime)) lastEditTime = 0;
    // The server read its clock at some moment of the round trip, so an offset within it is noise.
    const minOffsetMs = serverTime - clock.now();
    const maxOffsetMs = serverTime - requestedAt;
    if (clockOffsetMs >= minOffsetMs && clockOffsetMs <= maxOffsetMs) return;
    clockOffsetMs = minOffsetMs;
    storage
      .write(CLOCK_OFFSET_KEY, clockOffsetMs)
      .catch((error: unknown) => logger.logError('Saving the clock offset failed', error));
  }

  function disableFirestore(): void {
    isFirestoreDisabled = true;
    disableNetwork(firestore).catch((error: unknown) =>
      logger.logError('Disabling the network failed', error),
    );
  }

  // On an enabled instance, enableNetwork opens a second Listen stream, and no listener receives changes.
  async function enableFirestore(): Promise<void> {
    if (!isFirestoreDisabled) return;
    isFirestoreDisabled = false;
    await enableNetwork(firestore);
  }

  async function connect(): Promise<void> {
    if (!hasNetwork) return;
    clearTimeout(retryTimer);
    // Enabling the network again resets Firestore's own backoff, which reaches a minute.
    if (store.getState().status === 'offline') disableFirestore();
    try {
      await enableFirestore();
      await measureClockOffset();
      failureCount = 0;
      if (hasNetwork) setStatus('online');
    } catch (error) {
      if (!hasErrorCode(error, 'offline', 'unauthenticated', 'no-access'))
        logger.logError('Connecting failed', error);
      reportUnreachable();
    }
  }

  function handleNetworkChange(isConnected: boolean): void {
    hasNetwork = isConnected;
    failureCount = 0;
    if (isConnected) return void connect();
    reportUnreachable();
    disableFirestore();
  }

  return {
    store,
    isOnline: () => store.getState().status === 'online',
    getServerTime,
    getConnectedAt: () => connectedAt,
    getEditTime: (previousEditTime = 0) =>
      (lastEditTime = Math.max(getServerTime(), lastEditTime + 1, previousEditTime + 1)),
    connect,
    async start() {
      clockOffsetMs = (await storage.read<number>(CLOCK_OFFSET_KEY)) ?? 0;
      unsubscribeFromNetwork = network.subscribe(handleNetworkChange);
    },
    stop() {
      unsubscribeFromNetwork?.();
      hasNetwork = false;
      reportUnreachable();
      // Sign-in uses the same Firestore instance after this session.
      enableFirestore().catch((error: unknown) => logger.logError('Enabling the network failed', error));
    },
  };
}
