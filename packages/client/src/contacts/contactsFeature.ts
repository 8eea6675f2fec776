import { contactSchema, getContactName, type Contact } from '@waxwing/core/contacts/schema';
import { getNameKey } from '@waxwing/core/mail/nameKey';
import type { SessionContext } from '../sessionContext';
import type { Collection } from '../sync/collection';
import { createAddressBook, type AddressBook } from './addressBook';
import { createImportExport, type ContactImportExport } from './importExport';

export interface ContactsFeature extends AddressBook, ContactImportExport {
  /** `emails` are stored in lower case. */
  records: Collection<Contact>;
}

export function createContactsFeature(context: SessionContext): ContactsFeature {
  const records = context.sync.addCollection<Contact>({
    name: 'contacts',
    decode: (document) => contactSchema.parse(document),
    // The server's look-alike check finds contacts by `nameKey`.
    encode: async ({ record, changedFields }) => ({ ...changedFields, nameKey: getNameKey(record.name) }),
    describe: (contact) => `Contact “${getContactName(contact)}”`,
  });
  return { records, ...createAddressBook(records, context.members), ...createImportExport(context, records) };
}
