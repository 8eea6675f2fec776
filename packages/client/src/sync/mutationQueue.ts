import { removeDuplicates } from '@waxwing/core/arrays';
import { AppError, hasErrorCode } from '@waxwing/core/errors';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ClientServices } from '../services';
import type { EncryptedStorage } from '../storage/encryptedStorage';
import { createSegmentStore } from '../storage/segmentStore';
import {
  coalesceMutations,
  getRecordKey,
  MUTATION_FORMAT_VERSION,
  mutationSchema,
  type Change,
  type Mutation,
} from './mutation';

export type MutationRequest = Pick<Mutation, 'description' | 'changes'> &
  Partial<Pick<Mutation, 'action' | 'dependencyKeys' | 'notBefore'>>;

export interface MutationQueueState {
  /** In replay order. */
  mutations: readonly Mutation[];
  /** The changes that the latest update added or removed. */
  affectedChanges: readonly Change[];
}

export interface MutationQueue {
  store: StoreApi<MutationQueueState>;
  load(): Promise<void>;
  /** Resolves with the mutation's id once it is durable; only then is it visible. */
  enqueue(request: MutationRequest): Promise<string>;
  getPendingChanges(collection: string, id: string): readonly Change[];
  /** Returns the mutation's current content, which stays unchanged until `release`. */
  claim(mutationId: string): Promise<Mutation | undefined>;
  /** Stores other changes for the claimed mutation, which keeps its position. */
  replaceChanges(mutation: Mutation, changes: Change[]): Promise<void>;
  release(mutationId: string, outcome: 'replayed' | 'failed'): Promise<void>;
  /** Resolves with false when the mutation is being replayed or already was. */
  discard(mutationId: string): Promise<boolean>;
}

export function createMutationQueue(
  { clock, crypto }: ClientServices,
  storage: EncryptedStorage,
): MutationQueue {
  const segments = createSegmentStore<Mutation>(storage, 'mutations');
  const store = createStore<MutationQueueState>(() => ({ mutations: [], affectedChanges: [] }));
  const changesByRecordKey = new Map<string, Change[]>();
  const runExclusively = pLimit(1);
  let claimedId: string | undefined;

  function getPendingChanges(collection: string, id: string): readonly Change[] {
    return changesByRecordKey.get(getRecordKey(collection, id)) ?? [];
  }

  function publishAdded(added: readonly Mutation[]): void {
    const addedChanges = added.flatMap((mutation) => mutation.changes);
    for (const change of addedChanges) {
      const { collection, id } = change;
      changesByRecordKey.set(getRecordKey(collection, id), [...getPendingChanges(collection, id), change]);
    }
    store.setState(({ mutations }) => ({
      mutations: [...mutations, ...added],
      affectedChanges: addedChanges,
    }));
  }

  /** A replacement changes the same records as `previous`, in the same order. */
  function publishReplaced(previous: Mutation, replacement: Mutation | undefined): void {
    for (const [changeIndex, change] of previous.changes.entries()) {
      const recordKey = getRecordKey(change.collection, change.id);
      const pendingChanges = getPendingChanges(change.collection, change.id).flatMap((other) =>
        other === change ? (replacement?.changes[changeIndex] ?? []) : other,
      );
      if (pendingChanges.length > 0) changesByRecordKey.set(recordKey, pendingChanges);
      else changesByRecordKey.delete(recordKey);
    }
    store.setState(({ mutations }) => ({
      mutations: mutations.flatMap((other) => (other === previous ? (replacement ?? []) : other)),
      affectedChanges: previous.changes,
    }));
  }

  async function loadSegments(): Promise<void> {
    try {
      await segments.load();
    } catch (cause) {
      if (!hasErrorCode(cause, 'decryption-failed')) throw cause;
      throw new AppError('queue-damaged', 'A segment of the mutation queue is unreadable', {}, { cause });
    }
  }

  function setEntry(id: string, mutation: Mutation | undefined): void {
    if (mutation) segments.set(id, mutation);
    else segments.delete(id);
  }

  async function replaceMutation(id: string, mutation: Mutation | undefined): Promise<void> {
    const previous = segments.get(id);
    setEntry(id, mutation);
    try {
      await segments.flush();
    } catch (error) {
      setEntry(id, previous);
      throw error;
    }
    if (previous) publishReplaced(previous, mutation);
    else if (mutation) publishAdded([mutation]);
  }

  async function enqueue(request: MutationRequest): Promise<string> {
    const { description, changes, action = null, dependencyKeys = [], notBefore = 0 } = request;
    const last = store.getState().mutations.at(-1);
    const mutation: Mutation = {
      formatVersion: MUTATION_FORMAT_VERSION,
      id: crypto.createId(),
      sequence: (last?.sequence ?? 0) + 1,
      createdAt: clock.now(),
      description,
      changes,
      action,
      dependencyKeys: removeDuplicates([
        ...dependencyKeys,
        ...changes.flatMap((change) => change.dependencyKeys),
      ]),
      notBefore,
    };
    const queued = (last && last.id !== claimedId && coalesceMutations(last, mutation)) || mutation;
    await replaceMutation(queued.id, queued);
    return queued.id;
  }

  return {
    store,
    getPendingChanges,
    async load() {
      await loadSegments();
      const mutations = segments.getIds().flatMap((id) => segments.get(id) ?? []);
      for (const mutation of mutations) mutationSchema.parse(mutation);
      publishAdded(mutations.sort((first, second) => first.sequence - second.sequence));
    },
    enqueue: (request) => runExclusively(enqueue, request),
    claim: (mutationId) =>
      runExclusively(() => {
        claimedId = mutationId;
        return segments.get(mutationId);
      }),
    replaceChanges: (mutation, changes) =>
      runExclusively(replaceMutation, mutation.id, { ...mutation, changes }),
    release: (mutationId, outcome) =>
      runExclusively(async () => {
        claimedId = undefined;
        if (outcome === 'replayed') await replaceMutation(mutationId, undefined);
      }),
    discard: (mutationId) =>
      runExclusively(async () => {
        if (mutationId === claimedId || segments.get(mutationId) === undefined) return false;
        await replaceMutation(mutationId, undefined);
        return true;
      }),
  };
}
