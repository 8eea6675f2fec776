import { AppError, type ErrorCode } from '@waxwing/core/errors';
import { FirebaseError } from 'firebase/app';

const errorCodesByFirebaseCode: Record<string, ErrorCode> = {
  // Firestore's transient codes. As `internal` they would make the sync skip a document permanently.
  aborted: 'offline',
  cancelled: 'offline',
  internal: 'offline',
  'resource-exhausted': 'offline',
  unknown: 'offline',
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  'auth/network-request-failed': 'offline',
  'permission-denied': 'no-access',
  unauthenticated: 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
};

/** Gives an Auth or Firestore error its `AppError` code. Other errors pass through. */
export function translateFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  const code = errorCodesByFirebaseCode[error.code] ?? 'internal';
  return new AppError(code, `Firebase failed with code ${error.code}`, {}, { cause: error });
}

export async function callFirebase<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    throw translateFirebaseError(error);
  }
}
