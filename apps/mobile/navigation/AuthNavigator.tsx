import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { PendingState, SignedOutState } from '@waxwing/client/auth/client';
import type { ReactElement } from 'react';
import { LoginCodeScreen, WorkspaceCodeScreen } from '../components/auth/codeScreens';
import { CreateWorkspaceScreen } from '../components/auth/CreateWorkspaceScreen';
import { ForgotPassphraseScreen, RecoverKeysScreen } from '../components/auth/forgotPassphraseScreens';
import { KeyResetScreen } from '../components/auth/KeyResetScreen';
import { KeySetupScreen } from '../components/auth/KeySetupScreen';
import { RestoreKeysScreen } from '../components/auth/RestoreKeysScreen';
import { SignInScreen } from '../components/auth/SignInScreen';
import { WelcomeScreen } from '../components/auth/WelcomeScreen';
import type { AuthParamList } from './authTypes';
import { useNavigationTheme, useStackOptions } from './navigatorOptions';
import type { PendingLink } from './usePendingLink';

const AuthStack = createStackNavigator<AuthParamList>();

interface AuthNavigatorProps {
  state: SignedOutState | PendingState;
  pendingLink: PendingLink;
}

/** The client's state decides which screens exist, so a restart resumes at the same step. */
export function AuthNavigator({ state, pendingLink }: AuthNavigatorProps): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <AuthStack.Navigator screenOptions={useStackOptions().card}>
        {state.status === 'signedOut' && (
          <>
            <AuthStack.Screen name="Welcome">
              {(props) => <WelcomeScreen {...props} state={state} pendingLink={pendingLink} />}
            </AuthStack.Screen>
            <AuthStack.Screen name="SignIn" component={SignInScreen} />
            <AuthStack.Screen name="LoginCode" component={LoginCodeScreen} />
            <AuthStack.Screen name="CreateWorkspace" component={CreateWorkspaceScreen} />
            <AuthStack.Screen name="WorkspaceCode" component={WorkspaceCodeScreen} />
          </>
        )}
        {state.status === 'needsKeySetup' && (
          <AuthStack.Screen name="KeySetup">{() => <KeySetupScreen state={state} />}</AuthStack.Screen>
        )}
        {state.status === 'needsPassphrase' && (
          <>
            <AuthStack.Screen name="RestoreKeys">
              {() => <RestoreKeysScreen state={state} />}
            </AuthStack.Screen>
            <AuthStack.Screen name="ForgotPassphrase" component={ForgotPassphraseScreen} />
            <AuthStack.Screen name="RecoverKeys" component={RecoverKeysScreen} />
            <AuthStack.Screen name="KeyReset" component={KeyResetScreen} />
          </>
        )}
      </AuthStack.Navigator>
    </NavigationContainer>
  );
}
