import { ROOT_LISTINGS } from '@waxwing/client/files/fileTree';
import { Banner, EmptyState, FilterChips, Stack } from '@waxwing/ui';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Folder from 'lucide-react-native/icons/folder';
import Trash from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useGroup } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { HomeHeader } from '../shared/HomeHeader';
import { useAndroidBack } from '../shared/useAndroidBack';
import { useSelection } from '../shared/useSelection';
import { FileListScreen } from './FileListScreen';
import { getFileId } from './FileRow.model';
import { QuotaCard } from './QuotaCard';
import { SortButton, useSortOrder } from './SortButton';
import { useAddToFolder } from './useAddToFolder';
import { useFileActions } from './useFileActions';

type ListingName = keyof typeof ROOT_LISTINGS;

const VIEW_OPTIONS: { value: ListingName; label: string }[] = [
  { value: 'own', label: 'My files' },
  { value: 'shared', label: 'Shared with me' },
  { value: 'trash', label: 'Trash' },
  { value: 'offline', label: 'Offline' },
];

const EMPTY_STATES = {
  own: { icon: Folder, title: 'No files', message: 'Everything you add is encrypted.' },
  shared: {
    icon: Users,
    title: 'Nothing shared with you',
    message: 'Files and folders that others share appear here.',
  },
  trash: {
    icon: Trash,
    title: 'Trash is empty',
    message: 'Items stay here for 30 days before they are deleted.',
  },
  offline: {
    icon: CircleArrowDown,
    title: 'No offline files',
    message: 'Choose Make available offline in a file’s menu.',
  },
};

export function FilesTab(): ReactElement {
  const { files } = useSession();
  const [view, setView] = useState<ListingName>('own');
  const entries = useGroup(files.getListings(useSortOrder()), ROOT_LISTINGS[view]);
  const selection = useSelection(entries, getFileId);
  const actions = useFileActions();
  const addToFolder = useAddToFolder(null);
  const isOwnView = view === 'own';
  useAndroidBack(!isOwnView && !selection.isSelecting, () => setView('own'));

  function changeView(nextView: ListingName): void {
    selection.clearSelection();
    setView(nextView);
  }

  return (
    <FileListScreen
      listKey={view}
      entries={entries}
      selection={selection}
      actions={actions}
      header={<HomeHeader title="Files" />}
      toolbar={<FilterChips options={VIEW_OPTIONS} value={view} onChange={changeView} />}
      listHeader={
        <>
          {isOwnView && <QuotaCard />}
          {view === 'trash' && (
            <Stack paddingX="gutter" paddingY="xs">
              <Banner
                tone="neutral"
                icon={Trash}
                message="Kept for 30 days"
                actions={[{ label: 'Empty Trash', onPress: () => actions.confirmDeletion(entries) }]}
              />
            </Stack>
          )}
          <SortButton />
        </>
      }
      emptyState={
        <>
          {isOwnView && <QuotaCard />}
          <EmptyState
            {...EMPTY_STATES[view]}
            action={isOwnView ? { label: 'Add files', icon: Upload, onPress: addToFolder } : undefined}
          />
        </>
      }
      onAdd={isOwnView ? addToFolder : undefined}
    />
  );
}
