import { buildRawMail } from '@waxwing/dev/fakes/imapServer';
import { describe, expect, it } from 'vitest';
import type { SourceEntry } from '../source';
import { readMailFile, type FileCursor } from './readMailFile';

const SEPARATOR = 'From - Tue Mar  5 09:30:00 2024\r\n';

async function readEntries(
  text: string,
  cursor: FileCursor | null = null,
): Promise<SourceEntry<FileCursor>[]> {
  const bytes = Buffer.from(text);
  const file = {
    sizeBytes: bytes.length,
    folderName: 'Inbox',
    readChunk: async (offset: number) => bytes.subarray(offset),
  };
  const entries: SourceEntry<FileCursor>[] = [];
  for await (const entry of readMailFile(file, cursor)) entries.push(entry);
  return entries;
}

describe('readMailFile', () => {
  const raw = buildRawMail('Plan');

  it.each([
    ['an .eml file with a byte-order mark', `\ufeff${raw}`],
    ['an .eml file with LF line ends', raw.replaceAll('\r\n', '\n')],
    ['an mbox with a byte-order mark', `\ufeff${SEPARATOR}${raw}\r\n`],
    ['an mbox after empty lines', `\r\n\r\n${SEPARATOR}${raw}`],
  ])('reads %s', async (_title, text) => {
    expect(await readEntries(text)).toMatchObject([{ item: { raw: Buffer.from(raw) } }]);
  });

  it('continues after a cursor', async () => {
    const mbox = `\ufeff${SEPARATOR}${buildRawMail('Größe')}\r\n${SEPARATOR}${raw}\r\n`;
    const [first] = await readEntries(mbox);

    expect(await readEntries(mbox, first?.cursor)).toMatchObject([
      { item: { raw: Buffer.from(raw) }, progress: 1 },
    ]);
  });

  it.each([
    ['nothing', ''],
    ['a vCard', 'BEGIN:VCARD\nFN:Amir\nEND:VCARD\n'],
    ['a letter', 'From the desk of Amir\n\nDear Maya\n'],
    ['lines that end in a bare CR', raw.replaceAll('\r\n', '\r')],
    ['a zip archive', 'PK\u0003\u0004'],
  ])('refuses a file that holds %s', async (_title, text) => {
    await expect(readEntries(text)).rejects.toMatchObject({ code: 'import-not-mail' });
  });

  it.each<[Record<string, string>, object]>([
    [{}, { folder: 'inbox', read: true, starred: false }],
    [{ Status: 'O' }, { read: false }],
    [
      { Status: 'RO', 'X-Status': 'AF' },
      { read: true, starred: true },
    ],
    [{ 'X-Status': 'D' }, { folder: 'trash' }],
    [{ 'X-Status': 'T' }, { folder: 'drafts' }],
    [{ Received: 'by mx.oldmail.example', 'X-Status': 'T' }, { folder: 'inbox' }],
    [{ Received: 'by mx.oldmail.example', 'X-Gmail-Labels': 'Drafts' }, { folder: 'inbox' }],
    [{ 'X-Mozilla-Status': '0000', Status: 'RO' }, { read: false }],
    [{ 'X-Mozilla-Status': '0005' }, { read: true, starred: true }],
    [
      { 'X-Gmail-Labels': 'Important,Inbox,Unread,Category Updates' },
      { folder: 'inbox', read: false, labelNames: [] },
    ],
    [{ 'X-Gmail-Labels': 'Sent,Trash' }, { folder: 'trash' }],
    [
      { 'X-Gmail-Labels': 'Opened,"Khan, Amir",\r\n Clients/2024' },
      { folder: 'archive', labelNames: ['Khan, Amir', 'Clients/2024'] },
    ],
    [{ 'X-Gmail-Labels': '=?UTF-8?Q?Inbox,Gr=C3=B6=C3=9Fe?=' }, { folder: 'inbox', labelNames: ['Größe'] }],
  ])('reads the headers %j as %j', async (headers, state) => {
    expect(await readEntries(SEPARATOR + buildRawMail('Plan', headers))).toMatchObject([{ item: { state } }]);
  });
});
