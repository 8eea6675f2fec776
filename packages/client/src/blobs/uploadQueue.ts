import { createBlobReference, type BlobReference } from '@waxwing/core/crypto/blob';
import { AppError, getErrorCode, type ErrorCode } from '@waxwing/core/errors';
import { DAY_MS, limits, MINUTE_MS } from '@waxwing/core/limits';
import pLimit, { type LimitFunction } from 'p-limit';
import { z } from 'zod';
import { assertNotCancelled, getBackoffMs } from '../async';
import type { LocalFile } from '../services';
import type { SessionContext } from '../sessionContext';
import { createRecordMap, type RecordSource } from '../sync/recordMap';
import type { Downloads } from './downloads';
import { createHttpBlobStore } from './httpBlobStore';
import type { LocalChunks } from './localChunks';
import { createStoredRecords } from '../storage/storedRecords';
import {
  createBytesReader,
  createFileReader,
  removePickerCopy,
  sendBlob,
  stageBlob,
  type ChunkReader,
} from './uploadSteps';

const ORPHAN_AGE_MS = 30 * DAY_MS;
/** A blob that is `not-found` was purged while its upload paused, and the next attempt reserves it again. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['offline', 'unauthenticated', 'internal', 'not-found'];

type UploadSource = { kind: 'file'; uri: string } | { kind: 'blob'; blob: BlobReference };

interface UploadJob {
  blob: BlobReference;
  /** Null once every chunk is staged. */
  source: UploadSource | null;
  replacedBlobId: string | null;
  createdAt: number;
}

/** Exists from the request until a document holds the blob. Its id is the blob's. */
export interface Upload {
  id: string;
  blob: BlobReference;
  status: 'preparing' | 'waiting' | 'uploading' | 'uploaded' | 'failed';
  /** From 0 to 1. */
  progress: number;
  /** Why the status is `failed`. */
  errorCode: ErrorCode | null;
}

export interface UploadQueue {
  uploads: RecordSource<Upload>;
  waitUntilLoaded(): Promise<void>;
  addFile(file: Pick<LocalFile, 'uri' | 'sizeBytes'>): Promise<BlobReference>;
  addBytes(bytes: Uint8Array): Promise<BlobReference>;
  addBlob(source: BlobReference): Promise<BlobReference>;
  /** True while an upload has yet to encrypt the file. */
  isSource(uri: string): boolean;
  restart(blobId: string): void;
  waitForRun(blobId: string): Promise<void>;
  cancel(blobId: string): Promise<void>;
  /** Removes the job of an upload that a document now holds, and leaves its chunks on the device. */
  finish(blobId: string): Promise<void>;
}

