import { AppError, type ErrorCode } from '@waxwing/core/errors';
import { DAY_MS, HOUR_MS, limits, MINUTE_MS } from '@waxwing/core/limits';
import { buildImapMessage, buildRawMail, FAKE_IMAP_ACCOUNT } from '@waxwing/dev/fakes/imapServer';
import { findDocumentsMentioning } from '@waxwing/dev/testing/firestoreDump';
import { receiveMail, waitForMail } from '@waxwing/dev/testing/mail';
import { addUsedBytes, loadUsedBytes } from '@waxwing/dev/testing/storage';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { buildMbox, importFileContent, waitForImport } from '@waxwing/dev/testing/transfer';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, afterEach, describe, expect, it, onTestFinished } from 'vitest';

const backend = await startTestBackend();
const [maya] = (await createTestWorkspace(backend)).devices;
const { transfer, mail } = maya.session;
afterAll(() => backend.stop());
afterEach(() => {
  backend.imap.beforeFetch = undefined;
  backend.imap.hasLabels = false;
  backend.clock.offsetMs = 0;
});

function fillInbox(...subjects: string[]): void {
  const messages = subjects.map((subject) => buildImapMessage(subject));
  backend.imap.folders = [{ path: 'INBOX', specialUse: '\\Inbox', messages }];
}

async function importAccount() {
  return waitForImport(maya, await transfer.importAccount(FAKE_IMAP_ACCOUNT));
}

function getLabelNames(messageId: string): (string | undefined)[] | undefined {
  return mail.messages.get(messageId)?.labelIds.map((labelId) => mail.labels.get(labelId)?.name);
}

async function leaveFreeBytes(freeBytes: number): Promise<void> {
  const byteCount = limits.defaultQuotaBytes - (await loadUsedBytes(backend, maya)) - freeBytes;
  await addUsedBytes(backend, maya, byteCount);
  onTestFinished(() => addUsedBytes(backend, maya, -byteCount));
}

/** Starts an import whose connection drops at `failingUid`, and resolves once its retry is pending. */
async function startInterruptedImport(
  failingUid: number,
  errorCode: ErrorCode = 'imap-unreachable',
): Promise<string> {
  backend.imap.beforeFetch = (uid) => {
    if (uid === failingUid) throw new AppError(errorCode, 'The connection dropped');
  };
  const importId = await transfer.importAccount(FAKE_IMAP_ACCOUNT);
  await backend.jobs.runDueJobs();
  return importId;
}

describe('importing a file', () => {
  it('keeps the date, read state, star and folder', async () => {
    await importFileContent(
      maya,
      buildMbox([buildRawMail('Quote', { 'X-Gmail-Labels': 'Sent,Opened,Starred' })]),
    );

    expect(await waitForMail(maya, 'Quote')).toMatchObject({
      receivedAt: Date.UTC(2024, 2, 5, 9, 30),
      read: true,
      starred: true,
      folder: 'sent',
      status: 'sent',
    });
  });

  it('threads a reply that precedes its original', async () => {
    const reply = buildRawMail('Re: Plan', { References: '<Plan@khanpartners.example>' });

    await importFileContent(maya, buildMbox([reply, buildRawMail('Plan')]));

    expect((await waitForMail(maya, 'Re: Plan')).threadId).toBe((await waitForMail(maya, 'Plan')).threadId);
  });

  it('threads a chain of replies that each name only their parent', async () => {
    const buildReply = (subject: string, parent: string): string =>
      buildRawMail(subject, { 'In-Reply-To': `<${parent}@khanpartners.example>` });

    await importFileContent(maya, buildMbox([buildRawMail('A'), buildReply('B', 'A'), buildReply('C', 'B')]));

    expect((await waitForMail(maya, 'C')).threadId).toBe((await waitForMail(maya, 'A')).threadId);
  });

  it('archives a draft with more recipients than a device can save', async () => {
    const addresses = Array.from({ length: 101 }, (_, index) => `client${index}@khan.example`);

    await importFileContent(maya, buildRawMail('Circular', { To: addresses.join(',\r\n ') }), {
      folderName: 'Drafts',
    });

    const { id, folder } = await waitForMail(maya, 'Circular');
    expect(folder).toBe('archive');
    await expect.poll(() => getLabelNames(id)).toEqual(['Imported drafts']);
  });

  it('sanitizes the body', async () => {
    await importFileContent(
      maya,
      buildRawMail('Script', { 'Content-Type': 'text/html' }, '<p>Hi</p><script>x</script>'),
    );

    expect((await mail.bodies.read((await waitForMail(maya, 'Script')).id)).bodyHtml).toBe('<p>Hi</p>');
  });

  it('makes no duplicate of a message that another route delivered', async () => {
    const raw = buildRawMail('Forwarded');
    await receiveMail(backend, maya, { from: 'amir@khanpartners.example', subject: 'Forwarded', raw });

    const report = await importFileContent(maya, buildMbox([raw]).replaceAll('\r\n', '\n'));

    expect(report).toMatchObject({ importedCount: 0, duplicateCount: 1 });
  });

  it('reports what it skipped and why', async () => {
    const mbox = buildMbox([buildRawMail('Expunged', { 'X-Mozilla-Status': '0009' }), buildRawMail('Kept')]);

    expect(await importFileContent(maya, mbox)).toMatchObject({
      status: 'done',
      importedCount: 1,
      skipped: [{ reason: 'deleted', count: 1, examples: ['Expunged'] }],
    });
  });

  it('deletes the uploaded file and its key afterwards', async () => {
    const { id, blobId } = await importFileContent(maya, buildRawMail('Once'));
    await backend.jobs.runDueJobs();

    expect(Object.keys(await findDocumentsMentioning(backend.firestore, blobId ?? ''))).toEqual([
      `mailImports/${id}`,
    ]);
  });

  it('refuses a file that is not mail', async () => {
    await expect(importFileContent(maya, '%PDF-1.7\n')).rejects.toMatchObject({ code: 'import-not-mail' });
  });

  it('ends the upload of an import that is cancelled offline', async () => {
    maya.goOffline();
    onTestFinished(() => maya.goOnline());
    const importId = await transfer.importFile(
      await maya.createLocalFile('a.eml', buildRawMail('Later')),
      'Inbox',
    );

    await transfer.cancelImport(importId);

    await expect.poll(() => maya.session.blobs.uploads.getAll()).toEqual([]);
  });
});

