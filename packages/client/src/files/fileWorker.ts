import { hasErrorCode } from '@waxwing/core/errors';
import { getBackoffMs } from '../async';
import type { SessionContext } from '../sessionContext';

export interface FileWorker {
  add(fileIds: Iterable<string>): void;
}

/**
 * Runs `processFile` for one file at a time while the device is online. A file that fails is queued after the others
 * and is tried again with backoff. Nothing persists: the caller derives the work from the records at each start.
 */
export function createFileWorker(
  { connection, services, onStop }: SessionContext,
  taskName: string,
  processFile: (fileId: string, signal: AbortSignal) => Promise<void>,
): FileWorker {
  const pendingIds = new Set<string>();
  const failedIds = new Set<string>();
  const lifetime = new AbortController();
  let isRunning = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function processPendingFiles(): Promise<void> {
    for (const fileId of pendingIds) {
      if (!connection.isOnline()) return;
      pendingIds.delete(fileId);
      try {
        await processFile(fileId, lifetime.signal);
      } catch (error) {
        failedIds.add(fileId);
        if (lifetime.signal.aborted || hasErrorCode(error, 'offline', 'cancelled', 'key-changed')) continue;
        services.logger.logError(`${taskName} failed for fileId ${fileId}`, error);
      }
    }
  }

  async function run(): Promise<void> {
    isRunning = true;
    while (pendingIds.size > 0 && connection.isOnline()) await processPendingFiles();
    isRunning = false;
    clearTimeout(retryTimer);
    if (failedIds.size === 0) failureCount = 0;
    else if (!lifetime.signal.aborted)
      retryTimer = setTimeout(retryFailedFiles, getBackoffMs(++failureCount));
  }

  function add(fileIds: Iterable<string>): void {
    for (const fileId of fileIds) pendingIds.add(fileId);
    if (!isRunning && pendingIds.size > 0) void run();
  }

  function retryFailedFiles(): void {
    const fileIds = [...failedIds];
    failedIds.clear();
    add(fileIds);
  }

  connection.store.subscribe(({ status }) => status === 'online' && retryFailedFiles());
  onStop(() => {
    lifetime.abort();
    clearTimeout(retryTimer);
  });
  return { add };
}
