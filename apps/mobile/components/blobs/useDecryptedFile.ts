import type { ProgressOptions } from '@waxwing/client/async';
import type { TemporaryFile } from '@waxwing/client/blobs/downloads';
import { getErrorCode, type ErrorCode } from '@waxwing/core/errors';
import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { logUnexpectedError } from '../shared/logUnexpectedError';

export type LoadFile = (options: ProgressOptions) => Promise<TemporaryFile>;

type Outcome =
  | { status: 'loading'; progress: number }
  | { status: 'ready'; file: TemporaryFile }
  | { status: 'error'; errorCode: ErrorCode };

export type DecryptedFile = Outcome & { retry: () => void };

const INITIAL_OUTCOME: Outcome = { status: 'loading', progress: 0 };

/** The plaintext exists while the component is mounted. Unmounting, or another `loadFile`, cancels and deletes it. */
export function useDecryptedFile(loadFile: LoadFile | null): DecryptedFile {
  const { connection, runInBackground, services } = useSession();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [outcome, setOutcome] = useState<Outcome>(INITIAL_OUTCOME);

  useEffect(() => {
    if (loadFile === null) return undefined;
    const controller = new AbortController();
    const reportOutcome = (next: Outcome): void => {
      if (!controller.signal.aborted) setOutcome(next);
    };
    const loading = loadFile({
      signal: controller.signal,
      onProgress: (progress) => reportOutcome({ status: 'loading', progress }),
    }).then(
      (file) => {
        reportOutcome({ status: 'ready', file });
        return file;
      },
      (error: unknown) => {
        const errorCode = getErrorCode(error);
        logUnexpectedError(services.logger, 'Opening a file failed', error);
        reportOutcome({ status: 'error', errorCode });
        return null;
      },
    );
    return () => {
      controller.abort();
      setOutcome(INITIAL_OUTCOME);
      runInBackground('Deleting a temporary file', async () => (await loading)?.remove());
    };
  }, [loadFile, attemptIndex, runInBackground, services]);

  // A photo in a conversation has no Retry button.
  const needsConnection = outcome.status === 'error' && outcome.errorCode === 'offline';
  useEffect(() => {
    if (!needsConnection) return undefined;
    return connection.store.subscribe(({ status }) => {
      if (status === 'online') setAttemptIndex((index) => index + 1);
    });
  }, [needsConnection, connection]);

  return { ...outcome, retry: () => setAttemptIndex((index) => index + 1) };
}
