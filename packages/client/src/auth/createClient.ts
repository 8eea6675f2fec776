import { signInFormSchema } from '@waxwing/core/auth/forms';
import type { NewDevice, SignInResult } from '@waxwing/core/auth/operations';
import { hasErrorCode } from '@waxwing/core/errors';
import { SECOND_MS } from '@waxwing/core/limits';
import { createApi } from '../api/api';
import { applyTimeout } from '../async';
import type { ClientServices } from '../services';
import type { Client } from './client';
import { createCredentials } from './credentials';
import { createDeviceKeys } from './deviceKeys';
import { createLocalAccount } from './localAccount';
import { createPendingSignOuts } from './pendingSignOuts';

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

export function createClient(services: ClientServices): Client {
  const { crypto, logger, network } = services;
  const api = createApi(services);
  const localAccount = createLocalAccount(services, api);
  const keys = createDeviceKeys(crypto, api, localAccount);
  const pendingSignOuts = createPendingSignOuts(services, api);
  let unsubscribeFromNetwork: (() => void) | undefined;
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

  async function runPendingStep<Result>(step: () => Promise<Result>): Promise<Result> {
    try {
      return await step();
    } catch (error) {
      if (hasErrorCode(error, 'sign-in-expired')) await localAccount.expireSignIn();
      throw error;
    }
  }

  async function revokeDevice(): Promise<void> {
    try {
      await applyTimeout(api.callOperation('signOutDevice', {}), SIGN_OUT_TIMEOUT_MS);
    } catch (error) {
      if (hasErrorCode(error, 'no-access', 'sign-in-expired')) return;
      await pendingSignOuts.add(localAccount.getAccount());
      if (!hasErrorCode(error, 'offline')) throw error;
    }
  }

  async function signOut(): Promise<void> {
    // The revocation below must not be reported as someone else's.
    localAccount.store.setState({ status: 'starting' }, true);
    await localAccount.close();
    await revokeDevice().catch((error: unknown) => {
      if (!hasErrorCode(error, 'unauthenticated')) logger.logError('Revoking this device failed', error);
    });
    await localAccount.erase(null);
  }

  function handleNetworkChange(isConnected: boolean): void {
    if (!isConnected) return;
    pendingSignOuts
      .finishAll()
      .catch((error: unknown) => logger.logError('Finishing a sign-out failed', error));
  }

  return {
    store: localAccount.store,
    start() {
      unsubscribeFromNetwork ??= network.subscribe(handleNetworkChange);
      return localAccount.open();
    },
    stop() {
      unsubscribeFromNetwork?.();
      unsubscribeFromNetwork = undefined;
      return localAccount.close();
    },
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
    verifyLoginCode: (loginEmail, code, memberId) =>
      signIn(loginEmail, (device) =>
        api.callOperation('verifyLoginCode', { loginEmail, code, device, memberId }),
      ),
    setUpKeys: (passphrase) => runPendingStep(() => keys.setUpKeys(passphrase)),
    restoreKeys: (passphrase) => runPendingStep(() => keys.restoreKeys(passphrase)),
    recoverKeys: (recoveryCode, passphrase) =>
      runPendingStep(() => keys.recoverKeys(recoveryCode, passphrase)),
    async requestKeyReset() {
      await runPendingStep(() => api.callOperation('requestKeyReset', {}));
    },
    getKeyReset: async () => (await runPendingStep(() => api.callOperation('getKeyReset', {}))).reset,
    completeKeyReset: (passphrase) => runPendingStep(() => keys.completeKeyReset(passphrase)),
    credentials: createCredentials(crypto, api, localAccount, keys),
    signOut,
    finishSignOuts: pendingSignOuts.finishAll,
  };
}
