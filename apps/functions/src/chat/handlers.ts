import type { chatOperations } from '@waxwing/core/chat/operations';
import type { OperationHandlers } from '../feature';
import { createPushService } from '../push/pushService';
import { changeGroup, createDirectConversation } from './conversations';
import { acknowledgeMessages, setConversationMuted } from './memberState';

export const chatHandlers: OperationHandlers<typeof chatOperations> = {
  registerPushToken: ({ services, caller }, { token }) =>
    createPushService(services).register(caller.deviceId, token),
  createDirectConversation: (context, { memberId }) => createDirectConversation(context, memberId),
  changeGroup,
  acknowledgeChatMessages: acknowledgeMessages,
  setConversationMuted,
};
