import { useDialogs } from '@waxwing/ui';
import Download from 'lucide-react-native/icons/download';
import Inbox from 'lucide-react-native/icons/inbox';
import Share from 'lucide-react-native/icons/share';
import { usePendingAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useImportFileChoice } from '../shared/useImportFileChoice';

export function useCalendarMenu(): { showMenu: () => void; isBusy: boolean } {
  const { calendar } = useSession();
  const { shareFile } = useServices();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const chooseImportFile = useImportFileChoice('CalendarImport');
  const { runAction, isPending } = usePendingAction();

  async function exportCalendar(): Promise<void> {
    await shareFile(await calendar.exportFile());
  }

  return {
    isBusy: isPending,
    showMenu: () =>
      dialogs.showActions([
        { label: 'Invitations', icon: Inbox, onPress: () => navigation.navigate('Invitations') },
        {
          label: 'Import events',
          description: 'From an .ics file',
          icon: Download,
          onPress: () => runAction(chooseImportFile),
        },
        {
          label: 'Export events',
          description: 'As an .ics file',
          icon: Share,
          onPress: () => runAction(exportCalendar),
        },
      ]),
  };
}
