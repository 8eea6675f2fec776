import { adminErrorMessages } from './admin/errors';
import { authErrorMessages } from './auth/errors';
import { blobsErrorMessages } from './blobs/errors';
import { calendarErrorMessages } from './calendar/errors';
import { chatErrorMessages } from './chat/errors';
import { contactsErrorMessages } from './contacts/errors';
import { filesErrorMessages } from './files/errors';
import { mailErrorMessages } from './mail/errors';
import { notesErrorMessages } from './notes/errors';
import { tasksErrorMessages } from './tasks/errors';
import { transferErrorMessages } from './transfer/errors';

/** The text that users see for each error code. */
const errorMessages = {
  offline: 'Waxwing cannot be reached. Check your connection and try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  'no-access': 'No access',
  'not-found': 'This item no longer exists.',
  'invalid-input': 'Some of this could not be accepted. Check it and try again.',
  'rate-limited': 'Too many attempts. Wait a while and try again.',
  'storage-full': 'Storage full',
  'device-storage-failed': 'This could not be saved on your device. Free some space and try again.',
  'decryption-failed': 'This could not be opened. It is damaged or was changed by someone else.',
  'unsupported-format': 'Update Waxwing to open this.',
  'key-changed': 'Security key changed',
  'member-without-keys': 'This person has not joined yet.',
  'queue-damaged':
    'Changes that were waiting to sync from this device are damaged. Sign out and sign in again to continue without them.',
  cancelled: 'Cancelled',
  internal: 'Something went wrong. Try again.',
  ...authErrorMessages,
  ...blobsErrorMessages,
  ...mailErrorMessages,
  ...chatErrorMessages,
  ...calendarErrorMessages,
  ...contactsErrorMessages,
  ...notesErrorMessages,
  ...tasksErrorMessages,
  ...filesErrorMessages,
  ...transferErrorMessages,
  ...adminErrorMessages,
};

export type ErrorCode = keyof typeof errorMessages;
export type ErrorDetails = Record<string, string | number | string[]>;

/**
 * An expected failure. `code` and `details` travel from the server to the client. `message` is for
 * logs, so it names parameters and ids and never holds user content.
 */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(errorMessages, value);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

export function getMessageForCode(code: ErrorCode): string {
  return errorMessages[code];
}

/** Returns the text to show a user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return getMessageForCode(getErrorCode(error));
}
