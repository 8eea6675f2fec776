import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Attachment } from '@waxwing/core/blobs/schema';
import { encodeUtf8 } from '@waxwing/core/encoding';
import { buildMailMessage } from '@waxwing/dev/testing/mailMessage';
import { openThread, pressButton, pressControl, receiveMail } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';
import { AppState, RefreshControl, type AppStateStatus } from 'react-native';
import { navigationRef } from '../../navigation/navigationRef';

async function createAttachment({ session }: TestApp): Promise<Attachment> {
  return {
    name: 'terms.txt',
    mime: 'text/plain',
    blob: await session.blobs.uploadBytes(encodeUtf8('Terms')),
  };
}

async function changeMemberKey({ session, members, receiveRecords }: TestApp): Promise<void> {
  await act(() => session.keyring.pins.acceptKey('dana', String(members.dana.keyId)));
  await receiveRecords(session.members, [{ ...members.dana, keyId: 'newKey' }]);
}

describe('opening mail', () => {
  it('refreshes the list when it is pulled down', async () => {
    const app = await createTestApp();
    const refresh = jest.spyOn(app.session.mail, 'refresh');
    await receiveMail(app, [buildMailMessage()]);
    await app.renderScreen('Home', { screen: 'Mail' });

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(refresh).toHaveBeenCalledTimes(1);
  });

  it('refreshes an empty folder when it is pulled down', async () => {
    const app = await createTestApp();
    const refresh = jest.spyOn(app.session.mail, 'refresh');
    await app.receiveRecords(app.session.mail.messages, []);
    await app.renderScreen('Home', { screen: 'Mail' });
    await screen.findByText('No messages');

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(refresh).toHaveBeenCalledTimes(1);
  });

  it('shows the list after a tap on a mail notification', async () => {
    const app = await createTestApp();
    await app.renderScreen('Settings');

    await act(async () => app.device.notifications.simulateTap({}));

    expect(app.getCurrentRoute()?.name).toBe('Mail');
  });

  it('shows the thread that a waxwing link names', async () => {
    const app = await createTestApp();
    await receiveMail(app, [buildMailMessage()]);
    await app.renderScreen('Home');

    await act(async () => app.device.openLink('waxwing://mail/thread'));

    expect(await screen.findByRole('heading', { name: 'Board pack' })).toBeOnTheScreen();
  });
});

describe('a message', () => {
  it.each([
    ['Create task', 'Board pack'],
    ['Create event', 'Board pack'],
    ['Add to contacts', 'amir@khan.example'],
  ])('fills in the editor that %s opens', async (actionName, expectedValue) => {
    const app = await createTestApp();
    await receiveMail(app, [buildMailMessage()]);
    await openThread(app);
    await pressButton('More actions');

    await pressButton(actionName);

    expect(await screen.findByDisplayValue(expectedValue)).toBeOnTheScreen();
  });

  it('offers Reply all when its only recipient is a mailing list', async () => {
    const app = await createTestApp();
    await receiveMail(app, [buildMailMessage({ to: ['board@lists.example'] })]);

    await openThread(app);

    expect(screen.getByRole('button', { name: 'Reply all' })).toBeOnTheScreen();
  });

  it('saves an attachment to Files', async () => {
    const app = await createTestApp();
    await receiveMail(app, [buildMailMessage()], {
      attachments: [{ ...(await createAttachment(app)), contentId: null }],
    });
    await openThread(app);
    await pressButton('Actions for terms.txt');

    await pressButton('Save to Files');

    await screen.findByText('Saved to Files');
    expect(app.session.files.records.getAll()).toMatchObject([{ name: 'terms.txt' }]);
  });
});

