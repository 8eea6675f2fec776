import { isUtf8 } from 'node:buffer';
import { KB } from '@waxwing/core/limits';

const MAX_REPAIRED_BYTES = 64 * KB;

/** The index of the empty line that ends the headers. */
export function findHeaderEnd(raw: Buffer): number {
  const crlfIndex = raw.indexOf('\r\n\r\n');
  const headers = crlfIndex < 0 ? raw : raw.subarray(0, crlfIndex);
  const lfIndex = headers.indexOf('\n\n');
  return lfIndex < 0 ? headers.length : lfIndex;
}

/** Writes the 8-bit bytes inside an encoded word as escapes, so that the word's own charset applies. */
function escapeEncodedWords(headerBytes: Buffer): Buffer {
  const escapeByte = (byte: string): string => `=${byte.charCodeAt(0).toString(16)}`;
  const headers = headerBytes
    .toString('latin1')
    .replace(/=\?[\w-]+\?Q\?[^?]*\?=/gi, (word) => word.replace(/[\u0080-\u00ff]/g, escapeByte));
  return Buffer.from(headers, 'latin1');
}

function convertToUtf8(bytes: Buffer, charset: string | undefined): Buffer {
  if (charset === undefined || /^(utf|us-ascii)/i.test(charset) || isUtf8(bytes)) return bytes;
  try {
    return Buffer.from(new TextDecoder(charset).decode(bytes));
  } catch (error) {
    // The charset is unknown.
    if (error instanceof RangeError) return bytes;
    throw error;
  }
}

/** Older mailers write unencoded headers in the body's charset, which postal-mime reads as Windows-1252. */
export function convertHeadersToUtf8(raw: Buffer): Buffer {
  const headerBytes = raw.subarray(0, findHeaderEnd(raw));
  if (headerBytes.length > MAX_REPAIRED_BYTES || isUtf8(headerBytes)) return raw;
  const charset = /charset="?([\w-]+)/i.exec(raw.toString('latin1', 0, MAX_REPAIRED_BYTES))?.[1];
  return Buffer.concat([
    convertToUtf8(escapeEncodedWords(headerBytes), charset),
    raw.subarray(headerBytes.length),
  ]);
}
