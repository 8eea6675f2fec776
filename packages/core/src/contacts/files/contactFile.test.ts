import { buildContact, buildContactFields } from '@waxwing/dev/testing/contacts';
import { describe, expect, it } from 'vitest';
import { encodeUtf8 } from '../../encoding';
import type { ContactFields } from '../schema';
import { openContactFile } from './contactFile';
import { readRecord, type SkippedRecord } from './fileRecord';
import { serializeVCard } from './vCard';

const JURGEN = buildContactFields({ name: 'Jürgen Müller', emails: ['j@example.test'] });

function readFile(content: string | Uint8Array): (ContactFields | SkippedRecord)[] {
  const { records } = openContactFile(typeof content === 'string' ? encodeUtf8(content) : content);
  return records.map(readRecord).map((result) => ('fields' in result ? result.fields : result));
}

function buildCard(version: string, ...lines: string[]): string {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');
}

describe('a CSV file', () => {
  it.each([
    ['commas', 'Name,Email\nJürgen Müller,j@example.test'],
    ['semicolons', 'Name;Email\r\nJürgen Müller;j@example.test\r\n'],
    ['tabs', 'Name\tEmail\nJürgen Müller\tj@example.test'],
    ['a separator line', 'sep=;\nName;Email\nJürgen Müller;j@example.test'],
    ['a byte-order mark', '\ufeffName,Email\nJürgen Müller,j@example.test'],
    ['headings in another case', ' NAME ,e-mail address\nJürgen Müller,J@Example.test'],
    ['blank rows', '\nName,Email\n\n,\nJürgen Müller,j@example.test\n,\n'],
    ['a title row', 'Contacts, January\n\nName;Email\nJürgen Müller;j@example.test'],
    ['a repeated header', 'Name,Email\nJürgen Müller,j@example.test\nName,Email'],
    ['German headings', 'Vorname;Nachname;E-Mail-Adresse\nJürgen;Müller;j@example.test'],
    ['a last name headed Name', 'Name;Vorname;E-Mail\nMüller;Jürgen;j@example.test'],
    ['UTF-16', Buffer.from('\ufeffName\tEmail\r\nJürgen Müller\tj@example.test', 'utf16le')],
    ['Windows-1252', Buffer.from('Name,Email\r\nJürgen Müller,j@example.test', 'latin1')],
  ])('gives the same contact with %s', (_form, content) => {
    expect(readFile(content)).toEqual([JURGEN]);
  });

  it('splits the values that Google joins in one cell', () => {
    const text = 'First Name,E-mail 1 - Label,E-mail 1 - Value\nRavi,Work,a@example.test ::: b@example.test';

    expect(readFile(text)).toMatchObject([{ emails: ['a@example.test', 'b@example.test'] }]);
  });

  it('moves a number that a spreadsheet rounded to the notes', () => {
    expect(readFile('Name,Phone\nKofi,4.47701E+11')).toMatchObject([
      { phones: [], notes: 'Phone: 4.47701E+11' },
    ]);
  });

  it('skips a row whose cells an unquoted comma has shifted', () => {
    expect(readFile('Name,Email\n\nMüller, Jürgen,j@example.test')).toEqual([
      { position: 3, name: '', reason: 'extra-cells' },
    ]);
  });

  it('skips a row whose notes exceed the limit', () => {
    expect(readFile(`Name,Notes\nKofi,${'a'.repeat(10_001)}`)).toEqual([
      { position: 2, name: 'Kofi', reason: 'too-long' },
    ]);
  });

  it('names the columns whose data is left out', () => {
    const file = openContactFile(encodeUtf8('Name,Birthday,Spouse,Phone 1 - Label\nKofi,3/4/1975,,Home'));

    expect(file.ignoredColumns).toEqual(['Birthday']);
  });

  it('names the row of an unclosed quotation mark', () => {
    expect(() => readFile('Name,Company\nKofi,Acme\nRavi,"Blue Harbor\nNoor,Acme')).toThrow(
      expect.objectContaining({ code: 'contact-file-bad-quotes', details: { rowNumber: 3 } }),
    );
  });

  it.each([
    ['contact-file-empty', ''],
    ['contact-file-empty', 'Name,Email\n'],
    ['contact-file-without-header', 'Kofi,kofi@example.test'],
    ['contact-file-not-text', 'PK\x03\x04\x14\0'],
  ])('is refused with %s for %j', (code, text) => {
    expect(() => readFile(text)).toThrow(expect.objectContaining({ code }));
  });

  it('is refused with more than 25,000 rows', () => {
    expect(() => readFile(`Name\n${'Kofi\n'.repeat(25_001)}`)).toThrow(
      expect.objectContaining({ code: 'contact-file-too-large' }),
    );
  });
});

