import type { SearchHit } from '@waxwing/client/search/indexTables';
import type { SearchKind } from '@waxwing/client/search/searchDocument';
import { MAX_EXACT_COUNT, type ResultGroup } from '@waxwing/client/search/searchFeature';
import type { SearchQuery } from '@waxwing/core/search/query';

export type SearchFilter = SearchKind | 'all';

export type ResultListItem =
  | { type: 'title'; key: string; kind: SearchKind; showAllLabel: string | null }
  | { type: 'hit'; key: string; kind: SearchKind; hit: SearchHit };

export const KIND_LABELS: Record<SearchKind, string> = {
  mail: 'Mail',
  chat: 'Chat',
  contacts: 'Contacts',
  files: 'Files',
  events: 'Events',
  tasks: 'Tasks',
  notes: 'Notes',
};

function formatMatchCount(count: number): string {
  return count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
}

/** The kinds that have matches. The selected kind stays when it has none, so that it can be left. */
export function buildFilterOptions(
  groups: readonly ResultGroup[],
  filter: SearchFilter,
): { value: SearchFilter; label: string }[] {
  const options = groups.map(({ kind, count }) => ({
    value: kind,
    label: `${KIND_LABELS[kind]} ${formatMatchCount(count)}`,
  }));
  if (filter !== 'all' && !groups.some(({ kind }) => kind === filter))
    options.unshift({ value: filter, label: `${KIND_LABELS[filter]} 0` });
  return [{ value: 'all', label: 'All' }, ...options];
}

export function buildListItems(groups: readonly ResultGroup[], filter: SearchFilter): ResultListItem[] {
  return groups.flatMap(({ kind, count, hits, hasMore }): ResultListItem[] => {
    const rows = hits.map((hit): ResultListItem => ({ type: 'hit', key: `${kind}/${hit.id}`, kind, hit }));
    if (filter !== 'all' || rows.length === 0) return filter === kind ? rows : [];
    const showAllLabel = hasMore ? `Show all ${formatMatchCount(count)}` : null;
    return [{ type: 'title', key: kind, kind, showAllLabel }, ...rows];
  });
}

export function getOperatorHint({ invalidOperator }: SearchQuery, year: number): string | null {
  if (invalidOperator === null) return null;
  if (invalidOperator === 'has') return 'Type has:attachment to find messages with files.';
  return `Type the year, month and day, as in ${invalidOperator}:${year}-01-31.`;
}
