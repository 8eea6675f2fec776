import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BlobStore } from '@waxwing/core/blobs/blobStore';

export interface FakeBlobStore extends BlobStore {
  /** Chunks by blob id and chunk index. */
  blobs: Map<string, Map<number, Uint8Array>>;
}

export function createMemoryBlobStore(): FakeBlobStore {
  const blobs: FakeBlobStore['blobs'] = new Map();
  const store: FakeBlobStore = {
    blobs,
    async putChunk(blobId, chunkIndex, ciphertext) {
      blobs.set(blobId, (blobs.get(blobId) ?? new Map<number, Uint8Array>()).set(chunkIndex, ciphertext));
    },
    complete: (blobId, chunkCount) => assertChunksExist(store, blobId, chunkCount),
    async get(blobId, chunkIndex) {
      const chunk = blobs.get(blobId)?.get(chunkIndex);
      if (!chunk) throw new Error(`chunkIndex ${chunkIndex} of blobId ${blobId} is not stored`);
      return chunk;
    },
    delete: async (blobId) => void blobs.delete(blobId),
  };
  return store;
}

export function createDiskBlobStore(directory: string): BlobStore {
  const getBlobDirectory = (blobId: string): string =>
    path.join(directory, `blob-${encodeURIComponent(blobId)}`);
  const store: BlobStore = {
    async putChunk(blobId, chunkIndex, ciphertext) {
      await mkdir(getBlobDirectory(blobId), { recursive: true });
      await writeFile(path.join(getBlobDirectory(blobId), String(chunkIndex)), ciphertext);
    },
    complete: (blobId, chunkCount) => assertChunksExist(store, blobId, chunkCount),
    get: (blobId, chunkIndex) => readFile(path.join(getBlobDirectory(blobId), String(chunkIndex))),
    delete: (blobId) => rm(getBlobDirectory(blobId), { recursive: true, force: true }),
  };
  return store;
}

async function assertChunksExist(store: BlobStore, blobId: string, chunkCount: number): Promise<void> {
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) await store.get(blobId, chunkIndex);
}
