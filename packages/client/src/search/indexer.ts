import { splitIntoBatches } from '@waxwing/core/arrays';
import { hasErrorCode } from '@waxwing/core/errors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getBackoffMs, waitForState, waitForMacrotask } from '../async';
import type { SessionContext } from '../sessionContext';
import { createIndexDatabase, type RunOnIndex } from './indexDatabase';
import { readVersions, replaceEntries, type IndexEntry } from './indexTables';
import { SEARCH_KINDS, type SearchKind } from './searchDocument';
import type { SearchSource } from './searchSources';

const VERSION_PAGE_SIZE = 500;
const MAX_BATCH_SIZE = 100;
const MAX_BATCH_READ_MS = 12;
/** An open search runs again at each published status. */
const STATUS_INTERVAL_MS = 500;

export interface IndexStatus {
  /** Stored records are still loading after a start, and a result shows only once its record has. */
  isLoading: boolean;
  /** Items that wait to be indexed. */
  pendingCount: number;
  /** Items indexed since the index was last current. */
  indexedCount: number;
  /** The index reflects every item on the device. */
  isCurrent: boolean;
  /** The latest write failed, as on a full disk. It is retried with backoff. */
  hasFailed: boolean;
  /** Increases when results may have changed. */
  revision: number;
}

export interface Indexer {
  status: StoreApi<IndexStatus>;
  runOnIndex: RunOnIndex;
  /** Indexes these items ahead of the backlog. */
  indexNow(kind: SearchKind, ids: readonly string[]): Promise<void>;
  /** Ends the backoff after a failure. */
  retry(): void;
  waitUntilCurrent(): Promise<void>;
}

interface KindQueue {
  kind: SearchKind;
  source: SearchSource;
  pendingIds: Set<string>;
  /** `unchecked`: the stored versions have not been compared with the records yet. */
  state: 'loading' | 'unchecked' | 'checked';
}

