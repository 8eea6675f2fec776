import { createStore, type StoreApi } from 'zustand/vanilla';

export interface RecordChange<Item> {
  id: string;
  previous: Item | undefined;
  current: Item | undefined;
}

export interface RecordMapState<Item> {
  /** Mutated in place, so that an edit costs the same in an account of any size. Records are immutable. */
  records: ReadonlyMap<string, Item>;
  /** The latest batch. Its identity changes with every batch. */
  changes: readonly RecordChange<Item>[];
}

/** Observable records by id: a collection's, or ones derived from it. */
export interface RecordSource<Item> {
  store: StoreApi<RecordMapState<Item>>;
  get(id: string): Item | undefined;
  /** Copies every record. Use an index for anything that runs per edit or per render. */
  getAll(): Item[];
  subscribe(listener: (changes: readonly RecordChange<Item>[]) => void): () => void;
}

export interface RecordMap<Item> extends RecordSource<Item> {
  /** Sets each record, or removes it for `undefined`, and notifies once. */
  setRecords(entries: Iterable<readonly [id: string, record: Item | undefined]>): void;
}

export function createRecordMap<Item>(): RecordMap<Item> {
  const records = new Map<string, Item>();
  const store = createStore<RecordMapState<Item>>(() => ({ records, changes: [] }));

  return {
    store,
    get: (id) => records.get(id),
    getAll: () => [...records.values()],
    subscribe: (listener) => store.subscribe(({ changes }) => listener(changes)),
    setRecords(entries) {
      const changes: RecordChange<Item>[] = [];
      for (const [id, current] of new Map(entries)) {
        const previous = records.get(id);
        if (previous === current) continue;
        if (current === undefined) records.delete(id);
        else records.set(id, current);
        changes.push({ id, previous, current });
      }
      if (changes.length > 0) store.setState({ changes });
    },
  };
}
