import { newPassphraseSchema } from '@waxwing/core/auth/forms';
import {
  createPassphraseLock,
  derivePassphraseKeys,
  lockPrivateKey,
  unlockPrivateKey,
  type KeyLock,
  type LockKeys,
  type PassphraseLock,
} from '@waxwing/core/auth/keyLock';
import type { DeviceProof } from '@waxwing/core/auth/operations';
import { deriveRecoveryKeys } from '@waxwing/core/auth/recoveryCode';
import type { CryptoProvider } from '@waxwing/core/crypto/cryptoProvider';
import { generateKeyPair } from '@waxwing/core/crypto/keyPair';
import { decodeBase64, encodeBase64 } from '@waxwing/core/encoding';
import { AppError, hasErrorCode } from '@waxwing/core/errors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/api';
import type { LocalAccount } from './localAccount';

/** Moves the private key between the keychain and its locks on the server. No screen sees the key. */
export interface DeviceKeys {
  setUpKeys(passphrase: string): Promise<void>;
  restoreKeys(passphrase: string): Promise<void>;
  recoverKeys(recoveryCode: string, newPassphrase: string): Promise<void>;
  completeKeyReset(newPassphrase: string): Promise<void>;
  /** The verifier of a passphrase chosen a moment ago, so that a recovery code needs no second entry. */
  newPassphrase: StoreApi<{ verifier: string | null }>;
  deriveVerifier(passphrase: string): Promise<string>;
  lockWithPassphrase(passphrase: string): Promise<PassphraseLock>;
  lockWithRecoveryCode(recoveryCode: string): Promise<KeyLock>;
}

export function createDeviceKeys(crypto: CryptoProvider, api: Api, localAccount: LocalAccount): DeviceKeys {
  const newPassphrase = createStore<{ verifier: string | null }>(() => ({ verifier: null }));
  const getMemberId = (): string => localAccount.getAccount().identity.memberId;

  localAccount.store.subscribe(({ status }) => {
    if (status !== 'signedIn') newPassphrase.setState({ verifier: null });
  });

  function getPrivateKey(): Uint8Array {
    const { keys } = localAccount.getAccount();
    if (keys === null) throw new AppError('unauthenticated', 'The device has no private key');
    return decodeBase64(keys.privateKey);
  }

  function createLock(passphrase: string, privateKey: Uint8Array): Promise<PassphraseLock> {
    if (!newPassphraseSchema.safeParse(passphrase).success) {
      throw new AppError('invalid-input', 'passphrase is shorter than passphraseMinLength');
    }
    return createPassphraseLock(crypto, passphrase, { memberId: getMemberId(), privateKey });
  }

  // The salt is fetched each time, because another device may have changed the passphrase.
  async function deriveCurrentKeys(passphrase: string): Promise<LockKeys> {
    const { keySalt } = await api.callOperation('getKeySalt', {});
    return derivePassphraseKeys(crypto, passphrase, keySalt);
  }

  async function fetchPrivateKey(secret: DeviceProof['secret'], lockKeys: LockKeys): Promise<Uint8Array> {
    const { identity, previousDeviceId } = localAccount.getAccount();
    const proof = { secret, verifier: lockKeys.verifier, previousDeviceId };
    const { encryptedPrivateKey } = await api.callOperation('verifyDevice', proof);
    return unlockPrivateKey(crypto, lockKeys, { memberId: identity.memberId, encryptedPrivateKey });
  }

  async function restoreKeys(passphrase: string): Promise<void> {
    await localAccount.storePrivateKey(
      await fetchPrivateKey('passphrase', await deriveCurrentKeys(passphrase)),
    );
  }

  async function storeRelockedKey(privateKey: Uint8Array, { verifier }: PassphraseLock): Promise<void> {
    await localAccount.storePrivateKey(privateKey);
    newPassphrase.setState({ verifier });
  }

  async function publishNewKeys(
    operation: 'setUpKeys' | 'completeKeyReset',
    passphrase: string,
  ): Promise<void> {
    const { privateKey, publicKey } = await generateKeyPair(crypto);
    const lock = await createLock(passphrase, privateKey);
    await api.callOperation(operation, { publicKey: encodeBase64(publicKey), lock });
    await storeRelockedKey(privateKey, lock);
  }

  /** An attempt whose response was lost has reached the server, most likely with this same passphrase. */
  async function resumeEarlierAttempt(passphrase: string, refusal: AppError): Promise<void> {
    try {
      await restoreKeys(passphrase);
    } catch (error) {
      if (!hasErrorCode(error, 'passphrase-incorrect')) throw error;
      await localAccount.update({ step: 'needsPassphrase' });
      throw refusal;
    }
  }

  async function runResumably(passphrase: string, attempt: () => Promise<void>): Promise<void> {
    try {
      await attempt();
    } catch (error) {
      if (!hasErrorCode(error, 'keys-already-set-up', 'key-reset-not-ready')) throw error;
      await resumeEarlierAttempt(passphrase, error);
    }
  }

  return {
    newPassphrase,
    restoreKeys,
    setUpKeys: (passphrase) => runResumably(passphrase, () => publishNewKeys('setUpKeys', passphrase)),
    completeKeyReset: (passphrase) =>
      runResumably(passphrase, () => publishNewKeys('completeKeyReset', passphrase)),

    async recoverKeys(recoveryCode, passphrase) {
      const lockKeys = deriveRecoveryKeys(crypto, recoveryCode);
      const privateKey = await fetchPrivateKey('recovery-code', lockKeys);
      const lock = await createLock(passphrase, privateKey);
      await api.callOperation('setPassphrase', {
        lock,
        proof: { secret: 'recovery-code', verifier: lockKeys.verifier },
      });
      await storeRelockedKey(privateKey, lock);
    },

    deriveVerifier: async (passphrase) => (await deriveCurrentKeys(passphrase)).verifier,
    lockWithPassphrase: async (passphrase) => createLock(passphrase, getPrivateKey()),
    lockWithRecoveryCode: async (recoveryCode) =>
      lockPrivateKey(crypto, deriveRecoveryKeys(crypto, recoveryCode), {
        memberId: getMemberId(),
        privateKey: getPrivateKey(),
      }),
  };
}
