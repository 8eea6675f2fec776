import { generateRecoveryCode } from '@waxwing/core/auth/recoveryCode';
import type { CryptoProvider } from '@waxwing/core/crypto/cryptoProvider';
import { emailAddressSchema } from '@waxwing/core/emailAddress';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/api';
import type { DeviceKeys } from './deviceKeys';
import type { LocalAccount } from './localAccount';

/** What a signed-in member does with their passphrase. All of it needs a connection. */
export interface Credentials {
  /** Open from the choice of a first or recovered passphrase until it is answered or the app ends. */
  recoveryOffer: StoreApi<{ isOpen: boolean }>;
  closeRecoveryOffer(): void;
  /** Replaces the earlier code. `passphrase` may be omitted while the offer is open. */
  createRecoveryCode(passphrase?: string): Promise<string>;
  changePassphrase(currentPassphrase: string, newPassphrase: string): Promise<void>;
  /** Mails a code for `resetPassphrase`. Authenticate the user with the device first. */
  requestPassphraseCode(): Promise<void>;
  resetPassphrase(code: string, newPassphrase: string): Promise<void>;
  /** Mails a code for `changeLoginAddress` to the new address. */
  requestLoginAddressCode(passphrase: string, loginEmail: string): Promise<void>;
  changeLoginAddress(passphrase: string, loginEmail: string, code: string): Promise<void>;
  /** Erases the account on the server and on this device. Rejects with `last-admin`. */
  deleteAccount(passphrase: string): Promise<void>;
}

export function createCredentials(
  crypto: CryptoProvider,
  api: Api,
  localAccount: LocalAccount,
  keys: DeviceKeys,
): Credentials {
  const recoveryOffer = createStore(() => ({ isOpen: false }));
  keys.newPassphrase.subscribe(({ verifier }) => recoveryOffer.setState({ isOpen: verifier !== null }));
  const closeRecoveryOffer = (): void => keys.newPassphrase.setState({ verifier: null });
  /** One id per code, so that a request whose response was lost can be repeated with that code. */
  let loginAddressRequestId = crypto.createId();

  return {
    recoveryOffer,
    closeRecoveryOffer,

    async createRecoveryCode(passphrase) {
      const offeredVerifier = passphrase === undefined ? keys.newPassphrase.getState().verifier : null;
      const verifier = offeredVerifier ?? (await keys.deriveVerifier(passphrase ?? ''));
      const recoveryCode = generateRecoveryCode(crypto);
      await api.callOperation('setRecoveryCode', {
        verifier,
        lock: await keys.lockWithRecoveryCode(recoveryCode),
      });
      closeRecoveryOffer();
      return recoveryCode;
    },

    async changePassphrase(currentPassphrase, newPassphrase) {
      const proof = { secret: 'passphrase', verifier: await keys.deriveVerifier(currentPassphrase) } as const;
      await api.callOperation('setPassphrase', { proof, lock: await keys.lockWithPassphrase(newPassphrase) });
    },

    async requestPassphraseCode() {
      await api.callOperation('requestPassphraseCode', {});
    },

    async resetPassphrase(code, newPassphrase) {
      // A new id each time: a repeat may carry another passphrase, and must not pass as already applied.
      const proof = { secret: 'login-code', code, requestId: crypto.createId() } as const;
      await api.callOperation('setPassphrase', { proof, lock: await keys.lockWithPassphrase(newPassphrase) });
    },

    async requestLoginAddressCode(passphrase, loginEmail) {
      await api.callOperation('requestLoginAddressCode', {
        loginEmail,
        verifier: await keys.deriveVerifier(passphrase),
      });
      loginAddressRequestId = crypto.createId();
    },

    async changeLoginAddress(passphrase, loginEmail, code) {
      const verifier = await keys.deriveVerifier(passphrase);
      await api.callOperation('changeLoginAddress', {
        verifier,
        loginEmail,
        code,
        requestId: loginAddressRequestId,
      });
      await localAccount.update({ loginEmail: emailAddressSchema.parse(loginEmail) });
    },

    async deleteAccount(passphrase) {
      await api.callOperation('deleteAccount', { verifier: await keys.deriveVerifier(passphrase) });
      await localAccount.erase(null);
    },
  };
}
