import { contactSchema, getContactName, type Contact } from '@waxwing/core/contacts/schema';
import type { SessionContext } from '../sessionContext';
import type { Collection } from '../sync/collection';
import { createAddressBook, type AddressBook } from './addressBook';

export interface ContactsFeature extends AddressBook {
  /** `emails` are stored in lower case. */
  records: Collection<Contact>;
}

export function createContactsFeature(context: SessionContext): ContactsFeature {
  const records = context.sync.addCollection<Contact>({
    name: 'contacts',
    decode: (document) => contactSchema.parse(document),
    describe: (contact) => `Contact “${getContactName(contact)}”`,
  });
  return { records, ...createAddressBook(records, context.members) };
}