/** The version stored with each entry is the progress: a start indexes only what differs from it. */
export function startIndexer(context: SessionContext, sources: Record<SearchKind, SearchSource>): Indexer {
  const queues = SEARCH_KINDS.map((kind): KindQueue => ({
    kind,
    source: sources[kind],
    pendingIds: new Set(),
    state: 'loading',
  }));
  const status = createStore<IndexStatus>(() => ({
    isLoading: true,
    pendingCount: 0,
    indexedCount: 0,
    isCurrent: false,
    hasFailed: false,
    revision: 0,
  }));
  const runOnIndex = createIndexDatabase(context, checkAllAgain);
  let indexedCount = 0;
  let failureCount = 0;
  let publishedAt = 0;
  let isRunning = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function hasWork({ state, pendingIds }: KindQueue): boolean {
    return state === 'unchecked' || pendingIds.size > 0;
  }

  function publishStatus(): void {
    const pendingCount = queues.reduce((count, { pendingIds }) => count + pendingIds.size, 0);
    const isCurrent = !isRunning && pendingCount === 0 && queues.every(({ state }) => state === 'checked');
    if (isCurrent) indexedCount = 0;
    publishedAt = Date.now();
    status.setState(({ revision }) => ({
      isLoading: queues.some(({ state }) => state === 'loading'),
      pendingCount,
      indexedCount,
      isCurrent,
      hasFailed: failureCount > 0,
      revision: revision + 1,
    }));
  }

  async function queueOutdatedIds({ kind, source, pendingIds }: KindQueue): Promise<void> {
    const storedIds = new Set<string>();
    for (let afterRowid: number | undefined = -1; afterRowid !== undefined;) {
      const cursor: number = afterRowid;
      const rows = await runOnIndex((database) => readVersions(database, kind, cursor, VERSION_PAGE_SIZE));
      for (const [, id, version] of rows) {
        storedIds.add(id);
        if (source.getVersion(id) !== version) pendingIds.add(id);
      }
      afterRowid = rows[VERSION_PAGE_SIZE - 1]?.[0];
      if (afterRowid !== undefined) await waitForMacrotask();
    }
    for (const ids of splitIntoBatches(source.getIds(), VERSION_PAGE_SIZE)) {
      for (const id of ids) if (!storedIds.has(id) && source.getVersion(id) !== null) pendingIds.add(id);
      await waitForMacrotask();
    }
  }

  async function checkQueue(queue: KindQueue): Promise<void> {
    // Set first, so that a reset during the check asks for another one.
    queue.state = 'checked';
    try {
      await queueOutdatedIds(queue);
    } catch (error) {
      queue.state = 'unchecked';
      throw error;
    }
  }

  async function indexBatch({ kind, source, pendingIds }: KindQueue): Promise<void> {
    const ids: string[] = [];
    const entries: IndexEntry[] = [];
    const deadline = Date.now() + MAX_BATCH_READ_MS;
    try {
      for (const id of pendingIds) {
        if (ids.includes(id)) break;
        // Removed before the read, so that a change during the read queues the item again.
        pendingIds.delete(id);
        ids.push(id);
        const entry = await source.readEntry(id);
        if (entry) entries.push(entry);
        if (ids.length === MAX_BATCH_SIZE || Date.now() > deadline) break;
      }
      await runOnIndex((database) => replaceEntries(database, kind, ids, entries));
      indexedCount += ids.length;
    } catch (error) {
      for (const id of ids) pendingIds.add(id);
      throw error;
    }
  }

  /** Kinds are indexed round-robin, so that a backlog of mail does not delay an edited note. */
  async function drainQueues(): Promise<void> {
    while (!isStopped && queues.some(hasWork)) {
      for (const queue of queues.filter(hasWork)) {
        await waitForMacrotask();
        if (isStopped) return;
        await (queue.state === 'unchecked' ? checkQueue(queue) : indexBatch(queue));
        if (Date.now() - publishedAt > STATUS_INTERVAL_MS) publishStatus();
      }
      failureCount = 0;
    }
  }

  async function runIndexing(): Promise<void> {
    isRunning = true;
    if (status.getState().isCurrent) status.setState({ isCurrent: false });
    try {
      await drainQueues();
    } catch (error) {
      if (isStopped || hasErrorCode(error, 'cancelled')) return;
      retryTimer = setTimeout(retry, getBackoffMs(++failureCount));
      throw error;
    } finally {
      isRunning = false;
      if (!isStopped) publishStatus();
    }
    // Work can arrive between the last check of the queues and the end of this run.
    requestIndexing();
  }

  function requestIndexing(): void {
    if (!isRunning && !isStopped && retryTimer === undefined && queues.some(hasWork))
      context.runInBackground('Indexing for search', runIndexing);
  }

  function retry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    requestIndexing();
  }

  function checkAllAgain(): void {
    for (const queue of queues) if (queue.state === 'checked') queue.state = 'unchecked';
    requestIndexing();
  }

  async function watchSource(queue: KindQueue): Promise<void> {
    await queue.source.waitUntilLoaded();
    queue.source.subscribe((ids) => {
      for (const id of ids) queue.pendingIds.add(id);
      requestIndexing();
    });
    queue.state = 'unchecked';
    publishStatus();
    requestIndexing();
  }

  for (const queue of queues) context.runInBackground(`Watching ${queue.kind}`, () => watchSource(queue));
  context.onStop(() => {
    isStopped = true;
    clearTimeout(retryTimer);
  });

  return {
    status,
    runOnIndex,
    retry,
    async indexNow(kind, ids) {
      await runOnIndex(async (database) => {
        const entries = await Promise.all(ids.map(sources[kind].readEntry));
        await replaceEntries(
          database,
          kind,
          ids,
          entries.flatMap((entry) => entry ?? []),
        );
      });
      publishStatus();
    },
    waitUntilCurrent: () => waitForState(status, ({ isCurrent }) => isCurrent),
  };
}
