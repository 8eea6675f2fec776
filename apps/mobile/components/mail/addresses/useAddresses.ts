import { useCurrentMember, useWorkspace } from '../../../hooks/useDirectory';
import { useRecords } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import type { AliasWithAddress } from './addresses.model';

export interface OwnAddress {
  address: string;
  description: string;
}

/** The workspace's aliases and groups, by address. */
export function useAliases(): AliasWithAddress[] {
  const mailDomain = useWorkspace()?.mailDomain ?? '';
  return useRecords(useSession().mail.aliases.records)
    .map((alias) => ({ ...alias, address: `${alias.localPart}@${mailDomain}` }))
    .sort((first, second) => first.address.localeCompare(second.address));
}

/** Where the user receives mail and may send it from, their main address first. */
export function useOwnAddresses(): OwnAddress[] {
  const member = useCurrentMember();
  const aliases = useAliases();
  if (member === undefined) return [];
  return [
    { address: member.email, description: 'Main address' },
    ...aliases
      .filter(({ memberIds }) => memberIds.includes(member.id))
      .map(({ address, kind, groupName }) => ({
        address,
        description: kind === 'group' ? `Group: ${groupName}` : 'Alias',
      })),
  ];
}
