import type { SignInResult } from '@waxwing/core/auth/operations';
import { KEY_BYTES } from '@waxwing/core/crypto/cryptoProvider';
import { restoreKeyPair } from '@waxwing/core/crypto/keyPair';
import { createKeyWrapper } from '@waxwing/core/crypto/keyWrapping';
import { decodeBase64, encodeBase64 } from '@waxwing/core/encoding';
import { AppError, getErrorCode } from '@waxwing/core/errors';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/api';
import { callFirebase } from '../api/firebaseErrors';
import type { ClientServices } from '../services';
import { startSession, type Session } from '../session';
import type { Identity } from '../sync/syncContext';
import { createAccountStorage, type StoredAccount } from './accountStorage';
import type { ClientState, SignedOutState } from './client';
import { watchDevice, watchSignedOutDevice } from './watchDevice';

type StoredKeys = NonNullable<StoredAccount['keys']>;

/** The stored account and the state that follows from it. Changes run one at a time. */
export interface LocalAccount {
  store: StoreApi<ClientState>;
  /** Throws `unauthenticated` when the device has no account. */
  getAccount(): StoredAccount;
  open(): Promise<void>;
  close(): Promise<void>;
  signInPendingDevice(result: SignInResult, login: { loginEmail: string; deviceId: string }): Promise<void>;
  update(fields: Partial<Pick<StoredAccount, 'loginEmail' | 'step'>>): Promise<void>;
  /** Stores the key of a device that the server has verified, and starts the session. */
  storePrivateKey(privateKey: Uint8Array): Promise<void>;
  /** Ends the sign-in of a pending device that has expired. Data from an earlier session stays. */
  expireSignIn(): Promise<void>;
  erase(reason: SignedOutState['reason']): Promise<void>;
}

