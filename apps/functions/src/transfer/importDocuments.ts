import type { BlobReference } from '@waxwing/core/crypto/blob';
import type { ErrorCode } from '@waxwing/core/errors';
import {
  EMPTY_REPORT,
  getImportPath,
  importReportSchema,
  type ImapAccount,
  type ImportReport,
} from '@waxwing/core/transfer/schema';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { releaseBlobHolder } from '../blobs/holders';
import type { MemberReference } from '../feature';
import type { ServerServices } from '../services/serverServices';
import { buildDocument, buildUpdate } from '../sync/documents';
import type { FileCursor } from './files/readMailFile';
import type { ImapCursor } from './imap/readImapAccount';

export type ImportSource =
  | { kind: 'imap'; account: ImapAccount; cursor: ImapCursor | null }
  | { kind: 'file'; blob: BlobReference; folderName: string; cursor: FileCursor | null };

/**
 * `mailImportJobs/{importId}`, which no client can read. It holds the password or the file's key, and exists
 * exactly while the import's status is `running`.
 */
export interface ImportJob extends MemberReference {
  source: ImportSource;
  /** Only the latest run may write, which ends an earlier one that the queue delivered twice. */
  runNumber: number;
  /** The runs that started since the last checkpoint. */
  stalledRunCount: number;
  updatedAt: number;
}

export interface ImportRun extends ImportJob {
  importId: string;
  report: ImportReport;
}

export type ImportOutcome = { status: 'done' | 'cancelled' } | { status: 'failed'; errorCode: ErrorCode };

function getJobReference(firestore: Firestore, importId: string): DocumentReference {
  return firestore.collection('mailImportJobs').doc(importId);
}

/** Does nothing when the import exists. */
export async function createImport(
  { firestore, clock }: ServerServices,
  { memberId, workspaceId }: MemberReference,
  { importId, sourceName, source }: { importId: string; sourceName: string; source: ImportSource },
): Promise<void> {
  const reference = firestore.doc(getImportPath(importId));
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const now = clock.now();
    const fields = {
      ...EMPTY_REPORT,
      sourceKind: source.kind,
      sourceName,
      blobId: source.kind === 'file' ? source.blob.blobId : null,
      status: 'running',
      errorCode: null,
      startedAt: now,
    };
    const job: ImportJob = {
      memberId,
      workspaceId,
      source,
      runNumber: 0,
      stalledRunCount: 0,
      updatedAt: now,
    };
    transaction.create(
      reference,
      buildDocument({ workspaceId, ownerId: memberId, readerIds: [memberId] }, fields, now),
    );
    transaction.create(getJobReference(firestore, importId), job);
  });
}

/** Returns null when the import has ended. */
export function startRun({ firestore, clock }: ServerServices, importId: string): Promise<ImportRun | null> {
  const jobReference = getJobReference(firestore, importId);
  return firestore.runTransaction(async (transaction) => {
    const job = (await transaction.get(jobReference)).data() as ImportJob | undefined;
    if (job === undefined) return null;
    const report = importReportSchema.parse(
      (await transaction.get(firestore.doc(getImportPath(importId)))).data(),
    );
    const counters = { runNumber: job.runNumber + 1, stalledRunCount: job.stalledRunCount + 1 };
    transaction.update(jobReference, { ...counters, updatedAt: clock.now() });
    return { ...job, ...counters, importId, report };
  });
}

/** Stores the cursor with the report. Returns false when the import has ended or a later run has started. */
export function saveCheckpoint(
  { firestore, clock }: ServerServices,
  { importId, runNumber, report }: ImportRun,
  cursor: FileCursor | ImapCursor,
): Promise<boolean> {
  const jobReference = getJobReference(firestore, importId);
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(jobReference)).get('runNumber') !== runNumber) return false;
    transaction.update(jobReference, { 'source.cursor': cursor, stalledRunCount: 0, updatedAt: clock.now() });
    transaction.update(
      firestore.doc(getImportPath(importId)),
      buildUpdate({ ...report, errorCode: null }, clock.now()),
    );
    return true;
  });
}

/** Tells the device why the import waits. The next checkpoint clears it. */
export async function markThrottled({ firestore, clock }: ServerServices, importId: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(getJobReference(firestore, importId))).exists) return;
    const update = buildUpdate({ errorCode: 'imap-throttled' }, clock.now());
    transaction.update(firestore.doc(getImportPath(importId)), update);
  });
}

/** Null when the import has ended. */
export async function loadStalledRunCount(
  { firestore }: ServerServices,
  importId: string,
): Promise<number | null> {
  const job = (await getJobReference(firestore, importId).get()).data() as ImportJob | undefined;
  return job?.stalledRunCount ?? null;
}

/** Erases the password, or the uploaded file and its key. An import that has ended keeps its outcome. */
export async function endImport(
  services: ServerServices,
  importId: string,
  outcome: ImportOutcome,
): Promise<void> {
  const { firestore, clock } = services;
  const jobReference = getJobReference(firestore, importId);
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(jobReference)).exists) return;
    transaction.delete(jobReference);
    transaction.update(
      firestore.doc(getImportPath(importId)),
      buildUpdate({ errorCode: null, ...outcome }, clock.now()),
    );
  });
  await releaseBlobHolder(services, getImportPath(importId));
}
