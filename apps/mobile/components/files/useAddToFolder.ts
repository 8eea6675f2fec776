import type { LocalFile } from '@waxwing/client/services';
import { getErrorMessage, hasErrorCode } from '@waxwing/core/errors';
import { useToast } from '@waxwing/ui';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { useCreateThumbnail } from '../blobs/useCreateThumbnail';
import { useFilePicker } from '../shared/useFilePicker';
import { useNamePrompt } from './useNamePrompt';

/** The function offers to upload files or photos, or to create a folder, in `parentId`. */
export function useAddToFolder(parentId: string | null): () => void {
  const { files } = useSession();
  const { showAttachSheet } = useFilePicker();
  const toast = useToast();
  const runAction = useRunAction();
  const promptName = useNamePrompt();
  const createThumbnail = useCreateThumbnail();

  /** A refused file does not keep the others from uploading. */
  async function uploadFiles(pickedFiles: LocalFile[]): Promise<void> {
    const refusals: { name: string; reason: string }[] = [];
    for (const file of pickedFiles) {
      try {
        await files.uploadFile(file, { parentId, thumbnail: await createThumbnail(file) });
      } catch (error) {
        if (!hasErrorCode(error, 'storage-full', 'file-too-large', 'file-unreadable')) throw error;
        refusals.push({ name: file.name, reason: getErrorMessage(error) });
      }
    }
    const [first] = refusals;
    if (first === undefined) return;
    const subject = refusals.length === 1 ? first.name : `${refusals.length} files`;
    toast.show({
      message: pickedFiles.length === 1 ? first.reason : `Could not upload ${subject}: ${first.reason}`,
      tone: 'danger',
    });
  }

  async function createFolder(): Promise<void> {
    const name = await promptName({ title: 'New folder', confirmLabel: 'Create', parentId });
    if (name !== undefined) await files.createFolder(name, parentId);
  }

  return () =>
    showAttachSheet({
      title: 'Add to Files',
      onPicked: uploadFiles,
      extraActions: [{ label: 'New folder', icon: FolderPlus, onPress: () => runAction(createFolder) }],
    });
}
