import { z } from 'zod';
import { idSchema } from '../ids';
import { labelFormSchema } from '../mail/labels';
import { draftContentSchema, mailDocumentSchema } from '../mail/schema';

/** The first header of an exported message: base64 of the JSON of its `ExportState`. */
export const EXPORT_STATE_HEADER = 'X-Waxwing-State';

/** A message's id without its owner's prefix. */
const fingerprintSchema = z.string().regex(/^[\w-]{1,100}$/);

/** The recipients are repeated here because a draft keeps them as typed, valid or not. */
const draftStateSchema = mailDocumentSchema.pick({ to: true, cc: true, bcc: true }).extend({
  fromAddr: z.string(),
  /** The length of the body's HTML up to the quoted message. */
  ownHtmlLength: z.int().nonnegative(),
  quote: draftContentSchema.shape.quote
    .unwrap()
    .omit({ messageId: true })
    .extend({ fingerprint: fingerprintSchema })
    .nullable(),
});

/**
 * What standard headers cannot carry, so that an exported message imports again unchanged. Anyone can write
 * the header, so it has no field that could mark a message as authenticated or end-to-end encrypted.
 */
export const exportStateSchema = mailDocumentSchema
  .pick({
    folder: true,
    receivedAt: true,
    read: true,
    starred: true,
    deliveredTo: true,
    snoozedUntil: true,
    snoozeEndedAt: true,
    failedRecipients: true,
    phishWarning: true,
  })
  .extend({
    fingerprint: fingerprintSchema,
    threadId: idSchema,
    /** Of a message outside Drafts. An import never queues a message. */
    status: z.enum(['sent', 'failed', 'received']),
    hasFailedAuthentication: z.boolean(),
    labels: z.array(z.object({ name: z.string(), color: labelFormSchema.shape.color })),
    /** In the order of the MIME parts. Some parts carry a generic type, to keep their bytes unchanged. */
    attachmentTypes: z.array(z.string()),
    draft: draftStateSchema.nullable(),
  });

export type ExportState = z.infer<typeof exportStateSchema>;
