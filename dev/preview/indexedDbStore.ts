import type { KeyValueStore } from '@waxwing/client/services';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

export function createIndexedDbStore(
  name: string,
  initialEntries: Record<string, string> = {},
): KeyValueStore {
  const store = createStore(`waxwing-${name}`, 'entries');
  // IndexedDB runs transactions in the order of their creation, so every later call sees these entries.
  void store('readwrite', (objectStore) => {
    const countRequest = objectStore.count();
    countRequest.onsuccess = () => {
      if (countRequest.result > 0) return;
      for (const [key, value] of Object.entries(initialEntries)) objectStore.put(value, key);
    };
  });
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}
