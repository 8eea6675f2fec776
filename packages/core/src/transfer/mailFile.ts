import { decodeUtf8 } from '../encoding';
import { AppError } from '../errors';
import { KB } from '../limits';

/** How much of a file's start `detectMailFile` reads. */
export const MAIL_FILE_HEAD_BYTES = 64 * KB;

const UTF8_BOM = [0xef, 0xbb, 0xbf];
const WHITESPACE_BYTES = [0x09, 0x0a, 0x0d, 0x20];
const MIN_KNOWN_HEADER_COUNT = 2;
const KNOWN_HEADER =
  /(^|\n)(from|to|date|subject|message-id|received|return-path|mime-version|content-type)[ \t]*:/gi;

/** True when `text` starts with a header block that has at least two of the usual mail headers. */
export function hasMailHeaders(text: string): boolean {
  const [headerBlock = ''] = text.split(/\n\r?\n/, 1);
  const knownHeaderCount = headerBlock.match(KNOWN_HEADER)?.length ?? 0;
  return /^[\w.-]+[ \t]*:/.test(headerBlock) && knownHeaderCount >= MIN_KNOWN_HEADER_COUNT;
}

/** Decides by content, since Thunderbird's and Apple's files have no extension. Throws `import-not-mail`. */
export function detectMailFile(head: Uint8Array): { format: 'mbox' | 'eml'; startOffset: number } {
  let startOffset = UTF8_BOM.every((byte, index) => head[index] === byte) ? UTF8_BOM.length : 0;
  while (WHITESPACE_BYTES.includes(head[startOffset] ?? 0)) startOffset++;
  const text = decodeUtf8(head.subarray(startOffset, MAIL_FILE_HEAD_BYTES));
  if (hasMailHeaders(text)) return { format: 'eml', startOffset };
  if (/^From [^\n]*\n[\w.-]+:/.test(text)) return { format: 'mbox', startOffset };
  throw new AppError('import-not-mail', 'The file starts with neither an mbox separator nor mail headers');
}
