import { splitIntoBatches } from '@waxwing/core/arrays';
import { AppError } from '@waxwing/core/errors';
import { MINUTE_MS, SECOND_MS } from '@waxwing/core/limits';
import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';

const SLICE_SIZE = 100;

export interface ProgressOptions {
  /** From 0 to 1. */
  onProgress?(progress: number): void;
  /** Aborting it rejects the work with `cancelled`. */
  signal?: AbortSignal;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled', 'signal is aborted');
}

const runInTurn = pLimit(1);

/**
 * Lets touches and frames run between two slices of long work. Callers resume one per turn of the event
 * loop, since the slices of every collection that loads would otherwise add up to one long task.
 */
export function waitForMacrotask(): Promise<void> {
  return runInTurn(() => new Promise<void>((resolve) => setTimeout(resolve, 0)));
}

/** Maps in slices, between which the screen stays responsive. Throws `cancelled` once `signal` aborts. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapSlice: (slice: Item[]) => Result[] | Promise<Result[]>,
  { onProgress, signal }: ProgressOptions = {},
): Promise<Result[]> {
  const results: Result[] = [];
  const slices = splitIntoBatches(items, SLICE_SIZE);
  for (const [sliceIndex, slice] of slices.entries()) {
    assertNotCancelled(signal);
    results.push(...(await mapSlice(slice)));
    onProgress?.((sliceIndex + 1) / slices.length);
    await waitForMacrotask();
  }
  return results;
}

export function getBackoffMs(failureCount: number, maxBackoffMs = 5 * MINUTE_MS): number {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), maxBackoffMs);
}

/** Checks `predicate` now, and after each change of one of `stores`. */
export function waitForStores(
  stores: readonly { subscribe(listener: () => void): () => void }[],
  predicate: () => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    if (predicate()) return resolve();
    const unsubscribers = stores.map((store) =>
      store.subscribe(() => {
        if (!predicate()) return;
        for (const unsubscribe of unsubscribers) unsubscribe();
        resolve();
      }),
    );
  });
}

export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
): Promise<void> {
  return waitForStores([store], () => predicate(store.getState()));
}

/** Rejects with `offline` after `timeoutMs`. The request itself continues, so it must be idempotent. */
export function applyTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('offline', `No response in timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
