import { decodeFileText } from '../../decodeFileText';
import { AppError } from '../../errors';
import { limits } from '../../limits';
import { openCsv } from './csv';
import type { ContactFile } from './fileRecord';
import { openVCards } from './vCard';

/** Tells the format from the content: phones report unreliable types, and users rename files. */
export function openContactFile(bytes: Uint8Array): ContactFile {
  const text = decodeFileText(bytes).replace(/\r\n?/g, '\n');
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
