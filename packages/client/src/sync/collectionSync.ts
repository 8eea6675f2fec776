import { getErrorCode, hasErrorCode, type ErrorCode } from '@waxwing/core/errors';
import { DAY_MS, limits, SECOND_MS } from '@waxwing/core/limits';
import type { SyncedRecord } from '@waxwing/core/sync/document';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { callFirebase, translateFirebaseError } from '../api/firebaseErrors';
import { getBackoffMs } from '../async';
import { toStoredDocument, type CollectionDefinition, type StoredDocument } from './collectionDefinition';
import type { ConfirmedRecords } from './confirmedRecords';
import type { SyncContext } from './syncContext';

/** A write can commit shortly after the `syncedAt` that it carries. */
const CURSOR_OVERLAP_MS = 5 * SECOND_MS;
const MAX_CURSOR_AGE_MS = limits.tombstoneRetentionMs - DAY_MS;
const FIRST_PAGE_SIZE = 50;
const PAGE_SIZE = 250;

/** The sort value and id of the last document that the first sync has stored. */
export type BackfillPosition = [sortValue: unknown, id: string];

interface SyncProgress {
  /** Every change with an earlier `syncedAt` is stored, or is left to the backfill. */
  cursor: number;
  backfillPosition: BackfillPosition | 'start' | 'complete';
}

export interface CollectionStatus {
  /** The device's stored records are in memory. */
  isLoaded: boolean;
  /** The first sync has ended, so an empty collection really is empty. */
  isComplete: boolean;
  /** The listener has delivered every change since the device last connected. */
  isCurrent: boolean;
  /** Why loading or syncing failed. It retries with backoff. */
  errorCode: ErrorCode | null;
}

export interface CollectionSync {
  status: StoreApi<CollectionStatus>;
  /** Loads the stored records if needed, and syncs from the cursor while online. */
  restart(): void;
  getBackfillPosition(): BackfillPosition | null;
  stop(): void;
}

