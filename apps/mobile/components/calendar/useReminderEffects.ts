import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Opens the event of a tapped reminder, and refills the pending reminders when the app returns. */
export function useReminderEffects(): void {
  const session = useSession();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      session.services.notifications.subscribeToTaps(({ eventId, originalStartAt }) => {
        if (eventId)
          navigation.navigate('EventDetail', {
            eventId,
            originalStartAt: Number(originalStartAt) || undefined,
          });
      }),
    [session, navigation],
  );

  useEffect(() => {
    const refreshReminders = (): void =>
      session.runInBackground('Scheduling reminders', session.calendar.reminders.refresh);
    const unsubscribeFromPermission = session.chat.push.store.subscribe(refreshReminders);
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshReminders(),
    );
    return () => {
      unsubscribeFromPermission();
      subscription.remove();
    };
  }, [session]);
}
