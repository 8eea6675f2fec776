import { getReactionKey } from '@waxwing/client/chat/messageStore';
import { countReactions } from '@waxwing/core/chat/message';

import type { EditContext } from './editContext';
import { BOOLEAN_VALUES, mapMember, mapOwnRecords, mapRecords, type FieldKind } from './fieldKind';

function defineMessageKind(getConversationId: (context: EditContext) => string): FieldKind {
  return {
    getFields: mapOwnRecords(
      ({ chat }) => chat.messages,
      ({ conversationId, content }, context) =>
        conversationId === getConversationId(context) && content && !content.isDeleted ? content.text : null,
    ),
    create: (context, text) => context.device.session.chat.sendMessage(getConversationId(context), { text }),
    update: ({ device }, id, text) => device.session.chat.editMessage(id, text),
    remove: ({ device }, id) => device.session.chat.deleteMessage(id),
  };
}

function getFirstMessageId({ device, conversationId }: EditContext): string {
  return device.session.chat.messagesByConversation.getGroup(conversationId)[0]?.id ?? '';
}

function getOwnReaction(context: EditContext): string {
  const { session, account } = context.device;
  const reactionKey = getReactionKey(context.conversationId, getFirstMessageId(context));
  const counts = countReactions(session.chat.reactionsByMessage.getGroup(reactionKey));
  return counts.find(({ senderIds }) => senderIds.includes(account.memberId))?.emoji ?? '';
}

export const chatFieldKinds = {
  directMessage: defineMessageKind(({ conversationId }) => conversationId),
  groupMessage: defineMessageKind(({ groupId }) => groupId),

  reaction: {
    getFields: mapMember(getOwnReaction),
    update: (context, _id, emoji) =>
      context.device.session.chat.setReaction(getFirstMessageId(context), emoji),
  },

  mute: {
    values: BOOLEAN_VALUES,
    getFields: mapMember(({ device, conversationId }) =>
      String(device.session.chat.getState(conversationId).isMuted),
    ),
    update: ({ device, conversationId }, _id, value) =>
      device.session.chat.setMuted(conversationId, value === 'true'),
  },

  readMarker: {
    values: ['true'],
    getFields: ({ device: { session }, conversationId }) =>
      session.chat.incomingByConversation.getGroup(conversationId).map(({ id, sentAt }) => ({
        id,
        value: String((sentAt ?? 0) <= session.chat.getState(conversationId).readUntil),
        updatedAt: sentAt ?? 0,
      })),
    update: ({ device, conversationId }) => device.session.chat.markRead(conversationId),
  },

  groupTitle: {
    getFields: mapRecords(
      ({ chat }) => chat.membership.conversations,
      ({ kind, title }) => (kind === 'group' ? title : null),
    ),
    create: ({ device, peer }, title) =>
      device.session.chat.createGroup({ title, memberIds: [peer.memberId] }),
    update: ({ device }, id, title) => device.session.chat.renameGroup(id, title),
  },

  groupMember: {
    values: BOOLEAN_VALUES,
    getFields: mapRecords(
      ({ chat }) => chat.membership.conversations,
      ({ id, memberIds }, { groupId, absentMemberId }) =>
        id === groupId ? String(memberIds.includes(absentMemberId)) : null,
    ),
    update: ({ device: { session }, absentMemberId }, id, value) =>
      value === 'true'
        ? session.chat.addMembers(id, [absentMemberId])
        : session.chat.removeMembers(id, [absentMemberId]),
  },
} satisfies Record<string, FieldKind>;
