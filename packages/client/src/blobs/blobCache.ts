import type { BlobReference } from '@waxwing/core/crypto/blob';
import { limits, MB } from '@waxwing/core/limits';
import type { SyncContext } from '../sync/syncContext';
import type { LocalChunks } from './localChunks';
import { createStoredRecords, type StoredRecords } from '../storage/storedRecords';

const MAX_UNPINNED_BYTES = 200 * MB;

interface CacheEntry {
  id: string;
  sizeBytes: number;
  isPinned: boolean;
  usedAt: number;
}

/** Decides which blobs' chunks stay on the device: pinned ones, and the most recently used small ones. */
export interface BlobCache {
  entries: StoredRecords<CacheEntry>;
  /** Records a use, and returns whether the blob's chunks are to be kept. */
  admit(blob: BlobReference, fields?: { isPinned: true }): Promise<boolean>;
  evict(blobId: string): Promise<void>;
}

export function createBlobCache(
  { storage, services }: SyncContext,
  chunks: LocalChunks,
  isUploading: (blobId: string) => Promise<boolean>,
): BlobCache {
  const entries = createStoredRecords<CacheEntry>(storage, 'blobCache');
  const getUnpinnedBytes = (entry: CacheEntry | undefined): number =>
    entry && !entry.isPinned ? entry.sizeBytes : 0;
  let unpinnedBytes = 0;
  entries.subscribe((changes) => {
    for (const { previous, current } of changes)
      unpinnedBytes += getUnpinnedBytes(current) - getUnpinnedBytes(previous);
  });

  async function evict(blobId: string): Promise<void> {
    // Until a document holds an upload, these chunks are its only lasting copy.
    if (!(await isUploading(blobId))) await chunks.remove(blobId);
    await entries.save(blobId, undefined);
  }

  async function evictLeastRecentlyUsed(): Promise<void> {
    const candidates = entries.getAll().filter(({ isPinned }) => !isPinned);
    for (const { id } of candidates.sort((first, second) => first.usedAt - second.usedAt)) {
      if (unpinnedBytes > MAX_UNPINNED_BYTES) await evict(id);
    }
  }

  return {
    entries,
    evict,
    async admit({ blobId, sizeBytes }, fields) {
      await entries.waitUntilLoaded();
      const defaults = { id: blobId, sizeBytes, isPinned: false };
      const entry = { ...defaults, ...entries.get(blobId), ...fields, usedAt: services.clock.now() };
      if (!entry.isPinned && sizeBytes > limits.attachmentBytesPerMessage) return false;
      await entries.save(blobId, entry);
      if (unpinnedBytes > MAX_UNPINNED_BYTES) await evictLeastRecentlyUsed();
      return true;
    },
  };
}
