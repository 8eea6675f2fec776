import { getAddressDomain, getLocalPart, removeAddressTag } from '@waxwing/core/emailAddress';
import type { MailAlias } from '@waxwing/core/mail/aliases';
import type { Member } from '@waxwing/core/workspace/schema';
import type { MailContext } from './mailContext';
import type { Aliases } from './organizing/aliases';

export interface Recipient {
  address: string;
  /** The address when nobody is known by it. */
  name: string;
  /**
   * The one member behind the address, to whom mail is end-to-end encrypted. Null for an outside address,
   * and for a group, since only the server asserts its membership.
   */
  memberId: string | null;
  /** The members to whom mail for this address is encrypted. Empty when it goes out over SMTP. */
  readerIds: string[];
}

export interface Recipients {
  resolve(address: string): Recipient;
  /** The user's main address or one of their aliases, with or without a tag. */
  isOwnAddress(address: string): boolean;
  /** An own address, or that of one of the user's groups. */
  canSendAs(address: string): boolean;
  /** The name that mail from one of these addresses carries. */
  getSenderName(fromAddr: string): string;
  waitUntilLoaded(): Promise<void>;
}

export function createRecipients(
  { members, contacts, identity, workspaces }: MailContext,
  aliases: Aliases,
): Recipients {
  function findMemberAt(address: string): Member | undefined {
    const [entry] = contacts.addressIndex.getGroup(address);
    return entry?.kind === 'member' ? members.get(entry.id) : undefined;
  }

  /** A member also receives mail at the default subdomain after the workspace has its own domain. */
  function findMember(taggedAddress: string): Member | undefined {
    const alias = aliases.findByAddress(taggedAddress);
    if (alias) return alias.kind === 'alias' ? members.get(alias.memberIds[0] ?? '') : undefined;
    const address = removeAddressTag(taggedAddress);
    const workspace = workspaces.get(identity.workspaceId);

    const isAtDefaultDomain =
      workspace !== undefined && getAddressDomain(address) === workspace.defaultMailDomain;
    return (
      findMemberAt(address) ??
      (isAtDefaultDomain ? findMemberAt(`${getLocalPart(address)}@${workspace.mailDomain}`) : undefined)
    );
  }

  function findGroup(address: string): MailAlias | undefined {
    const alias = aliases.findByAddress(address);
    return alias?.kind === 'group' ? alias : undefined;
  }

  const isOwnAddress = (address: string): boolean => findMember(address)?.id === identity.memberId;

  return {
    isOwnAddress,
    resolve(address) {
      const group = findGroup(address);
      if (group) return { address, name: group.groupName, memberId: null, readerIds: group.memberIds };
      const member = findMember(address);
      const name = member?.displayName ?? contacts.addressIndex.getGroup(address)[0]?.name ?? address;
      const memberId = member?.keyId ? member.id : null;
      return { address, name, memberId, readerIds: memberId === null ? [] : [memberId] };
    },
    canSendAs: (address) =>
      findGroup(address)?.memberIds.includes(identity.memberId) ?? isOwnAddress(address),
    getSenderName: (fromAddr) =>
      findGroup(fromAddr)?.groupName ?? members.get(identity.memberId)?.displayName ?? '',
    async waitUntilLoaded() {
      await Promise.all([members, workspaces, aliases.records].map((source) => source.waitUntilLoaded()));
    },
  };
}
