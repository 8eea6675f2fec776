import { AppError } from '@waxwing/core/errors';

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled', 'The transfer was cancelled');
}
