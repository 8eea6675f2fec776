import type { ProgressOptions } from '@waxwing/client/async';
import type { TemporaryFile } from '@waxwing/client/blobs/downloads';
import { getErrorCode, type ErrorCode } from '@waxwing/core/errors';
import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { logUnexpectedError } from '../shared/logUnexpectedError';

export type LoadFile = (options: ProgressOptions) => Promise<TemporaryFile>;

type DecryptionState =
  | { status: 'loading'; progress: number }
  | { status: 'ready'; file: TemporaryFile }
  | { status: 'error'; errorCode: ErrorCode };

export type DecryptedFile = DecryptionState & { retry: () => void };

const INITIAL_STATE: DecryptionState = { status: 'loading', progress: 0 };

/** The plaintext exists while the component is mounted. Unmounting, or another `loadFile`, cancels and deletes it. */
export function useDecryptedFile(loadFile: LoadFile | null): DecryptedFile {
  const { connection, runInBackground, services } = useSession();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [state, setState] = useState<DecryptionState>(INITIAL_STATE);

  useEffect(() => {
    if (loadFile === null) return undefined;
    const controller = new AbortController();
    const setStateUnlessAborted = (next: DecryptionState): void => {
      if (!controller.signal.aborted) setState(next);
    };
    const loading = loadFile({
      signal: controller.signal,
      onProgress: (progress) => setStateUnlessAborted({ status: 'loading', progress }),
    }).then(
      (file) => {
        setStateUnlessAborted({ status: 'ready', file });
        return file;
      },
      (error: unknown) => {
        const errorCode = getErrorCode(error);
        logUnexpectedError(services.logger, 'Opening a file failed', error);
        setStateUnlessAborted({ status: 'error', errorCode });
        return null;
      },
    );
    return () => {
      controller.abort();
      setState(INITIAL_STATE);
      runInBackground('Deleting a temporary file', async () => (await loading)?.remove());
    };
  }, [loadFile, attemptIndex, runInBackground, services]);

  // A photo in a conversation has no Retry button.
  const needsConnection = state.status === 'error' && state.errorCode === 'offline';
  useEffect(() => {
    if (!needsConnection) return undefined;
    return connection.store.subscribe(({ status }) => {
      if (status === 'online') setAttemptIndex((index) => index + 1);
    });
  }, [needsConnection, connection]);

  return { ...state, retry: () => setAttemptIndex((index) => index + 1) };
}
