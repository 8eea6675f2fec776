import type { chatOperations } from '@waxwing/core/chat/operations';
import type { OperationHandlers } from '../feature';
import { createPushService } from '../push/pushService';
import { changeGroup, createDirectConversation } from './conversations';
import { acknowledgeMessages, setConversationMuted } from './memberState';

export const chatHandlers: OperationHandlers<typeof chatOperations> = {
  async registerPushToken({ services, caller }, { token }) {
    await createPushService(services).register(caller.deviceId, token);
    return {};
  },
  async createDirectConversation(context, { memberId }) {
    await createDirectConversation(context, memberId);
    return {};
  },
  async changeGroup(context, input) {
    await changeGroup(context, input);
    return {};
  },
  async acknowledgeChatMessages(context, acknowledgement) {
    await acknowledgeMessages(context, acknowledgement);
    return {};
  },
  async setConversationMuted(context, input) {
    await setConversationMuted(context, input);
    return {};
  },
};
