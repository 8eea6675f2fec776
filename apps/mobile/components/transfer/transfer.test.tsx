import { fireEvent, screen } from '@testing-library/react-native';
import { AppError, getMessageForCode, type ErrorCode } from '@waxwing/core/errors';
import { EMPTY_REPORT, type MailImport } from '@waxwing/core/transfer/schema';
import { pressButton } from '@waxwing/dev/testing/screens/steps';
import { createTestApp } from '@waxwing/dev/testing/screens/testApp';

async function renderImport(fields: Partial<MailImport>): Promise<void> {
  const app = await createTestApp();
  const { memberId } = app.session.identity;
  const mailImport: MailImport = {
    ...EMPTY_REPORT,
    id: `${memberId}_import`,
    ownerId: memberId,
    readerIds: [memberId],
    updatedAt: 0,
    sourceKind: 'imap',
    sourceName: 'maya@oldmail.example',
    blobId: null,
    status: 'done',
    errorCode: null,
    startedAt: 0,
    ...fields,
  };
  await app.receiveRecords(app.session.transfer.imports, [mailImport]);
  await app.renderScreen('ImportMail');
}

async function submitAccount(errorCode: ErrorCode): Promise<void> {
  const startImapImport = () => Promise.reject(new AppError(errorCode, 'Refused'));
  const app = await createTestApp({ operations: { startImapImport } });
  await app.renderScreen('ImapImport');
  fireEvent.changeText(screen.getByLabelText('Email or username'), 'maya@gmail.com');
  fireEvent.changeText(screen.getByLabelText('App password'), 'secret');
  await pressButton('Start import');
}

describe('Import mail', () => {
  it('opens from Settings', async () => {
    const app = await createTestApp();
    await app.renderScreen('Settings');

    await pressButton('Import mail');

    expect(app.getCurrentRoute()?.name).toBe('ImportMail');
  });

  it('shows the count of a running import', async () => {
    await renderImport({ status: 'running', importedCount: 1200, progress: 0.4 });

    expect(await screen.findByText('Importing, 1,200 messages so far')).toBeOnTheScreen();
  });

  it('says that a throttled import resumes', async () => {
    await renderImport({ status: 'running', errorCode: 'imap-throttled' });

    expect(await screen.findByText(/The import carries on by itself\.$/)).toBeOnTheScreen();
  });

  it('names the skipped messages', async () => {
    await renderImport({ skipped: [{ reason: 'too-large', count: 3, examples: ['Site video'] }] });

    expect(await screen.findByText('Site video\nand 2 more')).toBeOnTheScreen();
  });

  it('says what to do about a full quota', async () => {
    await renderImport({ status: 'failed', errorCode: 'storage-full' });

    expect(await screen.findByText(/^Storage full\. Free some space/)).toBeOnTheScreen();
  });
});

describe('the account form', () => {
  it.each(['imap-login-refused', 'imap-unreachable'] as const)(
    'shows the message of %s',
    async (errorCode) => {
      await submitAccount(errorCode);

      expect(await screen.findByText(getMessageForCode(errorCode))).toBeOnTheScreen();
    },
  );

  it('keeps its input after a failure', async () => {
    await submitAccount('imap-unreachable');

    expect(screen.getByLabelText('App password')).toHaveDisplayValue('secret');
  });
});

describe('Export my data', () => {
  it('refuses to export before the first sync has finished', async () => {
    const app = await createTestApp();
    app.session.mail.messages.status.setState({ isComplete: false });
    await app.renderScreen('ExportData');

    await pressButton('Export');

    expect(await screen.findByText(getMessageForCode('offline'))).toBeOnTheScreen();
  });
});
