import type { Draft } from '@waxwing/client/mail/drafts';
import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import type { MailAttachment } from '@waxwing/core/mail/schema';
import { EXPORT_STATE_HEADER } from '@waxwing/core/transfer/exportState';
import { buildRawMail } from '@waxwing/dev/fakes/imapServer';
import { receiveMail, sendMail, waitForMail, waitForMailStatus, writeDraft } from '@waxwing/dev/testing/mail';
import { listDeviceFiles } from '@waxwing/dev/testing/storage';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { importFileContent, readLocalFile } from '@waxwing/dev/testing/transfer';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

const AMIR = 'amir@khan.example';
const RICH_SUBJECT = 'Größere Übersicht für das zweite Quartal 📈, mit "Anhängen"';
const DRAFT_HTML = '<p>Dear <b>Amir</b>,</p><p></p><ul><li>One</li><li>Two</li></ul>';
/** No file can prove these, so an import clears them. */
const UNPROVEN_FIELDS = { isAuthenticated: false, isEndToEndEncrypted: false };

const backend = await startTestBackend();
const {
  devices: [maya, dana],
} = await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] });
const [freshAccount] = (await createTestWorkspace(backend)).devices;
const { mail } = maya.session;
let mbox: Buffer;

afterAll(() => backend.stop());
afterEach(() => {
  backend.clock.offsetMs = 0;
});

/** Every field of a message and its body, without the ids and keys that belong to one mailbox. */
async function describeMail(device: MemberDevice, subject: string): Promise<Record<string, unknown>> {
  const { mail: mailbox, blobs } = device.session;
  const message = await waitForMail(device, subject);
  const { attachments, ...body } = await mailbox.bodies.read(message.id);
  const removeOwner = (id: string): string => id.replace(message.ownerId, '');
  const readFile = async ({ blob, ...file }: MailAttachment): Promise<object> => ({
    ...file,
    content: await blobs.downloadBytes(blob),
  });
  const labels = await Promise.all(message.labelIds.map((id) => waitUntil(() => mailbox.labels.get(id))));
  const { draft } = message;
  return {
    ...message,
    ...{ ownerId: null, readerIds: null, updatedAt: null, authorId: null, authorKeyId: null },
    id: removeOwner(message.id),
    labelIds: labels.map(({ name, color }) => ({ name, color })),
    draft: draft && {
      ...draft,
      attachments: await Promise.all(draft.attachments.map(readFile)),
      quote: draft.quote && { ...draft.quote, messageId: removeOwner(draft.quote.messageId) },
    },
    body: { ...body, attachments: await Promise.all(attachments.map(readFile)) },
  };
}

async function uploadFile(name: string, mime: string): Promise<MailAttachment[]> {
  const file = await maya.createLocalFile(name, `The content of ${name}`);
  return mail.drafts.uploadAttachments({ attachments: [] }, [{ ...file, mime }]);
}

async function receiveMessages(): Promise<void> {
  await receiveMail(backend, maya, {
    from: '"Müller, Jörg" <joerg@nordic.example>',
    subject: RICH_SUBJECT,
    cc: AMIR,
    replyTo: 'office@nordic.example',
    list: { unsubscribe: `https://nordic.example/leave?token=${'x'.repeat(1000)}` },
    html: '<p style="color:red">From the top</p><img src="cid:logo@nordic">',
    icalEvent: { method: 'PUBLISH', content: 'BEGIN:VCALENDAR\nEND:VCALENDAR\n' },
    attachments: [
      { filename: 'logo.png', cid: 'logo@nordic', content: Buffer.from([137, 80, 78, 71]) },
      { filename: 'Übersicht für das zweite "Quartal".txt', content: Buffer.from('a\r\nb\n') },
      { filename: 'Earlier.eml', contentType: 'message/rfc822', content: buildRawMail('Earlier') },
      { filename: 'Report.txt', contentType: 'message/delivery-status', content: 'Status: 5.1.1\r\n' },
    ],
  });
  await receiveMail(backend, maya, { from: 'it@forged.example', subject: 'Forged', authentication: 'fail' });
  await receiveMail(backend, maya, { from: 'Dana Whitfield <dana@free.example>', subject: 'Look-alike' });
  await sendMail(dana, { to: [maya.account.email], subject: 'From a member', bodyHtml: '<p>Hi</p>' });
  await importFileContent(maya, buildRawMail('Empty', { References: '<root@khan.example>' }, ''));
}

