import type { Attachment } from '@waxwing/core/blobs/schema';
import { hasErrorCode } from '@waxwing/core/errors';
import { useDialogs, useToast } from '@waxwing/ui';
import Eye from 'lucide-react-native/icons/eye';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getPreviewKind } from './preview.model';
import { useCreateThumbnail } from './useCreateThumbnail';

type AttachmentAction = (attachment: Attachment) => void;

interface AttachmentActions {
  openAttachment: AttachmentAction;
  /** Downloads in the viewer, which shows progress and errors, then opens the share sheet. */
  exportAttachment: AttachmentAction;
  saveToFiles: AttachmentAction;
  showAttachmentMenu: AttachmentAction;
}

export function useAttachmentActions(): AttachmentActions {
  const { blobs, files } = useSession();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useRunAction();
  const createThumbnail = useCreateThumbnail();

  async function loadThumbnail(attachment: Attachment): Promise<string | null> {
    if (getPreviewKind({ ...attachment, sizeBytes: attachment.blob.sizeBytes }) !== 'image') return null;
    try {
      const file = await blobs.downloadFile(attachment);
      return await createThumbnail(file).finally(file.remove);
    } catch (error) {
      if (hasErrorCode(error, 'offline')) return null;
      throw error;
    }
  }

  const openAttachment: AttachmentAction = (attachment) =>
    navigation.navigate('AttachmentViewer', { attachment });
  const exportAttachment: AttachmentAction = (attachment) =>
    navigation.navigate('AttachmentViewer', { attachment, exportsOnOpen: true });
  const saveToFiles: AttachmentAction = (attachment) =>
    runAction(async () => {
      await files.saveAttachment(attachment, { thumbnail: await loadThumbnail(attachment) });
      toast.show({
        message: 'Saved to Files',
        action: { label: 'Show', onPress: () => navigation.popTo('Home', { screen: 'Files' }) },
      });
    });

  return {
    openAttachment,
    exportAttachment,
    saveToFiles,
    showAttachmentMenu: (attachment) =>
      dialogs.showActions(
        [
          { label: 'Open', icon: Eye, onPress: () => openAttachment(attachment) },
          { label: 'Save to Files', icon: FolderDown, onPress: () => saveToFiles(attachment) },
          { label: 'Export', icon: Share, onPress: () => exportAttachment(attachment) },
        ],
        { title: attachment.name },
      ),
  };
}
