import type { Clock } from '@waxwing/core/clock';
import type { CryptoProvider } from '@waxwing/core/crypto/cryptoProvider';
import type { Logger } from '@waxwing/core/logger';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';

/** AsyncStorage's interface. Values are stored as given, so only ciphertext goes in. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The keychain. Keys hold only letters, digits, `.`, `-` and `_`; values stay under 2 KB. */
export type SecureStore = Pick<KeyValueStore, 'getItem' | 'setItem' | 'removeItem'>;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. Returns an unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** `documents` persists. The system may empty `cache`. `temporary` is emptied at each start. */
export type FileDirectory = 'documents' | 'cache' | 'temporary';

/** Under `cache` or `temporary`, it holds the pickers' plaintext copies, which are the app's to delete. */
export const PICKED_DIRECTORY_NAME = 'picked';

export interface FileSystem {
  /** Percent-encodes each segment. Touches no file. */
  getUri(directory: FileDirectory, ...pathSegments: string[]): string;
  /** Returns null when the file does not exist. */
  getSize(uri: string): Promise<number | null>;
  readBytes(uri: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Creates the file and its parent directories when they are missing. */
  appendBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing one is not an error. */
  remove(uri: string): Promise<void>;
}

/** A file on this device: picked by the user, or decrypted for opening. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
export type NotificationData = Record<string, string>;

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  fireAt: number;
  data: NotificationData;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The APNs or FCM token. */
  getPushToken(): Promise<string>;
  /** Replaces a pending notification that has the same id. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Removes the delivered notifications whose data matches. */
  dismiss(matches: (data: NotificationData) => boolean): Promise<void>;
  /** First reports the latest tap that had no listener, such as the one that started the app. Returns an unsubscribe function. */
  subscribeToTaps(listener: (data: NotificationData) => void): () => void;
}

export type SqlValue = string | number | null;

export interface SqlDatabase {
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** SQLite with FTS5, encrypted at rest with `key`. */
export interface SqlService {
  openDatabase(name: string, key: Uint8Array): Promise<SqlDatabase>;
  deleteDatabase(name: string): Promise<void>;
}

/** Everything through which the client reaches the outside world. */
export interface ClientServices {
  auth: Auth;
  firestore: Firestore;
  /** The base URL of the functions, to which `/dispatchOperation` and `/handleBlobRequest` are appended. */
  functionsUrl: string;
  fetch: typeof fetch;
  device: { platform: string; name: string };
  crypto: CryptoProvider;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  fileSystem: FileSystem;
  sql: SqlService;
  network: NetworkMonitor;
  notifications: NotificationService;
  clock: Clock;
  logger: Logger;
}
