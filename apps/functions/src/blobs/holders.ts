import { AppError } from '@waxwing/core/errors';
import { DAY_MS } from '@waxwing/core/limits';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { ServerServices } from '../services/serverServices';
import { iterateDocuments } from '../sync/documents';
import {
  getBlobDocumentReference,
  loadLiveHolders,
  parseBlobDocument,
  type BlobDocument,
} from './blobDocuments';
import { addToUsage, loadUsage } from './storageUsage';
import { USAGE_TRANSACTION_OPTIONS } from './uploads';

/** Also how long a holder that is registered ahead of its document may stay missing. */
const HOLDER_CHECK_INTERVAL_MS = 30 * DAY_MS;

/**
 * Lets each document in `holders` (`collection/id`) keep each blob stored, and its readers read it.
 * Call it before writing the documents. It trusts its caller: check `loadReadableBlob` for a client's ids.
 */
export async function addBlobHolders(
  { firestore, clock }: ServerServices,
  blobIds: readonly string[],
  holders: readonly string[],
): Promise<void> {
  if (blobIds.length === 0 || holders.length === 0) return;
  await firestore.runTransaction(async (transaction) => {
    const references = blobIds.map((blobId) => getBlobDocumentReference(firestore, blobId));
    for (const snapshot of await transaction.getAll(...references)) {
      if (parseBlobDocument(snapshot)?.status !== 'complete') {
        throw new AppError('not-found', `blobId ${snapshot.id} is not complete`, { blobId: snapshot.id });
      }
      transaction.update(snapshot.ref, {
        holders: FieldValue.arrayUnion(...holders),
        checkAt: clock.now() + HOLDER_CHECK_INTERVAL_MS,
      });
    }
  });
}

async function markDeleting(
  { firestore, clock }: ServerServices,
  transaction: Transaction,
  blobId: string,
  { workspaceId, uploaderId, sizeBytes }: BlobDocument,
): Promise<void> {
  const usage = await loadUsage(firestore, transaction, workspaceId);
  // A deleted workspace has no usage left to reduce.
  if (usage.exists) {
    addToUsage(transaction, usage, { workspaceId, memberId: uploaderId, byteCount: -sizeBytes }, clock.now());
  }
  transaction.update(getBlobDocumentReference(firestore, blobId), {
    status: 'deleting',
    holders: [],
    checkAt: 0,
  });
}

/** Removes `holders` from a blob. If it has none afterwards, deletes it and releases its quota. */
export async function collectBlob(
  services: ServerServices,
  blobId: string,
  holders: readonly string[],
): Promise<void> {
  const { firestore, blobStore, clock, logger } = services;
  const reference = getBlobDocumentReference(firestore, blobId);
  const isDeleting = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const blob = parseBlobDocument(snapshot);
    if (blob === null) return snapshot.exists;
    const remainingHolders = blob.holders.filter((holder) => !holders.includes(holder));
    if (remainingHolders.length === 0) await markDeleting(services, transaction, blobId, blob);
    else
      transaction.update(reference, {
        holders: remainingHolders,
        checkAt: clock.now() + HOLDER_CHECK_INTERVAL_MS,
      });
    return remainingHolders.length === 0;
  }, USAGE_TRANSACTION_OPTIONS);
  if (!isDeleting) return;

  try {
    await blobStore.delete(blobId);
    await reference.delete();
  } catch (error) {
    logger.logError(`Deleting blobId ${blobId} failed; the daily purge tries again`, error);
  }
}

async function loadHeldBlobIds({ firestore }: ServerServices, holder: string): Promise<string[]> {
  const result = await firestore
    .collection('blobs')
    .where('holders', 'array-contains', holder)
    .select()
    .get();
  return result.docs.map(({ id }) => id);
}

/** Releases `blobIds`, or all that `holder` holds. A blob is deleted with its last holder. */
export async function releaseBlobHolder(
  services: ServerServices,
  holder: string,
  blobIds?: readonly string[],
): Promise<void> {
  for (const blobId of await loadHeldBlobIds(services, holder)) {
    if (blobIds === undefined || blobIds.includes(blobId)) await collectBlob(services, blobId, [holder]);
  }
}

/** Deletes abandoned uploads, and blobs whose holders were deleted without being released. */
export async function purgeUnheldBlobs(services: ServerServices): Promise<void> {
  const { firestore, clock } = services;
  for await (const snapshot of iterateDocuments(
    firestore.collection('blobs').where('checkAt', '<=', clock.now()),
  )) {
    const { holders } = snapshot.data() as BlobDocument;
    const liveHolders = new Set((await loadLiveHolders(firestore, holders)).map(({ ref }) => ref.path));
    await collectBlob(
      services,
      snapshot.id,
      holders.filter((holder) => !liveHolders.has(holder)),
    );
  }
}
