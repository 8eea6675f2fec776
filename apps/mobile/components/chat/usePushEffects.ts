import { idSchema } from '@waxwing/core/ids';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Opens the conversation of a tapped push, and notices a permission changed in the system settings. */
export function usePushEffects(): void {
  const { notifications } = useServices();
  const { chat, runInBackground } = useSession();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        const conversationId = idSchema.safeParse(data.conversationId).data;
        if (conversationId) navigation.navigate('Conversation', { conversationId });
      }),
    [notifications, navigation],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runInBackground('Reading the push permission', chat.push.refreshPermission);
    });
    return () => subscription.remove();
  }, [chat, runInBackground]);
}
