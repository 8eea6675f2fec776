import { deviceSchema } from '@waxwing/core/workspace/schema';
import type { PushPayload, ServerServices } from '../services/serverServices';

export interface PushService {
  register(deviceId: string, token: string): Promise<void>;
  /** Notifies the member's verified devices. A push is only a hint, so a failure is logged, not thrown. */
  send(memberId: string, payload: PushPayload): Promise<void>;
}

export function createPushService({ firestore, pushGateway, logger }: ServerServices): PushService {
  const devices = firestore.collection('devices');

  /** A phone keeps its token across sign-ins, and must stop receiving the previous member's pushes. */
  function assignToken(token: string, deviceId: string | null): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
      const holders = await transaction.get(devices.where('pushToken', '==', token));
      for (const { id, ref } of holders.docs) {
        if (id !== deviceId) transaction.update(ref, { pushToken: null });
      }
      if (deviceId !== null) transaction.update(devices.doc(deviceId), { pushToken: token });
    });
  }

  async function sendToDevices(memberId: string, payload: PushPayload): Promise<void> {
    const result = await devices.where('memberId', '==', memberId).where('status', '==', 'verified').get();
    const targets = result.docs
      .map((snapshot) => deviceSchema.parse(snapshot.data()))
      .flatMap(({ pushToken, platform }) => (pushToken === null ? [] : [{ token: pushToken, platform }]));
    if (targets.length === 0) return;
    const { rejectedTokens } = await pushGateway.sendPush(targets, payload);
    await Promise.all(rejectedTokens.map((token) => assignToken(token, null)));
  }

  return {
    register: (deviceId, token) => assignToken(token, deviceId),
    send: (memberId, payload) =>
      sendToDevices(memberId, payload).catch((error: unknown) =>
        logger.logError(`Sending a push to memberId ${memberId} failed`, error),
      ),
  };
}
