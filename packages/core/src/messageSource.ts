import { z } from 'zod';
import { idSchema } from './ids';

/** The mail or chat message that a task or an event was created from. */
export const messageSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('mail'), threadId: idSchema, messageId: idSchema }),
  z.object({ kind: z.literal('chat'), conversationId: idSchema, messageId: idSchema }),
]);

export type MessageSource = z.infer<typeof messageSourceSchema>;
