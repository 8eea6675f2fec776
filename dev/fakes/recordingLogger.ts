import type { Logger } from '@waxwing/core/logger';

export interface RecordingLogger extends Logger {
  entries: { message: string; error: unknown }[];
}

/** Set WAXWING_TEST_LOG=1 to print the entries as well. */
export function createRecordingLogger(): RecordingLogger {
  const entries: RecordingLogger['entries'] = [];
  return {
    entries,
    logError(message, error) {
      entries.push({ message, error });
      if (process.env.WAXWING_TEST_LOG) console.error(message, error);
    },
  };
}
