import type { FileEntry } from '@waxwing/client/files/fileTree';
import { Avatar, Icon, IconButton, ListRow, ProgressBar, Row, Text } from '@waxwing/ui';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeUpload, isTransferring } from '../blobs/uploadStatus.model';
import { FileIcon } from './FileIcon';
import { useFileDescription } from './useFileDescription';

interface FileRowProps {
  file: FileEntry;
  isSelected: boolean;
  isSelecting: boolean;
  onToggle: (fileId: string) => void;
  onShowMenu: (file: FileEntry) => void;
}

export const FileRow = memo(function FileRow({
  file,
  isSelected,
  isSelecting,
  onToggle,
  onShowMenu,
}: FileRowProps): ReactElement {
  const { blobs, files } = useSession();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const { formatSize } = useFormatters();
  const description = useFileDescription(file);
  const upload = useRecord(blobs.uploads, file.blobId);
  const pin = useRecord(files.offline.pins, file.id);
  const downloadProgress = useRecord(files.offline.progress, file.id);
  const { id, name } = file;
  const isAvailableOffline = pin !== undefined && pin.downloadedBlobId === file.blobId;
  const isDownloading = pin !== undefined && !isAvailableOffline;
  const hasFailed = upload?.status === 'failed';
  const progress = isTransferring(upload) ? upload.progress : downloadProgress;

  function openItem(): void {
    if (isSelecting) onToggle(id);
    else if (file.isInTrash) onShowMenu(file);
    else if (file.kind === 'folder') navigation.push('FileFolder', { folderId: id });
    else navigation.navigate('FileViewer', { fileId: id });
  }

  function getSubtitle(): string {
    if (upload) return describeUpload(upload, formatSize);
    if (!isDownloading) return description;
    return downloadProgress === undefined
      ? 'Waiting to download'
      : `Downloading ${formatSize(file.sizeBytes)}`;
  }

  function renderAction(): ReactElement {
    if (upload) {
      return (
        <Row>
          {hasFailed && (
            <IconButton
              icon={RefreshCw}
              iconSize={20}
              label={`Retry uploading ${name}`}
              onPress={() => blobs.retryUpload(upload.id)}
            />
          )}
          <IconButton
            icon={X}
            iconSize={20}
            color="textSecondary"
            label={`Cancel uploading ${name}`}
            onPress={() => runAction(() => files.cancelUpload(id))}
          />
        </Row>
      );
    }
    if (isDownloading) {
      return (
        <IconButton
          icon={X}
          iconSize={20}
          color="textSecondary"
          label={`Cancel downloading ${name}`}
          onPress={() => runAction(() => files.offline.unpin(id))}
        />
      );
    }
    return (
      <IconButton
        icon={Ellipsis}
        iconSize={20}
        color="textSecondary"
        label={`Actions for ${name}`}
        onPress={() => onShowMenu(file)}
      />
    );
  }

  return (
    <ListRow
      title={name}
      subtitle={
        hasFailed ? (
          <Text variant="secondary" color="danger">
            {getSubtitle()}
          </Text>
        ) : (
          getSubtitle()
        )
      }
      leading={isSelected ? <Avatar name={name} shape="square" isSelected /> : <FileIcon file={file} />}
      trailing={
        isAvailableOffline && (
          <Icon icon={CircleArrowDown} size={18} color="success" label="Available offline" />
        )
      }
      action={!isSelecting && renderAction()}
      isSelected={isSelected}
      onPress={upload?.status === 'preparing' && !isSelecting ? undefined : openItem}
      onLongPress={() => onToggle(id)}
    >
      {progress !== undefined && <ProgressBar progress={progress} label={name} />}
    </ListRow>
  );
});
