import {
  AppError,
  getErrorCode,
  hasErrorCode,
  type ErrorCode,
  type ErrorDetails,
} from '@waxwing/core/errors';
import type { Logger } from '@waxwing/core/logger';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getBackoffMs, waitForState } from '../async';
import type { Connection } from './connection';
import type { Mutation } from './mutation';
import type { MutationQueue } from './mutationQueue';

export interface MutationFailure {
  code: ErrorCode;
  details: ErrorDetails;
  failureCount: number;
  retryAt: number;
}

export interface ReplayerState {
  /** By mutation id. Not persisted: a restart tries every mutation again. */
  failures: Readonly<Record<string, MutationFailure>>;
  isReplaying: boolean;
}

export interface Replayer {
  store: StoreApi<ReplayerState>;
  /** Ends the backoff of one mutation, or of all, such as when what they waited for has happened. */
  retry(mutationId?: string): void;
  /** Resolves when no mutation can be replayed right now. */
  waitUntilIdle(): Promise<void>;
  start(): void;
}

interface ReplayerOptions {
  queue: Pick<MutationQueue, 'store' | 'claim' | 'release'>;
  connection: Pick<Connection, 'store' | 'isOnline' | 'getServerTime' | 'connect'>;
  logger: Logger;
  executeMutation(mutation: Mutation): Promise<void>;
}

/** Replays one mutation at a time, in order. A refused one blocks only those that share a dependency key. */
export function createReplayer({ queue, connection, logger, executeMutation }: ReplayerOptions): Replayer {
  const store = createStore<ReplayerState>(() => ({ failures: {}, isReplaying: false }));
  let wakeTimer: ReturnType<typeof setTimeout> | undefined;

  function getDueTime(mutation: Mutation): number {
    const { retryAt = 0, failureCount = 0 } = store.getState().failures[mutation.id] ?? {};
    // More than the whole backoff remains only when the clock was set back since the failure.
    const isClockSetBack = retryAt > connection.getServerTime() + getBackoffMs(failureCount);
    return Math.max(mutation.notBefore, isClockSetBack ? 0 : retryAt);
  }

  /**
   * Returns the first mutation that is due and in no backoff, or else the unblocked one that is due soonest.
   * In queue order, the retries of many refused mutations would keep later ones from their first attempt.
   */
  function findNextMutation(): Mutation | undefined {
    const blockedKeys = new Set<string>();
    let soonest: Mutation | undefined;
    for (const mutation of queue.store.getState().mutations) {
      if (!mutation.dependencyKeys.some((key) => blockedKeys.has(key))) {
        const hasBackoff = (store.getState().failures[mutation.id]?.retryAt ?? 0) > 0;
        if (!hasBackoff && getDueTime(mutation) <= connection.getServerTime()) return mutation;
        if (!soonest || getDueTime(mutation) < getDueTime(soonest)) soonest = mutation;
      }
      for (const key of mutation.dependencyKeys) blockedKeys.add(key);
    }
    return soonest;
  }

  async function recordFailure(mutationId: string, error: unknown): Promise<void> {
    const hasNoResponse = hasErrorCode(error, 'offline', 'unauthenticated');
    // The rules refuse an edit time in the future, and connecting measures the clock offset again.
    if (connection.isOnline() && (hasNoResponse || hasErrorCode(error, 'no-access')))
      await connection.connect();
    // A mutation that times out while the server answers backs off like a refused one, so that others pass it.
    if (hasNoResponse && !connection.isOnline()) return;
    const code = getErrorCode(error);
    if (code === 'internal') logger.logError(`Replaying mutationId ${mutationId} failed`, error);
    const { failures } = store.getState();
    const failureCount = (failures[mutationId]?.failureCount ?? 0) + 1;
    const retryAt = connection.getServerTime() + getBackoffMs(failureCount);
    const details = error instanceof AppError ? error.details : {};
    store.setState({ failures: { ...failures, [mutationId]: { code, details, failureCount, retryAt } } });
  }

  async function replayMutation(mutationId: string): Promise<void> {
    try {
      const mutation = await queue.claim(mutationId);
      if (mutation) await executeMutation(mutation);
      await queue.release(mutationId, mutation ? 'replayed' : 'failed');
    } catch (error) {
      await queue.release(mutationId, 'failed');
      await recordFailure(mutationId, error);
    }
  }

  async function replayDueMutations(): Promise<void> {
    clearTimeout(wakeTimer);
    if (store.getState().isReplaying) return;
    store.setState({ isReplaying: true });
    for (let next = findNextMutation(); next && connection.isOnline(); next = findNextMutation()) {
      const delayMs = getDueTime(next) - connection.getServerTime();
      if (delayMs > 0) {
        wakeTimer = setTimeout(wake, delayMs);
        break;
      }
      await replayMutation(next.id);
    }
    store.setState({ isReplaying: false });
  }

  function wake(): void {
    void replayDueMutations();
  }

  function dropFailuresOfRemovedMutations(mutations: readonly Mutation[]): void {
    const failures = Object.entries(store.getState().failures);
    const remaining = failures.filter(([mutationId]) => mutations.some(({ id }) => id === mutationId));
    if (remaining.length < failures.length) store.setState({ failures: Object.fromEntries(remaining) });
  }

  function retry(mutationId?: string): void {
    const failures = Object.entries(store.getState().failures).map(
      ([id, failure]): [string, MutationFailure] => [
        id,
        mutationId === undefined || id === mutationId ? { ...failure, retryAt: 0 } : failure,
      ],
    );
    if (failures.length > 0) store.setState({ failures: Object.fromEntries(failures) });
    wake();
  }

  return {
    store,
    retry,
    waitUntilIdle: () => waitForState(store, ({ isReplaying }) => !isReplaying),
    start() {
      queue.store.subscribe(({ mutations }) => {
        dropFailuresOfRemovedMutations(mutations);
        wake();
      });
      connection.store.subscribe(() => retry());
      wake();
    },
  };
}
