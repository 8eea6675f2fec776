import { z } from 'zod';
import { idSchema } from '../ids';
import { limits } from '../limits';
import { emptySchema, type OperationContracts } from '../operationContract';
import { holderSchema } from './schema';

const blobIdsSchema = z.array(idSchema).max(limits.inboundPartCount);

export const blobsOperations = {
  /** Reserves quota for a new blob. For one that is already reserved, it tells where to resume. */
  reserveBlob: {
    access: 'member',
    input: z.object({
      blobId: idSchema,
      sizeBytes: z.int().min(0).max(limits.fileBytes),
      replacedBlobId: idSchema.nullable(),
    }),
    output: z.object({ nextChunkIndex: z.int() }),
  },
  holdBlobs: {
    access: 'member',
    input: z.object({ holder: holderSchema, blobIds: blobIdsSchema }),
    output: emptySchema,
  },
  /** Without `blobIds` it releases everything that `holder` holds. */
  releaseBlobs: {
    access: 'member',
    input: z.object({ holder: holderSchema, blobIds: blobIdsSchema.optional() }),
    output: emptySchema,
  },
} satisfies OperationContracts;
