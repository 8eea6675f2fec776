import { removeDuplicates } from '@waxwing/core/arrays';
import { compareMessages } from '@waxwing/core/chat/message';
import {
  chatReceiptSchema,
  messageContentSchema,
  reactionContentSchema,
  type ChatMessage,
  type ChatReaction,
  type ChatReceipt,
  type Envelope,
  type MessageContent,
} from '@waxwing/core/chat/schema';
import type { FieldTimes } from '@waxwing/core/sync/document';
import { serverTimestamp } from 'firebase/firestore';
import type { Collection } from '../sync/collection';
import type { RecordWrite } from '../sync/collectionDefinition';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import { getRecordKey, type Change } from '../sync/mutation';
import type { ChatContext } from './chatContext';
import { mergeEnvelope, openEnvelope, sealEnvelope, type EnvelopeKind } from './envelope';
import type { Membership } from './membership';

export interface MessageStore {
  /** Each record holds the message's current content: an edit or a deletion replaces it. */
  messages: Collection<ChatMessage>;
  reactions: Collection<ChatReaction>;
  /** By message id, for the member's own messages. */
  receipts: Collection<ChatReceipt>;
  /** Other members' messages that are not deleted, oldest first. */
  incomingByConversation: GroupIndex<ChatMessage>;
  /** Oldest first. */
  messagesByConversation: GroupIndex<ChatMessage>;
  /** By `getReactionKey`, oldest first. */
  reactionsByMessage: GroupIndex<ChatReaction>;
}

/** Includes the conversation, so that a reaction cannot reach a message of another one. */
export function getReactionKey(conversationId: string, messageId: string): string {
  return `${conversationId}/${messageId}`;
}

function isLaterEdit(received: MessageContent, confirmed: MessageContent): boolean {
  return (received.editedAt ?? 0) > (confirmed.editedAt ?? 0);
}

/** A deletion is final, also against a later edit from another device. */
function resolveEdit(change: Change, current: ChatMessage, currentTimes: FieldTimes): Change[] {
  const editTime = change.fieldTimes.content;
  if (editTime === undefined || current.content?.isDeleted) return [];
  const content = messageContentSchema.parse(change.fields.content);
  // Readers order the versions by `editedAt`, so the version that the server keeps must have the highest.
  const editedAt = Math.max(content.editedAt ?? 0, (current.content?.editedAt ?? 0) + 1);
  const winningTime = Math.max(editTime, (currentTimes.content ?? 0) + 1);
  return [
    {
      ...change,
      fields: { content: { ...content, editedAt } },
      fieldTimes: { content: content.isDeleted ? winningTime : editTime },
    },
  ];
}

/** Keeps a conversation's sends in order, and behind the changes to its members. */
function getDependencyKeys({ conversationId }: Envelope<unknown>): string[] {
  return [getRecordKey('conversations', conversationId)];
}

export function createMessageStore(context: ChatContext, membership: Membership): MessageStore {
  const { sync, identity, blobs } = context;

  async function encodeEnvelope(
    kind: EnvelopeKind,
    { record, stored }: RecordWrite<Envelope<unknown>>,
  ): Promise<Record<string, unknown>> {
    const { conversationId, senderId, clientId } = record;
    const recipientIds = await membership.loadRecipientIds(conversationId);
    // An edit reaches neither members who joined after the message nor those who have left.
    if (stored)
      return sealEnvelope(
        context,
        kind,
        record,
        recipientIds.filter((id) => stored.readerIds.includes(id)),
      );
    const sealed = await sealEnvelope(context, kind, record, recipientIds);
    return { conversationId, senderId, clientId, sentAt: serverTimestamp(), ...sealed };
  }

  /** The rules refuse the readers that a send was queued with once the members have changed. */
  function addressToCurrentMembers(change: Change): Change {
    const conversation = membership.conversations.getConfirmed(String(change.fields.conversationId));
    return { ...change, readerIds: conversation?.memberIds ?? change.readerIds };
  }

  const messages: Collection<ChatMessage> = sync.addCollection<ChatMessage>({
    name: 'chatMessages',
    repeatedFields: ['conversationId', 'senderId', 'authorKeyId'],
    describe: () => 'Chat message',
    getDependencyKeys,
    async decode(document) {
      const received = await openEnvelope(context, 'chatMessage', document, messageContentSchema);
      return mergeEnvelope(messages.getConfirmed(document.id), received, isLaterEdit);
    },
    async encode(write) {
      const attachments = write.stored ? [] : (write.record.content?.attachments ?? []);
      await blobs.holdBlobs(
        getRecordKey('chatMessages', write.record.id),
        attachments.map(({ blob }) => blob),
      );
      return encodeEnvelope('chatMessage', write);
    },
    resolveChange(change, current, currentTimes) {
      if (current === null) return [addressToCurrentMembers(change)];
      return resolveEdit(change, current, currentTimes);
    },
  });

  const reactions: Collection<ChatReaction> = sync.addCollection<ChatReaction>({
    name: 'chatReactions',
    describe: () => 'Chat reaction',
    getDependencyKeys,
    async decode(document) {
      const received = await openEnvelope(context, 'chatReaction', document, reactionContentSchema);
      return mergeEnvelope(reactions.getConfirmed(document.id), received);
    },
    encode: (write) => encodeEnvelope('chatReaction', write),
    resolveChange: (change) => [addressToCurrentMembers(change)],
  });

  const receipts: Collection<ChatReceipt> = sync.addCollection<ChatReceipt>({
    name: 'chatReceipts',
    // Joining with the confirmed receipt means that the status never moves backwards.
    decode(document) {
      const received = chatReceiptSchema.parse(document);
      const confirmed = receipts.getConfirmed(document.id);
      return {
        ...received,
        deliveredTo: removeDuplicates([...(confirmed?.deliveredTo ?? []), ...received.deliveredTo]),
        readBy: removeDuplicates([...(confirmed?.readBy ?? []), ...received.readBy]),
      };
    },
  });

  return {
    messages,
    reactions,
    receipts,
    incomingByConversation: createGroupIndex(messages, {
      getKeys: ({ conversationId, senderId, content }) =>
        senderId === identity.memberId || content?.isDeleted ? [] : [conversationId],
      compare: compareMessages,
    }),
    messagesByConversation: createGroupIndex(messages, {
      getKeys: ({ conversationId }) => [conversationId],
      compare: compareMessages,
    }),
    reactionsByMessage: createGroupIndex(reactions, {
      getKeys: ({ conversationId, content }) =>
        content ? [getReactionKey(conversationId, content.messageId)] : [],
      compare: (first, second) => (first.content?.composedAt ?? 0) - (second.content?.composedAt ?? 0),
    }),
  };
}
