import { useCallback, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useAndroidBack } from './useAndroidBack';

const NO_IDS: ReadonlySet<string> = new Set();

/** The functions keep their identity, so memoized rows can take them as props. */
export interface Selection {
  selectedIds: ReadonlySet<string>;
  isSelecting: boolean;
  toggleId: (id: string) => void;
  selectIds: (ids: Iterable<string>) => void;
  clearSelection: () => void;
}

/** Multi-select in a list. Android's back button ends it. */
export function useSelection(): Selection {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const isSelecting = selectedIds.size > 0;
  const clearSelection = useCallback(() => setSelectedIds(NO_IDS), []);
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

  return { selectedIds, isSelecting, toggleId, selectIds, clearSelection };
}
