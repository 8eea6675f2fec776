import { useEffect } from 'react';
import { useSession } from '../../hooks/useSession';
import { useMailBadgeCount } from './useMailBadgeCount';

export function useMailNotifications(): void {
  const { chat, runInBackground } = useSession();
  const hasUnreadMail = useMailBadgeCount() > 0;

  // The system shows its prompt only once, so the request is deferred until there is unread mail.
  useEffect(() => {
    if (hasUnreadMail)
      runInBackground('Requesting the notification permission', () => chat.push.requestPermission());
  }, [hasUnreadMail, chat, runInBackground]);
}
