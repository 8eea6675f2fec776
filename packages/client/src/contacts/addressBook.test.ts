import type { Contact } from '@waxwing/core/contacts/schema';
import type { Member } from '@waxwing/core/workspace/schema';
import { buildContact } from '@waxwing/dev/testing/contacts';
import { describe, expect, it } from 'vitest';
import { createRecordMap } from '../sync/recordMap';
import { ALL_ENTRIES_KEY, createAddressBook, searchEntries, type AddressBook } from './addressBook';

const DANA: Member = {
  id: 'dana',
  ownerId: 'dana',
  readerIds: ['alder'],
  updatedAt: 1,
  externalUserId: 'dana',
  email: 'dana@alder.example',
  displayName: 'Dana Whitfield',
  role: 'member',
  status: 'active',
  keyId: 'key',
};

function buildAddressBook(contactFields: Partial<Contact>[], memberRecords: Member[] = []): AddressBook {
  const contacts = createRecordMap<Contact>();
  const members = createRecordMap<Member>();
  const addressBook = createAddressBook(contacts, members);
  contacts.setRecords(
    contactFields.map((fields, index) => [
      `contact-${index}`,
      buildContact({ ...fields, id: `contact-${index}` }),
    ]),
  );
  members.setRecords(memberRecords.map((member) => [member.id, member]));
  return addressBook;
}

function findNames({ entryIndex }: AddressBook, query = ''): string[] {
  return searchEntries(entryIndex.getGroup(ALL_ENTRIES_KEY), query).map(({ name }) => name);
}

describe('the address book', () => {
  it('sorts an accented name with its base letter', () => {
    expect(findNames(buildAddressBook([{ name: 'ben' }, { name: 'Åsa' }], [DANA]))).toEqual([
      'Åsa',
      'ben',
      'Dana Whitfield',
    ]);
  });

  it('sorts a name without an initial letter last', () => {
    expect(findNames(buildAddressBook([{ name: '3M' }, { name: 'ben' }]))).toEqual(['ben', '3M']);
  });

  it('leaves out a removed member', () => {
    expect(findNames(buildAddressBook([], [{ ...DANA, status: 'removed' }]))).toEqual([]);
  });

  it.each(['soren', 'MULLER', 'müller søren', 'strasse', '7946 00'])('finds a contact by %j', (query) => {
    const soren = { name: 'Søren Müller', company: 'Straße AG', phones: ['+44 (20) 7946-0018'] };

    expect(findNames(buildAddressBook([soren, { name: 'Kofi' }]), query)).toEqual(['Søren Müller']);
  });
});

describe('suggestAddresses', () => {
  it('ranks a match at the start of a word first', () => {
    const { suggestAddresses } = buildAddressBook([
      { name: 'Aidan', emails: ['a@one.example'] },
      { name: 'Dan', emails: ['d@two.example'] },
    ]);

    expect(suggestAddresses('dan').map(({ name }) => name)).toEqual(['Dan', 'Aidan']);
  });

  it('offers once an address that a member and a contact share', () => {
    const { suggestAddresses } = buildAddressBook([{ name: 'Dana', emails: [DANA.email] }], [DANA]);

    expect(suggestAddresses('dana')).toEqual([
      { name: 'Dana Whitfield', email: DANA.email, memberId: 'dana' },
    ]);
  });

  it('leaves out excluded addresses', () => {
    expect(buildAddressBook([], [DANA]).suggestAddresses('dana', ['Dana@alder.example'])).toEqual([]);
  });
});
