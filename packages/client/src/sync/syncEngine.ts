import { splitIntoBatches } from '@waxwing/core/arrays';
import { revocationSchema, type Revocation, type SyncedRecord } from '@waxwing/core/sync/document';
import type { z } from 'zod';
import { createCollection, type Collection, type ManagedCollection } from './collection';
import type { CollectionDefinition } from './collectionDefinition';
import { createDocumentWriter, type WriteResult } from './documentWriter';
import type { Change, Mutation } from './mutation';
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
  /**
   * Defines queued work that is not a write to one's own document, such as a server operation.
   * `run` can run more than once. When it throws, the mutation stays queued and retries with backoff.
   */
  defineAction<Payload>(
    name: string,
    payloadSchema: z.ZodType<Payload>,
    run: (payload: Payload) => Promise<unknown>,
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
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const group = groups.get(entry.collection) ?? [];
    group.push(entry);
    groups.set(entry.collection, group);
  }
  return groups;
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { services, storage, connection } = context;
  const collections = new Map<string, ManagedCollection<SyncedRecord>>();
  const actions = new Map<string, (payload: unknown) => Promise<unknown>>();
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

  // The server's result is stored before the mutation leaves the queue, so a record never flickers back.
  async function executeMutation({ action, changes }: Mutation): Promise<void> {
    if (action === null) return writeChanges(changes);
    const run = actions.get(action.name);
    if (run === undefined) throw new Error(`No action is named ${action.name}`);
    await run(action.payload);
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
    defineAction(name, payloadSchema, run) {
      actions.set(name, (payload) => run(payloadSchema.parse(payload)));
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
