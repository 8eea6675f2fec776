import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { MailBody, MailMessage } from '@waxwing/core/mail/schema';
import { buildMailMessage } from '@waxwing/dev/testing/mailMessage';
import { openThread, pressButton, pressControl, receiveMail } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';

const LOOKALIKE_MESSAGE = buildMailMessage({
  fromAddr: 'dana@aider.waxwing.test',
  fromName: 'Dana Whitfield',
  phishFlag: true,
  phishWarning: {
    kind: 'name',
    expectedName: 'Dana Whitfield',
    expectedAddress: 'dana@alder.waxwing.test',
    memberId: 'dana',
    contactId: null,
  },
});

async function createAppWithMail(messages: MailMessage[], body: Partial<MailBody> = {}): Promise<TestApp> {
  const app = await createTestApp();
  await receiveMail(app, messages, body);
  return app;
}

async function renderThread(messages: MailMessage[], body?: Partial<MailBody>): Promise<TestApp> {
  const app = await createAppWithMail(messages, body);
  await openThread(app);
  return app;
}

describe('the mail list', () => {
  it('shows only unread threads under the Unread filter', async () => {
    const app = await createAppWithMail([
      buildMailMessage(),
      buildMailMessage({ id: 'new', threadId: 'new', subject: 'Invoice', read: false }),
    ]);
    await app.renderScreen('Home', { screen: 'Mail' });

    await pressControl('radio', 'Unread');

    expect(screen.getByText('Invoice')).toBeOnTheScreen();
    expect(screen.queryByText('Board pack')).not.toBeOnTheScreen();
  });

  it('deselects a thread that leaves the list', async () => {
    const app = await createAppWithMail([buildMailMessage()]);
    await app.renderScreen('Home', { screen: 'Mail' });
    fireEvent(screen.getByRole('button', { name: /Board pack/ }), 'longPress');
    await screen.findByText('1 selected');

    await app.receiveRecords(app.session.mail.messages, [buildMailMessage({ folder: 'archive' })]);

    expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
  });

  it('archives the selected threads', async () => {
    const app = await createAppWithMail([
      buildMailMessage(),
      buildMailMessage({ id: 'other', threadId: 'other', subject: 'Invoice' }),
    ]);
    await app.renderScreen('Home', { screen: 'Mail' });
    fireEvent(screen.getByRole('button', { name: /Board pack/ }), 'longPress');
    await pressButton(/Invoice/);

    await pressButton('Archive');

    expect(await screen.findByText('No messages')).toBeOnTheScreen();
  });
});

describe('a thread', () => {
  it('is marked as read when it opens', async () => {
    const { session } = await renderThread([buildMailMessage({ read: false })]);

    await waitFor(() => expect(session.mail.counts.getState().inbox).toBe(0));
  });

  it('mounts one body of 200 messages', async () => {
    await renderThread(
      Array.from({ length: 200 }, (_, index) => buildMailMessage({ id: `m${index}`, receivedAt: index })),
    );

    expect(screen.getAllByLabelText(/^Message from/)).toHaveLength(1);
  });

  it('opens the chat with the member whom a sender imitates', async () => {
    const app = await renderThread([LOOKALIKE_MESSAGE]);

    await pressButton('Ask Dana');

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Conversation' });
  });

  it('names a Reply-To at another domain before replying', async () => {
    await renderThread([buildMailMessage()], { replyTo: ['pay@other.example'] });

    await pressButton('Reply');

    expect(
      await screen.findByText('This came from amir@khan.example, but your reply goes to pay@other.example.'),
    ).toBeOnTheScreen();
  });

  it('writes to the list’s address to unsubscribe', async () => {
    const app = await renderThread([buildMailMessage()], {
      unsubscribe: { webUrl: null, mailtoUrl: 'mailto:leave@khan.example', isOneClick: false },
    });
    await pressButton('More actions');

    await pressButton('Unsubscribe');

    await waitFor(() =>
      expect(app.getCurrentRoute()).toMatchObject({
        name: 'Compose',
        params: { to: ['leave@khan.example'] },
      }),
    );
  });

  it('explains a body that is not on an offline device', async () => {
    const app = await createTestApp();
    await app.receiveRecords(app.session.mail.messages, [buildMailMessage()]);

    await app.renderScreen('MailThread', { threadId: 'thread' });

    expect(await screen.findByText(/has not been downloaded yet/)).toBeOnTheScreen();
  });
});

describe('Compose', () => {
  it('opens from a mailto link', async () => {
    const app = await createTestApp();
    await app.renderScreen('Home');

    await act(async () => app.device.openLink('mailto:amir@khan.example?subject=Hello'));

    expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Hello');
  });

  it('says that mail to a member is end-to-end encrypted', async () => {
    const app = await createTestApp();

    await app.renderScreen('Compose', { to: [app.members.dana.email] });

    expect(await screen.findByText('Text and files end-to-end encrypted')).toBeOnTheScreen();
  });

  it('names an invalid recipient instead of sending', async () => {
    const app = await createTestApp();
    await app.renderScreen('Compose');
    fireEvent.changeText(await screen.findByLabelText('To'), 'amir@');

    await pressButton('Send');

    expect(await screen.findByText('“amir@” is not an email address.')).toBeOnTheScreen();
  });

  it('saves the draft when it closes', async () => {
    const app = await createTestApp();
    await app.renderScreen('Compose');
    fireEvent.changeText(await screen.findByLabelText('Message'), '<p>Half a thought</p>');

    await pressButton('Close');

    await waitFor(() =>
      expect(app.session.mail.messages.getAll()).toMatchObject([
        { status: 'draft', snippet: 'Half a thought' },
      ]),
    );
  });

  it('saves nothing when it closes untouched', async () => {
    const app = await createTestApp();
    await app.renderScreen('Compose');
    await screen.findByLabelText('Message');

    await pressButton('Close');

    await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Mail'));
    expect(app.session.mail.messages.getAll()).toEqual([]);
  });
});