export function createLocalAccount(services: ClientServices, api: Api): LocalAccount {
  const { auth, crypto, keyValueStore, logger } = services;
  const storage = createAccountStorage(services);
  const store = createStore<ClientState>(() => ({ status: 'starting' }));
  const runExclusively = pLimit(1);
  let account: StoredAccount | null = null;
  /** Kept after it stops, because its features know what to erase. */
  let session: Session | null = null;
  let isSessionRunning = false;
  let stopWatching: (() => void) | null = null;

  const setState = (state: ClientState): void => store.setState(state, true);
  const createRandomKey = (): string => encodeBase64(crypto.getRandomBytes(KEY_BYTES));

  function getAccount(): StoredAccount {
    if (account === null) throw new AppError('unauthenticated', 'The device has no account');
    return account;
  }

  async function saveAccount(nextAccount: StoredAccount): Promise<void> {
    await storage.write(nextAccount);
    account = nextAccount;
  }

  async function openSession(identity: Identity, keys: StoredKeys): Promise<Session> {
    const keyWrapper = createKeyWrapper(crypto, await restoreKeyPair(crypto, decodeBase64(keys.privateKey)));
    return startSession(services, api, { identity, keyWrapper, storageKey: decodeBase64(keys.storageKey) });
  }

  async function stopActivity(): Promise<void> {
    stopWatching?.();
    stopWatching = null;
    if (!isSessionRunning) return;
    isSessionRunning = false;
    await session?.stop();
  }

  // Only a session knows its features' files and reminders. An emptied one opens with any keys.
  async function openEmptySession(identity: Identity): Promise<Session> {
    const storeKeys = await keyValueStore.getAllKeys();
    await keyValueStore.multiRemove(
      storeKeys.filter((key) => key.startsWith(`waxwing/${identity.memberId}/`)),
    );
    return openSession(identity, { privateKey: createRandomKey(), storageKey: createRandomKey() });
  }

  // The keys go first: from then on the data is unreadable, and the next start finishes the rest.
  async function eraseAccount(): Promise<void> {
    await stopActivity();
    const hasNoData = account !== null && account.keys === null;
    await storage.removeAccount();
    account = null;
    await signOut(auth);
    const { dataOwner } = await storage.read();
    if (dataOwner && !hasNoData) await (session ?? (await openEmptySession(dataOwner))).erase();
    session = null;
    await storage.removeDataOwner();
  }

  /** Runs a change after which the previous state no longer holds, so a failure becomes the state. */
  async function applyTransition(transition: () => Promise<void>): Promise<void> {
    try {
      await transition();
    } catch (error) {
      logger.logError('Opening or erasing the account failed', error);
      setState({ status: 'failed', errorCode: getErrorCode(error) });
    }
  }

  async function eraseAndSignOut(reason: SignedOutState['reason']): Promise<void> {
    setState({ status: 'starting' });
    await eraseAccount();
    setState({ status: 'signedOut', reason, loginEmail: null });
  }

  function watchAccount({ identity, previousDeviceId }: StoredAccount, isSignedIn: boolean): void {
    // An event that waited for another change may concern an account that is gone by then.
    const createHandler = (transition: () => Promise<void>) => (): void =>
      void runExclusively(async () => {
        if (stopWatching === stop) await applyTransition(transition);
      });
    const onRevoked = createHandler(() => eraseAndSignOut('revoked'));
    const stop = isSignedIn
      ? watchDevice(services, identity.deviceId, { onRevoked, onSessionLost: createHandler(publishAccount) })
      : watchSignedOutDevice(services, api, previousDeviceId ?? identity.deviceId, onRevoked);
    stopWatching = stop;
  }

  function publishSignedOut(current: StoredAccount): void {
    const { keys, loginEmail } = current;
    if (keys === null) return setState({ status: 'signedOut', reason: null, loginEmail: null });
    setState({ status: 'signedOut', reason: 'sessionExpired', loginEmail });
    watchAccount(current, false);
  }

  async function publishAccount(): Promise<void> {
    const current = getAccount();
    const { identity, step, keys, loginEmail, workspaceName } = current;
    await stopActivity();
    if (auth.currentUser?.uid !== identity.memberId) return publishSignedOut(current);
    if (step !== 'verified') {
      setState({ status: step, loginEmail, workspaceName });
    } else if (keys) {
      session = await openSession(identity, keys);
      isSessionRunning = true;
      setState({ status: 'signedIn', session });
    }
    watchAccount(current, true);
  }

  async function openAccount(): Promise<void> {
    setState({ status: 'starting' });
    await auth.authStateReady();
    account = (await storage.read()).account;
    await (account ? publishAccount() : eraseAndSignOut(null));
  }

  const signInPendingDevice: LocalAccount['signInPendingDevice'] = async (
    result,
    { loginEmail, deviceId },
  ) => {
    const { customToken, signOutToken, memberId, workspaceId, workspaceName, keySalt } = result;
    await stopActivity();
    // Before the sign-in, so that one member's queue never replays under another's token.
    if (account && account.identity.memberId !== memberId) await eraseAccount();
    await signOut(auth);
    await saveAccount({
      identity: { memberId, workspaceId, deviceId },
      loginEmail,
      workspaceName,
      signOutToken,
      step: keySalt === null ? 'needsKeySetup' : 'needsPassphrase',
      keys: account?.keys ?? null,
      previousDeviceId:
        account?.step === 'verified' ? account.identity.deviceId : (account?.previousDeviceId ?? null),
    });
    await callFirebase(signInWithCustomToken(auth, customToken));
    await publishAccount();
  };

  async function storePrivateKey(privateKeyBytes: Uint8Array): Promise<void> {
    const current = getAccount();
    const privateKey = encodeBase64(privateKeyBytes);
    const keptKeys = current.keys?.privateKey === privateKey ? current.keys : null;
    // Data from before a key reset belongs to a revoked device.
    if (current.keys && !keptKeys) await (await openEmptySession(current.identity)).erase();
    const keys = keptKeys ?? { privateKey, storageKey: createRandomKey() };
    await saveAccount({ ...current, step: 'verified', keys, previousDeviceId: null });
    await applyTransition(publishAccount);
  }

  async function expireSignIn(): Promise<void> {
    if (account === null) return;
    if (account.keys === null) return eraseAndSignOut('signInExpired');
    await stopActivity();
    await signOut(auth);
    publishSignedOut(account);
  }

  async function updateAccount(fields: Partial<StoredAccount>): Promise<void> {
    await saveAccount({ ...getAccount(), ...fields });
    if (fields.step) await publishAccount();
  }

  return {
    store,
    getAccount,
    open: () => runExclusively(applyTransition, openAccount),
    close: () => runExclusively(stopActivity),
    signInPendingDevice: (result, login) => runExclusively(signInPendingDevice, result, login),
    update: (fields) => runExclusively(updateAccount, fields),
    storePrivateKey: (privateKey) => runExclusively(storePrivateKey, privateKey),
    expireSignIn: () => runExclusively(applyTransition, expireSignIn),
    erase: (reason) => runExclusively(applyTransition, () => eraseAndSignOut(reason)),
  };
}
