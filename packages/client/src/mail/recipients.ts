import type { Member } from '@waxwing/core/workspace/schema';
import type { MailContext } from './mailContext';

export interface Recipient {
  address: string;
  /** The address when nobody is known by it. */
  name: string;
  /** The member to whom mail for this address is encrypted, or null when it goes out over SMTP. */
  memberId: string | null;
}

export interface Recipients {
  resolve(address: string): Recipient;
  isOwnAddress(address: string): boolean;
}

export function createRecipients({ members, contacts, identity, workspaces }: MailContext): Recipients {
  function findMemberAt(address: string): Member | undefined {
    const [entry] = contacts.addressIndex.getGroup(address);
    return entry?.kind === 'member' ? members.get(entry.id) : undefined;
  }

  /** A member also receives mail at the default subdomain after the workspace has its own domain. */
  function findMember(address: string): Member | undefined {
    const workspace = workspaces.get(identity.workspaceId);
    const [localPart, domain] = address.split('@');
    const isAtDefaultDomain = workspace !== undefined && domain === workspace.defaultMailDomain;
    return (
      findMemberAt(address) ??
      (isAtDefaultDomain ? findMemberAt(`${localPart}@${workspace.mailDomain}`) : undefined)
    );
  }

  return {
    resolve(address) {
      const member = findMember(address);
      const name = member?.displayName ?? contacts.addressIndex.getGroup(address)[0]?.name ?? address;
      return { address, name, memberId: member?.keyId ? member.id : null };
    },
    isOwnAddress: (address) => findMember(address)?.id === identity.memberId,
  };
}
