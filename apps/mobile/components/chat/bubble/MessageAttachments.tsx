import type { ChatAttachment } from '@waxwing/core/chat/schema';
import { createStyles, Icon, radii, spacing, Stack, Touchable } from '@waxwing/ui';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { AttachmentTile } from '../../blobs/AttachmentTile';
import { useAttachmentActions } from '../../blobs/useAttachmentActions';
import { useBlobImageUri } from '../../blobs/useBlobImageUri';

const ATTACHMENT_WIDTH = 248;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

function Photo({
  attachment,
  aspectRatio,
  onLongPress,
}: {
  attachment: ChatAttachment;
  aspectRatio: number;
  onLongPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const uri = useBlobImageUri(attachment);
  const { openAttachment } = useAttachmentActions();
  return (
    <Touchable
      aria-label={`Photo ${attachment.name}`}
      onPress={() => openAttachment(attachment)}
      onLongPress={onLongPress}
      style={[
        styles.photo,
        { aspectRatio: Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO) },
      ]}
    >
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={ImageIcon} color="textTertiary" />
      )}
    </Touchable>
  );
}

export function MessageAttachments({
  attachments,
  onLongPress,
}: {
  attachments: readonly ChatAttachment[];
  onLongPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xxs" style={styles.list}>
      {attachments.map((attachment) =>
        attachment.aspectRatio === null ? (
          <AttachmentTile key={attachment.blob.blobId} attachment={attachment} onLongPress={onLongPress} />
        ) : (
          <Photo
            key={attachment.blob.blobId}
            attachment={attachment}
            aspectRatio={attachment.aspectRatio}
            onLongPress={onLongPress}
          />
        ),
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { width: ATTACHMENT_WIDTH, maxWidth: '100%', marginBottom: spacing.xxs },
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.bubble,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
