import { MAIL_FOLDERS } from '@waxwing/core/mail/schema';
import { IconButton, OptionSheet, SelectionHeader, useDialogs } from '@waxwing/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { HomeHeader } from '../../shared/HomeHeader';
import { FOLDERS } from '../folders';
import { useThreadActions } from '../useThreadActions';
import type { MailList } from './useMailList';

function FolderHeader({ list: { folder, setFolder } }: { list: MailList }): ReactElement {
  const counts = useStore(useSession().mail.counts);
  const { formatNumber } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label } = FOLDERS[folder];
  return (
    <>
      <HomeHeader
        title={label}
        titleLabel={`${label}, choose folder`}
        onTitlePress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={MAIL_FOLDERS.map((value) => ({
          value,
          ...FOLDERS[value],
          detail: formatNumber(counts[value]),
        }))}
        value={folder}
        onChange={setFolder}
      />
    </>
  );
}

function SelectedThreadsHeader({ list: { folder, threads, selection } }: { list: MailList }): ReactElement {
  const dialogs = useDialogs();
  const { selectedIds, selectIds, clearSelection } = selection;
  const { filing, deletion, getMenuActions } = useThreadActions()(
    { folder, threadIds: [...selectedIds] },
    clearSelection,
  );

  function showMenu(): void {
    const selectedThreads = threads.filter(({ threadId }) => selectedIds.has(threadId));
    dialogs.showActions([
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
    <SelectionHeader
      selectedCount={selectedIds.size}
      onClose={clearSelection}
      actions={
        <>
          {filing && <IconButton {...filing} />}
          <IconButton {...deletion} />
          <IconButton icon={Ellipsis} label="More actions" onPress={showMenu} />
        </>
      }
    />
  );
}

export function MailListHeader({ list }: { list: MailList }): ReactElement {
  return list.selection.isSelecting ? <SelectedThreadsHeader list={list} /> : <FolderHeader list={list} />;
}
