import { parseInvitationChoice } from '@waxwing/core/auth/invitationChoice';
import { Text, useDialogs } from '@waxwing/ui';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useClient } from '../../hooks/useClient';
import { useRunAction } from '../../hooks/useRunAction';
import type { AuthScreenProps } from '../../navigation/authTypes';
import { CodeForm } from './CodeForm';

function Address({ loginEmail }: { loginEmail: string }): ReactElement {
  return (
    <Text weight="medium" color="textPrimary">
      {loginEmail}
    </Text>
  );
}

export function LoginCodeScreen({ navigation, route }: AuthScreenProps<'LoginCode'>): ReactElement {
  const client = useClient();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const { loginEmail } = route.params;

  async function verifyCode(code: string): Promise<void> {
    try {
      await client.verifyLoginCode(loginEmail, code);
    } catch (error) {
      const invitations = parseInvitationChoice(error);
      if (invitations === null) throw error;
      dialogs.showActions(
        invitations.map(({ memberId, workspaceName, email }) => ({
          label: workspaceName,
          icon: Building,
          description: `Join as ${email}`,
          onPress: () => runAction(() => client.verifyLoginCode(loginEmail, code, memberId)),
        })),
        {
          title: 'Choose a workspace',
          message: 'You have several invitations. Check the address before you join.',
        },
      );
    }
  }

  return (
    <CodeForm
      message={
        <>
          If <Address loginEmail={loginEmail} /> has a Waxwing account, a code is on its way.
        </>
      }
      verifyCode={verifyCode}
      requestCode={() => client.requestLoginCode(loginEmail)}
      onBack={navigation.goBack}
    />
  );
}

export function WorkspaceCodeScreen({ navigation, route }: AuthScreenProps<'WorkspaceCode'>): ReactElement {
  const client = useClient();
  const { form } = route.params;
  return (
    <CodeForm
      message={
        <>
          Enter the code that we sent to <Address loginEmail={form.loginEmail} /> to create {form.name}.
        </>
      }
      verifyCode={(code) => client.createWorkspace(form, code)}
      requestCode={() => client.requestWorkspaceCode(form)}
      onBack={navigation.goBack}
    />
  );
}
