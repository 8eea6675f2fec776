import type { filesOperations } from '@waxwing/core/files/operations';
import type { OperationHandlers } from '../feature';
import { deleteTrashedFile } from './deleteFiles';
import { unshareFile } from './fileAccess';
import { rewriteFile } from './rewriteFile';

export const filesHandlers: OperationHandlers<typeof filesOperations> = {
  async rewriteFile(context, rewrite) {
    await rewriteFile(context, rewrite);
    return {};
  },

  async unshareFile({ services, caller }, { fileId, memberId }) {
    await unshareFile(
      services.firestore,
      { fileId, ownerId: caller.memberId, memberId },
      services.clock.now(),
    );
    return {};
  },

  async deleteFile({ services, caller }, { fileId }) {
    await deleteTrashedFile(services, { fileId, ownerId: caller.memberId, trashedBefore: Infinity });
    return {};
  },
};
