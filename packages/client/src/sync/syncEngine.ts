import { groupBy, splitIntoBatches } from '@waxwing/core/arrays';
import { revocationSchema, type Revocation, type SyncedRecord } from '@waxwing/core/sync/document';
import { isInFuture } from '@waxwing/core/sync/mergeFields';
import type { z } from 'zod';
import { createCollection, type Collection, type ManagedCollection } from './collection';
import type { CollectionDefinition } from './collectionDefinition';
import { createDocumentWriter, type WriteResult } from './documentWriter';
import { replaceFutureTimes, type Change, type Mutation } from './mutation';
import { createMutationQueue, type MutationQueue, type MutationRequest } from './mutationQueue';
import { createReplayer, type Replayer } from './replayer';
import type { SyncContext } from './syncContext';

const MAX_CHANGES_PER_MUTATION = 100;

export type ActionOptions = Pick<MutationRequest, 'description'> &
  Partial<Pick<MutationRequest, 'changes' | 'dependencyKeys' | 'notBefore'>>;

/** Queues an action and resolves with its mutation id. `changes` show until the action has run. */
export type EnqueueAction<Payload> = (payload: Payload, options: ActionOptions) => Promise<string>;

export interface SyncEngine {
  /** Call it, and `defineAction`, while the session is being created. */
  addCollection<Item extends SyncedRecord>(definition: CollectionDefinition<Item>): Collection<Item>;
  /** Every added collection, by name. */
  getCollections(): Map<string, Collection<SyncedRecord>>;
  /**
   * Defines queued work that is not a write to one's own document, such as a server operation.
   * `run` can run more than once. When it throws, the mutation stays queued and retries with backoff.
   * It takes edit times from `changes`, never from its payload: only those are corrected for a wrong clock.
   */
  defineAction<Payload>(
    name: string,
    payloadSchema: z.ZodType<Payload>,
    run: (payload: Payload, changes: readonly Change[]) => Promise<unknown>,
  ): EnqueueAction<Payload>;
  /** Queues changes to distinct records. Each batch of 100 is written atomically. */
  commit(changes: readonly Change[]): Promise<void>;
  /** Writes changes now, bypassing the queue: for use inside an action. */
  writeChanges(changes: readonly Change[]): Promise<void>;
  queue: Pick<MutationQueue, 'store' | 'discard'>;
  replayer: Omit<Replayer, 'start'>;
  /** Resolves once the queue is loaded. Records load afterwards, so the first screen does not wait. */
  start(): Promise<void>;
  stop(): void;
}

function groupByCollection<Entry extends { collection: string }>(
  entries: readonly Entry[],
): Map<string, Entry[]> {
  return groupBy(entries, ({ collection }) => collection);
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { services, storage, connection } = context;
  const collections = new Map<string, ManagedCollection<SyncedRecord>>();
  const actions = new Map<string, (payload: unknown, changes: readonly Change[]) => Promise<unknown>>();
  const queue = createMutationQueue(services, storage);
  const replayer = createReplayer({ queue, connection, logger: services.logger, executeMutation });
  const writeDocuments = createDocumentWriter(context, (name) => getCollection(name).definition);
  let unsubscribeFromConnection: (() => void) | undefined;

  function getCollection(name: string): ManagedCollection<SyncedRecord> {
    const managed = collections.get(name);
    if (managed === undefined) throw new Error(`No collection is named ${name}`);
    return managed;
  }

  function addCollection<Item extends SyncedRecord>(
    definition: CollectionDefinition<Item>,
  ): Collection<Item> {
    const managed = createCollection(context, queue, definition);
    collections.set(definition.name, managed as unknown as ManagedCollection<SyncedRecord>);
    return managed.collection;
  }

  async function applyResults(results: readonly WriteResult[]): Promise<void> {
    for (const [name, group] of groupByCollection(results)) {
      await getCollection(name).applyVersions(group.map(({ version }) => version));
    }
  }

  async function writeChanges(changes: readonly Change[]): Promise<void> {
    await applyResults(await writeDocuments(changes));
  }

  /** An edit from the future counts as made now. That is stored first, so a repeated replay is no later edit. */
  async function correctEditTimes(mutation: Mutation): Promise<Change[]> {
    const serverTime = connection.getServerTime();
    if (!mutation.changes.some(({ editedAt }) => isInFuture(editedAt, serverTime))) return mutation.changes;
    const changes = mutation.changes.map((change) => {
      const confirmedAt = getCollection(change.collection).collection.getConfirmed(change.id)?.updatedAt ?? 0;
      return replaceFutureTimes(change, serverTime, Math.max(serverTime, confirmedAt + 1));
    });
    await queue.replaceChanges(mutation, changes);
    return changes;
  }

  // The server's result is stored before the mutation leaves the queue, so a record never flickers back.
  async function executeMutation(mutation: Mutation): Promise<void> {
    const { action } = mutation;
    const changes = await correctEditTimes(mutation);
    if (action === null) return writeChanges(changes);
    const run = actions.get(action.name);
    if (run === undefined) throw new Error(`No action is named ${action.name}`);
    await run(action.payload, changes);
    await Promise.all(changes.map(({ collection, id }) => getCollection(collection).collection.fetch(id)));
  }

  function applyRevocations(revocations: readonly Revocation[]): void {
    const results = revocations
      .filter(({ collection }) => collections.has(collection))
      .map(({ collection, documentId, documentRevision }) => ({
        collection,
        version: { id: documentId, revision: documentRevision, record: null },
      }));
    applyResults(results).catch((error: unknown) =>
      services.logger.logError('Applying revocations failed', error),
    );
  }

  function restartCollections(): void {
    for (const { collection } of collections.values()) collection.retrySync();
  }

  // Revocations are stored like any record, so each start applies again one that a crash interrupted.
  addCollection({ name: 'revocations', decode: (document) => revocationSchema.parse(document) }).subscribe(
    (changes) => applyRevocations(changes.flatMap(({ current }) => current ?? [])),
  );

  queue.store.subscribe(({ affectedChanges }) => {
    for (const [name, changes] of groupByCollection(affectedChanges)) {
      getCollection(name).refreshRecords(changes.map(({ id }) => id));
    }
  });

  return {
    addCollection,
    getCollections: () => new Map([...collections].map(([name, { collection }]) => [name, collection])),
    defineAction(name, payloadSchema, run) {
      actions.set(name, (payload, changes) => run(payloadSchema.parse(payload), changes));
      return (payload, options) => queue.enqueue({ changes: [], ...options, action: { name, payload } });
    },
    async commit(changes) {
      for (const batch of splitIntoBatches(changes, MAX_CHANGES_PER_MUTATION)) {
        const firstDescription = batch[0]?.description ?? '';
        const description =
          batch.length > 1 ? `${firstDescription} and ${batch.length - 1} more` : firstDescription;
        await queue.enqueue({ description, changes: batch });
      }
    },
    writeChanges,
    queue,
    replayer,
    async start() {
      await queue.load();
      await connection.start();
      unsubscribeFromConnection = connection.store.subscribe(restartCollections);
      restartCollections();
      replayer.start();
    },
    stop() {
      unsubscribeFromConnection?.();
      connection.stop();
      for (const managed of collections.values()) managed.stop();
    },
  };
}
