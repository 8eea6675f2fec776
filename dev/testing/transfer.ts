import type { LocalFile } from '@waxwing/client/services';
import type { MailImport } from '@waxwing/core/transfer/schema';

import type { MemberDevice } from './testDevice';
import { waitUntil } from './waitUntil';

export function buildMbox(rawMails: readonly string[]): string {
  return rawMails.map((raw) => `From - Tue Mar  5 09:30:00 2024\r\n${raw}\r\n`).join('');
}

/** Resolves with the report once the import has ended. */
export function waitForImport({ session }: MemberDevice, importId: string): Promise<MailImport> {
  return waitUntil(() => {
    const mailImport = session.transfer.imports.get(importId);
    return mailImport && !['uploading', 'running'].includes(mailImport.status) && mailImport;
  });
}

export async function importFileContent(
  device: MemberDevice,
  content: string | Uint8Array,
  { fileName = 'Mail.mbox', folderName = 'Inbox' } = {},
): Promise<MailImport> {
  const file = await device.createLocalFile(fileName, content);
  return waitForImport(device, await device.session.transfer.importFile(file, folderName));
}

export async function readLocalFile(
  { fileSystem }: MemberDevice,
  file: LocalFile | undefined,
): Promise<Buffer> {
  if (file === undefined) throw new Error('The export has no such file');
  return Buffer.from(await fileSystem.readBytes(file.uri, 0, file.sizeBytes));
}
