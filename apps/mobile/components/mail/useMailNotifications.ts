import { useEffect } from 'react';
import { useSession } from '../../hooks/useSession';
import { useMailBadgeCount } from './useMailBadgeCount';

export function useMailNotifications(): void {
  const { chat, runInBackground } = useSession();
  const hasUnreadMail = useMailBadgeCount() > 0;

  // The system asks only once, so the question waits until there is mail to be told about.
  useEffect(() => {
    if (hasUnreadMail)
      runInBackground('Requesting the notification permission', () => chat.push.requestPermission());
  }, [hasUnreadMail, chat, runInBackground]);
}
