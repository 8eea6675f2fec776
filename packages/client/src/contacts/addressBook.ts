import { removeDuplicates } from '@waxwing/core/arrays';
import { buildSearchText, foldText, matchesTerms, parseSearchTerms } from '@waxwing/core/contacts/matching';
import { getContactName, type Contact } from '@waxwing/core/contacts/schema';
import type { Member } from '@waxwing/core/workspace/schema';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import { createRecordMap, type RecordChange, type RecordSource } from '../sync/recordMap';

export const ALL_ENTRIES_KEY = 'all';
const OTHER_SECTION = '#';
const MAX_SUGGESTION_COUNT = 8;

/** A contact or a workspace member. Its id is the contact's or the member's. */
export interface AddressBookEntry {
  id: string;
  kind: 'contact' | 'member';
  name: string;
  emails: readonly string[];
  /** The second line of a row. */
  detail: string;
  /** The name's first letter, or `#`. */
  section: string;
  sortKey: string;
  searchText: string;
}

export interface AddressSuggestion {
  name: string;
  email: string;
  /** Null for an address outside the workspace. */
  memberId: string | null;
}

export interface AddressBook {
  /** One group, `ALL_ENTRIES_KEY`, in alphabetical order with the section `#` last. */
  entryIndex: GroupIndex<AddressBookEntry>;
  /** By lower-case address. A member comes before a contact with the same address. */
  addressIndex: GroupIndex<AddressBookEntry>;
  /** For recipient and attendee fields. Ignores case and accents; matches at the start of a word come first. */
  suggestAddresses(query: string, excludedEmails?: readonly string[]): AddressSuggestion[];
}

function getOrdering(name: string): Pick<AddressBookEntry, 'section' | 'sortKey'> {
  const foldedName = foldText(name);
  const [initial = ''] = foldedName;
  // A section for each character of a script without case, such as Chinese, would hold one name each.
  const hasSection = initial.toUpperCase() !== initial;
  return hasSection
    ? { section: initial.toUpperCase(), sortKey: `0${foldedName}` }
    : { section: OTHER_SECTION, sortKey: `1${foldedName}` };
}

function toContactEntry(contact: Contact): AddressBookEntry {
  const { id, company, emails, phones } = contact;
  const name = getContactName(contact);
  return {
    id,
    kind: 'contact',
    name,
    emails,
    detail: [company, ...emails, ...phones].find((text) => text !== '' && text !== name) ?? '',
    ...getOrdering(name),
    searchText: buildSearchText([name, company, ...emails], phones),
  };
}

function toMemberEntry({ id, displayName, email, status }: Member): AddressBookEntry | undefined {
  if (status !== 'active') return undefined;
  return {
    id,
    kind: 'member',
    name: displayName,
    emails: [email],
    detail: email,
    ...getOrdering(displayName),
    searchText: buildSearchText([displayName, email]),
  };
}

function compareByName(first: AddressBookEntry, second: AddressBookEntry): number {
  return Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey);
}

export function searchEntries(
  entries: readonly AddressBookEntry[],
  query: string,
): readonly AddressBookEntry[] {
  const terms = parseSearchTerms(query);
  return terms.length === 0 ? entries : entries.filter(({ searchText }) => matchesTerms(searchText, terms));
}

/** Both sources must still be empty: entries are derived from their changes. */
export function createAddressBook(
  contacts: RecordSource<Contact>,
  members: RecordSource<Member>,
): AddressBook {
  const entries = createRecordMap<AddressBookEntry>();
  const entryIndex = createGroupIndex(entries, { getKeys: () => [ALL_ENTRIES_KEY], compare: compareByName });
  const addressIndex = createGroupIndex(entries, {
    getKeys: ({ emails }) => removeDuplicates(emails),
    compare: (first, second) => Number(second.kind === 'member') - Number(first.kind === 'member'),
  });

  function applyChanges<Item>(
    changes: readonly RecordChange<Item>[],
    toEntry: (record: Item) => AddressBookEntry | undefined,
  ): void {
    entries.setRecords(changes.map(({ id, current }) => [id, current && toEntry(current)]));
  }
  contacts.subscribe((changes) => applyChanges(changes, toContactEntry));
  members.subscribe((changes) => applyChanges(changes, toMemberEntry));

  function suggestAddresses(query: string, excludedEmails: readonly string[] = []): AddressSuggestion[] {
    const [firstTerm] = parseSearchTerms(query);
    if (firstTerm === undefined) return [];
    const laterWordStart = ` ${firstTerm}`;
    const getRank = ({ searchText, kind }: AddressBookEntry): number =>
      (searchText.startsWith(firstTerm) || searchText.includes(laterWordStart) ? 0 : 2) +
      (kind === 'member' ? 0 : 1);
    const matches = searchEntries(entryIndex.getGroup(ALL_ENTRIES_KEY), query);
    const ranks = matches.map(getRank);
    const rankedMatches = [0, 1, 2, 3].flatMap((rank) => matches.filter((_, index) => ranks[index] === rank));

    const seenEmails = new Set(excludedEmails.map((email) => email.toLowerCase()));
    const suggestions: AddressSuggestion[] = [];
    for (const { name, emails } of rankedMatches) {
      for (const email of emails.filter((address) => !seenEmails.has(address))) {
        const [holder] = addressIndex.getGroup(email);
        seenEmails.add(email);
        suggestions.push({ name, email, memberId: holder?.kind === 'member' ? holder.id : null });
      }
      if (suggestions.length >= MAX_SUGGESTION_COUNT) break;
    }
    return suggestions.slice(0, MAX_SUGGESTION_COUNT);
  }

  return { entryIndex, addressIndex, suggestAddresses };
}
