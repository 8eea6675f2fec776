import { AppError } from '../errors';
import { limits } from '../limits';
import {
  MAX_ATTACHMENT_COUNT,
  type ChatMessage,
  type ChatReaction,
  type ChatReceipt,
  type MessageContent,
} from './schema';

export type MessageStatus = 'sending' | 'sent' | 'delivered' | 'read';

export interface ReactionCount {
  emoji: string;
  senderIds: string[];
}

export function isBlankMessage({ text, attachments }: Pick<MessageContent, 'text' | 'attachments'>): boolean {
  return text.trim() === '' && attachments.length === 0;
}

export function assertAttachmentsFit(sizesInBytes: readonly number[]): void {
  const byteCount = sizesInBytes.reduce((sum, sizeBytes) => sum + sizeBytes, 0);
  if (sizesInBytes.length > MAX_ATTACHMENT_COUNT || byteCount > limits.attachmentBytesPerMessage) {
    throw new AppError(
      'chat-attachments-too-large',
      `${sizesInBytes.length} attachments with byteCount ${byteCount} exceed the limit`,
    );
  }
}

export function assertSendable(content: Pick<MessageContent, 'text' | 'attachments'>): void {
  if (isBlankMessage(content)) throw new AppError('invalid-input', 'A message needs text or an attachment');
  if (content.text.length > limits.chatMessageLength) {
    throw new AppError(
      'chat-message-too-long',
      `text length ${content.text.length} exceeds chatMessageLength`,
    );
  }
  assertAttachmentsFit(content.attachments.map(({ blob }) => blob.sizeBytes));
}

export function getMessageTime({ sentAt, content, updatedAt }: ChatMessage): number {
  return sentAt ?? content?.composedAt ?? updatedAt;
}

/** By the server's time. Messages that it has not stored yet come last, in the order they were written. */
export function compareMessages(first: ChatMessage, second: ChatMessage): number {
  const pendingOrder = Number(first.sentAt === null) - Number(second.sentAt === null);
  return pendingOrder || getMessageTime(first) - getMessageTime(second);
}

/** Returns the index of the first of the sorted `messages` that was sent after `time`. */
export function findFirstIndexAfter(messages: readonly ChatMessage[], time: number): number {
  let low = 0;
  let high = messages.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((messages[middle]?.sentAt ?? Infinity) <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** In a group the first recipient to reach a status sets it. */
export function getMessageStatus(isStored: boolean, receipt: ChatReceipt | undefined): MessageStatus {
  if (receipt?.readBy.length) return 'read';
  if (receipt?.deliveredTo.length) return 'delivered';
  return isStored ? 'sent' : 'sending';
}

/** Counts each sender's latest reaction. `reactions` are in the order they were written. */
export function countReactions(reactions: readonly ChatReaction[]): ReactionCount[] {
  const emojiBySender = new Map(reactions.map(({ senderId, content }) => [senderId, content?.emoji]));
  const sendersByEmoji = new Map<string, string[]>();
  for (const [senderId, emoji] of emojiBySender) {
    if (emoji) sendersByEmoji.set(emoji, [...(sendersByEmoji.get(emoji) ?? []), senderId]);
  }
  return [...sendersByEmoji].map(([emoji, senderIds]) => ({ emoji, senderIds }));
}
