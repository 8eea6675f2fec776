import { Text } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useClient } from '../../hooks/useClient';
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
  const { loginEmail } = route.params;
  return (
    <CodeForm
      message={
        <>
          If <Address loginEmail={loginEmail} /> has a Waxwing account, a code is on its way.
        </>
      }
      verifyCode={(code) => client.verifyLoginCode(loginEmail, code)}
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
