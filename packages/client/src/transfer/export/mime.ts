import { splitIntoBatches } from '@waxwing/core/arrays';
import { encodeBase64, encodeUtf8 } from '@waxwing/core/encoding';
import { toHeaderText } from '@waxwing/core/mail/headerText';

// nodemailer needs Node's streams, and mimetext neither folds headers nor encodes file names.

/** An mbox file has Unix line ends. */
const EOL = '\n';
/** Four-byte characters then still fit the 75 characters of an encoded word. */
const CHARACTERS_PER_WORD = 11;
const MAX_PLAIN_LENGTH = 900;
const BASE64_LINE_LENGTH = 76;
const BYTES_PER_LINE = 57;
/** About 1 MB of output, in whole lines. */
const BYTES_PER_CHUNK = 14_000 * BYTES_PER_LINE;

/** A header whose value is undefined or empty is left out. */
export type Headers = Record<string, string | undefined>;

/** Text, or bytes that become base64 only when they are written, so that no large string is ever built. */
export type Segment = string | Uint8Array;

/** Leaves out the line end after the body. */
export function formatEntity(headers: Headers, body: Segment[]): Segment[] {
  const lines = Object.entries(headers).flatMap(([name, value]) => (value ? `${name}: ${value}${EOL}` : []));
  return [lines.join('') + EOL, ...body];
}

/** Joins a header's items, one per line. */
export function foldItems(items: readonly string[], separator = ''): string {
  return items.join(`${separator}${EOL} `);
}

export function encodeBase64Lines(bytes: Uint8Array): string[] {
  return encodeBase64(bytes).match(new RegExp(`.{1,${BASE64_LINE_LENGTH}}`, 'g')) ?? [];
}

export function* encodeSegments(segments: readonly Segment[]): Generator<Uint8Array> {
  for (const segment of segments) {
    if (typeof segment === 'string') {
      yield encodeUtf8(segment);
      continue;
    }
    for (let offset = 0; offset < segment.length; offset += BYTES_PER_CHUNK) {
      const lines = encodeBase64Lines(segment.subarray(offset, offset + BYTES_PER_CHUNK));
      yield encodeUtf8((offset === 0 ? '' : EOL) + lines.join(EOL));
    }
  }
}

/** An upper bound for the output of `encodeSegments`. */
export function getMaxEncodedBytes(segments: readonly Segment[]): number {
  const getSize = (segment: Segment): number =>
    typeof segment === 'string'
      ? encodeUtf8(segment).length
      : Math.ceil(segment.length / BYTES_PER_LINE) * (BASE64_LINE_LENGTH + EOL.length);
  return segments.reduce((sum, segment) => sum + getSize(segment), 0);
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

/** Folds inside a URL that is too long for one line, which RFC 2369 tells readers to undo. */
export function formatUrls(urls: readonly string[]): string {
  const pattern = new RegExp(`.{1,${MAX_PLAIN_LENGTH}}`, 'gu');
  return foldItems(
    urls.map((url) => `<${foldItems(url.replace(/[<>\s\p{Cc}]/gu, '').match(pattern) ?? [])}>`),
    ',',
  );
}

export function formatAddresses(addresses: readonly string[]): string {
  return foldItems(addresses.map(formatBracketed), ',');
}

/** An entity whose own headers can be extended, as the top-level one's are. */
export interface MimePart {
  headers: Headers;
  body: Segment[];
}

export function createLeafPart(headers: Headers, content: Uint8Array): MimePart {
  return {
    headers: { ...headers, 'Content-Transfer-Encoding': 'base64' },
    body: [content],
  };
}

/** `first` alone needs no wrapper. The boundary's `=_` cannot start a line of base64 or of a header. */
export function createMultipart(subtype: string, first: MimePart, others: readonly MimePart[]): MimePart {
  if (others.length === 0) return first;
  const boundary = `=_${subtype}`;
  const sections = [first, ...others].flatMap(({ headers, body }) => [
    `--${boundary}${EOL}`,
    ...formatEntity(headers, body),
    EOL,
  ]);
  return {
    headers: { 'Content-Type': `multipart/${subtype}; boundary="${boundary}"` },
    body: [...sections, `--${boundary}--`],
  };
}
