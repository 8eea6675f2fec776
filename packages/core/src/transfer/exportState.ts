import { z } from 'zod';
import { idSchema } from '../ids';

/** The first header of an exported message: base64 of the JSON of its `ExportState`. */
export const EXPORT_STATE_HEADER = 'X-Waxwing-State';

/** What standard headers cannot carry, so that an exported message imports again unchanged. */
export const exportStateSchema = z.object({
  /** The message's id without its owner's prefix. */
  fingerprint: z.string().regex(/^[\w-]{1,100}$/),
  threadId: idSchema,
  folder: z.enum(['inbox', 'sent', 'drafts', 'archive', 'spam', 'trash']),
  isSent: z.boolean(),
  receivedAt: z.number(),
  labelNames: z.array(z.string()),
  /** The indexes of the attachments that are messages, which MIME forbids to encode under their own type. */
  attachedMessageIndexes: z.array(z.int()),
});

export type ExportState = z.infer<typeof exportStateSchema>;
