import { serializeVCard } from '@waxwing/core/contacts/files/vCard';
import { getContactName, type Contact } from '@waxwing/core/contacts/schema';
import { encodeHex, encodeUtf8 } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import { toSafeFileName } from '@waxwing/core/files/fileName';
import { limits } from '@waxwing/core/limits';
import { mapInSlices, type ProgressOptions } from '../async';
import type { LocalFile } from '../services';
import type { SessionContext } from '../sessionContext';
import type { Collection } from '../sync/collection';
import { buildImportPreview, type ImportPreview, type NewContact } from './importPreview';

const ID_DIGEST_BYTES = 16;

export interface ContactImportExport {
  /** Reads a vCard or CSV file and changes nothing. */
  previewImport(file: LocalFile, options?: ProgressOptions): Promise<ImportPreview>;
  /** After a cancellation the contacts so far stay, and a second import adds the rest. */
  importContacts(contacts: readonly NewContact[], options?: ProgressOptions): Promise<void>;
  /** Every contact as vCard text. */
  exportText(): Promise<string>;
  /** A temporary vCard file for the share sheet, with one contact or else all. */
  exportFile(contact?: Contact): Promise<LocalFile>;
}

export function createImportExport(
  { services, identity, sync }: SessionContext,
  records: Collection<Contact>,
): ContactImportExport {
  const { fileSystem, crypto } = services;

  async function deriveId(identityKey: string): Promise<string> {
    const digest = await crypto.hashSha256(encodeUtf8(identityKey));
    return `${identity.memberId}_${encodeHex(digest.slice(0, ID_DIGEST_BYTES))}`;
  }

  async function exportText(): Promise<string> {
    await records.waitUntilLoaded();
    const cards = await mapInSlices(records.getAll(), (slice) => slice.map(serializeVCard));
    return cards.join('');
  }

  return {
    async previewImport({ uri, sizeBytes }, options) {
      if (sizeBytes > limits.importFileBytes) {
        throw new AppError('contact-file-too-large', `sizeBytes ${sizeBytes} exceeds importFileBytes`);
      }
      const bytes = await fileSystem.readBytes(uri, 0, sizeBytes);
      await records.waitUntilLoaded();
      return buildImportPreview(bytes, { existingContacts: records.getAll(), deriveId }, options);
    },
    async importContacts(contacts, options) {
      await mapInSlices(
        contacts,
        async (slice) => {
          await sync.commit(slice.map(({ id, fields }) => records.buildCreate(fields, { id })));
          return [];
        },
        options,
      );
    },
    exportText,
    async exportFile(contact) {
      const bytes = encodeUtf8(contact ? serializeVCard(contact) : await exportText());
      const name = toSafeFileName(`${contact ? getContactName(contact) : 'Contacts'}.vcf`);
      const uri = fileSystem.getUri('temporary', crypto.createId(), name);
      await fileSystem.appendBytes(uri, bytes);
      return { uri, name, mime: 'text/vcard', sizeBytes: bytes.length };
    },
  };
}
