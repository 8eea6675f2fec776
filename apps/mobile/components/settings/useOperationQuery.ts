import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { OperationInput, OperationName, OperationOutput } from '@waxwing/core/operations';
import { useCallback } from 'react';
import { useSession } from '../../hooks/useSession';

/** The first part of the key of every query about the account or the workspace. */
export const ACCOUNT_QUERY_KEY = 'account';

/** For what is not synced, and so needs a connection: devices, sign-in details and the activity log. */
export function useOperationQuery<Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
): UseQueryResult<OperationOutput<Name>> {
  const { api } = useSession();
  return useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, name, input],
    queryFn: () => api.callOperation(name, input),
  });
}

export function useRefreshAccountQueries(): () => void {
  const queryClient = useQueryClient();
  return useCallback(
    () => void queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY] }),
    [queryClient],
  );
}
