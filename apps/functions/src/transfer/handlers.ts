import { AppError } from '@waxwing/core/errors';
import { HOUR_MS } from '@waxwing/core/limits';
import type { transferOperations } from '@waxwing/core/transfer/operations';
import { getImportPath } from '@waxwing/core/transfer/schema';
import { getBlobDocumentReference, requireOwnBlob } from '../blobs/blobDocuments';
import { addBlobHolders } from '../blobs/holders';
import { getUsedBytes } from '../blobs/storageUsage';
import { consumeRateLimit } from '../dispatch/rateLimit';
import type { OperationContext, OperationHandlers } from '../feature';
import { loadWorkspace } from '../workspace/members';
import { connectToAccount } from './imap/connectToAccount';
import { createImport, endImport, type ImportSource } from './importDocuments';
import { importMailJob } from './importJob';

/** Keeps the server from being used to guess another provider's passwords. */
const IMAP_LOGIN_LIMIT = { name: 'imapLogin', maxCount: 20, windowMs: HOUR_MS };

function assertOwnImport({ caller }: OperationContext, importId: string): void {
  if (!importId.startsWith(`${caller.memberId}_`)) {
    throw new AppError('no-access', `memberId ${caller.memberId} does not own importId ${importId}`);
  }
}

async function assertFreeStorage({
  services: { firestore },
  caller: { workspaceId },
}: OperationContext): Promise<void> {
  const { storageQuotaBytes } = await loadWorkspace(firestore, workspaceId);
  if (getUsedBytes(await firestore.doc(`storageUsage/${workspaceId}`).get()) >= storageQuotaBytes) {
    throw new AppError('storage-full', `workspaceId ${workspaceId} has used its quota`);
  }
}

/** A repeated request skips `prepareSource`, and schedules the job again in case the first did not. */
async function startImport(
  context: OperationContext,
  { importId, sourceName }: { importId: string; sourceName: string },
  prepareSource: () => Promise<ImportSource>,
): Promise<void> {
  const { services, caller } = context;
  assertOwnImport(context, importId);
  if (!(await services.firestore.doc(getImportPath(importId)).get()).exists) {
    await createImport(services, caller, { importId, sourceName, source: await prepareSource() });
  }
  await importMailJob.schedule(services, { importId });
}

export const transferHandlers: OperationHandlers<typeof transferOperations> = {
  // Signs in first, so that the form can show a mistake and a wrong password is never stored.
  startImapImport: (context, { importId, account }) =>
    startImport(context, { importId, sourceName: account.user }, async () => {
      await assertFreeStorage(context);
      await consumeRateLimit(context.services, IMAP_LOGIN_LIMIT, context.caller.memberId);
      (await connectToAccount(context.services, account)).close();
      return { kind: 'imap', account, cursor: null };
    }),

  startFileImport: (context, { importId, fileName, folderName, blob }) =>
    startImport(context, { importId, sourceName: fileName }, async () => {
      const { services, caller } = context;
      const stored = requireOwnBlob(
        await getBlobDocumentReference(services.firestore, blob.blobId).get(),
        caller,
      );
      if (stored.sizeBytes !== blob.sizeBytes) {
        throw new AppError('invalid-input', `blobId ${blob.blobId} has sizeBytes ${stored.sizeBytes}`);
      }
      await addBlobHolders(services, [blob.blobId], [getImportPath(importId)]);
      return { kind: 'file', blob, folderName, cursor: null };
    }),

  async cancelMailImport(context, { importId }) {
    assertOwnImport(context, importId);
    await endImport(context.services, importId, { status: 'cancelled' });
  },
};
