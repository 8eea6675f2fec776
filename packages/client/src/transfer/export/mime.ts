import { splitIntoBatches } from '@waxwing/core/arrays';
import { encodeBase64, encodeUtf8 } from '@waxwing/core/encoding';
import { toHeaderText } from '@waxwing/core/mail/headerText';

// nodemailer needs Node's streams, and mimetext neither folds headers nor encodes file names.

/** An mbox file has Unix line ends. */
const EOL = '\n';
/** Four-byte characters then still fit the 75 characters of an encoded word. */
const CHARACTERS_PER_WORD = 11;
const MAX_PLAIN_LENGTH = 900;

/** A header whose value is undefined or empty is left out. */
export type Headers = Record<string, string | undefined>;

/** Leaves out the line end after the body. */
export function formatEntity(headers: Headers, body: string): string {
  const lines = Object.entries(headers).flatMap(([name, value]) => (value ? `${name}: ${value}${EOL}` : []));
  return lines.join('') + EOL + body;
}

/** Joins a header's items, one per line. */
export function foldItems(items: readonly string[], separator = ''): string {
  return items.join(`${separator}${EOL} `);
}

export function encodeBase64Lines(bytes: Uint8Array): string[] {
  return encodeBase64(bytes).match(/.{1,76}/g) ?? [];
}

/** RFC 2047. */
function encodeWords(text: string): string {
  const words = splitIntoBatches(Array.from(text), CHARACTERS_PER_WORD).map(
    (characters) => `=?UTF-8?B?${encodeBase64(encodeUtf8(characters.join('')))}?=`,
  );
  return foldItems(words);
}

function isPlainText(text: string): boolean {
  return text.length <= MAX_PLAIN_LENGTH && /^[ -~]*$/.test(text) && !text.includes('=?');
}

export function encodeText(text: string): string {
  return isPlainText(text) ? text : encodeWords(text);
}

/** A quoted string, or encoded words, which mail programs also accept in a file name. */
export function encodePhrase(text: string): string {
  return isPlainText(text) ? `"${text.replace(/["\\]/g, '\\$&')}"` : encodeWords(text);
}

/** For an address, a Message-ID or a Content-ID. */
export function formatBracketed(value: string): string {
  return `<${toHeaderText(value).replace(/[<>]/g, '')}>`;
}

export function formatAddresses(addresses: readonly string[]): string {
  return foldItems(addresses.map(formatBracketed), ',');
}

/** An entity whose own headers can be extended, as the top-level one's are. */
export interface MimePart {
  headers: Headers;
  body: string;
}

export function createLeafPart(headers: Headers, content: Uint8Array): MimePart {
  return {
    headers: { ...headers, 'Content-Transfer-Encoding': 'base64' },
    body: encodeBase64Lines(content).join(EOL),
  };
}

/** `first` alone needs no wrapper. The boundary's `=_` cannot start a line of base64 or of a header. */
export function createMultipart(subtype: string, first: MimePart, others: readonly MimePart[]): MimePart {
  if (others.length === 0) return first;
  const boundary = `=_${subtype}`;
  const sections = [first, ...others].map(
    ({ headers, body }) => `--${boundary}${EOL}${formatEntity(headers, body)}${EOL}`,
  );
  return {
    headers: { 'Content-Type': `multipart/${subtype}; boundary="${boundary}"` },
    body: `${sections.join('')}--${boundary}--`,
  };
}
