import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ResultGroup } from '@waxwing/client/search/searchFeature';
import { isEmptyQuery, parseQuery, type Phrase, type SearchQuery } from '@waxwing/core/search/query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../hooks/useSession';
import type { SearchFilter } from './SearchScreen.model';

const HITS_PER_GROUP = 3;
const PAGE_SIZE = 50;

export interface SearchResults {
  /** The query and the filter that `groups` answer. They are stale while a search runs. */
  phrases: Phrase[];
  filter: SearchFilter;
  listKey: string;
  groups: ResultGroup[];
}

export interface Search {
  text: string;
  query: SearchQuery;
  isEmpty: boolean;
  filter: SearchFilter;
  /** Undefined until the first search has ended. */
  results: SearchResults | undefined;
  hasFailed: boolean;
  setText(text: string): void;
  setFilter(filter: SearchFilter): void;
  loadMore(): void;
  retry(): void;
}

export function useSearch(): Search {
  const { search } = useSession();
  const [{ text, filter, pageCount }, setInput] = useState({
    text: '',
    filter: 'all' as SearchFilter,
    pageCount: 1,
  });
  const revision = useStore(search.status, (status) => status.revision);
  const query = useMemo(() => parseQuery(text), [text]);
  const isEmpty = isEmptyQuery(query);

  async function findResults(): Promise<SearchResults | null> {
    if (isEmpty) return null;
    const options =
      filter === 'all'
        ? { kind: null, limit: HITS_PER_GROUP }
        : { kind: filter, limit: pageCount * PAGE_SIZE };
    const groups = await search.findOnDevice(query, options);
    return { phrases: query.phrases, filter, listKey: JSON.stringify([query, filter]), groups };
  }

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['search', query, filter, pageCount, revision],
    queryFn: findResults,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return {
    text,
    query,
    isEmpty,
    filter,
    results: data ?? undefined,
    hasFailed: isError,
    setText: (newText) => setInput({ text: newText, filter: newText === '' ? 'all' : filter, pageCount: 1 }),
    setFilter: (newFilter) => setInput({ text, filter: newFilter, pageCount: 1 }),
    loadMore() {
      const hasMore = data?.groups.some((group) => group.kind === filter && group.hasMore);
      if (hasMore && !isFetching) setInput({ text, filter, pageCount: pageCount + 1 });
    },
    retry: () => void refetch(),
  };
}
