import type { Attachment } from '@waxwing/core/blobs/schema';
import { AttachmentCard, IconButton, Row } from '@waxwing/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { getFileAppearance } from '../shared/fileAppearance';
import { describeUpload, isTransferring } from './uploadStatus.model';
import { useAttachmentActions } from './useAttachmentActions';

interface AttachmentTileProps {
  attachment: Attachment;
  /** For a message that is being written. It replaces the menu. */
  onRemove?: () => void;
  onLongPress?: () => void;
}

export function AttachmentTile({ attachment, onRemove, onLongPress }: AttachmentTileProps): ReactElement {
  const { blobs } = useSession();
  const { formatSize } = useFormatters();
  const { openAttachment, showAttachmentMenu } = useAttachmentActions();
  const { name, blob } = attachment;
  const upload = useRecord(blobs.uploads, blob.blobId);
  const detail = upload ? describeUpload(upload, formatSize) : formatSize(blob.sizeBytes);
  const hasFailed = upload?.status === 'failed';
  return (
    <AttachmentCard
      name={name}
      {...getFileAppearance(attachment)}
      detail={detail}
      error={hasFailed ? detail : undefined}
      progress={isTransferring(upload) ? upload.progress : undefined}
      onPress={() => openAttachment(attachment)}
      onLongPress={onLongPress}
      action={
        <Row>
          {hasFailed && (
            <IconButton
              icon={RefreshCw}
              label={`Retry uploading ${name}`}
              onPress={() => blobs.retryUpload(blob.blobId)}
            />
          )}
          {onRemove ? (
            <IconButton icon={X} color="textSecondary" label={`Remove ${name}`} onPress={onRemove} />
          ) : (
            <IconButton
              icon={Ellipsis}
              color="textSecondary"
              label={`Actions for ${name}`}
              onPress={() => showAttachmentMenu(attachment)}
            />
          )}
        </Row>
      }
    />
  );
}
