import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../hooks/useSession';

/** Refills the pending reminders when the app returns. */
export function useReminderEffects(): void {
  const session = useSession();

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
