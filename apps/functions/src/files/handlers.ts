import type { filesOperations } from '@waxwing/core/files/operations';
import type { OperationHandlers } from '../feature';
import { deleteTrashedFile } from './deleteFiles';
import { unshareFile } from './fileAccess';
import { rewriteFile } from './rewriteFile';

export const filesHandlers: OperationHandlers<typeof filesOperations> = {
  rewriteFile,

  unshareFile: ({ services, caller }, { fileId, memberId }) =>
    unshareFile(services.firestore, { fileId, ownerId: caller.memberId, memberId }, services.clock.now()),

  deleteFile: ({ services, caller }, { fileId }) =>
    deleteTrashedFile(services, { fileId, ownerId: caller.memberId, trashedBefore: Infinity }),
};
