import type { FlashListRef } from '@shopify/flash-list';
import { EmptyState, SectionTitle, spacing } from '@waxwing/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '../shared/List';
import { RESULT_ROWS } from './resultRows';
import { buildListItems, KIND_LABELS, type ResultListItem, type SearchFilter } from './SearchScreen.model';
import type { SearchResults } from './useSearch';

interface ResultListProps {
  results: SearchResults;
  footer: ReactElement | null;
  onFilterChange(filter: SearchFilter): void;
  onEndReached(): void;
}

export function ResultList({ results, footer, onFilterChange, onEndReached }: ResultListProps): ReactElement {
  const { groups, filter, phrases, listKey } = results;
  const items = useMemo(() => buildListItems(groups, filter), [groups, filter]);
  const listRef = useRef<FlashListRef<ResultListItem>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [listKey]);

  function renderItem({ item }: { item: ResultListItem }): ReactElement {
    if (item.type === 'hit') {
      const ResultRow = RESULT_ROWS[item.kind];
      return <ResultRow id={item.hit.id} text={item.hit.text} phrases={phrases} />;
    }
    const { kind, showAllLabel } = item;
    const action = showAllLabel ? { label: showAllLabel, onPress: () => onFilterChange(kind) } : undefined;
    return <SectionTitle title={KIND_LABELS[kind]} action={action} isInList />;
  }

  function renderEmptyState(): ReactElement {
    if (filter === 'all' || groups.length === 0)
      return (
        <EmptyState icon={SearchX} title="No results" message="Check the spelling, or use fewer words." />
      );
    return (
      <EmptyState
        icon={SearchX}
        title={`No results in ${KIND_LABELS[filter]}`}
        message="There are matches elsewhere."
        action={{ label: 'Show all results', onPress: () => onFilterChange('all') }}
      />
    );
  }

  if (items.length === 0) {
    return (
      <>
        {renderEmptyState()}
        {footer}
      </>
    );
  }
  return (
    <List
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type, kind }) => (type === 'hit' ? kind : type)}
      renderItem={renderItem}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
