import { Banner, useDialogs } from '@waxwing/ui';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useClient } from '../../hooks/useClient';
import { useMembers, useWorkspace } from '../../hooks/useDirectory';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { BulletList } from '../shared/BulletList';
import { PassphraseConfirmation } from './PassphraseConfirmation';

const OWN_DATA = 'Your mail, notes, files, contacts, events and tasks, on the server and on every device';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { credentials } = useClient();
  const { memberId } = useSession().identity;
  const dialogs = useDialogs();
  const workspaceName = useWorkspace()?.name ?? 'your workspace';
  const isLastMember = !useMembers().some(({ id, status }) => id !== memberId && status === 'active');

  async function deleteAccount(passphrase: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: isLastMember ? `Delete your account and ${workspaceName}?` : 'Delete your account?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) await credentials.deleteAccount(passphrase);
  }

  return (
    <PassphraseConfirmation
      icon={Trash}
      title="Delete account"
      message={
        isLastMember
          ? `You are the last member, so ${workspaceName} is deleted too.`
          : 'Files and task lists that you shared pass to someone you shared them with. Mail that you sent stays with its recipients.'
      }
      submitLabel="Delete account"
      isDestructive
      onConfirm={deleteAccount}
      onBack={navigation.goBack}
    >
      <Banner tone="warning" title="What is erased">
        <BulletList
          items={[
            OWN_DATA,
            isLastMember
              ? 'The workspace, its chats and its open invitations'
              : 'Your messages in every chat',
            'Your addresses, which stop receiving mail',
          ]}
        />
      </Banner>
    </PassphraseConfirmation>
  );
}
