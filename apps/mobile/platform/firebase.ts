import type { ClientServices, SecureStore } from '@waxwing/client/services';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import type { ServerSettings } from './serverSettings';

declare module 'firebase/auth' {
  // The SDK exports it to React Native, and publishes only the browser's types.
  export function getReactNativePersistence(storage: SecureStore): Persistence;
}

export type FirebaseServices = Pick<ClientServices, 'auth' | 'firestore' | 'functionsUrl'>;

/** The refresh token is a credential, so it goes in the keychain, which allows few characters in a key. */
function createTokenStorage(secureStore: SecureStore): SecureStore {
  const toSecureKey = (key: string): string => key.replace(/[^\w.-]/g, '_');
  return {
    getItem: (key) => secureStore.getItem(toSecureKey(key)),
    setItem: (key, value) => secureStore.setItem(toSecureKey(key), value),
    removeItem: (key) => secureStore.removeItem(toSecureKey(key)),
  };
}

export function connectToFirebase(
  { apiKey, projectId, functionsUrl }: ServerSettings,
  secureStore: SecureStore,
): FirebaseServices {
  const app = initializeApp({ apiKey, projectId }, { automaticDataCollectionEnabled: false });
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(createTokenStorage(secureStore)) }),
    firestore: getFirestore(app),
    functionsUrl,
  };
}
