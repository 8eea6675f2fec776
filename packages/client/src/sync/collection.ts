import { AppError, hasErrorCode } from '@waxwing/core/errors';
import type { RecordFields, SyncedRecord } from '@waxwing/core/sync/document';
import { doc, getDocFromServer } from 'firebase/firestore';
import type { StoreApi } from 'zustand/vanilla';
import { callFirebase } from '../api/firebaseErrors';
import { waitForState, waitForStores } from '../async';
import { createChangeBuilder, type ChangeBuilder, type CreateOptions } from './changeBuilder';
import { toStoredDocument, type CollectionDefinition, type StoredDocument } from './collectionDefinition';
import { createCollectionSync, type BackfillPosition, type CollectionStatus } from './collectionSync';
import { createConfirmedRecords, type RecordVersion } from './confirmedRecords';
import { applyChange, type Change } from './mutation';
import type { MutationQueue } from './mutationQueue';
import { createRecordMap, type RecordSource } from './recordMap';
import type { SyncContext } from './syncContext';

/** The confirmed records with the queued changes applied over them. A write resolves once it is durable. */
export interface Collection<Item extends SyncedRecord> extends RecordSource<Item>, ChangeBuilder<Item> {
  status: StoreApi<CollectionStatus>;
  /** Resolves with the record's id. */
  create(fields: RecordFields<Item>, options?: CreateOptions): Promise<string>;
  update(id: string, fields: Partial<RecordFields<Item>>): Promise<void>;
  upsert(id: string, defaults: RecordFields<Item>, fields: Partial<RecordFields<Item>>): Promise<void>;
  remove(id: string): Promise<void>;
  /** The server's record, without queued changes. */
  getConfirmed(id: string): Item | undefined;
  hasPendingChanges(id: string): boolean;
  /** Reads one document from the server, stores it, and resolves with the server's record. */
  fetch(id: string): Promise<Item | undefined>;
  /** Ends the backoff after an error. */
  retrySync(): void;
  /** Null before the first page of the first sync, and after its last. */
  getBackfillPosition(): BackfillPosition | null;
  waitUntilLoaded(): Promise<void>;
  /** Resolves as soon as the record is in memory, or with undefined once the load has ended without it. */
  waitForRecord(id: string): Promise<Item | undefined>;
  /** Resolves when the device holds everything that the server has, which needs a connection. */
  waitUntilSynced(): Promise<void>;
  /** As `waitUntilSynced`, but rejects with `offline` when syncing stops: a replay must not wait for that. */
  requireSynced(): Promise<void>;
}

/** A collection as the sync engine sees it. */
export interface ManagedCollection<Item extends SyncedRecord> {
  definition: CollectionDefinition<Item>;
  collection: Collection<Item>;
  applyVersions(versions: readonly RecordVersion<Item>[]): Promise<void>;
  refreshRecords(ids: readonly string[]): void;
  stop(): void;
}

/** Reads a document outside any collection's listener. Null when it is missing or not readable. */
export async function fetchDocument(
  { services }: Pick<SyncContext, 'services'>,
  collectionName: string,
  id: string,
): Promise<StoredDocument | null> {
  try {
    return toStoredDocument(
      await callFirebase(getDocFromServer(doc(services.firestore, collectionName, id))),
    );
  } catch (error) {
    if (hasErrorCode(error, 'no-access')) return null;
    throw error;
  }
}

export function createCollection<Item extends SyncedRecord>(
  context: SyncContext,
  queue: MutationQueue,
  definition: CollectionDefinition<Item>,
): ManagedCollection<Item> {
  const { services, storage, identity, connection } = context;
  const { setRecords, ...records } = createRecordMap<Item>();
  const confirmed = createConfirmedRecords({
    definition,
    storage,
    logger: services.logger,
    onChange: refreshRecords,
  });
  const sync = createCollectionSync(context, definition, confirmed);
  const builder = createChangeBuilder(context, definition, records);

  function computeRecord(id: string): Item | undefined {
    return queue
      .getPendingChanges(definition.name, id)
      .reduce((record, change) => applyChange(record, change, identity.memberId), confirmed.get(id));
  }

  function refreshRecords(ids: readonly string[]): void {
    setRecords(ids.map((id) => [id, computeRecord(id)]));
  }

  function waitUntilLoaded(): Promise<void> {
    return waitForState(sync.status, ({ isLoaded }) => isLoaded);
  }

  async function enqueueChange(change: Change): Promise<void> {
    await queue.enqueue({ description: change.description, changes: [change] });
  }

  async function waitForRecord(id: string): Promise<Item | undefined> {
    await waitForStores(
      [records.store, sync.status],
      () => records.get(id) !== undefined || sync.status.getState().isLoaded,
    );
    return records.get(id);
  }

  async function fetchRecord(id: string): Promise<Item | undefined> {
    const document = await fetchDocument(context, definition.name, id);
    // Without a document the record stays: a revocation or a tombstone says when to remove it.
    if (document === null) return undefined;
    await confirmed.applyDocuments([document]);
    return confirmed.get(id);
  }

  function requireSynced(): Promise<void> {
    return new Promise((resolve, reject) => {
      const unsubscribers = [
        sync.status.subscribe(checkSyncStatus),
        connection.store.subscribe(checkSyncStatus),
      ];
      function checkSyncStatus(): void {
        const { isComplete, isCurrent, errorCode } = sync.status.getState();
        if (isComplete && isCurrent) resolve();
        else if (errorCode === null && connection.store.getState().status !== 'offline') return;
        else reject(new AppError('offline', `${definition.name} is not synced; errorCode is ${errorCode}`));
        for (const unsubscribe of unsubscribers) unsubscribe();
      }
      checkSyncStatus();
    });
  }

  const collection: Collection<Item> = {
    ...records,
    ...builder,
    status: sync.status,
    async create(fields, options) {
      const change = builder.buildCreate(fields, options);
      await enqueueChange(change);
      return change.id;
    },
    async update(id, fields) {
      await waitForRecord(id);
      await enqueueChange(builder.buildUpdate(id, fields));
    },
    async upsert(id, defaults, fields) {
      await waitForRecord(id);
      await enqueueChange(builder.buildUpsert(id, defaults, fields));
    },
    async remove(id) {
      await waitForRecord(id);
      await enqueueChange(builder.buildDelete(id));
    },
    getConfirmed: (id) => confirmed.get(id),
    hasPendingChanges: (id) => queue.getPendingChanges(definition.name, id).length > 0,
    fetch: fetchRecord,
    retrySync: sync.restart,
    getBackfillPosition: sync.getBackfillPosition,
    waitUntilLoaded,
    waitForRecord,
    requireSynced,
    waitUntilSynced: () => waitForState(sync.status, ({ isComplete, isCurrent }) => isComplete && isCurrent),
  };

  return { definition, collection, applyVersions: confirmed.applyVersions, refreshRecords, stop: sync.stop };
}
