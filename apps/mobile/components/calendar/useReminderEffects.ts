import { useCallback, useEffect } from 'react';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useSession } from '../../hooks/useSession';

/** Schedules the reminders again when the permission changes and when the app enters the foreground. */
export function useReminderEffects(): void {
  const session = useSession();

  const refreshReminders = useCallback(
    () => session.runInBackground('Scheduling reminders', session.calendar.reminders.refresh),
    [session],
  );

  useEffect(() => session.chat.push.store.subscribe(refreshReminders), [session, refreshReminders]);
  useAppStateListener((state) => {
    if (state === 'active') refreshReminders();
  });
}
