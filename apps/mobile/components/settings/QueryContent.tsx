import type { UseQueryResult } from '@tanstack/react-query';
import { getErrorMessage } from '@waxwing/core/errors';
import { Banner, SkeletonRows } from '@waxwing/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** One section of a screen that waits for the server. Earlier data stays below a failed reload. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactElement {
  const retry = { label: 'Retry', isLoading: query.isFetching, onPress: () => void query.refetch() };
  return (
    <>
      {query.isPending && <SkeletonRows rowCount={2} hasAvatar={false} />}
      {query.isError && (
        <Banner tone="warning" icon={CircleAlert} message={getErrorMessage(query.error)} actions={[retry]} />
      )}
      {query.data !== undefined && children(query.data)}
    </>
  );
}
