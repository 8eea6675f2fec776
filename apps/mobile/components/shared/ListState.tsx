import { ErrorState, SkeletonRows } from '@waxwing/ui';
import type { ReactNode } from 'react';
import { useCollectionState, type SyncedCollection } from '../../hooks/useCollectionState';
import { useHasMounted } from '../../hooks/useHasMounted';

interface ListStateProps {
  collection: SyncedCollection;
  isEmpty: boolean;
  emptyState: ReactNode;
  hasAvatars?: boolean;
  children?: ReactNode;
}

/** Shows `children` whenever the device has something to show, and otherwise the reason that it has not. */
export function ListState({
  collection,
  isEmpty,
  emptyState,
  hasAvatars,
  children,
}: ListStateProps): ReactNode {
  const state = useCollectionState(collection);
  const hasMounted = useHasMounted();
  if (!isEmpty) return hasMounted && children;
  if (state.status === 'error') return <ErrorState message={state.message} onRetry={state.retry} />;
  return state.status === 'loading' ? <SkeletonRows hasAvatar={hasAvatars} /> : emptyState;
}
