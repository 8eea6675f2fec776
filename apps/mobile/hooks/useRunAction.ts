import { getErrorMessage, hasErrorCode } from '@waxwing/core/errors';
import { useToast } from '@waxwing/ui';
import { useCallback, useRef, useState } from 'react';
import { logUnexpectedError } from '../components/shared/logUnexpectedError';
import { useServices } from './useServices';

export type RunAction = (action: () => Promise<unknown>) => void;

/** Returns a function that runs a user's action and shows its failure in a toast. */
export function useRunAction(): RunAction {
  const { logger } = useServices();
  const toast = useToast();
  return useCallback(
    (action) => {
      action().catch((error: unknown) => {
        if (hasErrorCode(error, 'cancelled')) return;
        logUnexpectedError(logger, 'A user action failed', error);
        toast.show({ message: getErrorMessage(error), tone: 'danger' });
      });
    },
    [logger, toast],
  );
}

/** As `useRunAction`, for a button with a spinner. It ignores an action while another is pending. */
export function usePendingAction(): { runAction: RunAction; isPending: boolean } {
  const runUnguarded = useRunAction();
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  const runAction = useCallback<RunAction>(
    (action) => {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      setIsPending(true);
      runUnguarded(() =>
        action().finally(() => {
          isPendingRef.current = false;
          setIsPending(false);
        }),
      );
    },
    [runUnguarded],
  );
  return { runAction, isPending };
}
