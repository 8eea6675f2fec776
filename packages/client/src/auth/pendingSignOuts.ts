import { hasErrorCode } from '@waxwing/core/errors';
import type { Api } from '../api/api';
import type { ClientServices } from '../services';
import type { StoredAccount } from './accountStorage';

const KEY_PREFIX = 'waxwing.signOutToken.';

/** Devices that signed out without reaching the server. Only a token that can revoke them is kept. */
export interface PendingSignOuts {
  add(account: StoredAccount): Promise<void>;
  /** Revokes them. Without a connection they stay pending, and it resolves. */
  finishAll(): Promise<void>;
}

export function createPendingSignOuts({ keyValueStore }: ClientServices, api: Api): PendingSignOuts {
  async function finishSignOut(key: string): Promise<void> {
    const signOutToken = await keyValueStore.getItem(key);
    if (signOutToken === null) return;
    try {
      await api.callOperation('finishSignOut', { deviceId: key.slice(KEY_PREFIX.length), signOutToken });
    } catch (error) {
      if (hasErrorCode(error, 'offline')) return;
      // A refused token will never be accepted.
      if (!hasErrorCode(error, 'no-access')) throw error;
    }
    await keyValueStore.removeItem(key);
  }

  return {
    async add({ identity, signOutToken }) {
      if (signOutToken) await keyValueStore.setItem(KEY_PREFIX + identity.deviceId, signOutToken);
    },
    async finishAll() {
      const keys = await keyValueStore.getAllKeys();
      await Promise.all(keys.filter((key) => key.startsWith(KEY_PREFIX)).map(finishSignOut));
    },
  };
}
