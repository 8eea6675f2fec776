import type { Collection } from '@waxwing/client/sync/collection';
import { getMessageForCode } from '@waxwing/core/errors';
import type { SyncedRecord } from '@waxwing/core/sync/document';
import { useStore } from 'zustand';
import { useIsOffline } from './useIsOffline';

export type SyncedCollection = Pick<Collection<SyncedRecord>, 'status' | 'retrySync'>;

export type CollectionState =
  { status: 'loading' | 'ready' } | { status: 'error'; message: string; retry: () => void };

/** Says why a list or a record is missing: not loaded yet, failed to load, or, when `ready`, absent. */
export function useCollectionState(collection: SyncedCollection): CollectionState {
  const { isLoaded, isComplete, errorCode } = useStore(collection.status);
  const isOffline = useIsOffline();
  if (isLoaded && isComplete) return { status: 'ready' };
  if (errorCode !== null && errorCode !== 'offline') {
    return { status: 'error', message: getMessageForCode(errorCode), retry: collection.retrySync };
  }
  // Offline, the first sync cannot end, and the offline bar already says that data may be missing.
  return { status: isLoaded && isOffline ? 'ready' : 'loading' };
}
