import type { blobsOperations } from '@waxwing/core/blobs/operations';
import { AppError } from '@waxwing/core/errors';
import type { OperationContext, OperationHandlers } from '../feature';
import {
  getBlobDocumentReference,
  loadLiveHolders,
  parseBlobDocument,
  requireOwnBlob,
} from './blobDocuments';
import { addBlobHolders, releaseBlobHolder } from './holders';
import { reserveBlob } from './uploads';

/** Returns whether the document exists. A holder is registered before its document is written. */
async function authorizeHolder({ services, caller }: OperationContext, holder: string): Promise<boolean> {
  const snapshot = await services.firestore.doc(holder).get();
  if (snapshot.exists && snapshot.get('ownerId') !== caller.memberId) {
    throw new AppError('no-access', `memberId ${caller.memberId} does not own holder ${holder}`);
  }
  return snapshot.exists;
}

/** A full workspace must still be able to replace a blob whose key a former reader has. */
async function getReplacementAllowance(
  { services, caller }: OperationContext,
  replacedBlobId: string | null,
): Promise<number> {
  if (replacedBlobId === null) return 0;
  const replaced = parseBlobDocument(
    await getBlobDocumentReference(services.firestore, replacedBlobId).get(),
  );
  if (replaced === null) return 0;
  const holders = await loadLiveHolders(services.firestore, replaced.holders);
  const isDue = holders.some(
    (holder) => holder.get('ownerId') === caller.memberId && holder.get('needsReencryption'),
  );
  return isDue ? replaced.sizeBytes : 0;
}

export const blobsHandlers: OperationHandlers<typeof blobsOperations> = {
  async reserveBlob(context, { blobId, sizeBytes, replacedBlobId }) {
    const allowanceBytes = await getReplacementAllowance(context, replacedBlobId);
    const reservation = { blobId, sizeBytes, getAllowanceBytes: () => allowanceBytes };
    return { nextChunkIndex: await reserveBlob(context.services, context.caller, reservation) };
  },

  // Only the uploader adds holders. A reader who could would keep access after losing the document.
  async holdBlobs(context, { holder, blobIds }) {
    const { services, caller } = context;
    await authorizeHolder(context, holder);
    const snapshots = await Promise.all(
      blobIds.map((blobId) => getBlobDocumentReference(services.firestore, blobId).get()),
    );
    const unheld = snapshots.filter((snapshot) => !parseBlobDocument(snapshot)?.holders.includes(holder));
    for (const snapshot of unheld) requireOwnBlob(snapshot, caller);
    await addBlobHolders(services, blobIds, [holder]);
  },

  // A missing document has no owner to check, so the daily purge releases what it holds.
  async releaseBlobs(context, { holder, blobIds }) {
    if (await authorizeHolder(context, holder)) await releaseBlobHolder(context.services, holder, blobIds);
  },
};
