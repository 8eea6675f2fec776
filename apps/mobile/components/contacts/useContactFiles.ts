import type { Contact } from '@waxwing/core/contacts/schema';
import { usePendingAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useImportFileChoice } from '../shared/useImportFileChoice';

interface ContactFiles {
  chooseImportFile: () => void;
  /** Opens the share sheet with one contact, or else all. */
  shareVCard: (contact?: Contact) => void;
  isPending: boolean;
}

export function useContactFiles(): ContactFiles {
  const { contacts } = useSession();
  const { shareFile } = useServices();
  const { runAction, isPending } = usePendingAction();
  const chooseImportFile = useImportFileChoice('ContactImport');
  return {
    chooseImportFile: () => runAction(chooseImportFile),
    shareVCard: (contact) => runAction(async () => shareFile(await contacts.exportFile(contact))),
    isPending,
  };
}
