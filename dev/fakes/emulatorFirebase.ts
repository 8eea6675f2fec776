import type { ClientServices, KeyValueStore } from '@waxwing/client/services';
import { initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

export interface BackendAddress {
  projectId: string;
  host: string;
  ports: { auth: number; firestore: number; functions: number };
  /** What precedes a function's name in its URL path. */
  functionsPath: string;
}

export function getFunctionsUrl({ host, ports, functionsPath }: BackendAddress): string {
  return `http://${host}:${ports.functions}${functionsPath}`;
}

/**
 * What `getReactNativePersistence` does, which only the SDK's React Native build exports. The
 * keys omit the app name, so that a copy of `storage` is signed in under any other app.
 */
function createAuthPersistence(storage: KeyValueStore): Persistence {
  const toStorageKey = (key: string): string => key.split(':').slice(0, 2).join(':');
  return class {
    static readonly type = 'LOCAL';
    readonly type = 'LOCAL';
    _isAvailable = async (): Promise<boolean> => true;
    _set = (key: string, value: unknown): Promise<void> =>
      storage.setItem(toStorageKey(key), JSON.stringify(value));
    _get = async (key: string): Promise<unknown> =>
      JSON.parse((await storage.getItem(toStorageKey(key))) ?? 'null');
    _remove = (key: string): Promise<void> => storage.removeItem(toStorageKey(key));
    _addListener(): void {}
    _removeListener(): void {}
  };
}

/** The Firebase part of `ClientServices` for Node and the browser preview. */
export function connectToEmulators(
  address: BackendAddress,
  storage: KeyValueStore,
  appName?: string,
): Pick<ClientServices, 'auth' | 'firestore' | 'functionsUrl'> & { app: FirebaseApp } {
  const { projectId, host, ports } = address;
  const app = initializeApp({ projectId, apiKey: 'emulator-api-key' }, appName);
  const auth = initializeAuth(app, { persistence: createAuthPersistence(storage) });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, ports.firestore);
  return { app, auth, firestore, functionsUrl: getFunctionsUrl(address) };
}