export function createUploadQueue(
  context: SessionContext,
  chunks: LocalChunks,
  downloads: Downloads,
): UploadQueue {
  const { services, api, sync, connection, storage, runInBackground } = context;
  const { crypto, fileSystem, clock, logger } = services;
  const jobs = createStoredRecords<UploadJob>(storage, 'uploads');
  const { setRecords, ...uploads } = createRecordMap<Upload>();
  const runs = new Map<string, { controller: AbortController; completion: Promise<void> }>();
  // Attachments do not wait behind a large file, and local staging does not wait for the network.
  const limiters = { staging: pLimit(1), smallTransfers: pLimit(2), largeTransfers: pLimit(1) };
  let isStopped = false;

  const enqueueDeletion = sync.defineAction('deleteBlob', z.string(), (blobId) =>
    createHttpBlobStore(api).delete(blobId),
  );

  function isSmall({ sizeBytes }: BlobReference): boolean {
    return sizeBytes <= limits.attachmentBytesPerMessage;
  }

  function getTransferLimiter(blob: BlobReference): LimitFunction {
    return isSmall(blob) ? limiters.smallTransfers : limiters.largeTransfers;
  }

  function updateUpload(blobId: string, fields: Partial<Upload>): void {
    const upload = uploads.get(blobId);
    if (upload) setRecords([[blobId, { ...upload, ...fields }]]);
  }

  async function stageSource(job: UploadJob, source: UploadSource, signal: AbortSignal): Promise<void> {
    const { blob } = job;
    const onProgress = (progress: number): void =>
      updateUpload(blob.blobId, { status: 'preparing', progress });
    const limiter = source.kind === 'file' ? limiters.staging : getTransferLimiter(blob);
    const readChunk: ChunkReader =
      source.kind === 'file'
        ? createFileReader(fileSystem, source.uri, blob.sizeBytes)
        : (chunkIndex) => downloads.readChunk(source.blob, chunkIndex, signal);
    await limiter(() => stageBlob({ crypto, chunks }, blob, readChunk, { signal, onProgress }));
    updateUpload(blob.blobId, { progress: 0 });
    assertNotCancelled(signal);
    await jobs.save(blob.blobId, { ...job, source: null });
    if (source.kind === 'file') await removePickerCopy(fileSystem, source.uri);
  }

  async function attemptUpload(blobId: string, signal: AbortSignal): Promise<void> {
    const job = jobs.get(blobId);
    if (job === undefined) return;
    if (job.source) await stageSource(job, job.source, signal);
    updateUpload(blobId, { status: 'waiting' });
    if (!connection.isOnline()) throw new AppError('offline', `blobId ${blobId} waits for a connection`);
    const onProgress = (progress: number): void => updateUpload(blobId, { status: 'uploading', progress });
    await getTransferLimiter(job.blob)(() => sendBlob({ api, chunks }, job, { signal, onProgress }));
    updateUpload(blobId, { status: 'uploaded', progress: 1 });
  }

  /** Resolves after the backoff, or earlier when the device connects or the upload is cancelled. */
  function waitForNextAttempt(failureCount: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(endWait, getBackoffMs(failureCount, MINUTE_MS));
      const unsubscribe = connection.store.subscribe(({ status }) => status === 'online' && endWait());
      signal.addEventListener('abort', endWait);
      function endWait(): void {
        clearTimeout(timer);
        unsubscribe();
        signal.removeEventListener('abort', endWait);
        resolve();
      }
    });
  }

  // A mutation that is being replayed may have just seen the upload unfinished, and would then back off.
  function retryWaitingMutations(): void {
    runInBackground('Resuming replay', async () => {
      await sync.replayer.waitUntilIdle();
      sync.replayer.retry();
    });
  }

  async function runUpload(blobId: string, signal: AbortSignal): Promise<void> {
    for (let attemptCount = 1; !signal.aborted; attemptCount++) {
      try {
        await attemptUpload(blobId, signal);
        return retryWaitingMutations();
      } catch (error) {
        if (signal.aborted) return;
        const errorCode = getErrorCode(error);
        if (errorCode === 'internal') logger.logError(`Uploading blobId ${blobId} failed`, error);
        if (!TRANSIENT_ERROR_CODES.includes(errorCode)) {
          updateUpload(blobId, { status: 'failed', errorCode });
          return retryWaitingMutations();
        }
        updateUpload(blobId, { status: 'waiting' });
        await waitForNextAttempt(attemptCount, signal);
      }
    }
  }

  function startUpload(blobId: string): void {
    const job = jobs.get(blobId);
    if (job === undefined || isStopped) return;
    runs.get(blobId)?.controller.abort();
    const status = job.source ? 'preparing' : 'waiting';
    setRecords([[blobId, { id: blobId, blob: job.blob, status, progress: 0, errorCode: null }]]);
    const controller = new AbortController();
    runs.set(blobId, { controller, completion: runUpload(blobId, controller.signal) });
  }

  /** Stages before resolving when given `readChunk`, and otherwise in the background from `source`. */
  async function addJob(
    blob: BlobReference,
    source: UploadSource | null,
    readChunk?: ChunkReader,
  ): Promise<BlobReference> {
    await loading;
    const replacedBlobId = source?.kind === 'blob' ? source.blob.blobId : null;
    try {
      if (readChunk) await stageBlob({ crypto, chunks }, blob, readChunk);
      await jobs.save(blob.blobId, { blob, source, replacedBlobId, createdAt: clock.now() });
    } catch (error) {
      await chunks.remove(blob.blobId);
      throw error;
    }
    startUpload(blob.blobId);
    return blob;
  }

  async function finish(blobId: string): Promise<void> {
    runs.delete(blobId);
    setRecords([[blobId, undefined]]);
    await jobs.save(blobId, undefined);
  }

  async function cancel(blobId: string): Promise<void> {
    await jobs.waitUntilLoaded();
    const job = jobs.get(blobId);
    if (job === undefined) return;
    const run = runs.get(blobId);
    run?.controller.abort();
    await finish(blobId);
    await chunks.remove(blobId);
    if (job.source?.kind === 'file') await removePickerCopy(fileSystem, job.source.uri);
    // A reservation that is under way must reach the server before its deletion does.
    runInBackground('Cancelling an upload', async () => {
      await run?.completion;
      await enqueueDeletion(blobId, { description: 'Cancelled upload' });
    });
  }

  async function resumeJobs(): Promise<void> {
    await jobs.waitUntilLoaded();
    for (const { blob } of jobs.getAll().sort((first, second) => first.createdAt - second.createdAt))
      startUpload(blob.blobId);
  }

  /** An old upload that no queued change can be waiting for was orphaned by a crash. */
  async function cancelOrphans(): Promise<void> {
    await sync.replayer.waitUntilIdle();
    if (sync.queue.store.getState().mutations.length > 0) return;
    for (const { blob, createdAt } of jobs.getAll()) {
      if (clock.now() - createdAt > ORPHAN_AGE_MS) await cancel(blob.blobId);
    }
  }

  const loading = resumeJobs();
  runInBackground('Resuming uploads', () => loading);
  connection.store.subscribe(({ status }) => {
    if (status === 'online') runInBackground('Cancelling orphaned uploads', cancelOrphans);
  });
  context.onStop(() => {
    isStopped = true;
    for (const { controller } of runs.values()) controller.abort();
  });

  return {
    uploads,
    waitUntilLoaded: () => loading,
    async addFile({ uri, sizeBytes }) {
      const blob = createBlobReference(crypto, sizeBytes);
      if (!isSmall(blob)) return addJob(blob, { kind: 'file', uri });
      await addJob(blob, null, createFileReader(fileSystem, uri, sizeBytes));
      await removePickerCopy(fileSystem, uri);
      return blob;
    },
    addBytes: (bytes) => addJob(createBlobReference(crypto, bytes.length), null, createBytesReader(bytes)),
    addBlob: (source) =>
      addJob(createBlobReference(crypto, source.sizeBytes), { kind: 'blob', blob: source }),
    isSource: (uri) => jobs.getAll().some(({ source }) => source?.kind === 'file' && source.uri === uri),
    restart: startUpload,
    waitForRun: async (blobId) => runs.get(blobId)?.completion,
    cancel,
    finish,
  };
}
