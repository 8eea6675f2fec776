import type { syncOperations } from '@waxwing/core/sync/operations';
import type { OperationHandlers } from '../feature';

export const syncHandlers: OperationHandlers<typeof syncOperations> = {
  async getServerTime({ services, caller }) {
    const serverTime = services.clock.now();
    await services.firestore.doc(`devices/${caller.deviceId}`).update({ lastSeenAt: serverTime });
    return { serverTime };
  },
};
