import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../hooks/useSession';

/** Notices a permission that was changed in the system settings. */
export function usePushEffects(): void {
  const { chat, runInBackground } = useSession();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runInBackground('Reading the push permission', chat.push.refreshPermission);
    });
    return () => subscription.remove();
  }, [chat, runInBackground]);
}
