import { screen } from '@testing-library/react-native';
import { pressButton } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';
import { Text } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { AccountGuard } from '../components/settings/AccountGuard';
import { useIsScreenVisible } from './useIsScreenVisible';

function GuardedScreen(): ReactElement {
  return (
    <>
      <Text>{useIsScreenVisible() ? 'visible' : 'hidden'}</Text>
      <AccountGuard />
    </>
  );
}

async function renderLockedScreen(): Promise<TestApp> {
  const app = await createTestApp();
  await app.session.settings.device.update(() => ({ isAppLockEnabled: true }));
  app.device.isLocalAuthenticationAccepted = false;
  await app.renderComponent(GuardedScreen);
  return app;
}

describe('useIsScreenVisible', () => {
  it('is false under the app lock', async () => {
    await renderLockedScreen();

    expect(screen.getByText('hidden', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('is true once the app is unlocked', async () => {
    const app = await renderLockedScreen();
    app.device.isLocalAuthenticationAccepted = true;

    await pressButton('Unlock');

    expect(await screen.findByText('visible')).toBeOnTheScreen();
  });
});
