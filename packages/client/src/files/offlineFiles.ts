import { hasErrorCode } from '@waxwing/core/errors';
import type { FileItem } from '@waxwing/core/files/schema';
import { waitForState } from '../async';
import { createStoredRecords } from '../storage/storedRecords';
import type { Collection } from '../sync/collection';
import { createRecordMap, type RecordSource } from '../sync/recordMap';
import type { FilesContext } from './fileCodec';
import { createFileWorker } from './fileWorker';

export interface OfflinePin {
  id: string;
  /** The blob that is completely on this device. It changes when the file is re-encrypted. */
  downloadedBlobId: string | null;
}

export interface OfflineFiles {
  /** The files that are to be available offline on this device, by file id. */
  pins: RecordSource<OfflinePin>;
  /** The fraction downloaded, for the file that is downloading. */
  progress: RecordSource<number>;
  pin(fileId: string): Promise<void>;
  /** Also cancels its download. */
  unpin(fileId: string): Promise<void>;
}

export function createOfflineFiles(context: FilesContext, records: Collection<FileItem>): OfflineFiles {
  const { blobs, storage, runInBackground } = context;
  const pins = createStoredRecords<OfflinePin>(storage, 'offlineFiles');
  const { setRecords: setProgress, ...progress } = createRecordMap<number>();
  const controllers = new Map<string, AbortController>();

  function isMissingLocally(fileId: string): boolean {
    const pin = pins.get(fileId);
    return pin !== undefined && pin.downloadedBlobId !== records.get(fileId)?.blobId;
  }

  async function downloadFile(fileId: string): Promise<void> {
    const blob = records.get(fileId)?.blob;
    if (!blob || !isMissingLocally(fileId)) return;
    const controller = new AbortController();
    controllers.set(fileId, controller);
    setProgress([[fileId, 0]]);
    try {
      await blobs.pin(blob, {
        signal: controller.signal,
        onProgress: (fraction) => setProgress([[fileId, fraction]]),
      });
      if (pins.get(fileId)) await pins.save(fileId, { id: fileId, downloadedBlobId: blob.blobId });
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) throw error;
    } finally {
      controllers.delete(fileId);
      setProgress([[fileId, undefined]]);
      if (!pins.get(fileId)) await blobs.evict(blob.blobId);
    }
  }

  const worker = createFileWorker(context, 'Downloading for offline use', downloadFile);

  async function unpin(fileId: string): Promise<void> {
    await pins.waitUntilLoaded();
    const pin = pins.get(fileId);
    if (pin === undefined) return;
    await pins.save(fileId, undefined);
    controllers.get(fileId)?.abort();
    const blobId = records.get(fileId)?.blobId ?? pin.downloadedBlobId;
    if (blobId) await blobs.evict(blobId);
  }

  records.subscribe((changes) => {
    for (const { id, previous, current } of changes) {
      const previousBlobId = previous?.blobId;
      if (!previousBlobId || previousBlobId === current?.blobId) continue;
      runInBackground('Removing a cached file', async () => {
        if (current === undefined) await unpin(id);
        await blobs.evict(previousBlobId);
        worker.add([id].filter(isMissingLocally));
      });
    }
  });

  runInBackground('Resuming offline downloads', async () => {
    await Promise.all([pins.waitUntilLoaded(), waitForState(records.status, ({ isComplete }) => isComplete)]);
    for (const { id } of pins.getAll()) if (!records.get(id)) await unpin(id);
    worker.add(
      pins
        .getAll()
        .map(({ id }) => id)
        .filter(isMissingLocally),
    );
  });
  context.onStop(() => controllers.forEach((controller) => controller.abort()));

  return {
    pins,
    progress,
    unpin,
    async pin(fileId) {
      await pins.save(fileId, pins.get(fileId) ?? { id: fileId, downloadedBlobId: null });
      worker.add([fileId]);
    },
  };
}
