import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordChange, RecordSource } from './recordMap';

export interface GroupIndexOptions<Item> {
  /** The distinct groups that a record belongs to. It depends on the record alone, as does `compare`. */
  getKeys(record: Item): readonly string[];
  compare(first: Item, second: Item): number;
}

export interface GroupIndexState<Item> {
  /** Mutated in place. A group's array is replaced when that group changes, and only then. */
  groups: ReadonlyMap<string, readonly Item[]>;
  changedKeys: readonly string[];
}

export interface GroupIndex<Item> {
  store: StoreApi<GroupIndexState<Item>>;
  getGroup(key: string): readonly Item[];
}

const EMPTY_GROUP: readonly never[] = [];

/** Keeps sorted groups of a source's records, such as messages by thread, current by binary search. */
export function createGroupIndex<Item extends { id: string }>(
  source: RecordSource<Item>,
  { getKeys, compare }: GroupIndexOptions<Item>,
): GroupIndex<Item> {
  const groups = new Map<string, readonly Item[]>();
  const store = createStore<GroupIndexState<Item>>(() => ({ groups, changedKeys: [] }));
  const getGroup = (key: string): readonly Item[] => groups.get(key) ?? EMPTY_GROUP;

  function isBefore(first: Item, second: Item): boolean {
    const order = compare(first, second);
    return order === 0 ? first.id < second.id : order < 0;
  }

  function findIndex(group: readonly Item[], record: Item): number {
    let low = 0;
    let high = group.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (isBefore(group[middle] as Item, record)) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function applyChanges(changes: readonly RecordChange<Item>[]): void {
    const changedGroups = new Map<string, Item[]>();
    function getChangedGroup(key: string): Item[] {
      const group = changedGroups.get(key) ?? getGroup(key).slice();
      changedGroups.set(key, group);
      return group;
    }

    for (const { previous, current } of changes) {
      if (previous) {
        for (const group of getKeys(previous).map(getChangedGroup))
          group.splice(findIndex(group, previous), 1);
      }
      if (current) {
        for (const group of getKeys(current).map(getChangedGroup))
          group.splice(findIndex(group, current), 0, current);
      }
    }
    for (const [key, group] of changedGroups) {
      if (group.length === 0) groups.delete(key);
      else groups.set(key, group);
    }
    if (changedGroups.size > 0) store.setState({ changedKeys: [...changedGroups.keys()] });
  }

  applyChanges(source.getAll().map((current) => ({ id: current.id, previous: undefined, current })));
  source.subscribe(applyChanges);
  return { store, getGroup };
}
