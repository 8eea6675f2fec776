import type { Contact } from '@waxwing/core/contacts/schema';
import { usePendingAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFilePicker } from '../shared/useFilePicker';

interface ContactFiles {
  chooseImportFile: () => void;
  /** Opens the share sheet with one contact, or else all. */
  shareVCard: (contact?: Contact) => void;
  isPending: boolean;
}

export function useContactFiles(): ContactFiles {
  const { contacts } = useSession();
  const { shareFile } = useServices();
  const { pickFiles } = useFilePicker();
  const { runAction, isPending } = usePendingAction();
  const navigation = useAppNavigation();
  return {
    chooseImportFile: () =>
      runAction(async () => {
        // No type filter: Android's file providers label vCard and CSV files inconsistently.
        const [file] = await pickFiles('files');
        if (file) navigation.navigate('ContactImport', { file });
      }),
    shareVCard: (contact) => runAction(async () => shareFile(await contacts.exportFile(contact))),
    isPending,
  };
}
