import { useDialogs, useToast, type Dialogs } from '@waxwing/ui';
import { usePendingAction } from '../../hooks/useRunAction';
import { useRefreshAccountQueries } from './useOperationQuery';

export type Confirmation = Parameters<Dialogs['confirm']>[0];

interface AccountAction {
  confirmation?: Confirmation;
  run: () => Promise<unknown>;
  successMessage: string;
}

/** Asks for `confirmation` if given, runs a server operation, shows the result and invalidates the account queries. */
export function useAccountAction(): {
  runAccountAction: (action: AccountAction) => void;
  isPending: boolean;
} {
  const dialogs = useDialogs();
  const toast = useToast();
  const refreshQueries = useRefreshAccountQueries();
  const { runAction, isPending } = usePendingAction();

  async function confirmAndRun({ confirmation, run, successMessage }: AccountAction): Promise<void> {
    if (confirmation && !(await dialogs.confirm(confirmation))) return;
    runAction(async () => {
      await run().finally(refreshQueries);
      toast.show(successMessage);
    });
  }

  return { runAccountAction: (action) => void confirmAndRun(action), isPending };
}
