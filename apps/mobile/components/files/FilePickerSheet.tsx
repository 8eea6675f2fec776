import { ROOT_LISTINGS, type FileEntry } from '@waxwing/client/files/fileTree';
import { Button, EmptyState, FilterChips, Icon, ListRow, Sheet, Stack, useIsLargeText } from '@waxwing/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, useState, type ReactElement } from 'react';
import { useGroup, useRecord } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { List } from '../shared/List';
import { ListState } from '../shared/ListState';
import { Breadcrumb } from './Breadcrumb';
import { FileIcon } from './FileIcon';
import { useSortOrder } from './SortButton';
import { useFileDescription } from './useFileDescription';

const ROOT_OPTIONS = [
  { value: ROOT_LISTINGS.own, label: 'My files' },
  { value: ROOT_LISTINGS.shared, label: 'Shared with me' },
];

interface FilePickerSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  getDisabledReason: (file: FileEntry) => string | null;
  /** Without it, only this member's folders are listed. */
  onPickFile?: (file: FileEntry) => void;
  /** A button that picks the open folder. Null is the top level. */
  folderAction?: { label: string; onPick: (folderId: string | null) => void };
}

function FileOptionRow({
  file,
  disabledReason,
  onPress,
}: {
  file: FileEntry;
  disabledReason: string | null;
  onPress: () => void;
}): ReactElement {
  const description = useFileDescription(file);
  const hasChevron = !useIsLargeText() && file.kind === 'folder' && disabledReason === null;
  return (
    <ListRow
      title={file.name}
      subtitle={disabledReason ?? description}
      leading={<FileIcon file={file} />}
      indicator={hasChevron && <Icon icon={ChevronRight} size={20} color="textTertiary" />}
      isDisabled={disabledReason !== null}
      onPress={onPress}
    />
  );
}

function PickerContent({ getDisabledReason, onPickFile, folderAction }: FilePickerSheetProps): ReactElement {
  const { files } = useSession();
  const [rootKey, setRootKey] = useState<string>(ROOT_LISTINGS.own);
  const [folderId, setFolderId] = useState<string | null>(null);
  const folder = useRecord(files.entries, folderId);
  const listing = useGroup(files.getListings(useSortOrder()), folder?.id ?? rootKey);
  const showsFiles = onPickFile !== undefined;
  const entries = useMemo(
    () => (showsFiles ? listing : listing.filter(({ kind }) => kind === 'folder')),
    [listing, showsFiles],
  );

  return (
    <Stack flex={1}>
      {showsFiles && !folder ? (
        <FilterChips<string> options={ROOT_OPTIONS} value={rootKey} onChange={setRootKey} />
      ) : (
        <Breadcrumb
          rootLabel={rootKey === ROOT_LISTINGS.own ? 'My files' : 'Shared with me'}
          folders={folder ? [...files.getAncestors(folder), folder] : []}
          onSelect={setFolderId}
        />
      )}
      <ListState
        collection={files.records}
        isEmpty={entries.length === 0}
        emptyState={<EmptyState icon={FolderOpen} title={showsFiles ? 'No files here' : 'No folders here'} />}
      >
        <List
          key={folder?.id ?? rootKey}
          data={entries}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <FileOptionRow
              file={item}
              disabledReason={getDisabledReason(item)}
              onPress={() => (item.kind === 'folder' ? setFolderId(item.id) : onPickFile?.(item))}
            />
          )}
        />
      </ListState>
      {folderAction && (
        <Stack paddingX="gutter" paddingY="sm">
          <Button label={folderAction.label} onPress={() => folderAction.onPick(folder?.id ?? null)} />
        </Stack>
      )}
    </Stack>
  );
}

export function FilePickerSheet(props: FilePickerSheetProps): ReactElement {
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose} isFullHeight isPadded={false}>
      <PickerContent {...props} />
    </Sheet>
  );
}
