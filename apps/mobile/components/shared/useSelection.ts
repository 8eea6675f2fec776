import { useCallback, useMemo, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useAndroidBack } from './useAndroidBack';

const EMPTY_SELECTION: ReadonlySet<string> = new Set();

/** The functions keep their identity, so memoized rows can take them as props. */
export interface Selection<Item> {
  selectedIds: ReadonlySet<string>;
  selectedItems: readonly Item[];
  isSelecting: boolean;
  toggleId: (id: string) => void;
  selectIds: (ids: Iterable<string>) => void;
  clearSelection: () => void;
}

/** Multi-select in `items`. Android's back button ends it. `getId` is stable. */
export function useSelection<Item>(items: readonly Item[], getId: (item: Item) => string): Selection<Item> {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState(EMPTY_SELECTION);
  const isSelecting = selectedIds.size > 0;
  const selectedItems = useMemo(
    () => (selectedIds.size > 0 ? items.filter((item) => selectedIds.has(getId(item))) : []),
    [items, getId, selectedIds],
  );
  // An item that left the list is deselected, so that no action applies to something that is not shown.
  if (selectedItems.length < selectedIds.size) setSelectedIds(new Set(selectedItems.map(getId)));
  const clearSelection = useCallback(() => setSelectedIds(EMPTY_SELECTION), []);
  const selectIds = useCallback((ids: Iterable<string>) => setSelectedIds(new Set(ids)), []);

  const toggleId = useCallback(
    (id: string) => {
      haptics.playSelection();
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      });
    },
    [haptics],
  );

  useAndroidBack(isSelecting, clearSelection);

  return { selectedIds, selectedItems, isSelecting, toggleId, selectIds, clearSelection };
}
