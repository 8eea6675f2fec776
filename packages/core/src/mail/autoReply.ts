import { z } from 'zod';
import { recordSchema } from '../sync/document';

const MAX_AUTO_REPLY_LENGTH = 2000;

const autoReplyShape = {
  isEnabled: z.boolean(),
  text: z.string().trim().max(MAX_AUTO_REPLY_LENGTH, 'Use at most 2,000 characters'),
  startAt: z.number(),
  /** The last millisecond in which it replies. Null means until it is turned off. */
  endAt: z.number().nullable(),
};

export const autoReplyFormSchema = z
  .object(autoReplyShape)
  .refine(({ isEnabled, text }) => !isEnabled || text !== '', { path: ['text'], message: 'Write a message' })
  .refine(({ isEnabled, startAt, endAt }) => !isEnabled || endAt === null || endAt >= startAt, {
    path: ['endAt'],
    message: 'The last day cannot be before the first day',
  });

/** `mailAutoReplies/{memberId}`. The server reads its text, so it is not encrypted. */
export const autoReplySchema = recordSchema.extend(autoReplyShape);

export type AutoReplyForm = z.infer<typeof autoReplyFormSchema>;
export type AutoReply = z.infer<typeof autoReplySchema>;
export type AutoReplyState = 'off' | 'scheduled' | 'active';

export function getAutoReplyState(autoReply: AutoReplyForm | null | undefined, now: number): AutoReplyState {
  if (!autoReply?.isEnabled || (autoReply.endAt !== null && autoReply.endAt < now)) return 'off';
  return autoReply.startAt > now ? 'scheduled' : 'active';
}
