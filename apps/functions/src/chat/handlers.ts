import type { chatOperations } from '@waxwing/core/chat/operations';
import type { OperationHandlers } from '../feature';
import { createPushService } from '../push/pushService';

export const chatHandlers: OperationHandlers<typeof chatOperations> = {
  async registerPushToken({ services, caller }, { token }) {
    await createPushService(services).register(caller.deviceId, token);
    return {};
  },
};
