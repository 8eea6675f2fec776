import type { ExportKind } from '@waxwing/client/transfer/export/exportData';
import { buildEventForm } from '@waxwing/dev/testing/calendar';
import { getChatId, sendText } from '@waxwing/dev/testing/chatBuilders';
import { buildContactFields } from '@waxwing/dev/testing/contacts';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { readLocalFile } from '@waxwing/dev/testing/transfer';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { unzipSync } from 'fflate';
import { afterAll, describe, expect, it } from 'vitest';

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
