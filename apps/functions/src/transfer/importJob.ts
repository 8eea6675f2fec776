import { decryptChunk, type BlobReference } from '@waxwing/core/crypto/blob';
import { AppError, getErrorCode, type ErrorCode } from '@waxwing/core/errors';
import { HOUR_MS, limits, MINUTE_MS, SECOND_MS } from '@waxwing/core/limits';
import { z } from 'zod';
import { defineJob, type SchedulableJob } from '../jobs/job';
import type { Mailbox } from '../mail/inbound/ingestMail';
import { nodeCrypto } from '../services/nodeCrypto';
import type { ServerServices } from '../services/serverServices';
import { loadMember, loadPublicKey } from '../workspace/members';
import { readMailFile, type FileCursor } from './files/readMailFile';
import { readImapAccount, type ImapCursor } from './imap/readImapAccount';
import {
  endImport,
  loadStalledRunCount,
  markThrottled,
  saveCheckpoint,
  startRun,
  type ImportRun,
  type ImportSource,
} from './importDocuments';
import { createLabelResolver } from './importLabels';
import { createImportQueue } from './importQueue';
import { addOutcome } from './report';
import type { SourceEntry } from './source';

/** Leaves time for the largest message before the function's timeout of 540 s. */
const RUN_DURATION_MS = 6 * MINUTE_MS;
const CHECKPOINT_INTERVAL_MS = 2 * SECOND_MS;
/** With the queue's backoff, these span about 40 minutes. */
const MAX_STALLED_RUN_COUNT = 9;
/** With `MAX_STALLED_RUN_COUNT`, the waits outlast a provider's daily download quota. */
const THROTTLED_DELAY_MS = 4 * HOUR_MS;
const RECONNECT_DELAY_MS = 10 * SECOND_MS;
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'storage-full',
  'import-not-mail',
  'import-interrupted',
  'decryption-failed',
  'imap-login-refused',
  'imap-host-private',
];

type Cursor = FileCursor | ImapCursor;

async function readBlobChunk(
  { blobStore }: ServerServices,
  blob: BlobReference,
  offset: number,
): Promise<Uint8Array> {
  const chunkIndex = Math.floor(offset / limits.chunkBytes);
  const chunk = await decryptChunk(
    nodeCrypto,
    blob,
    chunkIndex,
    await blobStore.get(blob.blobId, chunkIndex),
  );
  return chunk.subarray(offset % limits.chunkBytes);
}

function readSource(services: ServerServices, source: ImportSource): AsyncGenerator<SourceEntry<Cursor>> {
  if (source.kind === 'imap') return readImapAccount(services, source.account, source.cursor);
  const { blob, folderName, cursor } = source;
  const readChunk = (offset: number): Promise<Uint8Array> => readBlobChunk(services, blob, offset);
  return readMailFile({ sizeBytes: blob.sizeBytes, folderName, readChunk }, cursor);
}

async function loadMailbox(
  { firestore }: ServerServices,
  { memberId, workspaceId }: ImportRun,
): Promise<Mailbox> {
  const publicKey = await loadPublicKey(firestore, await loadMember(firestore, workspaceId, memberId));
  if (publicKey === null) throw new AppError('member-without-keys', `memberId ${memberId} has no public key`);
  return { memberId, workspaceId, publicKey };
}

/** `superseded`: the import was cancelled, or a later run continues it. */
async function importSlice(
  services: ServerServices,
  run: ImportRun,
): Promise<'finished' | 'paused' | 'superseded'> {
  const { clock } = services;
  const mailbox = await loadMailbox(services, run);
  const queue = createImportQueue(services, {
    mailbox,
    resolveLabelIds: createLabelResolver(services, mailbox),
  });
  const deadline = clock.now() + RUN_DURATION_MS;
  let checkpointAt = clock.now() + CHECKPOINT_INTERVAL_MS;
  let { report } = run;
  let unsavedCursor: Cursor | null = null;

  /** Returns false when the run is superseded. */
  async function saveProgress(): Promise<boolean> {
    const cursor = unsavedCursor;
    unsavedCursor = null;
    return cursor === null || saveCheckpoint(services, { ...run, report }, cursor);
  }

  try {
    for await (const { item, cursor, progress } of readSource(services, run.source)) {
      await queue.add(item, (outcome) => {
        report = { ...addOutcome(report, outcome), progress };
        unsavedCursor = cursor;
      });
      if (clock.now() >= deadline) return 'paused';
      if (clock.now() < checkpointAt) continue;
      await queue.drain();
      if (!(await saveProgress())) return 'superseded';
      checkpointAt = clock.now() + CHECKPOINT_INTERVAL_MS;
    }
    return 'finished';
  } finally {
    await queue.drain().finally(saveProgress);
  }
}

async function continueImport(services: ServerServices, run: ImportRun): Promise<void> {
  const { importId, stalledRunCount } = run;
  // Only a run that crashed or timed out lets the count pass the limit.
  if (stalledRunCount > MAX_STALLED_RUN_COUNT) {
    throw new AppError('import-interrupted', `importId ${importId} has stalledRunCount ${stalledRunCount}`);
  }
  const result = await importSlice(services, run);
  if (result === 'finished') await endImport(services, importId, { status: 'done' });
  if (result === 'paused') await importMailJob.schedule(services, { importId });
}

/** Throws `error` when the queue should retry the task with its backoff. */
async function handleFailure(services: ServerServices, importId: string, error: unknown): Promise<void> {
  const code = getErrorCode(error);
  const stalledRunCount = await loadStalledRunCount(services, importId);
  if (stalledRunCount === null) return;
  const isFinal = PERMANENT_ERROR_CODES.includes(code) || stalledRunCount >= MAX_STALLED_RUN_COUNT;
  if (!isFinal && code !== 'imap-throttled' && stalledRunCount > 0) throw error;
  if (code === 'internal') services.logger.logError(`A run of importId ${importId} failed`, error);

  const now = services.clock.now();
  if (isFinal) {
    const errorCode = code === 'internal' ? 'import-interrupted' : code;
    await endImport(services, importId, { status: 'failed', errorCode });
  } else if (code === 'imap-throttled') {
    await markThrottled(services, importId);
    await importMailJob.schedule(services, { importId }, now + THROTTLED_DELAY_MS);
  } else {
    // The run made progress. A new task starts the queue's backoff and attempt count again.
    await importMailJob.schedule(services, { importId }, now + RECONNECT_DELAY_MS);
  }
}

/** A run imports for a few minutes and schedules the next. */
export const importMailJob: SchedulableJob<{ importId: string }> = defineJob(
  'importMail',
  z.object({ importId: z.string() }),
  async (services, { importId }) => {
    const run = await startRun(services, importId);
    if (run === null) return;
    await continueImport(services, run).catch((error: unknown) => handleFailure(services, importId, error));
  },
);