describe('Compose', () => {
  afterEach(() => jest.restoreAllMocks());

  async function pickFromFiles(app: TestApp): Promise<void> {
    await app.session.files.saveAttachment(await createAttachment(app), { thumbnail: null });
    await app.renderScreen('Compose');
    await pressButton('Attach');
    await pressButton('Attach from Files');
    await pressButton(/terms\.txt/);
  }

  it('attaches a file from Files', async () => {
    const app = await createTestApp();

    await pickFromFiles(app);

    await waitFor(() =>
      expect(app.session.mail.messages.getAll()).toMatchObject([{ firstAttachmentName: 'terms.txt' }]),
    );
  });

  it('disables Send while a file from Files is being prepared', async () => {
    const app = await createTestApp();
    jest.spyOn(app.session.files, 'createAttachment').mockReturnValue(new Promise(() => {}));

    await pickFromFiles(app);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('asks before it closes while a file is being prepared', async () => {
    const app = await createTestApp();
    jest.spyOn(app.session.files, 'createAttachment').mockReturnValue(new Promise(() => {}));
    await pickFromFiles(app);

    await pressButton('Close');

    expect(await screen.findByText('Close without the attachment?')).toBeOnTheScreen();
  });

  it('saves the draft when the app enters the background', async () => {
    const listeners = new Set<(state: AppStateStatus) => void>();
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
    const app = await createTestApp();
    await app.renderScreen('Compose');
    fireEvent.changeText(await screen.findByLabelText('Message'), '<p>Half a thought</p>');

    await act(async () => listeners.forEach((listener) => listener('background')));

    await waitFor(() =>
      expect(app.session.mail.messages.getAll()).toMatchObject([{ snippet: 'Half a thought' }]),
    );
  });

  it('warns when a recipient’s key changes', async () => {
    const app = await createTestApp();
    await app.renderScreen('Compose', { to: [app.members.dana.email] });
    await screen.findByLabelText('Message');

    await changeMemberKey(app);

    expect(await screen.findByText('Dana Whitfield: Security key changed')).toBeOnTheScreen();
  });

  it('reopens an undone message over another open message', async () => {
    const app = await createTestApp();
    await app.renderScreen('Compose', { to: ['amir@khan.example'], subject: 'First' });
    await pressButton('Send');
    await pressButton('New message');
    await screen.findByLabelText('Subject');

    await pressButton('Undo');

    expect(await screen.findByDisplayValue('First')).toBeOnTheScreen();
  });

  it('says that another device has sent the open draft', async () => {
    const app = await createTestApp();
    const draft = { fromAddr: '', bodyHtml: '', attachments: [], references: [], quote: null };
    await receiveMail(app, [buildMailMessage({ status: 'draft', folder: 'drafts', draft })]);
    await app.renderScreen('Compose', { draftId: 'maya_message' });
    await screen.findByLabelText('Subject');
    await receiveMail(app, [buildMailMessage({ status: 'sent', folder: 'sent' })]);

    await pressButton('Send');

    expect(await screen.findByText('This message has already been sent.')).toBeOnTheScreen();
  });
});

describe('a message that was refused', () => {
  it('is sent to the corrected address', async () => {
    const app = await createTestApp();
    const failedRecipients = [{ address: 'amri@khan.example', isPermanent: true }];
    await receiveMail(app, [
      buildMailMessage({ status: 'failed', folder: 'sent', to: ['amri@khan.example'], failedRecipients }),
    ]);
    await openThread(app);

    await pressButton('Edit address');
    fireEvent.changeText(screen.getByLabelText('Address'), 'Amir@khan.example');
    await pressButton('Send');

    await screen.findByText('Queued');
    expect(app.session.mail.messages.get('maya_message')?.to).toEqual(['amir@khan.example']);
  });
});

describe('Cancel and edit', () => {
  /** Resolves to a function that delivers the server's answer and waits for Compose. */
  async function cancelQueuedMessage(app: TestApp): Promise<() => Promise<void>> {
    let resolveCancel = (): void => undefined;
    const cancellation = new Promise<void>((resolve) => (resolveCancel = resolve));
    jest.spyOn(app.session.mail.outbox, 'cancel').mockReturnValue(cancellation);
    const draft = { fromAddr: '', bodyHtml: '<p>Hi</p>', attachments: [], references: [], quote: null };
    await receiveMail(app, [buildMailMessage({ status: 'queued', folder: 'sent', draft })]);
    await openThread(app);
    await pressButton('Cancel and edit');
    return async () => {
      await receiveMail(app, [buildMailMessage({ status: 'draft', folder: 'drafts', draft })]);
      await act(async () => resolveCancel());
      await screen.findByRole('button', { name: 'Send' });
    };
  }

  function getRouteNames(): string[] {
    return navigationRef.getRootState().routes.map(({ name }) => name);
  }

  it('replaces the thread with Compose', async () => {
    const answerCancel = await cancelQueuedMessage(await createTestApp());

    await answerCancel();

    expect(getRouteNames()).toEqual(['Home', 'Compose']);
  });

  it('keeps Home when the thread is closed before the server answers', async () => {
    const answerCancel = await cancelQueuedMessage(await createTestApp());
    await pressButton('Back');

    await answerCancel();

    expect(getRouteNames()).toEqual(['Home', 'Compose']);
  });
});

describe('emptying Trash', () => {
  it('withdraws the Undo of a move to Trash', async () => {
    const app = await createTestApp();
    await receiveMail(app, [buildMailMessage()]);
    await app.renderScreen('Home', { screen: 'Mail' });
    await pressButton(/Board pack/);
    await pressButton('Delete');
    await screen.findByRole('button', { name: 'Undo' });
    await pressButton(/choose folder/);
    await pressControl('radio', /Trash/);

    await pressButton('Empty Trash');
    await pressButton('Delete forever');

    await screen.findByText('Trash emptied');
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });
});

describe('a member’s message', () => {
  it('warns when its key is not the accepted one', async () => {
    const app = await createTestApp();
    await changeMemberKey(app);
    await receiveMail(app, [buildMailMessage({ authorId: 'dana', authorKeyId: 'newKey' })]);

    await openThread(app);

    expect(screen.getByText('Security key changed')).toBeOnTheScreen();
  });
});
