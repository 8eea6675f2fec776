import { useEffect } from 'react';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useMailBadgeCount } from './useMailBadgeCount';

export function useMailNotifications(): void {
  const { services, chat, runInBackground } = useSession();
  const navigation = useAppNavigation();
  const hasUnreadMail = useMailBadgeCount() > 0;

  // The system asks only once, so the question waits until there is mail to be told about.
  useEffect(() => {
    if (hasUnreadMail)
      runInBackground('Requesting the notification permission', () => chat.push.requestPermission());
  }, [hasUnreadMail, chat, runInBackground]);

  // A mail push is the only notification without an id of what to open.
  useEffect(
    () =>
      services.notifications.subscribeToTaps((data) => {
        if (!data.conversationId && !data.eventId)
          navigation.navigate('Home', { screen: 'Mail' }, { pop: true });
      }),
    [services, navigation],
  );
}
