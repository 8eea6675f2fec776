import { act, screen, waitFor } from '@testing-library/react-native';
import type { MailMessage } from '@waxwing/core/mail/schema';
import { buildMailMessage } from '@waxwing/dev/testing/mailMessage';
import { openThread, pressButton, pressControl, receiveMail } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';

async function createAppWithMail(fields: Partial<MailMessage> = {}): Promise<TestApp> {
  const app = await createTestApp();
  await receiveMail(app, [buildMailMessage(fields)]);
  return app;
}

async function chooseFromMenu(name: string): Promise<void> {
  await pressButton('More actions');
  await pressButton(name);
}

describe('an open thread', () => {
  it('creates a rule for its sender in two taps', async () => {
    const app = await createAppWithMail();
    await openThread(app);

    await pressButton('Create rule');
    await pressButton('Archive it');

    await waitFor(() =>
      expect(app.session.mail.rules.getAll()).toMatchObject([
        { sender: 'amir@khan.example', destination: 'archive' },
      ]),
    );
  });

  it('offers to block the domain after Mark as spam', async () => {
    const app = await createAppWithMail();
    await openThread(app);

    await chooseFromMenu('Mark as spam');
    await pressButton('Block everyone at khan.example');

    await waitFor(() => expect(app.session.mail.blocks.getAll()).toMatchObject([{ sender: 'khan.example' }]));
  });

  it('offers no block of a sender who was forged', async () => {
    await openThread(await createAppWithMail({ authVerdict: 'fail' }));

    await pressButton('Mark as spam');

    await screen.findByText('Moved to Spam');
    expect(screen.queryByRole('button', { name: /^Block/ })).not.toBeOnTheScreen();
  });

  it('shows a label once it is checked', async () => {
    const app = await createAppWithMail();
    await app.session.mail.labels.save({ name: 'Board', color: 'blue' });
    await openThread(app);

    await chooseFromMenu('Labels…');
    await pressControl('checkbox', 'Board');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Labels: Board' })).toBeOnTheScreen();
  });
});

describe('the inbox', () => {
  it('shows snoozed mail that is due, although the device is offline', async () => {
    const app = await createAppWithMail({ folder: 'snoozed', snoozedUntil: 2000 });
    await app.renderScreen('Home', { screen: 'Mail' });

    await act(app.session.mail.endDueSnoozes);

    expect(await screen.findByText('Back from snooze')).toBeOnTheScreen();
  });
});

describe('Compose', () => {
  it('has no From field for a member with one address', async () => {
    await (await createTestApp()).renderScreen('Compose');

    await screen.findByLabelText('Subject');

    expect(screen.queryByRole('button', { name: /^From/ })).not.toBeOnTheScreen();
  });
});

describe('the editors', () => {
  it('refuses a rule without a condition', async () => {
    await (await createTestApp()).renderScreen('MailRuleEditor', { prefill: { starred: true } });

    await pressButton('Save');

    expect(await screen.findByText('Enter a sender, a recipient or a subject')).toBeOnTheScreen();
  });

  it('keeps a new alias on screen when the server cannot be reached', async () => {
    const prefill = { kind: 'alias' as const, localPart: 'billing', memberIds: ['dana'] };
    await (await createTestApp()).renderScreen('MailAliasEditor', { prefill });

    await pressButton('Save');

    await screen.findByText(/Waxwing cannot be reached/);
    expect(screen.getByDisplayValue('billing')).toBeOnTheScreen();
  });
});
