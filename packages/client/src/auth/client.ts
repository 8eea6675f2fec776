import type { WorkspaceForm } from '@waxwing/core/auth/forms';
import type { OwnKeyReset } from '@waxwing/core/auth/operations';
import type { ErrorCode } from '@waxwing/core/errors';
import type { StoreApi } from 'zustand/vanilla';
import type { Session } from '../session';
import type { Credentials } from './credentials';

export interface SignedOutState {
  status: 'signedOut';
  /** After `sessionExpired` the local data and queued changes wait for the same member to sign in. */
  reason: 'revoked' | 'sessionExpired' | 'signInExpired' | null;
  /** Set with `sessionExpired`. */
  loginEmail: string | null;
}

/** The login code is proven, and the device has yet to be verified. */
export interface PendingState {
  status: 'needsKeySetup' | 'needsPassphrase';
  loginEmail: string;
  workspaceName: string;
}

export type ClientState =
  | { status: 'starting' }
  | { status: 'failed'; errorCode: ErrorCode }
  | SignedOutState
  | PendingState
  | { status: 'signedIn'; session: Session };

/** The account on this device, from first start to sign-out. A failed step leaves the state as it was. */
export interface Client {
  store: StoreApi<ClientState>;
  /** Restores the stored account without waiting for the network. Call it again after `failed`. */
  start(): Promise<void>;
  stop(): Promise<void>;

  /** The domain under which default subdomains are created. */
  getServiceDomain(): Promise<string>;
  /** Checks the form and mails a code for `createWorkspace`. It claims nothing. */
  requestWorkspaceCode(form: WorkspaceForm): Promise<void>;
  /** Leads to `needsKeySetup`. */
  createWorkspace(form: WorkspaceForm, code: string): Promise<void>;

  /** Resolves whether or not the address has an account. */
  requestLoginCode(loginEmail: string): Promise<void>;
  /**
   * Leads to `needsKeySetup` on a member's first device, otherwise to `needsPassphrase`. With several
   * invitations it rejects with `invitation-choice-required`; repeat it with the chosen `memberId`.
   */
  verifyLoginCode(loginEmail: string, code: string, memberId?: string): Promise<void>;

  /** From `needsKeySetup` to `signedIn`, or to `needsPassphrase` when the member has keys by now. */
  setUpKeys(passphrase: string): Promise<void>;
  /** From `needsPassphrase` to `signedIn`. Rejects with `passphrase-incorrect`. */
  restoreKeys(passphrase: string): Promise<void>;
  /** From `needsPassphrase` to `signedIn`. It sets a new passphrase and uses up the recovery code. */
  recoverKeys(recoveryCode: string, newPassphrase: string): Promise<void>;

  /** From `needsPassphrase`, for a member with no passphrase, recovery code or signed-in device. */
  requestKeyReset(): Promise<void>;
  /** Null unless this device asked for a reset that still stands. */
  getKeyReset(): Promise<OwnKeyReset | null>;
  /** Leads to `signedIn` with a new key pair, and revokes the member's other devices. */
  completeKeyReset(newPassphrase: string): Promise<void>;

  credentials: Credentials;

  /** Erases the member's keys and data from this device. It works offline, and in every state. */
  signOut(): Promise<void>;
  /** Revokes this phone's devices that signed out offline. It also runs whenever the network returns. */
  finishSignOuts(): Promise<void>;
}
