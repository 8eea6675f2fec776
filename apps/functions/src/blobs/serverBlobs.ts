import {
  createBlobReference,
  decryptChunk,
  encryptChunk,
  getChunkCount,
  getChunkIndexes,
  getChunkRange,
  type BlobReference,
} from '@waxwing/core/crypto/blob';
import { concatBytes } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import type { MemberReference } from '../feature';
import { nodeCrypto } from '../services/nodeCrypto';
import type { ServerServices } from '../services/serverServices';
import { getBlobDocumentReference, parseBlobDocument } from './blobDocuments';
import { collectBlob } from './holders';
import { reserveBlob } from './uploads';

const INBOUND_ALLOWANCE_RATIO = 0.1;

/** Unlike a device's upload it never resumes, so it records no chunk in the blob's document. */
async function writeChunks(
  { blobStore }: ServerServices,
  blob: BlobReference,
  plaintext: Uint8Array,
): Promise<void> {
  const { blobId, sizeBytes } = blob;
  for (const chunkIndex of getChunkIndexes(sizeBytes)) {
    const { offset, byteCount } = getChunkRange(sizeBytes, chunkIndex);
    const chunk = plaintext.subarray(offset, offset + byteCount);
    await blobStore.putChunk(blobId, chunkIndex, await encryptChunk(nodeCrypto, blob, chunkIndex, chunk));
  }
  await blobStore.complete(blobId, getChunkCount(sizeBytes));
}

async function markComplete(
  { firestore, blobStore }: ServerServices,
  { blobId, sizeBytes }: BlobReference,
): Promise<void> {
  const reference = getBlobDocumentReference(firestore, blobId);
  const isStillReserved = await firestore.runTransaction(async (transaction) => {
    if (parseBlobDocument(await transaction.get(reference)) === null) return false;
    transaction.update(reference, { status: 'complete', receivedChunkIndexes: getChunkIndexes(sizeBytes) });
    return true;
  });
  if (isStillReserved) return;
  await blobStore.delete(blobId);
  throw new AppError('not-found', `blobId ${blobId} was deleted while its chunks were stored`);
}

/**
 * Encrypts and stores `plaintext` in `member`'s usage, or throws `storage-full`. Inbound mail may take a
 * workspace 10% over its quota. The daily purge deletes the blob unless `addBlobHolders` follows.
 */
export async function storeBlob(
  services: ServerServices,
  member: MemberReference,
  plaintext: Uint8Array,
  { isInbound }: { isInbound: boolean },
): Promise<BlobReference> {
  const blob = createBlobReference(nodeCrypto, plaintext.length);
  const { blobId, sizeBytes } = blob;
  await reserveBlob(services, member, {
    blobId,
    sizeBytes,
    getAllowanceBytes: (quotaBytes) => (isInbound ? quotaBytes * INBOUND_ALLOWANCE_RATIO : 0),
  });
  try {
    await writeChunks(services, blob, plaintext);
    await markComplete(services, blob);
    return blob;
  } catch (error) {
    await collectBlob(services, blobId, []);
    throw error;
  }
}

/** Holds the whole plaintext in memory, so check `sizeBytes` first. Throws `decryption-failed` for a wrong key or size. */
export async function readBlob({ blobStore }: ServerServices, blob: BlobReference): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  for (const chunkIndex of getChunkIndexes(blob.sizeBytes)) {
    chunks.push(
      await decryptChunk(nodeCrypto, blob, chunkIndex, await blobStore.get(blob.blobId, chunkIndex)),
    );
  }
  return concatBytes(chunks);
}
