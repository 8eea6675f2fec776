import type { Contact } from '@waxwing/core/contacts/schema';
import type { Member } from '@waxwing/core/workspace/schema';
import { createGroupIndex } from '../sync/groupIndex';
import type { MailContext } from './mailContext';

const MAX_SUGGESTION_COUNT = 8;

export interface Recipient {
  address: string;
  /** The address when nobody is known by it. */
  name: string;
  /** The member to whom mail for this address is encrypted, or null when it goes out over SMTP. */
  memberId: string | null;
}

export interface Recipients {
  resolve(address: string): Recipient;
  findContact(address: string): Contact | undefined;
  isOwnAddress(address: string): boolean;
  /** Members, then contacts, with a word of their name or address that starts with each word of `query`. */
  suggest(query: string, excludedAddresses: readonly string[]): Recipient[];
}

function getSearchWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .split(/[\s,.@_+-]+/)
    .filter(Boolean);
}

function getInitials(text: string): string[] {
  return [...new Set(getSearchWords(text).map((word) => word.charAt(0)))];
}

export function createRecipients({ members, contacts, identity, workspaces }: MailContext): Recipients {
  const compareByName = (first: Contact, second: Contact): number =>
    Number(first.name > second.name) - Number(first.name < second.name);
  const membersByAddress = createGroupIndex(members, {
    getKeys: ({ email, status }) => (status === 'removed' ? [] : [email]),
    compare: () => 0,
  });
  const contactsByAddress = createGroupIndex(contacts.records, {
    getKeys: ({ emails }) => [...new Set(emails.map((email) => email.toLowerCase()))],
    compare: compareByName,
  });
  const contactsByInitial = createGroupIndex(contacts.records, {
    getKeys: ({ name, emails }) => (emails.length > 0 ? getInitials([name, ...emails].join(' ')) : []),
    compare: compareByName,
  });

  /** A member also receives mail at the default subdomain after the workspace has its own domain. */
  function findMember(address: string): Member | undefined {
    const workspace = workspaces.get(identity.workspaceId);
    const [localPart, domain] = address.split('@');
    const currentAddress =
      workspace && domain === workspace.defaultMailDomain ? `${localPart}@${workspace.mailDomain}` : address;
    return membersByAddress.getGroup(address)[0] ?? membersByAddress.getGroup(currentAddress)[0];
  }

  const findContact = (address: string): Contact | undefined => contactsByAddress.getGroup(address)[0];

  function resolve(address: string): Recipient {
    const member = findMember(address);
    return {
      address,
      name: member?.displayName || findContact(address)?.name || address,
      memberId: member?.keyId ? member.id : null,
    };
  }

  function suggest(query: string, excludedAddresses: readonly string[]): Recipient[] {
    const queryWords = getSearchWords(query);
    const colleagues = members
      .getAll()
      .filter(
        ({ id, status }) => status !== 'removed' && (id !== identity.memberId || queryWords.length > 0),
      );
    const people = [
      ...colleagues.map(({ displayName, email }) => ({ name: displayName, emails: [email] })),
      ...contactsByInitial.getGroup(queryWords[0]?.charAt(0) ?? ''),
    ];
    const addresses = new Set<string>();
    for (const { name, emails } of people) {
      for (const address of emails.map((email) => email.toLowerCase())) {
        const words = getSearchWords(`${name} ${address}`);
        const isMatch = queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
        if (isMatch && !excludedAddresses.includes(address)) addresses.add(address);
      }
      if (addresses.size >= MAX_SUGGESTION_COUNT) break;
    }
    return [...addresses].map(resolve);
  }

  return {
    resolve,
    findContact,
    suggest,
    isOwnAddress: (address) => findMember(address)?.id === identity.memberId,
  };
}
