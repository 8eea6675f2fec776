import { z } from 'zod';
import { idSchema } from '../ids';
import type { OperationContracts } from '../operationContract';
import { metadataQuerySchema } from './query';

/** The last message that was read, in the order newest first. */
const mailCursorSchema = z.object({ receivedAt: z.number(), messageId: idSchema });

export type MailCursor = z.infer<typeof mailCursorSchema>;

export const searchOperations = {
  searchMail: {
    access: 'member',
    input: z.object({ query: metadataQuerySchema, cursor: mailCursorSchema.nullable() }),
    /** `nextCursor` is null once the oldest message was read. */
    output: z.object({ messageIds: z.array(z.string()), nextCursor: mailCursorSchema.nullable() }),
  },
} satisfies OperationContracts;
