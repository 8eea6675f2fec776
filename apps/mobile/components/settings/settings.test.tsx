import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppError } from '@waxwing/core/errors';
import { createAdjustableClock } from '@waxwing/dev/fakes/adjustableClock';
import { pressButton, pressControl } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';
import { createTestCredentials } from '@waxwing/dev/testing/screens/testClient';
import { AppState, type AppStateStatus } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

describe('Settings', () => {
  it('shows a banner when notifications are denied', async () => {
    const app = await createTestApp();
    app.device.notifications.permission = 'denied';
    await app.renderScreen('Settings');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  it('opens the system settings when notifications are denied', async () => {
    const app = await createTestApp();
    app.device.notifications.permission = 'denied';
    await app.renderScreen('Settings');

    await pressButton('Open Settings');

    expect(app.device.systemSettingsOpenCount).toBe(1);
  });

  it('turns a notification off while offline', async () => {
    const app = await createTestApp();
    await app.renderScreen('Settings');

    await pressControl('switch', 'Chat messages');

    expect(await screen.findByRole('switch', { name: 'Chat messages', checked: false })).toBeOnTheScreen();
  });

  it('warns about unsynced changes before signing out', async () => {
    const app = await createTestApp();
    await app.session.settings.update({ signature: 'Maya' });
    await app.renderScreen('Settings');

    await pressButton('Sign out');

    expect(screen.getByText(/^1 change has not synced and will be lost/)).toBeOnTheScreen();
    expect(app.client.signOut).not.toHaveBeenCalled();
  });

  it('cancels a key reset that someone asked for', async () => {
    const cancelKeyReset = jest.fn(async () => ({}));
    const keyReset = { deviceId: 'pixel', deviceName: 'Pixel 9', requestedAt: 0, effectiveAt: null };
    const getAccountSecurity = jest.fn(async () => ({
      loginEmail: 'maya@okafor.example',
      hasRecoveryCode: true,
      keyReset,
    }));
    const app = await createTestApp({ operations: { getAccountSecurity, cancelKeyReset } });
    await app.renderScreen('Settings');

    await pressButton('Cancel the reset');

    expect(cancelKeyReset).toHaveBeenCalledTimes(1);
  });
});

describe('Unsynced changes', () => {
  it('discards a refused change after a confirmation', async () => {
    const app = await createTestApp();
    const { queue, replayer } = app.session.sync;
    await app.session.settings.setDisplayName('Maya Lind');
    const failure = { code: 'no-access' as const, details: {}, failureCount: 1, retryAt: Infinity };
    replayer.store.setState({
      failures: Object.fromEntries(queue.store.getState().mutations.map(({ id }) => [id, failure])),
    });
    await app.renderScreen('UnsyncedChanges');

    await pressButton('Discard');
    await userEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1) ?? screen.root);

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('Change passphrase', () => {
  async function submitWrongPassphrase(): Promise<void> {
    const changePassphrase = (): Promise<void> =>
      Promise.reject(new AppError('passphrase-incorrect', 'Refused'));
    const app = await createTestApp({ client: { credentials: createTestCredentials({ changePassphrase }) } });
    await app.renderScreen('ChangePassphrase');
    for (const label of ['Current passphrase', 'New passphrase', 'New passphrase again']) {
      await userEvent.paste(screen.getByLabelText(label), 'lantern orchard velvet');
    }

    await pressButton('Change passphrase');
  }

  it('reports a wrong current passphrase', async () => {
    await submitWrongPassphrase();

    expect(await screen.findByText('Passphrase incorrect')).toBeOnTheScreen();
  });

  it('keeps the new passphrase after a failure', async () => {
    await submitWrongPassphrase();
    await screen.findByText('Passphrase incorrect');

    expect(screen.getByLabelText('New passphrase')).toHaveDisplayValue('lantern orchard velvet');
  });

  it('sends no reset code when device authentication fails', async () => {
    const app = await createTestApp();
    app.device.isLocalAuthenticationAccepted = false;
    await app.renderScreen('ChangePassphrase');

    await pressButton('I forgot my passphrase');

    expect(app.client.credentials.requestPassphraseCode).not.toHaveBeenCalled();
    expect(app.getCurrentRoute()?.name).toBe('ChangePassphrase');
  });
});

describe('Recovery code', () => {
  it('prints the code', async () => {
    const app = await createTestApp();
    await app.renderScreen('RecoveryCode', { recoveryCode: 'AB12-CD34' });

    await pressButton('Print');

    expect(app.device.printedDocuments).toEqual([expect.stringContaining('AB12-CD34')]);
  });
});

describe('App lock', () => {
  const clock = createAdjustableClock();
  const listeners = new Set<(state: AppStateStatus) => void>();

  beforeEach(() => {
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
  });

  function changeAppState(state: AppStateStatus): Promise<void> {
    return act(async () => listeners.forEach((listener) => listener(state)));
  }

  async function startLockedApp({ isAccepted }: { isAccepted: boolean }): Promise<TestApp> {
    const app = await createTestApp({ services: { clock } });
    await app.session.settings.device.update(() => ({ isAppLockEnabled: true }));
    app.device.isLocalAuthenticationAccepted = isAccepted;
    await app.renderScreen('Home');
    app.device.isLocalAuthenticationAccepted = false;
    return app;
  }

  it('starts locked', async () => {
    await startLockedApp({ isAccepted: false });

    expect(screen.getByText('Waxwing is locked')).toBeOnTheScreen();
  });

  it('opens after authentication', async () => {
    const app = await startLockedApp({ isAccepted: false });

    app.device.isLocalAuthenticationAccepted = true;
    await pressButton('Unlock');

    await waitFor(() => expect(screen.queryByText('Waxwing is locked')).not.toBeOnTheScreen());
  });

  it('does not open a link while locked', async () => {
    const app = await startLockedApp({ isAccepted: false });
    await act(async () => app.device.openLink('waxwing://search'));

    expect(app.getCurrentRoute()?.name).toBe('Mail');
  });

  it('opens a pending link after authentication', async () => {
    const app = await startLockedApp({ isAccepted: false });
    await act(async () => app.device.openLink('waxwing://search'));

    app.device.isLocalAuthenticationAccepted = true;
    await pressButton('Unlock');

    await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Search'));
  });

  it('closes the keyboard, which would stay above the lock', async () => {
    await startLockedApp({ isAccepted: true });
    jest.mocked(KeyboardController.dismiss).mockClear();

    await changeAppState('background');

    expect(KeyboardController.dismiss).toHaveBeenCalled();
  });

  it('covers the app while it is inactive', async () => {
    await startLockedApp({ isAccepted: true });

    await changeAppState('inactive');

    expect(screen.getByRole('img', { name: 'Waxwing' })).toBeOnTheScreen();
  });

  it('turns on the system’s screen protection', async () => {
    const app = await startLockedApp({ isAccepted: true });

    await waitFor(() => expect(app.device.isScreenProtected).toBe(true));
  });

  it.each([
    [5_000, 0],
    [30_000, 1],
    [-60_000, 1],
  ])('after %i ms in the background shows %i lock screens', async (durationMs, expectedCount) => {
    await startLockedApp({ isAccepted: true });

    await changeAppState('background');
    clock.offsetMs += durationMs;
    await changeAppState('active');

    expect(screen.queryAllByText('Waxwing is locked')).toHaveLength(expectedCount);
  });
});
