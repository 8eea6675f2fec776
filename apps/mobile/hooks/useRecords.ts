import type { GroupIndex } from '@waxwing/client/sync/groupIndex';
import type { RecordSource } from '@waxwing/client/sync/recordMap';
import { useMemo } from 'react';
import { useStore } from 'zustand';

/** Re-renders only when this record changes. */
export function useRecord<Item>(source: RecordSource<Item>, id: string | null | undefined): Item | undefined {
  return useStore(source.store, ({ records }) => (id ? records.get(id) : undefined));
}

/** Copies every record on each change, so it is for small collections. Large ones have `useGroup`. */
export function useRecords<Item>(source: RecordSource<Item>): readonly Item[] {
  const state = useStore(source.store);
  return useMemo(() => [...state.records.values()], [state]);
}

/** Re-renders only when this group changes. */
export function useGroup<Item>(index: GroupIndex<Item>, key: string): readonly Item[] {
  return useStore(index.store, () => index.getGroup(key));
}

/** Re-renders only when the size of this group changes. */
export function useGroupSize<Item>(index: GroupIndex<Item>, key: string): number {
  return useStore(index.store, () => index.getGroup(key).length);
}
