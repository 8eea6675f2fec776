import { useMutation } from '@tanstack/react-query';
import type { MailCursor } from '@waxwing/core/search/operations';
import type { SearchQuery } from '@waxwing/core/search/query';
import { useStore } from 'zustand';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';

interface ServerSearchRequest {
  query: SearchQuery;
  cursor: MailCursor | null;
}

export interface ServerSearch {
  status: 'idle' | 'pending' | 'success' | 'error';
  /** Where the next request continues. After a success, null means that no older mail is left. */
  cursor: MailCursor | null;
  error: Error | null;
  request(): void;
}

/** Null unless the device is online and lacks some mail. A query can hold secrets, so only `request` sends it. */
export function useServerSearch(query: SearchQuery): ServerSearch | null {
  const { search, mail } = useSession();
  const isOffline = useIsOffline();
  const hasAllMail = useStore(mail.messages.status, ({ isComplete, isCurrent }) => isComplete && isCurrent);
  const mutation = useMutation({
    mutationFn: (request: ServerSearchRequest) => search.fetchMatchingMail(request.query, request.cursor),
    gcTime: 0,
  });
  const wasRequested = mutation.variables?.query === query;
  if (isOffline || (hasAllMail && !wasRequested)) return null;

  const latestCursor = mutation.isSuccess ? mutation.data : (mutation.variables?.cursor ?? null);
  const cursor = wasRequested ? latestCursor : null;
  return {
    status: wasRequested ? mutation.status : 'idle',
    cursor,
    error: mutation.error,
    request: () => mutation.mutate({ query, cursor }),
  };
}
