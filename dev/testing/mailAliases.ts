import { randomUUID } from 'node:crypto';

import type { MemberDevice } from './testDevice';
import { waitUntil } from './waitUntil';

interface AliasOptions {
  localPart: string;
  members: MemberDevice[];
  /** Makes it a group address. */
  groupName?: string;
}

/** Resolves once the admin's and the members' devices have it. */
export async function createAlias(
  admin: MemberDevice,
  { localPart, members, groupName = '' }: AliasOptions,
): Promise<{ aliasId: string; address: string }> {
  const aliasId = randomUUID();
  const memberIds = members.map(({ account }) => account.memberId);
  const kind = groupName === '' ? 'alias' : 'group';
  await admin.session.mail.aliases.save(aliasId, { kind, localPart, groupName, memberIds });
  await waitUntil(() => members.every(({ session }) => session.mail.aliases.records.get(aliasId)));
  return { aliasId, address: admin.account.email.replace(/^[^@]+/, localPart) };
}
