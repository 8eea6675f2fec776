import { authErrorMessages } from '@waxwing/core/auth/errors';
import { useIsFocused } from '@react-navigation/native';
import type { SignedOutState } from '@waxwing/client/auth/client';
import {
  Banner,
  Button,
  Icon,
  Logo,
  Row,
  ScrollScreen,
  Stack,
  Text,
  ThemeProvider,
  useScreenInsets,
} from '@waxwing/ui';
import { StatusBar } from 'expo-status-bar';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import type { AuthScreenProps } from '../../navigation/authTypes';
import type { PendingLink } from '../../navigation/usePendingLink';
import { useSignInLink } from './useSignInLink';

const HIGHLIGHTS = [
  { icon: Lock, text: 'Encrypted chat, notes and files' },
  { icon: ShieldCheck, text: 'Warns you about impostors' },
  { icon: EyeOff, text: 'No tracking, ever' },
];

const SIGN_OUT_MESSAGES = {
  revoked: 'This device was signed out, and your data was removed from it.',
  signInExpired: authErrorMessages['sign-in-expired'],
  sessionExpired: 'Your session has ended. Sign in again to sync the changes on this device.',
};

export function WelcomeScreen({
  navigation,
  state,
  pendingLink,
}: AuthScreenProps<'Welcome'> & { state: SignedOutState; pendingLink: PendingLink }): ReactElement {
  useSignInLink(pendingLink, navigation);
  const isFocused = useIsFocused();
  const isUnderStatusBar = useScreenInsets().top > 0;
  return (
    <ThemeProvider preference="dark">
      {isFocused && isUnderStatusBar && <StatusBar style="light" />}
      <ScrollScreen
        footer={
          <Stack gap="xs" paddingX="gutter" paddingY="sm">
            <Button
              label="Sign in"
              onPress={() => navigation.navigate('SignIn', { loginEmail: state.loginEmail ?? '' })}
            />
            <Button
              variant="plain"
              label="Create workspace"
              onPress={() => navigation.navigate('CreateWorkspace')}
            />
          </Stack>
        }
      >
        {state.reason && <Banner tone="warning" message={SIGN_OUT_MESSAGES[state.reason]} />}
        <Stack justify="center" gap="xl" paddingX="sm" style={{ flexGrow: 1 }}>
          <Logo />
          <Stack gap="lg">
            <Text role="heading" variant="display">
              {'Private work,\nin one place.'}
            </Text>
            <Text color="textSecondary">Waxwing is mail, chat, calendar and files for your team.</Text>
          </Stack>
          <Stack gap="lg">
            {HIGHLIGHTS.map(({ icon, text }) => (
              <Row key={text} gap="md">
                <Icon icon={icon} size={22} />
                <Text color="textSecondary">{text}</Text>
              </Row>
            ))}
          </Stack>
        </Stack>
      </ScrollScreen>
    </ThemeProvider>
  );
}
