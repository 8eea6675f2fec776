import { z } from 'zod';
import { attachmentSchema } from '../blobs/schema';
import { idSchema } from '../ids';
import { limits } from '../limits';
import { recordSchema } from '../sync/document';
import type { GroupEventContent } from './group';

/** `conversations/{conversationId}`. Written only by the server. */
export const conversationSchema = recordSchema.extend({
  kind: z.enum(['direct', 'group']),
  title: z.string(),
  memberIds: z.array(z.string()),
  eventCount: z.number(),
});

/** What the server can read of a message, a reaction or a group event, besides `sentAt`. */
export const envelopeHeaderSchema = recordSchema.extend({
  conversationId: z.string(),
  senderId: z.string(),
  clientId: z.string(),
});

export const MAX_ATTACHMENT_COUNT = 10;

const chatAttachmentSchema = attachmentSchema.extend({
  /** Width over height of a photo, so that its bubble has its size before the download. Null for a file. */
  aspectRatio: z.number().positive().nullable(),
});

export const messageContentSchema = z.object({
  text: z.string().max(limits.chatMessageLength),
  attachments: z.array(chatAttachmentSchema).max(MAX_ATTACHMENT_COUNT),
  replyToId: idSchema.nullable(),
  /** The sender's time. It orders a message only until the server has set `sentAt`. */
  composedAt: z.number(),
  /** The time of the latest edit or of the deletion. */
  editedAt: z.number().nullable(),
  isDeleted: z.boolean(),
});

export const reactionContentSchema = z.object({
  messageId: idSchema,
  /** Null withdraws the sender's earlier reaction. */
  emoji: z.string().min(1).max(16).nullable(),
  composedAt: z.number(),
});

/** `chatReceipts/{messageId}`. Written only by the server, and read only by the message's sender. */
export const chatReceiptSchema = recordSchema.extend({
  deliveredTo: z.array(z.string()),
  readBy: z.array(z.string()).default([]),
});

/** `chatStates/{memberId}_{conversationId}`. Written only by the server, so its markers never move back. */
export const chatStateSchema = recordSchema.extend({
  conversationId: z.string(),
  deliveredUntil: z.number(),
  readUntil: z.number(),
  isMuted: z.boolean(),
});

/** A decrypted document of `chatMessages`, `chatReactions` or `chatGroupEvents`. */
export interface Envelope<Content> extends z.infer<typeof envelopeHeaderSchema> {
  /** The server's time; null until the device has received the stored document. */
  sentAt: number | null;
  /** Null when the document failed authentication or holds no key for this member. */
  content: Content | null;
  authorKeyId: string | null;
}

export type Conversation = z.infer<typeof conversationSchema>;
export type ChatAttachment = z.infer<typeof chatAttachmentSchema>;
export type MessageContent = z.infer<typeof messageContentSchema>;
export type ReactionContent = z.infer<typeof reactionContentSchema>;
export type ChatMessage = Envelope<MessageContent>;
export type ChatReaction = Envelope<ReactionContent>;
export type GroupEvent = Envelope<GroupEventContent>;
export type ChatReceipt = z.infer<typeof chatReceiptSchema>;
export type ChatState = z.infer<typeof chatStateSchema>;
export type ChatStateFields = Omit<ChatState, keyof typeof recordSchema.shape>;

export function createChatStateFields(conversationId: string): ChatStateFields {
  return { conversationId, deliveredUntil: 0, readUntil: 0, isMuted: false };
}
