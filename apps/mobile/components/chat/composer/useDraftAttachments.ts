import type { LocalFile } from '@waxwing/client/services';
import type { Attachment } from '@waxwing/core/blobs/schema';
import { assertAttachmentsFit } from '@waxwing/core/chat/message';
import type { ChatAttachment } from '@waxwing/core/chat/schema';
import { limits } from '@waxwing/core/limits';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { useAttachFromFiles } from '../../blobs/useAttachFromFiles';
import { useFilePicker } from '../../shared/useFilePicker';
import type { UpdateDraft } from './useChatDraft';

const PHOTO_MIME_PATTERN = /^image\/(jpeg|png|gif|webp)$/;
const MEASURING_SIZE = 128;

interface DraftAttachments {
  showAttachMenu: () => void;
  removeAttachment: (attachment: Attachment) => void;
  filesPicker: ReactNode;
}

export function useDraftAttachments(
  attachments: readonly ChatAttachment[],
  updateDraft: UpdateDraft,
): DraftAttachments {
  const { blobs } = useSession();
  const { createThumbnail, logger } = useServices();
  const { showAttachSheet } = useFilePicker();
  const runAction = useRunAction();
  const sizesInBytes = attachments.map(({ blob }) => blob.sizeBytes);

  function addAttachments(added: ChatAttachment[]): void {
    updateDraft((current) => ({ attachments: [...current.attachments, ...added] }));
  }

  /** An image that cannot be decoded is sent as a file. */
  async function measureAspectRatio({ uri, mime }: LocalFile): Promise<number | null> {
    if (!PHOTO_MIME_PATTERN.test(mime)) return null;
    try {
      const { width, height } = await createThumbnail(uri, MEASURING_SIZE);
      return Math.max(width, 1) / Math.max(height, 1);
    } catch (error) {
      logger.logError('Measuring a photo failed', error);
      return null;
    }
  }

  async function attachFiles(files: LocalFile[]): Promise<void> {
    assertAttachmentsFit([...sizesInBytes, ...files.map(({ sizeBytes }) => sizeBytes)]);
    for (const file of files) {
      const aspectRatio = await measureAspectRatio(file);
      addAttachments([{ ...(await blobs.uploadFile(file)), aspectRatio }]);
    }
  }

  const { openPicker, picker } = useAttachFromFiles(
    (picked) => addAttachments(picked.map((attachment) => ({ ...attachment, aspectRatio: null }))),
    {
      maxBytes: sizesInBytes.reduce(
        (remaining, sizeBytes) => remaining - sizeBytes,
        limits.attachmentBytesPerMessage,
      ),
    },
  );

  return {
    filesPicker: picker,
    showAttachMenu: () =>
      showAttachSheet({
        onPicked: attachFiles,
        extraActions: [{ label: 'Attach from Files', icon: Folder, onPress: openPicker }],
      }),
    removeAttachment({ blob: { blobId } }) {
      updateDraft((current) => ({
        attachments: current.attachments.filter(({ blob }) => blob.blobId !== blobId),
      }));
      runAction(() => blobs.cancelUpload(blobId));
    },
  };
}
