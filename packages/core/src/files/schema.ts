import { z } from 'zod';
import { blobReferenceSchema } from '../crypto/blob';
import { KB } from '../limits';
import { recordSchema } from '../sync/document';

export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_THUMBNAIL_LENGTH = 24 * KB;
/** Also in `firestore.rules`. */
export const MAX_FILE_CIPHER_BODY_LENGTH = 100_000;
export const MAX_SHARE_COUNT = 100;

/** The `trashedAt` of an item that is being deleted permanently. It is expired, so the purge ends an interrupted deletion. */
export const DELETING_TRASHED_AT = 0;

/** What the server can read of `files/{fileId}`. */
export const fileDocumentSchema = recordSchema.extend({
  kind: z.enum(['folder', 'file']),
  parentId: z.string().nullable(),
  sizeBytes: z.number(),
  blobId: z.string().nullable(),
  trashedAt: z.number().nullable(),
  /** The members that this item itself is shared with. `readerIds` adds those of the folders above it. */
  sharedWith: z.array(z.string()),
  /** Who wrote `cipherBody`: the owner, or a removed member until the new owner re-encrypts it. */
  authorId: z.string(),
  /** A former reader knows the item's keys. */
  needsReencryption: z.boolean(),
});

/** What `cipherBody` holds. It repeats what decides who may read, so that the server cannot add a reader. */
export const filePrivateSchema = z.object({
  name: z.string(),
  mime: z.string(),
  blob: blobReferenceSchema.nullable(),
  /** A base64 JPEG. */
  thumbnail: z.string().nullable(),
  modifiedAt: z.number(),
  parentId: z.string().nullable(),
  sharedWith: z.array(z.string()),
  encryptedForIds: z.array(z.string()),
});

export const fileNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_FILE_NAME_LENGTH, `Use at most ${MAX_FILE_NAME_LENGTH} characters`);

export type FileDocument = z.infer<typeof fileDocumentSchema>;

export type FileItem = FileDocument &
  z.infer<typeof filePrivateSchema> & {
    authorKeyId: string;
    /** The key that each reader's copy of the item key is sealed to. */
    readerKeyIds: Record<string, string>;
  };
