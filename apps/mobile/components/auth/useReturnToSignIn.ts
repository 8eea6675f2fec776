import { useDialogs } from '@waxwing/ui';
import { useClient } from '../../hooks/useClient';
import { useRunAction } from '../../hooks/useRunAction';

export function useReturnToSignIn(loginEmail: string): () => void {
  const client = useClient();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  return () =>
    runAction(async () => {
      const isConfirmed = await dialogs.confirm({
        title: 'Back to sign-in?',
        message: `You can finish later by signing in with ${loginEmail}.`,
        confirmLabel: 'Back to sign-in',
      });
      if (isConfirmed) await client.signOut();
    });
}
