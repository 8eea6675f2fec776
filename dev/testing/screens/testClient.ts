/// <reference types="jest" />
import type { Client, ClientState } from '@waxwing/client/auth/client';
import { createStore } from 'zustand';

/** A client in `state`. Each method that `overrides` omits is a mock that resolves. */
export function createTestClient(state: ClientState, overrides: Partial<Client> = {}): Client {
  const members: Record<string | symbol, unknown> = {
    store: createStore<ClientState>(() => state),
    getServiceDomain: async () => 'waxwing.test',
    ...overrides,
  };
  return new Proxy(members, {
    get: (target, name) =>
      name === 'then' || typeof name === 'symbol' ? undefined : (target[name] ??= jest.fn(async () => {})),
  }) as unknown as Client;
}
