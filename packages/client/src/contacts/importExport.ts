import { serializeVCard } from '@waxwing/core/contacts/files/vCard';
import { getContactName, type Contact } from '@waxwing/core/contacts/schema';
import { AppError } from '@waxwing/core/errors';
import { deriveOwnedId } from '@waxwing/core/ids';
import { limits } from '@waxwing/core/limits';
import { mapInSlices, type ProgressOptions } from '../async';
import type { LocalFile } from '../services';
import type { SessionContext } from '../sessionContext';
import type { Collection } from '../sync/collection';
import { writeTemporaryFile } from '../temporaryFile';
import { buildImportPreview, type ImportPreview, type NewContact } from './importPreview';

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

  const deriveId = (identityKey: string): Promise<string> =>
    deriveOwnedId(crypto, identity.memberId, identityKey);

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
      const text = contact ? serializeVCard(contact) : await exportText();
      const name = `${contact ? getContactName(contact) : 'Contacts'}.vcf`;
      return writeTemporaryFile(services, { name, mime: 'text/vcard', text });
    },
  };
}
