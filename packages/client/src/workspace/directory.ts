import { deriveKeyId } from '@waxwing/core/crypto/keyPair';
import { decodeBase64 } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import {
  memberSchema,
  publicKeySchema,
  workspaceSchema,
  type Member,
  type PublicKeyRecord,
  type Workspace,
} from '@waxwing/core/workspace/schema';
import type { ClientServices } from '../services';
import type { Collection } from '../sync/collection';
import type { SyncEngine } from '../sync/syncEngine';

/** What the server publishes to every member of the workspace. */
export interface Directory {
  /** Holds one record, whose id is the workspace id. */
  workspaces: Collection<Workspace>;
  members: Collection<Member>;
  publicKeys: Collection<PublicKeyRecord>;
}

export function createDirectory({ crypto }: ClientServices, sync: SyncEngine): Directory {
  return {
    workspaces: sync.addCollection({
      name: 'workspaces',
      audience: 'workspace',
      decode: (document) => workspaceSchema.parse(document),
    }),
    members: sync.addCollection({
      name: 'members',
      audience: 'workspace',
      decode: (document) => memberSchema.parse(document),
    }),
    publicKeys: sync.addCollection({
      name: 'publicKeys',
      audience: 'workspace',
      isAppendOnly: true,
      async decode(document) {
        const record = publicKeySchema.parse(document);
        if ((await deriveKeyId(crypto, decodeBase64(record.publicKey))) !== record.id) {
          throw new AppError('decryption-failed', `publicKey does not match keyId ${record.id}`);
        }
        return record;
      },
    }),
  };
}
