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

  function compareWithIds(first: Item, second: Item): number {
    return compare(first, second) || Number(first.id > second.id) - Number(first.id < second.id);
  }

  /** The first index from `startIndex` on whose item is not before `record`. */
  function findIndex(group: readonly Item[], record: Item, startIndex = 0): number {
    let low = startIndex;
    let high = group.length;
    // The first probe is at the start, where all but the first of a run of neighbours belong.
    for (let probe = low; low < high; probe = (low + high) >>> 1) {
      if (compareWithIds(group[probe] as Item, record) < 0) low = probe + 1;
      else high = probe;
    }
    return low;
  }

  function removeRecords(group: readonly Item[], removed: readonly Item[]): readonly Item[] {
    if (removed.length === 0) return group;
    const remaining = group.slice();
    for (const record of removed) remaining.splice(findIndex(remaining, record), 1);
    return remaining;
  }

  /** Joins runs of old and of new records, so that a batch copies the group once, not once per record. */
  function insertRecords(group: readonly Item[], added: Item[]): readonly Item[] {
    if (added.length === 0) return group;
    let addedRun: Item[] = [];
    const runs = [addedRun];
    let copiedCount = 0;
    for (const record of added.sort(compareWithIds)) {
      const index = findIndex(group, record, copiedCount);
      if (index > copiedCount) {
        addedRun = [];
        runs.push(group.slice(copiedCount, index), addedRun);
        copiedCount = index;
      }
      addedRun.push(record);
    }
    return ([] as Item[]).concat(...runs, group.slice(copiedCount));
  }

  function applyChanges(changes: readonly RecordChange<Item>[]): void {
    const edits = new Map<string, { removed: Item[]; added: Item[] }>();
    function addEdits(record: Item, kind: 'removed' | 'added'): void {
      for (const key of getKeys(record)) {
        const edit = edits.get(key) ?? { removed: [], added: [] };
        edit[kind].push(record);
        edits.set(key, edit);
      }
    }

    for (const { previous, current } of changes) {
      if (previous) addEdits(previous, 'removed');
      if (current) addEdits(current, 'added');
    }
    for (const [key, { removed, added }] of edits) {
      const group = insertRecords(removeRecords(getGroup(key), removed), added);
      if (group.length === 0) groups.delete(key);
      else groups.set(key, group);
    }
    if (edits.size > 0) store.setState({ changedKeys: [...edits.keys()] });
  }

  applyChanges(source.getAll().map((current) => ({ id: current.id, previous: undefined, current })));
  source.subscribe(applyChanges);
  return { store, getGroup };
}