async function fileMessages(): Promise<void> {
  const labelIds = [
    await mail.labels.save({ name: 'Khan, Amir', color: 'teal' }),
    await mail.labels.save({ name: 'Unread', color: 'pink' }),
  ];
  const labelled = await receiveMail(backend, maya, { from: AMIR, subject: 'Labelled' });
  await mail.messages.update(labelled.id, { folder: 'archive', read: true, starred: true, labelIds });
  for (const folder of ['spam', 'trash'] as const) {
    const { id } = await receiveMail(backend, maya, { from: AMIR, subject: `In ${folder}` });
    await mail.messages.update(id, { folder });
  }
  const { threadId } = await receiveMail(backend, maya, { from: AMIR, subject: 'Snoozed' });
  await mail.snoozeThreads({ folder: 'inbox', threadIds: [threadId] }, Date.now() + HOUR_MS);
}

async function writeMessages(): Promise<void> {
  const recipients: Partial<Draft> = { to: [AMIR], bcc: ['lena@birch.example'], bodyHtml: DRAFT_HTML };
  backend.smtpSink.refusedRecipients.add('nobody@khan.example');
  const invitation = await uploadFile('Event.ics', 'text/calendar');
  await sendMail(maya, { ...recipients, subject: 'Sent', attachments: invitation });
  await sendMail(maya, { ...recipients, cc: ['nobody@khan.example'], subject: 'Failed' });

  const attachments = await uploadFile('Offer.pdf', 'application/pdf');
  await mail.drafts.save(await writeDraft(maya, { ...recipients, subject: 'Draft', attachments }));
  await mail.drafts.save(await writeDraft(maya, { subject: 'Unfinished', to: ['Amir K'] }));
  const forward = await mail.drafts.createReply(
    (await waitForMail(maya, RICH_SUBJECT)).id,
    'forward',
    'Monday',
  );
  await mail.drafts.save({ ...forward, fromAddr: '', subject: 'Forward', bodyHtml: '<p>See below</p>' });
  const scheduled = await writeDraft(maya, { ...recipients, subject: 'Scheduled' });
  await mail.outbox.send(scheduled, { sendAt: Date.now() + 7 * DAY_MS });
}

/** The message's own entry in the export, with `fields` in its state header and a new identity. */
function buildEditedExport(subject: string, newSubject: string, fields: object): string {
  const entries = mbox.toString().split(/^From MAILER-DAEMON .*\n/m);
  const entry = entries.find((text) => text.includes(`\nSubject: ${subject}\n`)) ?? '';
  return entry
    .replace(`\nSubject: ${subject}\n`, `\nSubject: ${newSubject}\n`)
    .replace(/^X-Waxwing-State:(.*(?:\n .*)*)/, (_header, value: string) => {
      const state: unknown = JSON.parse(Buffer.from(value, 'base64').toString());
      const edited = Object.assign({}, state, { fingerprint: newSubject.replace(/\W/g, '') }, fields);
      return `${EXPORT_STATE_HEADER}: ${Buffer.from(JSON.stringify(edited)).toString('base64')}`;
    });
}

beforeAll(async () => {
  await receiveMessages();
  await fileMessages();
  await writeMessages();
  await maya.waitUntilReplayed();
  await waitForMail(maya, 'From a member');
  const { files, remove } = await maya.session.transfer.exportData(['mail']);
  mbox = await readLocalFile(maya, files[0]);
  await remove();
  await importFileContent(freshAccount, mbox);
});

describe('exported mail in a fresh account', () => {
  it.each([
    RICH_SUBJECT,
    'Look-alike',
    'From a member',
    'Empty',
    'Labelled',
    'In spam',
    'In trash',
    'Snoozed',
    'Sent',
    'Failed',
    'Draft',
    'Unfinished',
    'Forward',
  ])('has “%s” unchanged, but not verified', async (subject) => {
    expect(await describeMail(freshAccount, subject)).toEqual({
      ...(await describeMail(maya, subject)),
      ...UNPROVEN_FIELDS,
      authVerdict: 'none',
    });
  });

  it('keeps the warning on a forged message', async () => {
    expect(await describeMail(freshAccount, 'Forged')).toEqual({
      ...(await describeMail(maya, 'Forged')),
      authVerdict: 'fail',
    });
  });

  it('keeps the warning on a look-alike sender', async () => {
    expect(await waitForMail(freshAccount, 'Look-alike')).toMatchObject({
      phishFlag: true,
      phishWarning: { kind: 'name', expectedAddress: dana.account.email },
    });
  });

  it('has a scheduled message as a draft', async () => {
    expect(await waitForMail(freshAccount, 'Scheduled')).toMatchObject({
      status: 'draft',
      sendAt: null,
      draft: { bodyHtml: DRAFT_HTML },
    });
  });
});

