import { z } from 'zod';
import { wrappedKeySchema } from '../crypto/keyWrapping';
import { idSchema } from '../ids';
import { emptySchema, type OperationContracts } from '../operationContract';
import { editTimeSchema } from '../sync/document';
import { groupChangeSchema } from './group';

export const MAX_ACKNOWLEDGED_IDS = 200;

export const acknowledgementSchema = z.object({
  conversationId: idSchema,
  status: z.enum(['delivered', 'read']),
  messageIds: z.array(idSchema).max(MAX_ACKNOWLEDGED_IDS),
  /** The `sentAt` of the latest acknowledged message. */
  until: z.number().nonnegative(),
});

export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export const chatOperations = {
  registerPushToken: {
    access: 'member',
    input: z.object({ token: z.string().min(1).max(1024) }),
    output: emptySchema,
  },
  createDirectConversation: {
    access: 'member',
    input: z.object({ memberId: idSchema }),
    output: emptySchema,
  },
  /** Stores the change and its encrypted group event together. */
  changeGroup: {
    access: 'member',
    input: z.object({
      conversationId: idSchema,
      clientId: z.uuid(),
      sequence: z.int().positive(),
      change: groupChangeSchema,
      cipherBody: z.string().max(40_000),
      ciphertexts: z.record(idSchema, wrappedKeySchema),
    }),
    output: emptySchema,
  },
  acknowledgeChatMessages: { access: 'member', input: acknowledgementSchema, output: emptySchema },
  setConversationMuted: {
    access: 'member',
    input: z.object({ conversationId: idSchema, isMuted: z.boolean(), editedAt: editTimeSchema }),
    output: emptySchema,
  },
} satisfies OperationContracts;
