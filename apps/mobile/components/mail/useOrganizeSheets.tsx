import type { ThreadSelection } from '@waxwing/client/mail/mailEditor';
import { useToast } from '@waxwing/ui';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { FOLDERS } from './folders';
import { FutureTimeSheet } from './FutureTimeSheet';
import { LabelSheet } from './labels/LabelSheet';
import { getSnoozeOptions } from './timeOptions.model';
import type { ThreadAction } from './useThreadActions';

interface OrganizeSheets {
  menuActions: ThreadAction[];
  openLabels(): void;
  /** Render it once in the screen. */
  sheets: ReactElement;
}

/** Snooze and labels for a selection or an open thread. `onSnoozed` runs once the threads have left. */
export function useOrganizeSheets(selection: ThreadSelection, onSnoozed: () => void): OrganizeSheets {
  const { mail } = useSession();
  const toast = useToast();
  const runAction = useRunAction();
  const { formatDateTime } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'snooze' | 'labels' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openLabels = (): void => setOpenSheet('labels');

  async function snoozeUntil(time: number): Promise<void> {
    const { movedCount, undo } = await mail.snoozeThreads(selection, time);
    if (movedCount === 0) return toast.show('Only mail that you received can be snoozed.');
    onSnoozed();
    toast.show({ message: `Snoozed: ${formatDateTime(time)}`, onUndo: () => runAction(undo) });
  }

  const menuActions: ThreadAction[] = [];
  if (['inbox', 'snoozed', 'archive', 'labelled'].includes(selection.folder))
    menuActions.push({ label: 'Snooze…', icon: FOLDERS.snoozed.icon, onPress: () => setOpenSheet('snooze') });
  if (selection.folder !== 'drafts')
    menuActions.push({ label: 'Labels…', icon: TagIcon, onPress: openLabels });

  return {
    menuActions,
    openLabels,
    sheets: (
      <>
        <FutureTimeSheet
          visible={openSheet === 'snooze'}
          title="Snooze until"
          fieldLabel="Return on"
          confirmLabel="Snooze"
          getOptions={getSnoozeOptions}
          onClose={closeSheet}
          onChoose={(time) => runAction(() => snoozeUntil(time))}
        />
        <LabelSheet visible={openSheet === 'labels'} selection={selection} onClose={closeSheet} />
      </>
    ),
  };
}
