import { getMessageForCode, type ErrorCode } from '@waxwing/core/errors';
import { ErrorState, Screen, useDialogs } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { FooterButton } from '../components/shared/FooterButton';
import { useClient } from '../hooks/useClient';
import { useRunAction } from '../hooks/useRunAction';

export function StartFailureScreen({ errorCode }: { errorCode: ErrorCode }): ReactElement {
  const client = useClient();
  const dialogs = useDialogs();
  const runAction = useRunAction();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Sign out and discard unsynced changes?',
      message:
        'Changes and messages that have not left this device will be lost. Everything else returns when you sign in with your passphrase.',
      confirmLabel: 'Discard and sign out',
      isDestructive: true,
    });
    if (isConfirmed) await client.signOut();
  }

  return (
    <Screen
      footer={
        errorCode === 'queue-damaged' && (
          <FooterButton label="Sign out" onPress={() => runAction(confirmSignOut)} />
        )
      }
    >
      <ErrorState
        title="Waxwing could not start"
        message={getMessageForCode(errorCode)}
        onRetry={() => runAction(() => client.start())}
      />
    </Screen>
  );
}
