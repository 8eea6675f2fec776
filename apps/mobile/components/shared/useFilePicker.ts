import type { LocalFile } from '@waxwing/client/services';
import { useDialogs, type SheetAction } from '@waxwing/ui';
import FileUp from 'lucide-react-native/icons/file-up';
import Image from 'lucide-react-native/icons/image';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { PickOptions } from '../../services';

type PickSource = 'files' | 'photos';

interface HandledPickOptions extends PickOptions {
  onPicked: (files: LocalFile[]) => Promise<unknown> | void;
}

interface AttachSheetOptions extends HandledPickOptions {
  title?: string;
  /** Listed after the device's sources. */
  extraActions?: readonly SheetAction[];
}

interface FilePicker {
  /**
   * Resolves with no files when the user cancels, or after explaining a denied permission. The caller passes
   * the files to `blobs.discardPickedFiles` once it has read them.
   */
  pickFiles: (source: PickSource, options?: PickOptions) => Promise<LocalFile[]>;
  /** Picks any number of files, and deletes their plaintext copies however `onPicked` ends. */
  pickAndHandleFiles: (source: PickSource, options: HandledPickOptions) => Promise<void>;
  /** Asks for the source first, and shows a failure of `onPicked` in a toast. */
  showAttachSheet: (options: AttachSheetOptions) => void;
}

export function useFilePicker(): FilePicker {
  const { pickers, links } = useServices();
  const { blobs } = useSession();
  const dialogs = useDialogs();
  const runAction = useRunAction();

  async function explainDeniedPermission(source: PickSource): Promise<void> {
    const shouldOpenSettings = await dialogs.confirm({
      title: `Allow access to your ${source}`,
      message: `Waxwing is not allowed to open your ${source}. Turn access on for Waxwing in Settings, then try again.`,
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await links.openSystemSettings();
  }

  async function pickFiles(source: PickSource, options: PickOptions = {}): Promise<LocalFile[]> {
    const result = await (source === 'photos' ? pickers.pickPhotos(options) : pickers.pickDocuments(options));
    if (result.status === 'denied') await explainDeniedPermission(source);
    return result.status === 'picked' ? result.files : [];
  }

  async function pickAndHandleFiles(
    source: PickSource,
    { onPicked, ...options }: HandledPickOptions,
  ): Promise<void> {
    const files = await pickFiles(source, { allowsMultiple: true, ...options });
    try {
      if (files.length > 0) await onPicked(files);
    } finally {
      await blobs.discardPickedFiles(files);
    }
  }

  function showAttachSheet({ title = 'Attach', extraActions = [], ...options }: AttachSheetOptions): void {
    const attachFrom = (source: PickSource): void => runAction(() => pickAndHandleFiles(source, options));
    dialogs.showActions(
      [
        { label: 'Choose file', icon: FileUp, onPress: () => attachFrom('files') },
        { label: 'Choose photo', icon: Image, onPress: () => attachFrom('photos') },
        ...extraActions,
      ],
      { title },
    );
  }

  return { pickFiles, pickAndHandleFiles, showAttachSheet };
}
