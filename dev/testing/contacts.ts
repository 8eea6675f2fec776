import type { Contact, ContactFields } from '@waxwing/core/contacts/schema';

export function buildContactFields(fields: Partial<ContactFields> = {}): ContactFields {
  return { name: 'Ingrid Larsen', company: '', emails: [], phones: [], notes: '', ...fields };
}

export function buildContact(fields: Partial<Contact> = {}): Contact {
  return {
    id: 'contact-1',
    ownerId: 'maya',
    readerIds: ['maya'],
    updatedAt: 1,
    ...buildContactFields(),
    ...fields,
  };
}
