import type { MutationFailure } from '@waxwing/client/sync/replayer';
import { getMessageForCode } from '@waxwing/core/errors';

export interface ChangeStatus {
  text: string;
  isRefused: boolean;
}

export function getChangeStatus(failure: MutationFailure | undefined, isOffline: boolean): ChangeStatus {
  if (failure?.code === 'upload-pending') return { text: 'Waiting for an upload', isRefused: false };
  if (failure) return { text: getMessageForCode(failure.code), isRefused: true };
  return { text: isOffline ? 'Waiting for a connection' : 'Waiting to sync', isRefused: false };
}
