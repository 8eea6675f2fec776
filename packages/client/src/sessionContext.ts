import type { Api } from './api/api';
import type { Keyring } from './keys/keyring';
import type { SyncContext } from './sync/syncContext';
import type { SyncEngine } from './sync/syncEngine';
import type { Directory } from './workspace/directory';

/** What every feature of a signed-in session is built on. */
export interface SessionContext extends SyncContext, Directory {
  api: Api;
  sync: SyncEngine;
  keyring: Keyring;
  /** Registers clean-up of timers, listeners and handles for when the session ends. */
  onStop(listener: () => void | Promise<void>): void;
  /** Registers removal of what a feature keeps outside `storage`. It runs after the session stopped. */
  onErase(listener: () => Promise<void>): void;
  /** Starts work that nobody awaits, and logs its failure unless the device is offline or signing out. */
  runInBackground(taskName: string, task: () => Promise<unknown>): void;
}
