import type { Client } from '@waxwing/client/auth/client';
import type { Session } from '@waxwing/client/session';

import type { Backend } from './backend';
import type { DeviceEnvironment } from './deviceEnvironment';

/** The real client in Node. */
export interface TestDevice extends DeviceEnvironment {
  backend: Backend;
  /** Replaced by `restart`. */
  readonly client: Client;
  /** The client's current session. Throws unless it is signed in. */
  readonly session: Session;
  /** Ends the app's process and starts it again on the same storage. */
  restart(): Promise<void>;
  /** Resolves when every queued change has reached the server. */
  waitUntilReplayed(): Promise<void>;
  stop(): Promise<void>;
}

export interface TestAccount {
  memberId: string;
  workspaceId: string;
  displayName: string;
  /** The address that Waxwing hosts. */
  email: string;
  loginEmail: string;
  passphrase: string;
}

export interface MemberDevice extends TestDevice {
  account: TestAccount;
}
