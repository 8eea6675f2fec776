import { z } from 'zod';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../encoding';
import { AppError } from '../errors';
import { idSchema } from '../ids';
import { limits } from '../limits';
import { AES_GCM_NONCE_BYTES, AES_GCM_TAG_BYTES, KEY_BYTES, type CryptoProvider } from './cryptoProvider';

const BLOB_FORMAT_VERSION = 1;
export const CHUNK_OVERHEAD_BYTES = AES_GCM_NONCE_BYTES + AES_GCM_TAG_BYTES;

/** Everything needed to read a blob. It holds the key, so it is stored only inside a `cipherBody`. */
export const blobReferenceSchema = z.object({
  blobId: idSchema,
  key: z.string(),
  /** Of the plaintext. */
  sizeBytes: z.int().nonnegative(),
});

export type BlobReference = z.infer<typeof blobReferenceSchema>;

export function createBlobReference(crypto: CryptoProvider, sizeBytes: number): BlobReference {
  return { blobId: crypto.createId(), key: encodeBase64(crypto.getRandomBytes(KEY_BYTES)), sizeBytes };
}

/** An empty blob has one empty chunk, so that it is authenticated too. */
export function getChunkCount(sizeBytes: number): number {
  return Math.max(1, Math.ceil(sizeBytes / limits.chunkBytes));
}

export function getChunkRange(sizeBytes: number, chunkIndex: number): { offset: number; byteCount: number } {
  const offset = chunkIndex * limits.chunkBytes;
  return { offset, byteCount: Math.min(limits.chunkBytes, sizeBytes - offset) };
}

function encodeChunkContext({ blobId, sizeBytes }: BlobReference, chunkIndex: number): Uint8Array {
  return encodeUtf8(
    JSON.stringify([BLOB_FORMAT_VERSION, 'chunk', blobId, chunkIndex, getChunkCount(sizeBytes)]),
  );
}

export function encryptChunk(
  crypto: CryptoProvider,
  blob: BlobReference,
  chunkIndex: number,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  return crypto.encryptAesGcm(decodeBase64(blob.key), plaintext, encodeChunkContext(blob, chunkIndex));
}

export async function decryptChunk(
  crypto: CryptoProvider,
  blob: BlobReference,
  chunkIndex: number,
  ciphertext: Uint8Array,
): Promise<Uint8Array> {
  try {
    if (ciphertext.length !== getChunkCiphertextSize(blob.sizeBytes, chunkIndex)) {
      throw new RangeError(`A length of ${ciphertext.length} does not fit sizeBytes ${blob.sizeBytes}`);
    }
    return await crypto.decryptAesGcm(
      decodeBase64(blob.key),
      ciphertext,
      encodeChunkContext(blob, chunkIndex),
    );
  } catch (cause) {
    const message = `chunkIndex ${chunkIndex} of blobId ${blob.blobId} is not authentic`;
    throw new AppError('decryption-failed', message, {}, { cause });
  }
}

export function getChunkCiphertextSize(sizeBytes: number, chunkIndex: number): number {
  return getChunkRange(sizeBytes, chunkIndex).byteCount + CHUNK_OVERHEAD_BYTES;
}

export function getChunkIndexes(sizeBytes: number): number[] {
  return Array.from({ length: getChunkCount(sizeBytes) }, (_, chunkIndex) => chunkIndex);
}
