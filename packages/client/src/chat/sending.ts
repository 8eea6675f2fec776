import { getAuthoredId, getDirectMemberIds, getPeerId } from '@waxwing/core/chat/conversationId';
import { assertSendable } from '@waxwing/core/chat/message';
import type { Envelope, MessageContent } from '@waxwing/core/chat/schema';
import { AppError, type ErrorCode } from '@waxwing/core/errors';
import { z } from 'zod';
import type { Collection } from '../sync/collection';
import { getRecordKey, type Change, type Mutation } from '../sync/mutation';
import type { ChatContext } from './chatContext';
import type { Membership } from './membership';
import { getReactionKey, type MessageStore } from './messageStore';

type OutgoingMessage = Partial<Pick<MessageContent, 'text' | 'attachments' | 'replyToId'>>;

/** Each write resolves once it is durable on the device, and replays in order. */
export interface Sending {
  /** Resolves with the message id. The first message of a direct chat creates the conversation. */
  sendMessage(conversationId: string, message: OutgoingMessage): Promise<string>;
  editMessage(messageId: string, text: string): Promise<void>;
  /** Withdraws an unsent message, and replaces the content of a sent one for every member. */
  deleteMessage(messageId: string): Promise<void>;
  /** A null `emoji` withdraws the member's reaction. */
  setReaction(messageId: string, emoji: string | null): Promise<void>;
  /** Why a message's queued write is refused. It changes with `sync.replayer.store`. */
  getSendError(messageId: string): ErrorCode | null;
  retrySend(messageId: string): void;
}

/** Other refusals usually end at the first retry, so they are not shown until then. */
const LASTING_ERROR_CODES: ErrorCode[] = [
  'key-changed',
  'not-in-conversation',
  'recipient-removed',
  'storage-full',
];

export function createSending(
  context: ChatContext,
  { conversations }: Membership,
  { messages, reactions, reactionsByMessage }: MessageStore,
): Sending {
  const { api, sync, services, connection, keyring, blobs } = context;
  const { memberId: ownId } = context.identity;

  const enqueueDirectConversation = sync.defineAction(
    'createDirectConversation',
    z.object({ memberId: z.string() }),
    (input) => api.callOperation('createDirectConversation', input),
  );

  async function ensureConversation(conversationId: string): Promise<void> {
    await conversations.waitUntilLoaded();
    if (conversations.get(conversationId)?.memberIds.includes(ownId)) return;
    const memberIds = getDirectMemberIds(conversationId);
    if (!memberIds?.includes(ownId)) {
      throw new AppError('not-in-conversation', `This member is not in conversationId ${conversationId}`);
    }
    const change = conversations.buildCreate(
      { kind: 'direct', title: '', memberIds, eventCount: 0 },
      { id: conversationId },
    );
    await enqueueDirectConversation(
      { memberId: getPeerId(conversationId, ownId) ?? ownId },
      { description: 'New chat', changes: [change] },
    );
  }

  function buildEnvelope<Content>(
    collection: Collection<Envelope<Content>>,
    conversationId: string,
    content: Content,
  ): Change {
    const clientId = services.crypto.createId();
    return collection.buildCreate(
      { conversationId, senderId: ownId, clientId, sentAt: null, content, authorKeyId: keyring.ownKey.keyId },
      { id: getAuthoredId(ownId, clientId), readerIds: conversations.get(conversationId)?.memberIds },
    );
  }

  function requireOwnContent(messageId: string): MessageContent {
    const message = messages.get(messageId);
    if (!message?.content || message.content.isDeleted)
      throw new AppError('not-found', `messageId ${messageId} has no content`);
    if (message.senderId !== ownId)
      throw new AppError('no-access', `messageId ${messageId} has another sender`);
    return message.content;
  }

  function buildReplacement(messageId: string, fields: Partial<MessageContent>): Change {
    const content = requireOwnContent(messageId);
    const editedAt = Math.max(connection.getEditTime(), (content.editedAt ?? 0) + 1);
    return messages.buildUpdate(messageId, { content: { ...content, ...fields, editedAt } });
  }

  function findMutations(messageId: string): Mutation[] {
    if (!messages.hasPendingChanges(messageId)) return [];
    return sync.queue.store
      .getState()
      .mutations.filter(({ changes }) => changes.some(({ id }) => id === messageId));
  }

  return {
    async sendMessage(conversationId, { text = '', attachments = [], replyToId = null }) {
      const content: MessageContent = {
        text: text.trim(),
        attachments,
        replyToId,
        composedAt: connection.getEditTime(),
        editedAt: null,
        isDeleted: false,
      };
      assertSendable(content);
      await ensureConversation(conversationId);
      const change = buildEnvelope(messages, conversationId, content);
      await sync.commit([change]);
      return change.id;
    },

    async editMessage(messageId, untrimmedText) {
      const content = requireOwnContent(messageId);
      const text = untrimmedText.trim();
      assertSendable({ ...content, text });
      if (text !== content.text) await sync.commit([buildReplacement(messageId, { text })]);
    },

    async deleteMessage(messageId) {
      const { attachments } = requireOwnContent(messageId);
      const deletion = buildReplacement(messageId, {
        text: '',
        attachments: [],
        replyToId: null,
        isDeleted: true,
      });
      const send = findMutations(messageId).find(({ changes }) => changes[0]?.kind === 'put');
      if (send) await sync.queue.discard(send.id);
      // A discarded send may have reached the server without a response. If it did not, this changes nothing.
      await sync.commit([deletion]);
      // Only now, so that a deletion that cannot be stored does not cost the edits before it.
      for (const { id } of findMutations(messageId).slice(0, -1)) await sync.queue.discard(id);
      if (attachments.length > 0) await blobs.releaseBlobs(getRecordKey('chatMessages', messageId));
      for (const { blob } of attachments) await blobs.cancelUpload(blob.blobId);
    },

    async setReaction(messageId, emoji) {
      const message = messages.get(messageId);
      if (!message) throw new AppError('not-found', `messageId ${messageId} is not on this device`);
      await reactions.waitUntilLoaded();
      const previous = reactionsByMessage
        .getGroup(getReactionKey(message.conversationId, messageId))
        .filter(({ senderId }) => senderId === ownId)
        .at(-1);
      // The highest `composedAt` counts, and the previous one may come from a device whose clock is ahead.
      const composedAt = Math.max(connection.getEditTime(), (previous?.content?.composedAt ?? 0) + 1);
      const content = { messageId, emoji, composedAt };
      await sync.commit([buildEnvelope(reactions, message.conversationId, content)]);
    },

    retrySend(messageId) {
      for (const { blob } of messages.get(messageId)?.content?.attachments ?? []) {
        if (blobs.uploads.get(blob.blobId)?.status === 'failed') blobs.retryUpload(blob.blobId);
      }
      sync.replayer.retry();
    },

    getSendError(messageId) {
      const { failures } = sync.replayer.store.getState();
      const failure = findMutations(messageId).flatMap(({ id }) => failures[id] ?? [])[0];
      if (!failure || failure.code === 'upload-pending') return null;
      return failure.failureCount > 1 || LASTING_ERROR_CODES.includes(failure.code) ? failure.code : null;
    },
  };
}
