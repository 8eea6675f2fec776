import { Logo, Overlay, Screen, Stack, Text } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { useScreenCover } from '../../hooks/useIsScreenVisible';
import { FooterButton } from '../shared/FooterButton';
import { RecoveryOfferSheet } from './RecoveryOfferSheet';
import { SecurityAlertSheet } from './SecurityAlertSheet';
import { useAppLock } from './useAppLock';

function LockScreen({ onUnlock }: { onUnlock: (() => void) | null }): ReactElement {
  return (
    <Overlay onRequestClose={() => BackHandler.exitApp()}>
      <Screen footer={onUnlock && <FooterButton label="Unlock" onPress={onUnlock} />}>
        <Stack flex={1} gap="xl" align="center" justify="center" paddingX="gutter">
          <Logo />
          {onUnlock && (
            <Text role="heading" variant="heading" align="center">
              Waxwing is locked
            </Text>
          )}
        </Stack>
      </Screen>
    </Overlay>
  );
}

/** Above every screen: the app lock, and what the member must see about their account once it is open. */
export function AccountGuard(): ReactElement {
  const { status, unlock } = useAppLock();
  useScreenCover(status !== 'open');
  if (status === 'loading') {
    return (
      <Stack style={StyleSheet.absoluteFill}>
        <Screen />
      </Stack>
    );
  }
  if (status !== 'open') return <LockScreen onUnlock={status === 'locked' ? unlock : null} />;
  return (
    <>
      <SecurityAlertSheet />
      <RecoveryOfferSheet />
    </>
  );
}
