import { z } from 'zod';
import { encryptedItemSchema } from '../crypto/item';
import { idSchema } from '../ids';
import { emptySchema, type OperationContracts } from '../operationContract';
import { MAX_FILE_CIPHER_BODY_LENGTH, MAX_SHARE_COUNT } from './schema';

export const filesOperations = {
  /**
   * Replaces the ciphertext together with its authenticated fields: this is how an item is shared, moved, or given
   * a new blob. The members in `wrappedKeys` become its readers. Throws `file-changed` unless the document is at
   * `baseRevision` and each reader is in `sharedWith` here or on a folder above.
   */
  rewriteFile: {
    access: 'member',
    input: encryptedItemSchema.extend({
      fileId: idSchema,
      baseRevision: z.int(),
      /** A rewrite whose requestId was already applied changes nothing. */
      requestId: idSchema.optional(),
      cipherBody: z.string().max(MAX_FILE_CIPHER_BODY_LENGTH),
      parentId: idSchema.nullable(),
      sharedWith: z.array(idSchema).max(MAX_SHARE_COUNT),
      blobId: idSchema.nullable(),
    }),
    output: emptySchema,
  },
  /** Ends the access that this share gave, to everything in a folder too. It needs no keys. */
  unshareFile: {
    access: 'member',
    input: z.object({ fileId: idSchema, memberId: idSchema }),
    output: emptySchema,
  },
  /** Deletes a trashed item with its contents and blobs. An item that was restored meanwhile stays. */
  deleteFile: { access: 'member', input: z.object({ fileId: idSchema }), output: emptySchema },
} satisfies OperationContracts;
