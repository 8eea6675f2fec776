import { isUtf8 } from 'node:buffer';
import { KB } from '@waxwing/core/limits';

const CHARSET_SEARCH_BYTES = 64 * KB;

/** The index of the empty line that ends the headers. */
export function findHeaderEnd(raw: Buffer): number {
  const indexes = [raw.indexOf('\r\n\r\n'), raw.indexOf('\n\n')].filter((index) => index >= 0);
  return Math.min(raw.length, ...indexes);
}

/** Older mailers write unencoded headers in the body's charset, which postal-mime reads as Windows-1252. */
export function convertHeadersToUtf8(raw: Buffer): Buffer {
  const headerBytes = raw.subarray(0, findHeaderEnd(raw));
  if (isUtf8(headerBytes)) return raw;
  const charset = /charset="?([\w-]+)/i.exec(raw.toString('latin1', 0, CHARSET_SEARCH_BYTES))?.[1];
  if (charset === undefined || /^(utf|iso-8859-1$|us-ascii|windows-1252)/i.test(charset)) return raw;
  try {
    return Buffer.concat([
      Buffer.from(new TextDecoder(charset).decode(headerBytes)),
      raw.subarray(headerBytes.length),
    ]);
  } catch (error) {
    // The charset is unknown.
    if (error instanceof RangeError) return raw;
    throw error;
  }
}
