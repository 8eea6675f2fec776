import { useDialogs } from '@waxwing/ui';
import Download from 'lucide-react-native/icons/download';
import Inbox from 'lucide-react-native/icons/inbox';
import Share from 'lucide-react-native/icons/share';
import { usePendingAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFilePicker } from '../shared/useFilePicker';

export function useCalendarMenu(): { showMenu: () => void; isBusy: boolean } {
  const { calendar } = useSession();
  const { shareFile } = useServices();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const { pickFiles } = useFilePicker();
  const { runAction, isPending } = usePendingAction();

  // Android's file providers report .ics under several types, so the picker does not filter.
  async function importCalendar(): Promise<void> {
    const [file] = await pickFiles('files');
    if (file) navigation.navigate('CalendarImport', { file });
  }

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
          onPress: () => runAction(importCalendar),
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
