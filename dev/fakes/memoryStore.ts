import type { KeyValueStore } from '@waxwing/client/services';

export interface MemoryStore extends KeyValueStore {
  entries: Map<string, string>;
  /** Decides for each call whether it rejects, as on a full or damaged disk. */
  shouldFail: (operation: 'read' | 'write', key: string) => boolean;
}

// The largest value that Android's AsyncStorage can read back, and the keychain's limit.
const KEY_VALUE_STORE_MAX_LENGTH = 2_000_000;
export const SECURE_STORE_MAX_LENGTH = 2_048;

export function createMemoryStore(
  maxValueLength = KEY_VALUE_STORE_MAX_LENGTH,
  entries = new Map<string, string>(),
): MemoryStore {
  function assertAvailable(operation: 'read' | 'write', key: string): void {
    if (store.shouldFail(operation, key)) throw new Error(`Simulated ${operation} failure for key ${key}`);
  }

  const store: MemoryStore = {
    entries,
    shouldFail: () => false,
    async getItem(key) {
      assertAvailable('read', key);
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      assertAvailable('write', key);
      if (value.length > maxValueLength) {
        throw new RangeError(`Length ${value.length} of key ${key} exceeds ${maxValueLength}`);
      }
      entries.set(key, value);
    },
    async removeItem(key) {
      assertAvailable('write', key);
      entries.delete(key);
    },
    async getAllKeys() {
      assertAvailable('read', '*');
      return [...entries.keys()];
    },
    async multiRemove(keys) {
      for (const key of keys) await store.removeItem(key);
    },
  };
  return store;
}
