import { getChunkCiphertextSize, getChunkCount, getChunkIndexes } from '@waxwing/core/crypto/blob';
import { AppError } from '@waxwing/core/errors';
import { FieldValue } from 'firebase-admin/firestore';
import type { MemberReference } from '../feature';
import type { ServerServices } from '../services/serverServices';
import { loadWorkspace } from '../workspace/members';
import {
  getBlobDocumentReference,
  parseBlobDocument,
  requireOwnBlob,
  UNHELD_LIFETIME_MS,
  type BlobDocument,
} from './blobDocuments';
import { addToUsage, getUsedBytes, loadUsage } from './storageUsage';

/** Every upload of a workspace writes its one usage document. */
export const USAGE_TRANSACTION_OPTIONS = { maxAttempts: 15 };

interface Reservation {
  blobId: string;
  sizeBytes: number;
  /** How far past the workspace's quota the reservation may go. The default is 0. */
  getAllowanceBytes?(quotaBytes: number): number;
}

/** Returns the first chunk index that the server lacks, which is the chunk count when it has them all. */
export async function reserveBlob(
  { firestore, clock }: ServerServices,
  uploader: MemberReference,
  { blobId, sizeBytes, getAllowanceBytes }: Reservation,
): Promise<number> {
  const { workspaceId, memberId } = uploader;
  const { storageQuotaBytes } = await loadWorkspace(firestore, workspaceId);
  const maxBytes = storageQuotaBytes + (getAllowanceBytes?.(storageQuotaBytes) ?? 0);

  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getBlobDocumentReference(firestore, blobId));
    if (snapshot.exists) {
      const blob = requireOwnBlob(snapshot, uploader);
      if (blob.sizeBytes !== sizeBytes) {
        throw new AppError('invalid-input', `blobId ${blobId} is reserved with sizeBytes ${blob.sizeBytes}`);
      }
      return findMissingChunkIndex(blob) ?? getChunkCount(sizeBytes);
    }

    const usage = await loadUsage(firestore, transaction, workspaceId);
    if (getUsedBytes(usage) + sizeBytes > maxBytes) {
      throw new AppError(
        'storage-full',
        `sizeBytes ${sizeBytes} exceeds the quota of workspaceId ${workspaceId}`,
      );
    }
    addToUsage(transaction, usage, { workspaceId, memberId, byteCount: sizeBytes }, clock.now());
    transaction.create(snapshot.ref, {
      workspaceId,
      uploaderId: memberId,
      sizeBytes,
      status: 'uploading',
      receivedChunkIndexes: [],
      holders: [],
      checkAt: clock.now() + UNHELD_LIFETIME_MS,
    } satisfies BlobDocument);
    return 0;
  }, USAGE_TRANSACTION_OPTIONS);
}

function findMissingChunkIndex({ sizeBytes, receivedChunkIndexes }: BlobDocument): number | undefined {
  return getChunkIndexes(sizeBytes).find((chunkIndex) => !receivedChunkIndexes.includes(chunkIndex));
}

/** A chunk must have exactly the size that the reservation implies, so no more than that is ever stored. */
export async function receiveChunk(
  { firestore, blobStore, clock }: ServerServices,
  uploader: MemberReference,
  { blobId, chunkIndex, ciphertext }: { blobId: string; chunkIndex: number; ciphertext: Uint8Array },
): Promise<void> {
  const reference = getBlobDocumentReference(firestore, blobId);
  const { sizeBytes, status } = requireOwnBlob(await reference.get(), uploader);
  if (
    chunkIndex >= getChunkCount(sizeBytes) ||
    ciphertext.length !== getChunkCiphertextSize(sizeBytes, chunkIndex)
  ) {
    const message = `chunkIndex ${chunkIndex} with ${ciphertext.length} bytes does not fit sizeBytes ${sizeBytes} of blobId ${blobId}`;
    throw new AppError('invalid-input', message);
  }
  if (status === 'complete') return;

  await blobStore.putChunk(blobId, chunkIndex, ciphertext);
  const isStillReserved = await firestore.runTransaction(async (transaction) => {
    if (parseBlobDocument(await transaction.get(reference)) === null) return false;
    transaction.update(reference, {
      receivedChunkIndexes: FieldValue.arrayUnion(chunkIndex),
      checkAt: clock.now() + UNHELD_LIFETIME_MS,
    });
    return true;
  });
  if (isStillReserved) return;
  await blobStore.delete(blobId);
  throw new AppError('not-found', `blobId ${blobId} was deleted while chunkIndex ${chunkIndex} was stored`);
}

export async function completeBlob(
  { firestore, blobStore }: ServerServices,
  uploader: MemberReference,
  blobId: string,
): Promise<void> {
  const reference = getBlobDocumentReference(firestore, blobId);
  const blob = requireOwnBlob(await reference.get(), uploader);
  if (blob.status === 'complete') return;
  const missingChunkIndex = findMissingChunkIndex(blob);
  if (missingChunkIndex !== undefined) {
    throw new AppError('invalid-input', `chunkIndex ${missingChunkIndex} of blobId ${blobId} is missing`);
  }
  await blobStore.complete(blobId, getChunkCount(blob.sizeBytes));
  await firestore.runTransaction(async (transaction) => {
    requireOwnBlob(await transaction.get(reference), uploader);
    transaction.update(reference, { status: 'complete' });
  });
}