export function createCollectionSync<Item extends SyncedRecord>(
  { services, identity, storage, connection }: SyncContext,
  definition: CollectionDefinition<Item>,
  confirmed: ConfirmedRecords<Item>,
): CollectionSync {
  const { name, audience, backfillField = 'updatedAt' } = definition;
  const status = createStore<CollectionStatus>(() => ({
    isLoaded: false,
    isComplete: false,
    isCurrent: false,
    errorCode: null,
  }));
  const runExclusively = pLimit(1);
  const progressKey = `progress/${name}`;
  let progress: SyncProgress | null = null;
  let run = new AbortController();
  let failureCount = 0;

  function getReadableDocuments(): Query {
    const readerId = audience === 'workspace' ? identity.workspaceId : identity.memberId;
    return query(collection(services.firestore, name), where('readerIds', 'array-contains', readerId));
  }

  async function saveProgress(next: SyncProgress | null): Promise<void> {
    await storage.write(progressKey, next);
    progress = next;
    const isComplete = next?.backfillPosition === 'complete';
    if (isComplete !== status.getState().isComplete) status.setState({ isComplete });
  }

  async function discardStoredRecords(): Promise<void> {
    await saveProgress(null);
    await confirmed.clear();
  }

  async function loadStoredRecords(): Promise<void> {
    if (status.getState().isLoaded) return;
    try {
      progress = await storage.read<SyncProgress>(progressKey);
      await confirmed.load();
    } catch (error) {
      if (!hasErrorCode(error, 'decryption-failed')) throw error;
      services.logger.logError(`Stored ${name} are damaged and will sync again`, error);
      await discardStoredRecords();
    }
    status.setState({
      isLoaded: true,
      isComplete: progress?.backfillPosition === 'complete',
      errorCode: null,
    });
  }

  async function prepareCursor(now: number): Promise<number> {
    if (progress && now - progress.cursor < MAX_CURSOR_AGE_MS) return progress.cursor;
    // The tombstones that this device has missed may be purged by now.
    if (!definition.isAppendOnly) await discardStoredRecords();
    await saveProgress({ cursor: now, backfillPosition: 'start' });
    return now;
  }

  async function applySnapshot(
    snapshot: QuerySnapshot,
    listenedAt: number,
    signal: AbortSignal,
  ): Promise<void> {
    if (signal.aborted) return;
    const documents = snapshot
      .docChanges({ includeMetadataChanges: true })
      .filter((change) => change.type !== 'removed' && !change.doc.metadata.hasPendingWrites)
      .flatMap((change) => toStoredDocument(change.doc) ?? [])
      // With the newest first, a burst replaces the visible rows once, and the rest arrives below them.
      .sort((first, second) => Number(second[backfillField] ?? 0) - Number(first[backfillField] ?? 0));
    await confirmed.applyDocuments(documents);
    // The SDK reports a dropped stream as a snapshot from its cache.
    if (snapshot.metadata.fromCache && status.getState().isCurrent) status.setState({ isCurrent: false });
    if (snapshot.metadata.fromCache || progress === null || signal.aborted) return;

    failureCount = 0;
    if (!status.getState().isCurrent) status.setState({ isCurrent: true, errorCode: null });
    const cursor = documents.reduce(
      (latest, { syncedAt }) => Math.max(latest, syncedAt.toMillis()),
      listenedAt,
    );
    if (cursor > progress.cursor) await saveProgress({ ...progress, cursor });
  }

  function listenForChanges(cursor: number, listenedAt: number, signal: AbortSignal): void {
    const unsubscribe = onSnapshot(
      query(getReadableDocuments(), where('syncedAt', '>', Timestamp.fromMillis(cursor - CURSOR_OVERLAP_MS))),
      { includeMetadataChanges: true },
      (snapshot) =>
        void runExclusively(() =>
          applySnapshot(snapshot, listenedAt, signal).catch((error: unknown) => handleFailure(error, signal)),
        ),
      (error) => handleFailure(translateFirebaseError(error), signal),
    );
    signal.addEventListener('abort', unsubscribe);
  }

  async function fetchPage(
    documentQuery: Query,
    pageSize: number,
  ): Promise<{ documents: StoredDocument[]; isLastPage: boolean }> {
    const page = await callFirebase(getDocsFromServer(query(documentQuery, limit(pageSize))));
    const documents = page.docs
      .filter((snapshot) => !snapshot.metadata.hasPendingWrites)
      .flatMap((snapshot) => toStoredDocument(snapshot) ?? []);
    return { documents, isLastPage: page.size < pageSize };
  }

  async function fetchFirstScreen(signal: AbortSignal): Promise<void> {
    if (!definition.getFirstScreenQuery || progress?.backfillPosition !== 'start') return;
    const { documents } = await fetchPage(definition.getFirstScreenQuery(), FIRST_PAGE_SIZE);
    if (!signal.aborted) await runExclusively(confirmed.applyDocuments, documents);
  }

  async function applyPage(documents: StoredDocument[], isLastPage: boolean): Promise<void> {
    await confirmed.applyDocuments(documents);
    const last = documents.at(-1);
    const backfillPosition: SyncProgress['backfillPosition'] =
      isLastPage || !last ? 'complete' : [last[backfillField], last.id];
    if (progress) await saveProgress({ ...progress, backfillPosition });
  }

  async function backfillDocuments(signal: AbortSignal): Promise<void> {
    while (!signal.aborted && progress && progress.backfillPosition !== 'complete') {
      const position = progress.backfillPosition;
      const pageSize = position === 'start' ? FIRST_PAGE_SIZE : PAGE_SIZE;
      const newestFirst = query(
        getReadableDocuments(),
        orderBy(backfillField, 'desc'),
        orderBy(documentId(), 'desc'),
      );
      const remaining = position === 'start' ? newestFirst : query(newestFirst, startAfter(...position));
      const { documents, isLastPage } = await fetchPage(remaining, pageSize);
      if (!signal.aborted) await runExclusively(applyPage, documents, isLastPage);
    }
  }

  async function synchronizeCollection(signal: AbortSignal): Promise<void> {
    await runExclusively(loadStoredRecords);
    if (signal.aborted || !connection.isOnline()) return;
    // A cursor from a device clock that ran ahead would skip changes permanently.
    const now = connection.getConnectedAt();
    const cursor = await runExclusively(prepareCursor, now);
    await fetchFirstScreen(signal);
    if (signal.aborted) return;
    listenForChanges(cursor, now, signal);
    await backfillDocuments(signal);
  }

  function stop(): void {
    run.abort();
    if (status.getState().isCurrent) status.setState({ isCurrent: false });
  }

  function renewRun(): AbortSignal {
    stop();
    run = new AbortController();
    return run.signal;
  }

  function restart(): void {
    const signal = renewRun();
    synchronizeCollection(signal).catch((error: unknown) => handleFailure(error, signal));
  }

  function handleFailure(error: unknown, signal: AbortSignal): void {
    if (signal.aborted) return;
    if (!hasErrorCode(error, 'offline', 'no-access', 'unauthenticated')) {
      services.logger.logError(`Syncing ${name} failed`, error);
    }
    const retryTimer = setTimeout(restart, getBackoffMs(++failureCount));
    renewRun().addEventListener('abort', () => clearTimeout(retryTimer));
    status.setState({ errorCode: getErrorCode(error) });
  }

  function getBackfillPosition(): BackfillPosition | null {
    return Array.isArray(progress?.backfillPosition) ? progress.backfillPosition : null;
  }

  return { status, restart, getBackfillPosition, stop };
}
