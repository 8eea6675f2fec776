import { MAIL_FILE_HEAD_BYTES } from '@waxwing/core/transfer/mailFile';
import { decodeWords } from 'postal-mime';
import { findHeaderEnd } from '../mail/inbound/headerBlock';

/** The unfolded header block, for what must be known before, or without, parsing the whole message. */
export function readHeaderBlock(raw: Buffer): string {
  const head = raw.subarray(0, MAIL_FILE_HEAD_BYTES);
  return head.toString('utf8', 0, findHeaderEnd(head)).replace(/\r?\n(?=[ \t])/g, '');
}

/** The first value of the header `name`, which is the latest that a program added. */
export function findHeader(headerBlock: string, name: string): string | undefined {
  return new RegExp(`^${name}:(.*)`, 'im').exec(headerBlock)?.[1]?.trim();
}

export function readSubject(raw: Buffer): string {
  return decodeWords(findHeader(readHeaderBlock(raw), 'subject') ?? '');
}
