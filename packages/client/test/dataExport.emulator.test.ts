import type { ExportKind } from '@waxwing/client/transfer/export/exportData';
import { buildRawMail } from '@waxwing/dev/fakes/imapServer';
import { buildEventForm } from '@waxwing/dev/testing/calendar';
import { getChatId, sendText } from '@waxwing/dev/testing/chatBuilders';
import { buildContactFields } from '@waxwing/dev/testing/contacts';
import { receiveMail, sendMail, waitForMail } from '@waxwing/dev/testing/mail';
import { listDeviceFiles } from '@waxwing/dev/testing/storage';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { importFileContent, readLocalFile } from '@waxwing/dev/testing/transfer';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
const {
  devices: [maya, dana],
} = await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] });
afterAll(() => backend.stop());

async function exportKind(kind: ExportKind): Promise<Buffer> {
  const { files, remove } = await maya.session.transfer.exportData([kind]);
  const bytes = await readLocalFile(maya, files[0]);
  await remove();
  return bytes;
}

function readZipTexts(bytes: Buffer): Record<string, string> {
  const entries = Object.entries(unzipSync(bytes));
  return Object.fromEntries(entries.map(([path, content]) => [path, Buffer.from(content).toString()]));
}

/** Everything that a member sees of a message. */
async function describeMail(device: MemberDevice, subject: string): Promise<object> {
  const { mail, blobs } = device.session;
  const message = await waitForMail(device, subject);
  const { folder, status, threadId, fromAddr, fromName, to, cc, bcc, receivedAt, read, starred } = message;
  const { attachments, ...body } = await mail.bodies.read(message.id);
  const labels = await Promise.all(message.labelIds.map((id) => waitUntil(() => mail.labels.get(id)?.name)));
  const files = await Promise.all(
    attachments.map(async ({ blob, ...file }) => ({ ...file, content: await blobs.downloadBytes(blob) })),
  );
  return {
    folder,
    status,
    threadId,
    fromAddr,
    fromName,
    to,
    cc,
    bcc,
    receivedAt,
    read,
    starred,
    labels,
    body,
    files,
  };
}

describe('exported mail', () => {
  const RICH_SUBJECT = 'Größere Übersicht für das zweite Quartal 📈, mit "Anhängen"';
  let mbox: Buffer;

  beforeAll(async () => {
    await receiveMail(backend, maya, {
      from: '"Müller, Jörg" <joerg@nordic.example>',
      subject: RICH_SUBJECT,
      cc: 'amir@khan.example',
      list: { unsubscribe: 'https://nordic.example/leave' },
      html: '<p style="color:red">From the top</p><img src="cid:logo@nordic">',
      icalEvent: { method: 'PUBLISH', content: 'BEGIN:VCALENDAR\nEND:VCALENDAR\n' },
      attachments: [
        { filename: 'logo.png', cid: 'logo@nordic', content: Buffer.from([137, 80, 78, 71]) },
        { filename: 'Übersicht für das zweite "Quartal".txt', content: Buffer.from('a\r\nb\n') },
        { filename: 'Earlier.eml', contentType: 'message/rfc822', content: buildRawMail('Earlier') },
      ],
    });
    const headers = { 'X-Gmail-Labels': 'Archived,Starred,"Khan, Amir"', References: '<root@khan.example>' };
    await importFileContent(maya, buildRawMail('Labelled', headers));
    await importFileContent(maya, buildRawMail('Empty', {}, ''));
    await sendMail(maya, {
      to: ['amir@khan.example'],
      bcc: ['lena@birch.example'],
      subject: 'Sent',
      bodyHtml: '<p>Hi</p>',
    });
    await Promise.all(['Labelled', 'Empty'].map((subject) => waitForMail(maya, subject)));
    mbox = await exportKind('mail');
    await importFileContent(dana, mbox);
  });

  it.each([RICH_SUBJECT, 'Labelled', 'Empty', 'Sent'])(
    'imports “%s” unchanged into another mailbox',
    async (subject) => {
      expect(await describeMail(dana, subject)).toEqual(await describeMail(maya, subject));
    },
  );

  it('adds nothing to the mailbox that it came from', async () => {
    expect(await importFileContent(maya, mbox)).toMatchObject({ importedCount: 0, duplicateCount: 4 });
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

describe('the export', () => {
  it('writes a transcript per conversation', async () => {
    await sendText(dana, getChatId(maya, dana), 'Two\nlines');
    await waitUntil(() => maya.session.chat.messages.getAll().length);

    expect(readZipTexts(await exportKind('chats'))).toEqual({
      'Dana Whitfield/Messages.txt': expect.stringMatching(/^\S+Z Dana Whitfield\n {2}Two\n {2}lines\n$/),
    });
  });

  it('gives notes with one title distinct, safe file names', async () => {
    for (const id of ['note-1', 'note-2'])
      await maya.session.notes.saveText(id, { title: '../Plan', bodyHtml: '<p>Go</p>' }, {});

    expect(readZipTexts(await exportKind('notes'))).toEqual({
      '__Plan.html': expect.stringContaining('<p>Go</p>'),
      '__Plan (2).html': expect.stringContaining('<p>Go</p>'),
    });
  });

  it('keeps a task title from becoming a spreadsheet formula', async () => {
    await maya.session.tasks.createTask({ title: '=1+1', dueAt: Date.UTC(2027, 0, 5) });

    expect((await exportKind('tasks')).toString()).toContain(`My tasks,"'=1+1",Open,Normal,2027-01-05,,`);
  });

  it('writes contacts as vCard', async () => {
    await maya.session.contacts.records.create(buildContactFields({ name: 'Amir Khan' }));

    expect((await exportKind('contacts')).toString()).toContain('FN:Amir Khan');
  });

  it('writes events as iCalendar', async () => {
    await maya.session.calendar.createEvent(buildEventForm({ title: 'Review' }));

    expect((await exportKind('calendar')).toString()).toContain('SUMMARY:Review');
  });
});
