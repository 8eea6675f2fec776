import { AppError } from '@waxwing/core/errors';
import { MINUTE_MS } from '@waxwing/core/limits';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createReplayer } from './replayer';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('gives every mutation a first attempt before it retries a refused one', async () => {
  const mutations = ['first', 'second', 'third'].map((id) => ({ id, dependencyKeys: [id], notBefore: 0 }));
  const attemptedIds: string[] = [];
  const replayer = createReplayer({
    queue: {
      store: createStore(() => ({ mutations })),
      claim: async (mutationId) => mutations.find(({ id }) => id === mutationId),
      release: async () => undefined,
    },
    connection: { store: createStore(() => ({})), isOnline: () => true, getServerTime: () => Date.now() },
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
