import { z } from 'zod';
import { blobReferenceSchema } from '../crypto/blob';
import { idSchema } from '../ids';
import { emptySchema, type OperationContracts } from '../operationContract';
import { imapAccountSchema, MAX_SOURCE_NAME_LENGTH } from './schema';

export const startFileImportInputSchema = z.object({
  importId: idSchema,
  fileName: z.string().max(MAX_SOURCE_NAME_LENGTH),
  /** The folder of messages whose headers name none. Any name but a standard folder's becomes a label. */
  folderName: z.string().max(MAX_SOURCE_NAME_LENGTH),
  blob: blobReferenceSchema,
});

/** An `importId` starts with the caller's member id and `_`. */
export const transferOperations = {
  startImapImport: {
    access: 'member',
    input: z.object({ importId: idSchema, account: imapAccountSchema }),
    output: emptySchema,
  },
  startFileImport: { access: 'member', input: startFileImportInputSchema, output: emptySchema },
  cancelMailImport: { access: 'member', input: z.object({ importId: idSchema }), output: emptySchema },
} satisfies OperationContracts;
