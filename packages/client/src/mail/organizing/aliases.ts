import { getAddressDomain, getLocalPart, removeAddressTag } from '@waxwing/core/emailAddress';
import { mailAliasSchema, type AliasForm, type MailAlias } from '@waxwing/core/mail/aliases';
import type { Collection } from '../../sync/collection';
import { createGroupIndex } from '../../sync/groupIndex';
import type { MailContext } from '../mailContext';

/** The workspace's aliases and group addresses. Changing one needs an admin and a connection. */
export interface Aliases {
  records: Collection<MailAlias>;
  findByAddress(address: string): MailAlias | undefined;
  /** Pass the same `aliasId` to change it, or to repeat a request that timed out. Throws `address-taken`. */
  save(aliasId: string, alias: AliasForm): Promise<void>;
  remove(aliasId: string): Promise<void>;
}

export function createAliases({ api, sync, identity, workspaces }: MailContext): Aliases {
  const records = sync.addCollection({
    name: 'mailAliases',
    audience: 'workspace',
    decode: (document) => mailAliasSchema.parse(document),
  });
  const aliasesByLocalPart = createGroupIndex(records, {
    getKeys: ({ localPart }) => [localPart],
    compare: (first, second) => second.updatedAt - first.updatedAt,
  });

  return {
    records,
    findByAddress(address) {
      const workspace = workspaces.get(identity.workspaceId);
      if (![workspace?.mailDomain, workspace?.defaultMailDomain].includes(getAddressDomain(address)))
        return undefined;
      return aliasesByLocalPart.getGroup(getLocalPart(removeAddressTag(address)))[0];
    },
    async save(aliasId, alias) {
      await api.callOperation('saveMailAlias', { aliasId, alias });
      await records.fetch(aliasId);
    },
    async remove(aliasId) {
      await api.callOperation('deleteMailAlias', { aliasId });
      await records.fetch(aliasId);
    },
  };
}
