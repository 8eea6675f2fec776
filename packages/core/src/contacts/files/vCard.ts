import { isomorphicEncode, legacyHookDecode } from '@exodus/bytes/encoding.js';
import ICAL from 'ical.js';
import quotedPrintable from 'quoted-printable';
import { getContactName, type ContactFields } from '../schema';
import type { ContactFile, SkipReason } from './fileRecord';

const CARD_START = /^(?=\ufeff?BEGIN:VCARD[ \t]*$)/im;
const IMPORTED_PROPERTY = /^\s*(?:[\w-]+\.)?(FN|N|ORG|EMAIL|TEL|NOTE)((?:;(?:"[^"]*"|[^:"])*)?):(.*)$/i;
const QUOTED_PRINTABLE_LINES = /^[^:\n]*QUOTED-PRINTABLE[^:\n]*:(?:.*= *\n(?!END:VCARD))*.*/gim;
const STRUCTURED_PROPERTIES = ['N', 'ORG'];

function decodeQuotedPrintable(value: string, parameters: string): string {
  const charset = /CHARSET=([\w-]+)/i.exec(parameters)?.[1];
  // Some writers leave letters outside ASCII unencoded, so only the escaped bytes are converted.
  return value.replace(/(?:=[\da-f]{2}[\x20-\x3c\x3e-\x7e]*)+/gi, (encoded) => {
    const bytes = isomorphicEncode(quotedPrintable.decode(encoded.replace(/ $/, '=20')));
    return legacyHookDecode(bytes, charset ?? 'utf-8');
  });
}

/**
 * ical.js reads only valid vCard 3.0 and 4.0. This rewrites a property of version 2.1 (bare parameters,
 * quoted-printable, literal backslashes) and drops escapes that it does not know, such as Gmail's `\:`.
 */
function normalizeProperty(line: string, isVersion21: boolean): string[] {
  const [, name, parameters = '', rawValue = ''] = IMPORTED_PROPERTY.exec(line) ?? [];
  if (name === undefined) return [];
  const decoded = /QUOTED-PRINTABLE/i.test(parameters)
    ? decodeQuotedPrintable(rawValue, parameters)
    : rawValue;
  const escaped = isVersion21 ? decoded.replace(/\\(?![;,])/g, '\\\\') : decoded;
  const knownEscapes = STRUCTURED_PROPERTIES.includes(name.toUpperCase()) ? '\\,nN;' : '\\,nN';
  const value = escaped
    .replace(/\\(.)/g, (escape, character: string) => (knownEscapes.includes(character) ? escape : character))
    .replace(/\r\n?|\n/g, '\\n');
  return [`${name}:${value}`];
}

function parseCard(text: string): ICAL.Component {
  const isVersion21 = /^VERSION:2\.1/im.test(text);
  const lines = text
    .replace(QUOTED_PRINTABLE_LINES, (property) => property.replace(/= *\n/g, ''))
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .flatMap((line) => normalizeProperty(line, isVersion21));
  return ICAL.Component.fromString(['BEGIN:VCARD', 'VERSION:4.0', ...lines, 'END:VCARD'].join('\r\n'));
}

/** The parts of each property with this name. Text has one part. */
function getValues(card: ICAL.Component, name: string): string[][] {
  return card.getAllProperties(name).map((property) => {
    const value: unknown = property.getFirstValue();
    return [value].flat().map((part) => [part].flat().join(' '));
  });
}

function readCard(text: string): ContactFields | SkipReason {
  if (!/^[ \t]*END:VCARD/im.test(text)) return 'unreadable';
  let card: ICAL.Component;
  try {
    card = parseCard(text);
  } catch {
    return 'unreadable';
  }
  const getTexts = (name: string): string[] => getValues(card, name).flat();
  const [family, given, middle, prefix, suffix] = getValues(card, 'n')[0] ?? [];
  return {
    name: getTexts('fn')[0]?.trim() || [prefix, given, middle, family, suffix].join(' '),
    company: getTexts('org')[0] ?? '',
    emails: getTexts('email'),
    phones: getTexts('tel'),
    notes: getTexts('note').join('\n'),
  };
}

/** Cards are parsed one by one, so that a damaged card does not affect the others. */
export function openVCards(text: string): ContactFile {
  // Files that were joined into one can lack the line break between two cards.
  const cardTexts = text
    .replace(/^END:VCARD/gim, '$&\n')
    .split(CARD_START)
    .filter((cardText) => cardText.trim() !== '');
  const records = cardTexts.map((cardText, index) => ({
    position: index + 1,
    read: () => readCard(cardText),
  }));
  return { format: 'vcard', records, ignoredColumns: [] };
}

/** Version 3.0, which iOS, Android, Google and Outlook all import. Ends with a line break. */
export function serializeVCard(contact: ContactFields & { id: string }): string {
  const { id, name, company, emails, phones, notes } = contact;
  const givenNames = name.split(' ');
  const familyName = givenNames.length > 1 ? givenNames.pop() : '';
  const properties = [
    ['version', {}, 'text', '3.0'],
    ['uid', {}, 'text', id],
    ['fn', {}, 'text', getContactName(contact)],
    ['n', {}, 'text', [familyName, givenNames.join(' '), '', '', '']],
    ...(company ? [['org', {}, 'text', [company]]] : []),
    ...emails.map((email) => ['email', { type: 'INTERNET' }, 'text', email]),
    ...phones.map((phone) => ['tel', {}, 'phone-number', phone]),
    ...(notes ? [['note', {}, 'text', notes]] : []),
  ];
  return ICAL.stringify(['vcard', properties, []]);
}