describe('importing an account', () => {
  it('gives a message in several folders one copy with each label', async () => {
    const messages = [buildImapMessage('Terms')];
    backend.imap.folders = [
      { path: 'All Mail', specialUse: '\\All', messages },
      { path: 'Clients/Khan', specialUse: null, messages },
      { path: 'INBOX', specialUse: '\\Inbox', messages },
    ];

    await importAccount();

    const { id, folder } = await waitForMail(maya, 'Terms');
    expect(folder).toBe('inbox');
    await expect.poll(() => getLabelNames(id)).toEqual(['Clients/Khan']);
  });

  it('downloads a Gmail message once, and files it by its labels', async () => {
    const messages = [{ ...buildImapMessage('Lease'), labels: ['\\Inbox', '\\Important', 'Property'] }];
    backend.imap.hasLabels = true;
    backend.imap.folders = [
      { path: 'INBOX', specialUse: '\\Inbox', messages },
      { path: 'Property', specialUse: null, messages },
      { path: '[Gmail]/All Mail', specialUse: '\\All', messages },
    ];

    expect(await importAccount()).toMatchObject({ importedCount: 1, duplicateCount: 0 });

    const { id, folder } = await waitForMail(maya, 'Lease');
    expect(folder).toBe('inbox');
    await expect.poll(() => getLabelNames(id)).toEqual(['Property']);
  });

  it('makes an editable draft of a message with the draft flag', async () => {
    const raw = Buffer.from(buildRawMail('Half done', { Bcc: 'lena@birch.example' }, 'One\r\nTwo'));
    const messages = [{ ...buildImapMessage('Half done', ['\\Draft']), raw }];
    backend.imap.folders = [{ path: 'Pending', specialUse: null, messages }];

    await importAccount();

    expect(await mail.drafts.open((await waitForMail(maya, 'Half done')).id)).toMatchObject({
      fromAddr: '',
      bcc: ['lena@birch.example'],
      bodyHtml: '<p>One</p><p>Two</p>',
    });
  });

  it('makes no duplicates when repeated', async () => {
    fillInbox('First', 'Second');
    await importAccount();

    expect(await importAccount()).toMatchObject({ status: 'done', importedCount: 0, duplicateCount: 2 });
  });

  it('sends no push', async () => {
    await maya.session.chat.push.requestPermission();
    await maya.waitUntilReplayed();
    await receiveMail(backend, maya, { from: 'amir@khanpartners.example', subject: 'Live' });
    const pushCount = await waitUntil(() => backend.push.pushes.length);
    fillInbox('Unread');

    await importAccount();

    expect(backend.push.pushes).toHaveLength(pushCount);
  });

  it('sends no auto-reply', async () => {
    const autoReply = { isEnabled: true, text: 'Back on Monday', startAt: 0, endAt: null };
    await mail.autoReplies.save(autoReply);
    onTestFinished(() => mail.autoReplies.save({ ...autoReply, isEnabled: false }));
    await maya.waitUntilReplayed();
    const buildQuestion = (sender: string): string =>
      buildRawMail(`Question from ${sender}`, {
        'Return-Path': `<${sender}>`,
        From: sender,
        To: maya.account.email,
        Date: new Date().toUTCString(),
      });
    const messages = [{ ...buildImapMessage(''), raw: Buffer.from(buildQuestion('imap@birch.example')) }];
    backend.imap.folders = [{ path: 'INBOX', specialUse: '\\Inbox', messages }];

    await importAccount();
    await importFileContent(maya, buildQuestion('file@birch.example'));
    await backend.deliverMail({
      from: 'live@birch.example',
      to: maya.account.email,
      raw: buildQuestion('live@birch.example'),
    });
    await backend.jobs.runDueJobs();

    const countReplies = (name: string): number =>
      backend.smtpSink.getMessagesTo(`${name}@birch.example`).length;
    expect(['imap', 'file', 'live'].map(countReplies)).toEqual([0, 0, 1]);
  });

  it('reads a folder from the start when its UIDVALIDITY changed', async () => {
    fillInbox('Old first', 'Old second');
    const importId = await startInterruptedImport(2);
    backend.imap.beforeFetch = undefined;
    backend.imap.uidValidity = '2';
    fillInbox('Old second', 'Old first');

    await backend.advanceTime(MINUTE_MS);

    expect(await waitForImport(maya, importId)).toMatchObject({ status: 'done', importedCount: 2 });
  });

  it('reports that it waits for the provider’s download quota', async () => {
    fillInbox('Within the quota', 'Over the quota');

    const importId = await startInterruptedImport(2, 'imap-throttled');

    onTestFinished(() => transfer.cancelImport(importId));
    await expect
      .poll(() => transfer.imports.get(importId))
      .toMatchObject({ status: 'running', errorCode: 'imap-throttled' });
  });

  it('continues after a day of waiting for the download quota', async () => {
    fillInbox('Today', 'Tomorrow');
    const importId = await startInterruptedImport(2, 'imap-throttled');
    await backend.advanceTime(DAY_MS);
    backend.imap.beforeFetch = undefined;

    await backend.advanceTime(5 * HOUR_MS);

    expect(await waitForImport(maya, importId)).toMatchObject({
      status: 'done',
      errorCode: null,
      importedCount: 2,
    });
  });

  it('resumes after the last imported message when the connection drops', async () => {
    fillInbox('Before', 'During', 'After');
    const importId = await startInterruptedImport(2);
    const fetchedUids: number[] = [];
    backend.imap.beforeFetch = (uid) => void fetchedUids.push(uid);

    await backend.advanceTime(MINUTE_MS);

    expect(await waitForImport(maya, importId)).toMatchObject({
      status: 'done',
      importedCount: 3,
      duplicateCount: 0,
    });
    expect(fetchedUids).toEqual([2, 3]);
  });

  it('continues in a new run before the function would time out', async () => {
    fillInbox('Slow 1', 'Slow 2');
    backend.imap.targets.length = 0;
    backend.imap.beforeFetch = () => void (backend.clock.offsetMs += 7 * MINUTE_MS);

    expect(await importAccount()).toMatchObject({ status: 'done', importedCount: 2 });
    // The sign-in check, one run per message, and the run that finds no more.
    expect(backend.imap.targets).toHaveLength(4);
  });

  it('fails as unreachable when the retries end', async () => {
    fillInbox('Reached', 'Never reached');
    const importId = await startInterruptedImport(2);

    await backend.advanceTime(DAY_MS);

    expect(await waitForImport(maya, importId)).toMatchObject({
      errorCode: 'imap-unreachable',
      importedCount: 1,
    });
  });

  it('stops at a full quota and imports the rest once there is room', async () => {
    const raw = Buffer.from(buildRawMail('Scan', { 'Content-Type': 'application/pdf' }, 'x'.repeat(100)));
    fillInbox('Small');
    backend.imap.folders[0]?.messages.push({ ...buildImapMessage('Scan'), raw });
    await leaveFreeBytes(10);
    expect(await importAccount()).toMatchObject({ errorCode: 'storage-full', importedCount: 1 });

    await addUsedBytes(backend, maya, -1000);

    expect(await importAccount()).toMatchObject({ status: 'done', importedCount: 1, duplicateCount: 1 });
  });

  it.each([
    ['a wrong password', { password: 'wrong' }, 'imap-login-refused'],
    ['an unknown host', { host: 'imap.nowhere.example' }, 'imap-unreachable'],
  ])('refuses %s', async (_title, fields, code) => {
    await expect(transfer.importAccount({ ...FAKE_IMAP_ACCOUNT, ...fields })).rejects.toMatchObject({ code });
  });
});

describe('the IMAP password', () => {
  const findPassword = () => findDocumentsMentioning(backend.firestore, FAKE_IMAP_ACCOUNT.password);

  it('is erased when the import finishes', async () => {
    fillInbox('Finished');

    await importAccount();

    expect(await findPassword()).toEqual({});
  });

  it('is erased when the import is cancelled', async () => {
    fillInbox('Cancelled');
    const importId = await startInterruptedImport(1);

    await transfer.cancelImport(importId);

    expect(await findPassword()).toEqual({});
  });

  it('is erased by the daily purge when the queue has lost the job', async () => {
    fillInbox('Lost');
    await startInterruptedImport(1);
    await backend.jobs.pause();
    backend.clock.offsetMs = DAY_MS;

    await backend.purgeExpiredData();

    backend.jobs.resume();
    expect(await findPassword()).toEqual({});
  });
});
