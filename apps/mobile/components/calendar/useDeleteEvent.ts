import { getMemberResponse, isEditableBy, isSeries, sendsInvitations } from '@waxwing/core/calendar/event';
import type { Occurrence } from '@waxwing/core/calendar/occurrences';
import { getDeleteScopes, type EditScope } from '@waxwing/core/calendar/seriesEdits';
import { useDialogs, useToast } from '@waxwing/ui';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getEventTitle } from './eventText.model';
import { useScopePrompt } from './useScopePrompt';

const CANCELLATION_NOTE = 'The people you invited will be told that it is cancelled.';

/** Offers Undo where nobody else is told, and asks first otherwise. */
export function useDeleteEvent(occurrence: Occurrence): () => void {
  const { calendar, identity } = useSession();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useRunAction();
  const promptForScope = useScopePrompt();
  const { event } = occurrence;
  const title = getEventTitle(occurrence);
  const hasAttendees = sendsInvitations(event);

  async function deleteEvent(scope: EditScope): Promise<void> {
    navigation.goBack();
    await calendar.deleteEvent(occurrence, scope);
    const onUndo = hasAttendees ? undefined : () => runAction(() => calendar.restoreEvent(event));
    toast.show({ message: hasAttendees ? 'Event cancelled' : 'Event deleted', onUndo });
  }

  async function deleteSingleEvent(): Promise<void> {
    const confirmation = {
      title: `Delete “${title}”?`,
      message: CANCELLATION_NOTE,
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (!hasAttendees || (await dialogs.confirm(confirmation))) await deleteEvent('all');
  }

  async function removeInvitation(): Promise<void> {
    const isAccepted = !event.isCancelled && getMemberResponse(event, identity.memberId) === 'accepted';
    const notifiesOrganizer = event.organizer === null || isAccepted;
    const isConfirmed = await dialogs.confirm({
      title: `Remove “${title}”?`,
      message: notifiesOrganizer
        ? 'It leaves your calendar, and the organizer sees that you declined.'
        : 'It leaves your calendar.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await calendar.removeInvitation(event.id);
    toast.show('Event removed');
  }

  return () => {
    if (!isEditableBy(event, identity.memberId)) return runAction(removeInvitation);
    if (!isSeries(event)) return runAction(deleteSingleEvent);
    promptForScope({
      title: `Delete “${title}”?`,
      message: hasAttendees ? CANCELLATION_NOTE : 'This event repeats.',
      scopes: getDeleteScopes(occurrence),
      isDestructive: true,
      onChoose: (scope) => runAction(() => deleteEvent(scope)),
    });
  };
}
