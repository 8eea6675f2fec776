import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { Client, ClientState } from '@waxwing/client/auth/client';
import { createInvitationChoiceError } from '@waxwing/core/auth/invitationChoice';
import { AppError, type ErrorCode } from '@waxwing/core/errors';
import { pressButton, pressControl } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, renderApp } from '@waxwing/dev/testing/screens/testApp';
import { createTestClient } from '@waxwing/dev/testing/screens/testClient';
import { createTestServices } from '@waxwing/dev/testing/screens/testServices';

const SIGNED_OUT: ClientState = { status: 'signedOut', reason: null, loginEmail: null };
const PENDING_ACCOUNT = { loginEmail: 'maya@okafor.example', workspaceName: 'Alder Works' };

async function renderInState(state: ClientState, overrides: Partial<Client> = {}): Promise<Client> {
  const client = createTestClient(state, overrides);
  await renderApp(createTestServices().services, client);
  return client;
}

function rejectWith(code: ErrorCode): () => Promise<never> {
  return () => Promise.reject(new AppError(code, 'Refused by the test'));
}

async function fillField(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

describe('a damaged queue', () => {
  it('signs out after a confirmation', async () => {
    const client = await renderInState({ status: 'failed', errorCode: 'queue-damaged' });
    await pressButton('Sign out');

    await pressButton('Discard and sign out');

    expect(client.signOut).toHaveBeenCalledTimes(1);
  });
});

describe('Sign in', () => {
  async function requestCode(
    overrides: Partial<Client> = {},
    loginEmail = 'maya@okafor.example',
  ): Promise<Client> {
    const client = await renderInState(SIGNED_OUT, overrides);
    await pressButton('Sign in');
    await fillField('Sign-in email', loginEmail);
    await pressButton('Send code');
    return client;
  }

  it('ignores case and surrounding spaces in the address', async () => {
    const client = await requestCode({}, ' Maya@Okafor.example ');

    expect(client.requestLoginCode).toHaveBeenCalledWith('maya@okafor.example');
  });

  it('explains an unreachable server', async () => {
    await requestCode({ requestLoginCode: rejectWith('offline') });

    expect(screen.getByText(/Waxwing cannot be reached/)).toBeOnTheScreen();
  });

  it('keeps the address after a failure', async () => {
    await requestCode({ requestLoginCode: rejectWith('offline') });

    expect(screen.getByLabelText('Sign-in email')).toHaveDisplayValue('maya@okafor.example');
  });

  it('verifies a pasted code without a further tap', async () => {
    const client = await requestCode();

    await fillField('6-digit code', '123 456');

    expect(client.verifyLoginCode).toHaveBeenCalledWith('maya@okafor.example', '123456');
  });

  it.each([
    ['code-incorrect', 'That code is not right. Check it and try again.'],
    ['code-expired', 'That code has expired. Ask for a new one.'],
    ['code-attempts-exceeded', 'Too many wrong codes. Ask for a new one.'],
  ] as const)('explains %s', async (code, expectedMessage) => {
    await requestCode({ verifyLoginCode: rejectWith(code) });

    await fillField('6-digit code', '123456');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('joins the workspace that is chosen from several invitations', async () => {
    const choiceError = createInvitationChoiceError([
      { memberId: 'alder-maya', workspaceName: 'Alder Works', email: 'maya@alder.example' },
      { memberId: 'birch-maya', workspaceName: 'Birch Labs', email: 'maya@birch.example' },
    ]);
    const verifyLoginCode = jest.fn().mockRejectedValueOnce(choiceError).mockResolvedValue(undefined);
    await requestCode({ verifyLoginCode });
    await fillField('6-digit code', '123456');

    await userEvent.press(screen.getByText('Join as maya@birch.example'));

    expect(verifyLoginCode).toHaveBeenLastCalledWith('maya@okafor.example', '123456', 'birch-maya');
  });

  it('requests a new code on demand', async () => {
    const client = await requestCode();

    await pressButton('Send a new code');

    expect(client.requestLoginCode).toHaveBeenCalledTimes(2);
  });

  it('fills in the address after the session expired', async () => {
    await renderInState({ status: 'signedOut', reason: 'sessionExpired', loginEmail: 'maya@okafor.example' });

    await pressButton('Sign in');

    expect(screen.getByLabelText('Sign-in email')).toHaveDisplayValue('maya@okafor.example');
  });
});

describe('Create workspace', () => {
  async function fillForm(overrides: Partial<Client> = {}): Promise<Client> {
    const client = await renderInState(SIGNED_OUT, overrides);
    await pressButton('Create workspace');
    await fillField('Workspace name', 'Alder Works');
    await fillField('Your name', 'Maya Okafor');
    await fillField('Sign-in email', 'maya@okafor.example');
    return client;
  }

  it('suggests the subdomain and the address from the names', async () => {
    const client = await fillForm();

    await pressButton('Continue');

    expect(client.requestWorkspaceCode).toHaveBeenCalledWith(
      expect.objectContaining({ subdomain: 'alder-works', localPart: 'maya' }),
    );
  });

  it('creates the workspace with the mailed code', async () => {
    const client = await fillForm();
    await pressButton('Continue');

    await fillField('6-digit code', '123456');

    expect(client.createWorkspace).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Alder Works' }),
      '123456',
    );
  });

  it('keeps a subdomain that the user edited when the name changes', async () => {
    await fillForm();
    await userEvent.type(screen.getByLabelText('Subdomain'), '2');

    await fillField('Workspace name', 'Birch');

    expect(screen.getByLabelText('Subdomain')).toHaveDisplayValue('alder-works2');
  });

  it('refuses a name of 61 characters', async () => {
    await fillForm();
    await fillField('Workspace name', 'a'.repeat(61));

    await pressButton('Continue');

    expect(screen.getByText('Enter a name of 1 to 60 characters')).toBeOnTheScreen();
  });

  it('reports a subdomain that is taken', async () => {
    await fillForm({ requestWorkspaceCode: rejectWith('subdomain-taken') });

    await pressButton('Continue');

    expect(
      screen.getByText('That subdomain is taken. Choose another, or sign in if it is yours.'),
    ).toBeOnTheScreen();
  });

  it('keeps the form after a failure', async () => {
    await fillForm({ requestWorkspaceCode: rejectWith('subdomain-taken') });

    await pressButton('Continue');

    expect(screen.getByLabelText('Workspace name')).toHaveDisplayValue('Alder Works');
  });

  it('requires the domain once My own domain is chosen', async () => {
    await fillForm();
    await pressControl('radio', 'My own domain');

    await pressButton('Continue');

    expect(screen.getByText('Enter a domain such as example.com')).toBeOnTheScreen();
  });

  it('asks before discarding the form', async () => {
    await fillForm();

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('Key Setup', () => {
  async function choosePassphrase(passphrase: string, confirmation: string): Promise<Client> {
    const client = await renderInState({ status: 'needsKeySetup', ...PENDING_ACCOUNT });
    await fillField('Passphrase', passphrase);
    await fillField('Passphrase again', confirmation);
    await pressButton('Continue');
    return client;
  }

  it('refuses a passphrase of 11 characters', async () => {
    await choosePassphrase('elevenchars', 'elevenchars');

    expect(screen.getByText('Use at least 12 characters')).toBeOnTheScreen();
  });

  it('refuses a mistyped confirmation', async () => {
    const client = await choosePassphrase('lantern orchard', 'lantern orchid');

    expect(screen.getByText('The passphrases do not match')).toBeOnTheScreen();
    expect(client.setUpKeys).not.toHaveBeenCalled();
  });

  it('returns to sign-in after a confirmation', async () => {
    const client = await renderInState({ status: 'needsPassphrase', ...PENDING_ACCOUNT });

    await pressButton('Back');
    await pressButton('Back to sign-in');

    expect(client.signOut).toHaveBeenCalled();
  });
});

describe('Forgot passphrase', () => {
  it.each([
    { option: /^Use your recovery code/, expectedText: 'Unlock' },
    { option: /^Reset keys/, expectedText: /^You get new keys/ },
  ])('opens $option', async ({ option, expectedText }) => {
    await renderInState({ status: 'needsPassphrase', ...PENDING_ACCOUNT });
    await pressButton('I forgot my passphrase');

    await pressButton(option);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Start-up', () => {
  it("fills in the address from an invitation's link", async () => {
    const { services, device } = createTestServices();
    await renderApp(services, createTestClient(SIGNED_OUT));

    await act(async () => device.openLink('waxwing://sign-in?loginEmail=lena%2Bwork%40moreau.example'));

    expect(screen.getByLabelText('Sign-in email')).toHaveDisplayValue('lena+work@moreau.example');
  });

  it('starts again on Retry after a failure', async () => {
    const client = await renderInState({ status: 'failed', errorCode: 'internal' });

    await pressButton('Retry');

    expect(client.start).toHaveBeenCalled();
  });

  it('holds a link until the user has signed in', async () => {
    const app = await createTestApp();
    const client = createTestClient(SIGNED_OUT);
    await renderApp(app.services, client);
    await act(async () => app.device.openLink('waxwing://more'));

    await act(async () => client.store.setState({ status: 'signedIn', session: app.session }, true));

    expect(app.getCurrentRoute()?.name).toBe('More');
  });
});
