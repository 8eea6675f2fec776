import type { LocalFile } from '@waxwing/client/services';
import { getErrorMessage, hasErrorCode } from '@waxwing/core/errors';
import { splitExtension } from '@waxwing/core/files/fileName';
import { useDialogs } from '@waxwing/ui';
import Archive from 'lucide-react-native/icons/archive';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { logUnexpectedError } from '../shared/logUnexpectedError';
import { useFilePicker } from '../shared/useFilePicker';

interface RefusedFile extends LocalFile {
  message: string;
}

interface FileImport {
  chooseFiles: () => void;
  /** Of the latest choice. The other files of that choice are imported. */
  refusedFiles: RefusedFile[];
}

function describeRefusal(error: unknown): string {
  return hasErrorCode(error, 'storage-full')
    ? 'Storage full. The file needs its own size in free space until the import ends.'
    : getErrorMessage(error);
}

export function useFileImport(): FileImport {
  const { transfer, services } = useSession();
  const { pickAndHandleFiles } = useFilePicker();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const [refusedFiles, setRefusedFiles] = useState<RefusedFile[]>([]);

  /** Without `folderName`, each file's name is its folder's. */
  async function importFiles(files: LocalFile[], folderName?: string): Promise<void> {
    setRefusedFiles([]);
    for (const file of files) {
      try {
        await transfer.importFile(file, folderName ?? splitExtension(file.name).stem);
      } catch (error) {
        logUnexpectedError(services.logger, 'Queueing a mail file failed', error);
        setRefusedFiles((earlier) => [...earlier, { ...file, message: describeRefusal(error) }]);
      }
    }
  }

  function chooseFiles(): void {
    const importInto = (folderName?: string) => (): void =>
      runAction(() => pickAndHandleFiles('files', { onPicked: (files) => importFiles(files, folderName) }));
    dialogs.showActions(
      [
        { label: 'Inbox', icon: Inbox, onPress: importInto('Inbox') },
        { label: 'Sent', icon: Send, onPress: importInto('Sent') },
        { label: 'Archive', icon: Archive, onPress: importInto('Archive') },
        { label: 'A label named after the file', icon: Tag, onPress: importInto() },
      ],
      {
        title: 'Where should the mail go?',
        message: 'Exports from Gmail and Waxwing keep their own folders.',
      },
    );
  }

  return { chooseFiles, refusedFiles };
}
