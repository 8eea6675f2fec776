import { MAX_QUERY_LENGTH } from '@waxwing/core/search/query';
import {
  Banner,
  ErrorState,
  FilterChips,
  Header,
  Screen,
  SearchField,
  SkeletonRows,
  Stack,
} from '@waxwing/ui';
import Info from 'lucide-react-native/icons/info';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { IndexProgress } from './IndexProgress';
import { ResultList } from './ResultList';
import { buildFilterOptions, getOperatorHint } from './SearchScreen.model';
import { SearchTips } from './SearchTips';
import { ServerSearchRow } from './ServerSearchRow';
import { useSearch } from './useSearch';
import { useServerSearch } from './useServerSearch';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const { connection } = useSession();
  const search = useSearch();
  const { text, query, filter, results } = search;
  const serverSearch = useServerSearch(query);
  const fieldRef = useRef<TextInput>(null);
  const year = new Date(connection.getServerTime()).getFullYear();
  const hint = getOperatorHint(query, year);

  function insertOperator(operator: string): void {
    search.setText(operator);
    fieldRef.current?.focus();
  }

  function renderContent(): ReactElement {
    if (search.isEmpty) return <SearchTips year={year} onChoose={insertOperator} />;
    if (search.hasFailed) {
      const message = 'This device’s search index could not be read. Your mail and files are not affected.';
      return <ErrorState title="Search failed" message={message} onRetry={search.retry} />;
    }
    if (!results) return <SkeletonRows rowCount={4} />;
    const filterOptions = buildFilterOptions(results.groups, filter);
    const includesMail = filter === 'all' || filter === 'mail';
    return (
      <>
        {filterOptions.length > 1 && (
          <FilterChips options={filterOptions} value={filter} onChange={search.setFilter} />
        )}
        <ResultList
          results={results}
          footer={includesMail && serverSearch ? <ServerSearchRow {...serverSearch} /> : null}
          onFilterChange={search.setFilter}
          onEndReached={search.loadMore}
        />
      </>
    );
  }

  const header = (
    <Header onBack={navigation.goBack}>
      <SearchField
        ref={fieldRef}
        value={text}
        onChangeText={search.setText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
      />
    </Header>
  );

  return (
    <Screen header={header} avoidsKeyboard>
      <IndexProgress />
      {hint && (
        <Stack paddingX="gutter" paddingY="xs">
          <Banner icon={Info} message={hint} />
        </Stack>
      )}
      {renderContent()}
    </Screen>
  );
}
