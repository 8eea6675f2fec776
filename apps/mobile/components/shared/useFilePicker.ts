import type { LocalFile } from '@waxwing/client/services';
import { useDialogs, type SheetAction } from '@waxwing/ui';
import FileUp from 'lucide-react-native/icons/file-up';
import Image from 'lucide-react-native/icons/image';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import type { PickOptions } from '../../services';

type PickSource = 'files' | 'photos';

interface AttachSheetOptions extends PickOptions {
  title?: string;
  onPicked: (files: LocalFile[]) => Promise<unknown> | void;
  /** Listed after the device's sources. */
  extraActions?: readonly SheetAction[];
}

interface FilePicker {
  /** Resolves with no files when the user cancels, or after explaining a denied permission. */
  pickFiles: (source: PickSource, options?: PickOptions) => Promise<LocalFile[]>;
  /** Asks for the source first, and shows a failure of `onPicked` in a toast. */
  showAttachSheet: (options: AttachSheetOptions) => void;
}

export function useFilePicker(): FilePicker {
  const { pickers, links } = useServices();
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

  function showAttachSheet({
    title = 'Attach',
    onPicked,
    extraActions = [],
    ...options
  }: AttachSheetOptions): void {
    const attachFrom = (source: PickSource): void =>
      runAction(async () => {
        const files = await pickFiles(source, { allowsMultiple: true, ...options });
        if (files.length > 0) await onPicked(files);
      });
    dialogs.showActions(
      [
        { label: 'Choose file', icon: FileUp, onPress: () => attachFrom('files') },
        { label: 'Choose photo', icon: Image, onPress: () => attachFrom('photos') },
        ...extraActions,
      ],
      { title },
    );
  }

  return { pickFiles, showAttachSheet };
}
