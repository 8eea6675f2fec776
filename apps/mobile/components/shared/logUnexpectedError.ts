import { getErrorCode } from '@waxwing/core/errors';
import type { Logger } from '@waxwing/core/logger';

/** Logs only an `internal` error. Every other error code has a message that explains it to the user. */
export function logUnexpectedError(logger: Logger, message: string, error: unknown): void {
  if (getErrorCode(error) === 'internal') logger.logError(message, error);
}
