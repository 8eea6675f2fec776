import { newPassphraseSchema, signInFormSchema } from '@waxwing/core/auth/forms';
import { createPassphraseLock, derivePassphraseKeys, unlockPrivateKey } from '@waxwing/core/auth/keyLock';
import type { NewDevice, SignInResult } from '@waxwing/core/auth/operations';
import { generateKeyPair } from '@waxwing/core/crypto/keyPair';
import { encodeBase64 } from '@waxwing/core/encoding';
import { AppError, hasErrorCode } from '@waxwing/core/errors';
import { SECOND_MS } from '@waxwing/core/limits';
import { createApi } from '../api/api';
import { applyTimeout } from '../async';
import type { ClientServices } from '../services';
import type { Client } from './client';
import { createLocalAccount } from './localAccount';

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

export function createClient(services: ClientServices): Client {
  const { crypto, logger } = services;
  const api = createApi(services);
  const localAccount = createLocalAccount(services, api);
  /** One id per code, so that a request whose response was lost can be repeated with that code. */
  let newDeviceId = crypto.createId();

  async function signIn(
    typedLoginEmail: string,
    redeemCode: (device: NewDevice) => Promise<SignInResult>,
  ): Promise<void> {
    const deviceId = newDeviceId;
    const result = await redeemCode({ ...services.device, id: deviceId });
    const { loginEmail } = signInFormSchema.parse({ loginEmail: typedLoginEmail });
    await localAccount.signInPendingDevice(result, { loginEmail, deviceId });
    newDeviceId = crypto.createId();
  }

  async function restoreKeys(passphrase: string): Promise<void> {
    const { identity, previousDeviceId } = localAccount.getAccount();
    const { keySalt } = await api.callOperation('getKeySalt', {});
    const lockKeys = await derivePassphraseKeys(crypto, passphrase, keySalt);
    const result = await api.callOperation('verifyDevice', { verifier: lockKeys.verifier, previousDeviceId });
    await localAccount.storePrivateKey(await unlockPrivateKey(crypto, lockKeys, { ...identity, ...result }));
  }

  async function setUpKeys(passphrase: string): Promise<void> {
    if (!newPassphraseSchema.safeParse(passphrase).success) {
      throw new AppError('invalid-input', 'passphrase is shorter than passphraseMinLength');
    }
    const { memberId } = localAccount.getAccount().identity;
    const { privateKey, publicKey } = await generateKeyPair(crypto);
    const lock = await createPassphraseLock(crypto, passphrase, { memberId, privateKey });
    try {
      await api.callOperation('setUpKeys', { publicKey: encodeBase64(publicKey), lock });
    } catch (error) {
      if (!hasErrorCode(error, 'keys-already-set-up')) throw error;
      return restoreExistingKeys(passphrase, error);
    }
    await localAccount.storePrivateKey(privateKey);
  }

  /** An earlier Key Setup reached the server, most likely with this same passphrase. */
  async function restoreExistingKeys(passphrase: string, setupError: AppError): Promise<void> {
    try {
      await restoreKeys(passphrase);
    } catch (error) {
      if (!hasErrorCode(error, 'passphrase-incorrect')) throw error;
      await localAccount.update({ step: 'needsPassphrase' });
      throw setupError;
    }
  }

  async function signOut(): Promise<void> {
    // The revocation below must not be reported as someone else's.
    localAccount.store.setState({ status: 'starting' }, true);
    await localAccount.close();
    try {
      await applyTimeout(api.callOperation('signOutDevice', {}), SIGN_OUT_TIMEOUT_MS);
    } catch (error) {
      if (!hasErrorCode(error, 'offline', 'unauthenticated', 'no-access')) {
        logger.logError('Revoking this device failed', error);
      }
    }
    await localAccount.erase(null);
  }

  return {
    store: localAccount.store,
    start: localAccount.open,
    stop: localAccount.close,
    getServiceDomain: async () => (await api.callOperation('getServiceDomain', {})).serviceDomain,
    async requestWorkspaceCode(form) {
      await api.callOperation('requestWorkspaceCode', form);
      newDeviceId = crypto.createId();
    },
    createWorkspace: (form, code) =>
      signIn(form.loginEmail, (device) => api.callOperation('createWorkspace', { ...form, code, device })),
    async requestLoginCode(loginEmail) {
      await api.callOperation('requestLoginCode', { loginEmail });
      newDeviceId = crypto.createId();
    },
    verifyLoginCode: (loginEmail, code) =>
      signIn(loginEmail, (device) => api.callOperation('verifyLoginCode', { loginEmail, code, device })),
    setUpKeys,
    restoreKeys,
    signOut,
  };
}
