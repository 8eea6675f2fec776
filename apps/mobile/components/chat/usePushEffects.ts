import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useSession } from '../../hooks/useSession';

/** Detects a permission that was changed in the system settings. */
export function usePushEffects(): void {
  const { chat, runInBackground } = useSession();

  useAppStateListener((state) => {
    if (state === 'active') runInBackground('Reading the push permission', chat.push.refreshPermission);
  });
}
