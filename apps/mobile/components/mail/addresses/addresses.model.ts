import { getLocalPart } from '@waxwing/core/emailAddress';
import type { MailAlias } from '@waxwing/core/mail/aliases';
import type { Member } from '@waxwing/core/workspace/schema';

export type AliasWithAddress = MailAlias & { address: string };

/** One removed member for each address that has no recipient. */
export function findUnassignedMembers(members: readonly Member[], aliases: readonly MailAlias[]): Member[] {
  const usedLocalParts = new Set([
    ...members.filter(({ status }) => status !== 'removed').map(({ email }) => getLocalPart(email)),
    ...aliases.map(({ localPart }) => localPart),
  ]);
  // A deleted account has no address left, and a cancelled invitation never used its own.
  const formerMembers = members.filter(
    ({ status, email, keyId }) => status === 'removed' && email !== '' && keyId !== null,
  );
  const membersByLocalPart = new Map(formerMembers.map((member) => [getLocalPart(member.email), member]));
  return [...membersByLocalPart]
    .filter(([localPart]) => !usedLocalParts.has(localPart))
    .map(([, member]) => member);
}
