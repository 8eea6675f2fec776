import {
  isomorphicDecode,
  legacyHookDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
import { AppError } from '../../errors';
import { limits } from '../../limits';
import { openCsv } from './csv';
import type { ContactFile } from './fileRecord';
import { openVCards } from './vCard';

/** Excel and Outlook save in the Windows code page unless told otherwise, and only a vCard names it. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const declaredCharset = /;CHARSET=([\w-]+)/i.exec(isomorphicDecode(bytes))?.[1] ?? '';
    // A byte-order mark, as UTF-16 files have, takes precedence over the encoding given here.
    return legacyHookDecode(bytes, normalizeEncoding(declaredCharset) ?? 'windows-1252');
  }
}

/** Tells the format from the content: phones report unreliable types, and users rename files. */
export function openContactFile(bytes: Uint8Array): ContactFile {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new AppError('contact-file-not-text', 'The file contains a NUL character');
  if (text.trim() === '') throw new AppError('contact-file-empty', 'The file is blank');

  const file = /^\s*BEGIN:VCARD/i.test(text) ? openVCards(text) : openCsv(text);
  const recordCount = file.records.length;
  if (recordCount === 0) throw new AppError('contact-file-empty', 'The file has no records');
  if (recordCount > limits.importRecordCount) {
    throw new AppError('contact-file-too-large', `recordCount ${recordCount} exceeds importRecordCount`);
  }
  return file;
}