describe('a vCard file', () => {
  const EMAIL_LINE = 'EMAIL;PREF;INTERNET:j@example.test';

  it.each([
    [
      'quoted-printable UTF-8',
      buildCard('2.1', 'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:J=C3=BCrgen M=C3=', '=BCller', EMAIL_LINE),
    ],
    [
      'quoted-printable Windows-1252',
      buildCard('2.1', 'N;CHARSET=Windows-1252;QUOTED-PRINTABLE:M=FCller;J=FCrgen', EMAIL_LINE),
    ],
    [
      'spaces after a soft line break',
      buildCard('2.1', 'FN;ENCODING=QUOTED-PRINTABLE:J=C3=BCrgen =  ', 'M=C3=BCller', EMAIL_LINE),
    ],
    [
      'a folded line and a group',
      buildCard('3.0', 'FN:Jürgen Mü', ' ller', 'item1.EMAIL;type=INTERNET:j@example.test'),
    ],
    [
      'a colon in a quoted parameter',
      buildCard('4.0', 'FN:Jürgen Müller', 'EMAIL;LABEL="Work: main":j@example.test'),
    ],
  ])('gives the same contact with %s', (_form, text) => {
    expect(readFile(text)).toEqual([JURGEN]);
  });

  it('is decoded with the character set that it declares', () => {
    const bytes = Buffer.from(buildCard('2.1', 'FN;CHARSET=windows-1251:\xce\xeb\xff'), 'latin1');

    expect(readFile(bytes)).toMatchObject([{ name: 'Оля' }]);
  });

  it('keeps a backslash in version 2.1 as text', () => {
    expect(readFile(buildCard('2.1', 'FN:Kofi', 'NOTE:C:\\new'))).toMatchObject([{ notes: 'C:\\new' }]);
  });

  it('reads cards that were joined without a line break', () => {
    const text = `${buildCard('3.0', 'FN:Kofi').trim()}\ufeff${buildCard('3.0', 'FN:Noor')}`;

    expect(readFile(text)).toMatchObject([{ name: 'Kofi' }, { name: 'Noor' }]);
  });

  it('reads joined files that each start with a byte-order mark', () => {
    const text = ['Ana', 'Kofi'].map((name) => `\ufeff${buildCard('3.0', `FN:${name}`)}`).join('');

    expect(readFile(text)).toMatchObject([{ name: 'Ana' }, { name: 'Kofi' }]);
  });

  it('loses only the card that is cut off', () => {
    const text = `BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Cut\r\n${buildCard('3.0', 'FN:Kofi')}`;

    expect(readFile(text)).toMatchObject([{ position: 1, reason: 'unreadable' }, { name: 'Kofi' }]);
  });
});

describe('serializeVCard', () => {
  it('writes a card that imports as the same contact', () => {
    const fields = buildContactFields({
      name: 'Zoë O’Brien, Jr.',
      company: 'Rowe; Sons, Ltd',
      emails: ['zoe@example.test', 'z@example.test'],
      phones: ['+44 20 7946 0732,14'],
      notes: `C:\\new; a, b\n${'日本語 😀 '.repeat(20)}end`,
    });

    expect(readFile(serializeVCard(buildContact(fields)))).toEqual([fields]);
  });

  it('keeps vCard syntax in a note as text', () => {
    const notes = 'END:VCARD\nBEGIN:VCARD\nEMAIL:other@example.test\nBEGIN:VCARD';

    expect(readFile(serializeVCard(buildContact({ notes })))).toEqual([buildContactFields({ notes })]);
  });
});
