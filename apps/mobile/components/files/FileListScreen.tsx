import type { FileEntry } from '@waxwing/client/files/fileTree';
import { FloatingButton, IconButton, Screen, SelectionHeader, sizes } from '@waxwing/ui';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useSession } from '../../hooks/useSession';
import { List } from '../shared/List';
import { ListState } from '../shared/ListState';
import type { Selection } from '../shared/useSelection';
import { useTabListRef } from '../shared/useTabListRef';
import { FileRow } from './FileRow';
import type { FileActions } from './useFileActions';

interface FileListScreenProps {
  /** A new key starts the list at its top. */
  listKey: string;
  entries: readonly FileEntry[];
  selection: Selection<FileEntry>;
  actions: FileActions;
  header: ReactNode;
  /** Stays above the list. */
  toolbar: ReactNode;
  /** Scrolls with the list. */
  listHeader: ReactElement;
  emptyState: ReactNode;
  onAdd?: () => void;
}

export function FileListScreen({
  listKey,
  entries,
  selection,
  actions,
  header,
  toolbar,
  listHeader,
  emptyState,
  onAdd,
}: FileListScreenProps): ReactElement {
  const { files } = useSession();
  const {
    selectedIds,
    selectedItems: selectedEntries,
    isSelecting,
    toggleId,
    selectIds,
    clearSelection,
  } = selection;
  const listRef = useTabListRef<FileEntry>();

  // Rows are memoized, so their handler keeps its identity while `actions` changes with every render.
  const actionsRef = useRef(actions);
  useLayoutEffect(() => {
    actionsRef.current = actions;
  });
  const showMenu = useCallback(
    (file: FileEntry) => actionsRef.current.showMenu(file, { onSelect: () => toggleId(file.id) }),
    [toggleId],
  );

  const selectionHeader = isSelecting && (
    <SelectionHeader
      selectedCount={selectedEntries.length}
      onClose={clearSelection}
      actions={
        <>
          <IconButton
            icon={ListChecks}
            label="Select all"
            onPress={() => selectIds(entries.map(({ id }) => id))}
          />
          {actions.getBulkActions(selectedEntries).map(({ label, icon, onPress }) => (
            <IconButton
              key={label}
              icon={icon}
              label={label}
              onPress={() => {
                clearSelection();
                onPress();
              }}
            />
          ))}
        </>
      }
    />
  );

  return (
    <Screen header={selectionHeader || header}>
      {toolbar}
      <ListState collection={files.records} isEmpty={entries.length === 0} emptyState={emptyState}>
        <List
          ref={listRef}
          key={listKey}
          data={entries}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={listHeader}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: sizes.floatingButtonClearance }}
          renderItem={({ item }) => (
            <FileRow
              file={item}
              isSelected={selectedIds.has(item.id)}
              isSelecting={isSelecting}
              onToggle={toggleId}
              onShowMenu={showMenu}
            />
          )}
        />
      </ListState>
      {onAdd && !isSelecting && <FloatingButton icon={Plus} label="Add to Files" onPress={onAdd} />}
      {actions.moveSheet}
    </Screen>
  );
}
