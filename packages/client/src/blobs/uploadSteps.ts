import {
  encryptChunk,
  getChunkCount,
  getChunkIndexes,
  getChunkRange,
  type BlobReference,
} from '@waxwing/core/crypto/blob';
import type { CryptoProvider } from '@waxwing/core/crypto/cryptoProvider';
import { AppError } from '@waxwing/core/errors';
import type { Api } from '../api/api';
import { assertNotCancelled, type ProgressOptions } from '../async';
import { PICKED_DIRECTORY_NAME, type FileSystem } from '../services';
import { createHttpBlobStore } from './httpBlobStore';
import type { LocalChunks } from './localChunks';

export type ChunkReader = (chunkIndex: number) => Promise<Uint8Array>;

export function createFileReader(fileSystem: FileSystem, uri: string, sizeBytes: number): ChunkReader {
  return async (chunkIndex) => {
    const { offset, byteCount } = getChunkRange(sizeBytes, chunkIndex);
    if (byteCount === 0) return new Uint8Array();
    try {
      const bytes = await fileSystem.readBytes(uri, offset, byteCount);
      if (bytes.length !== byteCount) throw new RangeError(`Read ${bytes.length} of byteCount ${byteCount}`);
      return bytes;
    } catch (cause) {
      throw new AppError(
        'file-unreadable',
        `Reading chunkIndex ${chunkIndex} of a file failed`,
        {},
        { cause },
      );
    }
  };
}

/** Pickers return a plaintext copy in the cache or temporary directory. A file anywhere else is not the app's to delete. */
export async function removePickerCopy(fileSystem: FileSystem, uri: string): Promise<void> {
  const directoryUris = [fileSystem.getUri('cache'), fileSystem.getUri('temporary', PICKED_DIRECTORY_NAME)];
  if (directoryUris.some((directoryUri) => uri.startsWith(directoryUri))) await fileSystem.remove(uri);
}

export function createBytesReader(bytes: Uint8Array): ChunkReader {
  return async (chunkIndex) => {
    const { offset, byteCount } = getChunkRange(bytes.length, chunkIndex);
    return bytes.subarray(offset, offset + byteCount);
  };
}

/** Encrypts the chunks that are not on the device yet, one at a time. The source is not needed afterwards. */
export async function stageBlob(
  { crypto, chunks }: { crypto: CryptoProvider; chunks: LocalChunks },
  blob: BlobReference,
  readChunk: ChunkReader,
  { signal, onProgress }: ProgressOptions = {},
): Promise<void> {
  for (const chunkIndex of getChunkIndexes(blob.sizeBytes)) {
    onProgress?.(chunkIndex / getChunkCount(blob.sizeBytes));
    if (await chunks.has(blob, chunkIndex)) continue;
    const ciphertext = await encryptChunk(crypto, blob, chunkIndex, await readChunk(chunkIndex));
    assertNotCancelled(signal);
    await chunks.write(blob, chunkIndex, ciphertext);
  }
}

/** Sends the staged chunks that the server lacks. */
export async function sendBlob(
  { api, chunks }: { api: Api; chunks: LocalChunks },
  { blob, replacedBlobId }: { blob: BlobReference; replacedBlobId: string | null },
  { signal, onProgress }: Required<ProgressOptions>,
): Promise<void> {
  assertNotCancelled(signal);
  const { blobId, sizeBytes } = blob;
  const chunkCount = getChunkCount(sizeBytes);
  const blobStore = createHttpBlobStore(api, signal);
  const { nextChunkIndex } = await api.callOperation('reserveBlob', { blobId, sizeBytes, replacedBlobId });
  for (let chunkIndex = nextChunkIndex; chunkIndex < chunkCount; chunkIndex++) {
    assertNotCancelled(signal);
    onProgress(chunkIndex / chunkCount);
    if (!(await chunks.has(blob, chunkIndex))) {
      throw new AppError(
        'file-unreadable',
        `chunkIndex ${chunkIndex} of blobId ${blobId} is no longer staged`,
      );
    }
    await blobStore.putChunk(blobId, chunkIndex, await chunks.read(blob, chunkIndex));
  }
  await blobStore.complete(blobId, chunkCount);
}
