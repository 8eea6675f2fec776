import { z } from 'zod';
import { blobReferenceSchema } from '../crypto/blob';
import { recordSchema } from '../sync/document';

/** A file in a mail or a chat message. It holds the blob's key, so it is stored only inside a `cipherBody`. */
export const attachmentSchema = z.object({ name: z.string(), mime: z.string(), blob: blobReferenceSchema });

/** `collection/id` of a document that keeps a blob stored, and whose readers may read it. */
export const holderSchema = z.string().regex(/^[A-Za-z]{1,50}\/[A-Za-z0-9][\w-]{0,199}$/);

/** `storageUsage/{workspaceId}`. Written only by the server, read by every member. Includes reservations. */
export const storageUsageSchema = recordSchema.extend({
  usedBytes: z.number(),
  usedBytesByMember: z.record(z.string(), z.number()),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type StorageUsage = z.infer<typeof storageUsageSchema>;
