/// <reference types="jest" />
import type { Client, ClientState } from '@waxwing/client/auth/client';
import { createStore } from 'zustand';

function mockMissingMethods<Target extends object>(members: Partial<Target>): Target {
  return new Proxy(members as Record<string, unknown>, {
    get: (target, name) =>
      name === 'then' || typeof name === 'symbol' ? undefined : (target[name] ??= jest.fn(async () => {})),
  }) as Target;
}

/** Each method that `overrides` omits is a mock that resolves. */
export function createTestCredentials(overrides: Partial<Client['credentials']> = {}): Client['credentials'] {
  return mockMissingMethods<Client['credentials']>({
    recoveryOffer: createStore(() => ({ isOpen: false })),
    ...overrides,
  });
}

/** A client in `state`. Each method that `overrides` omits is a mock that resolves. */
export function createTestClient(state: ClientState, overrides: Partial<Client> = {}): Client {
  return mockMissingMethods<Client>({
    store: createStore<ClientState>(() => state),
    getServiceDomain: async () => 'waxwing.test',
    getKeyReset: async () => null,
    credentials: createTestCredentials(),
    ...overrides,
  });
}