describe('an imported draft', () => {
  const { mail: mailbox } = freshAccount.session;

  async function importDraft(subject: string, fields: object = {}): Promise<string> {
    await importFileContent(freshAccount, buildEditedExport('Draft', subject, fields));
    return (await waitForMail(freshAccount, subject)).id;
  }

  it('is edited and sent with its Bcc and attachment', async () => {
    const draft = await mailbox.drafts.open(await importDraft('Draft to send'));

    await mailbox.outbox.send({ ...draft, bodyHtml: '<p>Edited</p>' }, { sendAt: 0 });

    await waitForMailStatus(freshAccount, draft.id, 'sent');
    expect(backend.smtpSink.getMessagesTo('lena@birch.example').at(-1)?.parsed).toMatchObject({
      from: { address: freshAccount.account.email },
      subject: 'Draft to send',
      html: expect.stringContaining('Edited'),
      attachments: [{ filename: 'Offer.pdf' }],
    });
  });

  it.each([
    ['keeps an address of the member', freshAccount.account.email, freshAccount.account.email],
    ['is not from an address of someone else', maya.account.email, ''],
  ])('%s', async (title, fromAddr, expectedAddress) => {
    const draft = { to: [], cc: [], bcc: [], fromAddr, ownHtmlLength: 0, quote: null };

    const id = await importDraft(title, { draft });

    expect((await mailbox.drafts.open(id)).fromAddr).toBe(expectedAddress);
  });

  it('can be starred without an edit', async () => {
    const id = await importDraft('Draft to star');

    await mailbox.messages.update(id, { starred: true });

    await freshAccount.waitUntilReplayed();
    expect(await mailbox.messages.fetch(id)).toMatchObject({
      starred: true,
      draft: { bodyHtml: DRAFT_HTML },
    });
  });
});

describe('an imported snooze', () => {
  it('that has run out is unread in the inbox', async () => {
    await importFileContent(
      freshAccount,
      buildEditedExport('Snoozed', 'Overdue', { snoozedUntil: 1000, read: true }),
    );

    expect(await waitForMail(freshAccount, 'Overdue')).toMatchObject({ folder: 'inbox', read: false });
  });

  it('ends on the server at its time', async () => {
    const snoozedUntil = Date.now() + HOUR_MS / 4;
    await importFileContent(freshAccount, buildEditedExport('Snoozed', 'Due soon', { snoozedUntil }));
    const { id } = await waitForMail(freshAccount, 'Due soon');

    await backend.advanceTime(HOUR_MS / 4);

    expect((await freshAccount.session.mail.messages.fetch(id))?.folder).toBe('inbox');
  });
});

describe('the state header', () => {
  it('cannot make an imported message verified or end-to-end encrypted', async () => {
    const claims = { authVerdict: 'pass', isAuthenticated: true, isEndToEndEncrypted: true };

    await importFileContent(freshAccount, buildEditedExport('From a member', 'Claims', claims));

    expect(await waitForMail(freshAccount, 'Claims')).toMatchObject({
      ...UNPROVEN_FIELDS,
      authVerdict: 'none',
    });
  });

  it('has no effect on mail that arrives by SMTP', async () => {
    const raw = buildEditedExport('Draft', 'Injected', {
      starred: true,
      labels: [{ name: 'X', color: 'blue' }],
    });

    const message = await receiveMail(backend, freshAccount, { from: AMIR, subject: 'Injected', raw });

    expect(message).toMatchObject({
      status: 'received',
      draft: null,
      read: false,
      starred: false,
      labelIds: [],
    });
  });
});

describe('the mail export', () => {
  it('adds nothing to the mailbox that it came from', async () => {
    expect(await importFileContent(maya, mbox)).toMatchObject({ importedCount: 0, duplicateCount: 15 });
  });

  it('leaves no file when it is cancelled', async () => {
    const controller = new AbortController();

    const exporting = maya.session.transfer.exportData(['mail'], {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(exporting).rejects.toMatchObject({ code: 'cancelled' });
    expect(listDeviceFiles(maya, 'temporary')).toEqual([]);
  });
});
