import { IconButton, SelectionHeader, useDialogs } from '@waxwing/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { HomeHeader } from '../../shared/HomeHeader';
import { FOLDERS } from '../folders';
import { useOrganizeSheets } from '../useOrganizeSheets';
import { useThreadActions } from '../useThreadActions';
import { FolderSheet } from './FolderSheet';
import type { MailListState } from './useMailList';

function FolderHeader({ list }: { list: MailListState }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = list.folder === 'labelled' ? (list.label?.name ?? '') : FOLDERS[list.folder].label;
  return (
    <>
      <HomeHeader
        title={title}
        titleLabel={`${title}, choose folder`}
        onTitlePress={() => setIsSheetOpen(true)}
      />
      <FolderSheet list={list} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function SelectedThreadsHeader({
  list: { folder, threads, selection },
}: {
  list: MailListState;
}): ReactElement {
  const dialogs = useDialogs();
  const { selectedIds, selectedItems: selectedThreads, selectIds, clearSelection } = selection;
  const threadSelection = { folder, threadIds: [...selectedIds] };
  const { primaryMove, deletion, getMenuActions } = useThreadActions()(threadSelection, clearSelection);
  const organize = useOrganizeSheets(threadSelection, clearSelection);

  function showMenu(): void {
    dialogs.showActions([
      ...organize.menuActions,
      ...getMenuActions({
        isUnread: selectedThreads.some(({ isUnread }) => isUnread),
        isStarred: selectedThreads.every(({ isStarred }) => isStarred),
      }),
      {
        label: 'Select all',
        icon: CheckCheck,
        onPress: () => selectIds(threads.map(({ threadId }) => threadId)),
      },
    ]);
  }

  return (
    <>
      <SelectionHeader
        selectedCount={selectedIds.size}
        onClose={clearSelection}
        actions={
          <>
            {primaryMove && <IconButton {...primaryMove} />}
            <IconButton {...deletion} />
            <IconButton icon={Ellipsis} label="More actions" onPress={showMenu} />
          </>
        }
      />
      {organize.sheets}
    </>
  );
}

export function MailListHeader({ list }: { list: MailListState }): ReactElement {
  return list.selection.isSelecting ? <SelectedThreadsHeader list={list} /> : <FolderHeader list={list} />;
}
