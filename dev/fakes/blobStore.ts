import { existsSync } from 'node:fs';
import { access, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import type { BlobStore } from '@waxwing/core/blobs/blobStore';
import { AppError } from '@waxwing/core/errors';

export interface BlobRequest {
  method: keyof BlobStore;
  blobId: string;
  chunkIndex?: number;
}

export interface ControllableBlobStore extends BlobStore {
  /** Delays every request. */
  latencyMs: number;
  /** `fail` rejects every request, as an outage does. `refuse` rejects new chunks with "Storage full". */
  mode: 'accept' | 'fail' | 'refuse';
  /** Runs before each request, which waits for it and fails with it. */
  beforeRequest: (request: BlobRequest) => void | Promise<void>;
}

export interface FakeBlobStore extends ControllableBlobStore {
  /** Chunks by blob id and chunk index. */
  blobs: Map<string, Map<number, Uint8Array>>;
}

function addControls(backingStore: BlobStore): ControllableBlobStore {
  async function runRequest<Result>(request: BlobRequest, run: () => Promise<Result>): Promise<Result> {
    await store.beforeRequest(request);
    if (store.latencyMs > 0) await delay(store.latencyMs);
    if (store.mode === 'fail')
      throw new Error(`Simulated ${request.method} failure for blobId ${request.blobId}`);
    if (store.mode === 'refuse' && request.method === 'putChunk') {
      throw new AppError('storage-full', `Simulated refusal of blobId ${request.blobId}`);
    }
    return run();
  }

  const store: ControllableBlobStore = {
    latencyMs: 0,
    mode: 'accept',
    beforeRequest: () => undefined,
    putChunk: (blobId, chunkIndex, ciphertext) =>
      runRequest({ method: 'putChunk', blobId, chunkIndex }, () =>
        backingStore.putChunk(blobId, chunkIndex, ciphertext),
      ),
    complete: (blobId, chunkCount) =>
      runRequest({ method: 'complete', blobId }, () => backingStore.complete(blobId, chunkCount)),
    get: (blobId, chunkIndex) =>
      runRequest({ method: 'get', blobId, chunkIndex }, () => backingStore.get(blobId, chunkIndex)),
    delete: (blobId) => runRequest({ method: 'delete', blobId }, () => backingStore.delete(blobId)),
  };
  return store;
}

function createMissingChunkError(blobId: string, chunkIndex: number): AppError {
  return new AppError('chunk-missing', `chunkIndex ${chunkIndex} of blobId ${blobId} is not stored`);
}

export function createMemoryBlobStore(): FakeBlobStore {
  const blobs: FakeBlobStore['blobs'] = new Map();

  async function getChunk(blobId: string, chunkIndex: number): Promise<Uint8Array> {
    const chunk = blobs.get(blobId)?.get(chunkIndex);
    if (!chunk) throw createMissingChunkError(blobId, chunkIndex);
    return chunk;
  }

  const store = addControls({
    async putChunk(blobId, chunkIndex, ciphertext) {
      blobs.set(blobId, (blobs.get(blobId) ?? new Map<number, Uint8Array>()).set(chunkIndex, ciphertext));
    },
    async complete(blobId, chunkCount) {
      for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) await getChunk(blobId, chunkIndex);
    },
    get: getChunk,
    delete: async (blobId) => void blobs.delete(blobId),
  });
  return Object.assign(store, { blobs });
}

export function createDiskBlobStore(directory: string): ControllableBlobStore {
  const getBlobDirectory = (blobId: string): string =>
    path.join(directory, `blob-${encodeURIComponent(blobId)}`);
  const getChunkPath = (blobId: string, chunkIndex: number): string =>
    path.join(getBlobDirectory(blobId), String(chunkIndex));
  return addControls({
    async putChunk(blobId, chunkIndex, ciphertext) {
      await mkdir(getBlobDirectory(blobId), { recursive: true });
      await writeFile(getChunkPath(blobId, chunkIndex), ciphertext);
    },
    async complete(blobId, chunkCount) {
      for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++)
        await access(getChunkPath(blobId, chunkIndex));
    },
    async get(blobId, chunkIndex) {
      if (!existsSync(getChunkPath(blobId, chunkIndex))) throw createMissingChunkError(blobId, chunkIndex);
      return readFile(getChunkPath(blobId, chunkIndex));
    },
    delete: (blobId) => rm(getBlobDirectory(blobId), { recursive: true, force: true }),
  });
}
