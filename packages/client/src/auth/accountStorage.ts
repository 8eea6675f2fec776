import { AppError } from '@waxwing/core/errors';
import { z } from 'zod';
import type { ClientServices } from '../services';
import type { Identity } from '../sync/syncContext';

const ACCOUNT_KEY = 'waxwing.account';
const DATA_OWNER_KEY = 'waxwing.dataOwner';
const ACCOUNT_FORMAT_VERSION = 1;

const identitySchema = z.object({ memberId: z.string(), workspaceId: z.string(), deviceId: z.string() });

const storedAccountSchema = z.object({
  identity: identitySchema,
  loginEmail: z.string(),
  workspaceName: z.string(),
  step: z.enum(['needsKeySetup', 'needsPassphrase', 'verified']),
  /** Base64. They outlast a lost session, so that the same member finds their queued changes. */
  keys: z.object({ privateKey: z.string(), storageKey: z.string() }).nullable(),
  /** The verified device that this one was before it lost its session. */
  previousDeviceId: z.string().nullable(),
  signOutToken: z.string().optional(),
});

export type StoredAccount = z.infer<typeof storedAccountSchema>;

/**
 * The account is in the keychain, and a marker that names the owner of the local data is beside that
 * data. An account without a marker outlived a reinstall. A marker without an account is an
 * interrupted sign-out, or a backup restored to another phone.
 */
export interface AccountStorage {
  read(): Promise<{ account: StoredAccount | null; dataOwner: Identity | null }>;
  write(account: StoredAccount): Promise<void>;
  removeAccount(): Promise<void>;
  removeDataOwner(): Promise<void>;
}

function parseAccount(json: string): StoredAccount {
  const { formatVersion, ...account } = JSON.parse(json) as { formatVersion: unknown };
  if (formatVersion !== ACCOUNT_FORMAT_VERSION) {
    throw new AppError('unsupported-format', `The stored account has formatVersion ${String(formatVersion)}`);
  }
  return storedAccountSchema.parse(account);
}

export function createAccountStorage({ secureStore, keyValueStore }: ClientServices): AccountStorage {
  return {
    async read() {
      const ownerJson = await keyValueStore.getItem(DATA_OWNER_KEY);
      if (ownerJson === null) {
        await secureStore.removeItem(ACCOUNT_KEY);
        return { account: null, dataOwner: null };
      }
      const accountJson = await secureStore.getItem(ACCOUNT_KEY);
      return {
        account: accountJson === null ? null : parseAccount(accountJson),
        dataOwner: identitySchema.parse(JSON.parse(ownerJson)),
      };
    },

    async write(account) {
      try {
        await keyValueStore.setItem(DATA_OWNER_KEY, JSON.stringify(account.identity));
        await secureStore.setItem(
          ACCOUNT_KEY,
          JSON.stringify({ formatVersion: ACCOUNT_FORMAT_VERSION, ...account }),
        );
      } catch (cause) {
        throw new AppError('device-storage-failed', 'Writing the account failed', {}, { cause });
      }
    },

    removeAccount: () => secureStore.removeItem(ACCOUNT_KEY),
    removeDataOwner: () => keyValueStore.removeItem(DATA_OWNER_KEY),
  };
}
