import { z } from 'zod';
import { encryptedItemSchema } from '../crypto/item';
import { emailAddressSchema } from '../emailAddress';
import { idSchema } from '../ids';
import { KB, limits } from '../limits';
import { emptySchema, type OperationContracts } from '../operationContract';
import { aliasFormSchema } from './aliases';
import { toHeaderText } from './headerText';
import { MAX_MESSAGE_ID_LENGTH, MAX_REFERENCE_COUNT } from './threading';

export const MAX_DELETED_MESSAGE_COUNT = 100;

const addressesSchema = z.array(emailAddressSchema).max(limits.recipientsPerMessage);

export const mailEnvelopeSchema = z.object({
  /** An address at which the caller receives mail. Empty for their main address. */
  fromAddr: z.union([z.literal(''), emailAddressSchema]).default(''),
  to: addressesSchema,
  cc: addressesSchema,
  bcc: addressesSchema,
  subject: z.string().transform((subject) => toHeaderText(subject)),
  references: z
    .array(
      z
        .string()
        .max(MAX_MESSAGE_ID_LENGTH)
        .regex(/^[^<>\s]+$/),
    )
    .max(MAX_REFERENCE_COUNT),
});

export const mailOperations = {
  /** Queues a draft, or a failed message for those who did not receive it. */
  sendMail: {
    access: 'member',
    input: z.object({
      messageId: idSchema,
      /** Identifies this request, and is the item id of both encrypted items. */
      sendId: z.uuid(),
      sendAt: z.number(),
      envelope: mailEnvelopeSchema,
      summary: encryptedItemSchema.extend({ cipherBody: z.string().max(8 * KB) }),
      body: encryptedItemSchema.extend({ cipherBody: z.string().max(700 * KB) }),
      /** Base64. Null unless a recipient is outside the workspace. */
      bodyKey: z.string().max(64).nullable(),
      attachmentBlobIds: z.array(idSchema).max(limits.inboundPartCount),
      bodyBlobId: idSchema.nullable(),
    }),
    output: emptySchema,
  },
  /** Turns a queued message back into a draft, unless its delivery has begun. */
  cancelMail: {
    access: 'member',
    input: z.object({ messageId: idSchema }),
    output: z.object({ isDraft: z.boolean() }),
  },
  /** Deletes messages permanently, with their bodies and attachments. */
  deleteMail: {
    access: 'member',
    input: z.object({ messageIds: z.array(idSchema).max(MAX_DELETED_MESSAGE_COUNT) }),
    output: emptySchema,
  },
  /** Repeats the look-alike check for the flagged mail from an address, after the contacts changed. */
  recheckMailSender: {
    access: 'member',
    input: z.object({ address: z.string().max(320) }),
    output: emptySchema,
  },
  /** At `endAt`, or at once if that has passed, returns the caller's snoozed mail that is due to the inbox. */
  endSnoozes: { access: 'member', input: z.object({ endAt: z.number() }), output: emptySchema },
  /** Creates or replaces an alias or a group address. */
  saveMailAlias: {
    access: 'admin',
    input: z.object({ aliasId: z.uuid(), alias: aliasFormSchema }),
    output: emptySchema,
  },
  deleteMailAlias: { access: 'admin', input: z.object({ aliasId: idSchema }), output: emptySchema },
} satisfies OperationContracts;

export type MailEnvelope = z.output<typeof mailEnvelopeSchema>;
export type SendMailInput = z.output<typeof mailOperations.sendMail.input>;
