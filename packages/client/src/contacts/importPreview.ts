import { openContactFile } from '@waxwing/core/contacts/files/contactFile';
import {
  getIdentityKeys,
  readRecord,
  type ContactFile,
  type ImportedContact,
  type SkippedRecord,
} from '@waxwing/core/contacts/files/fileRecord';
import { getContactName, type ContactFields } from '@waxwing/core/contacts/schema';
import { mapInSlices, type ProgressOptions } from '../async';

export interface NewContact extends ImportedContact {
  id: string;
}

export interface ImportPreview extends Pick<ContactFile, 'format' | 'ignoredColumns'> {
  contacts: NewContact[];
  skipped: SkippedRecord[];
}

interface PreviewContext {
  existingContacts: readonly (ContactFields & { id: string })[];
  /** Equal keys give equal ids, so two devices that import one file create the same records. */
  deriveId(identityKey: string): Promise<string>;
}

export async function buildImportPreview(
  bytes: Uint8Array,
  { existingContacts, deriveId }: PreviewContext,
  options?: ProgressOptions,
): Promise<ImportPreview> {
  const { format, records, ignoredColumns } = openContactFile(bytes);
  const existingIds = new Set(existingContacts.map(({ id }) => id));
  const existingKeys = new Set(
    await mapInSlices(existingContacts, (slice) =>
      slice.flatMap((contact) => getIdentityKeys(contact).allKeys),
    ),
  );
  const importedKeys = new Set<string>();

  async function classifyContact(contact: ImportedContact): Promise<NewContact | SkippedRecord> {
    const { strongestKeys, allKeys } = getIdentityKeys(contact.fields);
    const skipped = { position: contact.position, name: getContactName(contact.fields) };
    if (strongestKeys.some((key) => existingKeys.has(key))) return { ...skipped, reason: 'existing' };
    if (strongestKeys.some((key) => importedKeys.has(key))) return { ...skipped, reason: 'repeated' };
    for (const key of allKeys) importedKeys.add(key);
    // The id still finds a contact that was renamed after an earlier import.
    const id = await deriveId(strongestKeys.join('\n'));
    return existingIds.has(id) ? { ...skipped, reason: 'existing' } : { ...contact, id };
  }

  const results = await mapInSlices(
    records,
    (slice) =>
      Promise.all(
        slice.map(readRecord).map(async (result) => ('reason' in result ? result : classifyContact(result))),
      ),
    options,
  );
  return {
    format,
    ignoredColumns,
    contacts: results.filter((result) => 'id' in result),
    skipped: results.filter((result) => 'reason' in result),
  };
}
