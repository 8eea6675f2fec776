// Replaces the Firebase SDK in screen tests, and behaves as it does without a network.

export class FirebaseError extends Error {
  readonly code = 'unavailable';
}

const rejectOffline = (): Promise<never> => Promise.reject(new FirebaseError('The client is offline'));
const createReference = (): object => ({});

export const enableNetwork = async (): Promise<void> => {};
export const disableNetwork = enableNetwork;
export const onSnapshot = (): (() => void) => () => {};
export const getDocFromServer = rejectOffline;
export const getDocsFromServer = rejectOffline;
export const runTransaction = rejectOffline;
export const doc = createReference;
export const collection = createReference;
export const query = createReference;
export const where = createReference;
export const orderBy = createReference;
export const limit = createReference;
