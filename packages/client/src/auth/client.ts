import type { ErrorCode } from '@waxwing/core/errors';
import type { StoreApi } from 'zustand/vanilla';
import type { Session } from '../session';

export type ClientState =
  | { status: 'starting' }
  | { status: 'failed'; errorCode: ErrorCode }
  | { status: 'signedOut' }
  | { status: 'needsKeySetup' }
  | { status: 'needsPassphrase' }
  | { status: 'signedIn'; session: Session };

/** The account on this device, from first start to sign-out. */
export interface Client {
  store: StoreApi<ClientState>;
  /** Restores the stored account without waiting for the network. Call it again after `failed`. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Erases the member's keys and data from this device. */
  signOut(): Promise<void>;
}
