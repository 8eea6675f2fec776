import type { FileEntry } from '@waxwing/client/files/fileTree';
import { EmptyState, Header, IconButton } from '@waxwing/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useGroup, useRecord } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSelection } from '../shared/useSelection';
import { Breadcrumb } from './Breadcrumb';
import { FileListScreen } from './FileListScreen';
import { getFileId } from './FileRow.model';
import { MissingItemScreen, TrashedItemScreen } from './unavailableScreens';
import { SortButton, useSortOrder } from './SortButton';
import { useAddToFolder } from './useAddToFolder';
import { useFileActions } from './useFileActions';

function FolderContents({ folder }: { folder: FileEntry }): ReactElement {
  const { files, identity } = useSession();
  const navigation = useAppNavigation();
  const entries = useGroup(files.getListings(useSortOrder()), folder.id);
  const selection = useSelection(entries, getFileId);
  const actions = useFileActions();
  const addToFolder = useAddToFolder(folder.id);
  const isOwn = folder.ownerId === identity.memberId;

  function openAncestor(folderId: string | null): void {
    if (folderId === null) return navigation.popTo('Home', { screen: 'Files' });
    const { routes } = navigation.getState();
    const routeIndex = routes.findIndex(
      ({ params }) => params && 'folderId' in params && params.folderId === folderId,
    );
    // A folder opened from search has no screens for the folders above it.
    if (routeIndex < 0) navigation.replace('FileFolder', { folderId });
    else navigation.pop(routes.length - 1 - routeIndex);
  }

  return (
    <FileListScreen
      listKey={folder.id}
      entries={entries}
      selection={selection}
      actions={actions}
      header={
        <Header
          title={folder.name}
          onBack={navigation.goBack}
          actions={
            <>
              <IconButton
                icon={Users}
                label="Sharing"
                onPress={() => navigation.navigate('FileSharing', { fileId: folder.id })}
              />
              {isOwn && (
                <IconButton icon={Ellipsis} label="Folder actions" onPress={() => actions.showMenu(folder)} />
              )}
            </>
          }
        />
      }
      toolbar={
        <Breadcrumb
          rootLabel={isOwn ? 'My files' : 'Shared with me'}
          folders={[...files.getAncestors(folder), folder]}
          onSelect={openAncestor}
        />
      }
      listHeader={<SortButton />}
      emptyState={
        <EmptyState
          icon={FolderOpen}
          title="This folder is empty"
          message={isOwn ? 'Add files, photos or another folder.' : 'What its owner adds appears here.'}
          action={isOwn ? { label: 'Add files', icon: Upload, onPress: addToFolder } : undefined}
        />
      }
      onAdd={isOwn ? addToFolder : undefined}
    />
  );
}

export function FileFolderScreen({ route }: ScreenProps<'FileFolder'>): ReactElement {
  const folder = useRecord(useSession().files.entries, route.params.folderId);
  if (folder?.kind !== 'folder') return <MissingItemScreen />;
  return folder.isInTrash ? <TrashedItemScreen file={folder} /> : <FolderContents folder={folder} />;
}
