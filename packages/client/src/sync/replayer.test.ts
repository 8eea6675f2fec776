import { AppError } from '@waxwing/core/errors';
import { MINUTE_MS } from '@waxwing/core/limits';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import type { ConnectionState } from './connection';
import { MUTATION_FORMAT_VERSION, type Mutation } from './mutation';
import type { MutationQueueState } from './mutationQueue';
import { createReplayer } from './replayer';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('gives every mutation a first attempt before it retries a refused one', async () => {
  const mutations = ['first', 'second', 'third'].map((id, sequence): Mutation => ({
    formatVersion: MUTATION_FORMAT_VERSION,
    id,
    sequence,
    createdAt: 0,
    description: '',
    changes: [],
    action: null,
    dependencyKeys: [id],
    notBefore: 0,
  }));
  const attemptedIds: string[] = [];
  const replayer = createReplayer({
    queue: {
      store: createStore<MutationQueueState>(() => ({ mutations, affectedChanges: [] })),
      claim: async (mutationId) => mutations.find(({ id }) => id === mutationId),
      release: async () => undefined,
    },
    connection: {
      store: createStore<ConnectionState>(() => ({ status: 'online' })),
      connect: vi.fn(),
      isOnline: () => true,
      getServerTime: () => Date.now(),
    },
    logger: { logError: vi.fn() },
    async executeMutation({ id }) {
      attemptedIds.push(id);
      await new Promise((resolve) => setTimeout(resolve, MINUTE_MS));
      throw new AppError('mail-hourly-limit', `Simulated slow refusal of mutationId ${id}`);
    },
  });

  replayer.start();
  await vi.advanceTimersByTimeAsync(3 * MINUTE_MS);

  expect(attemptedIds).toEqual(['first', 'second', 'third', 'first']);
});
