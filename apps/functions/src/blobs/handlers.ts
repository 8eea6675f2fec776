import type { blobsOperations } from '@waxwing/core/blobs/operations';
import type { OperationHandlers } from '../feature';

export const blobsHandlers: OperationHandlers<typeof blobsOperations> = {};
