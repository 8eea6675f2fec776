import {
  createBlobReference,
  decryptChunk,
  encryptChunk,
  getChunkIndexes,
  getChunkRange,
  type BlobReference,
} from '@waxwing/core/crypto/blob';
import { concatBytes } from '@waxwing/core/encoding';
import type { MemberReference } from '../feature';
import { nodeCrypto } from '../services/nodeCrypto';
import type { ServerServices } from '../services/serverServices';
import { collectBlob } from './holders';
import { completeBlob, receiveChunk, reserveBlob } from './uploads';

const INBOUND_ALLOWANCE_RATIO = 0.1;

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
    for (const chunkIndex of getChunkIndexes(sizeBytes)) {
      const { offset, byteCount } = getChunkRange(sizeBytes, chunkIndex);
      const ciphertext = await encryptChunk(
        nodeCrypto,
        blob,
        chunkIndex,
        plaintext.subarray(offset, offset + byteCount),
      );
      await receiveChunk(services, member, { blobId, chunkIndex, ciphertext });
    }
    await completeBlob(services, member, blobId);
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
