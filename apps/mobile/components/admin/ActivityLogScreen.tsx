import { useInfiniteQuery } from '@tanstack/react-query';
import type { AuditEntry } from '@waxwing/core/admin/schema';
import { getErrorMessage } from '@waxwing/core/errors';
import {
  Banner,
  EmptyState,
  ErrorState,
  Header,
  IconTile,
  Row,
  Screen,
  SkeletonRows,
  Spinner,
  Stack,
  Text,
  useIsLargeText,
  type IconComponent,
} from '@waxwing/ui';
import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Send from 'lucide-react-native/icons/send';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { ACCOUNT_QUERY_KEY } from '../settings/useOperationQuery';
import { List } from '../shared/List';
import { describeAuditEvent } from './ActivityLogScreen.model';

function getEntryIcon({ kind }: AuditEntry): IconComponent {
  if (kind.startsWith('domain')) return Globe;
  if (kind.startsWith('address')) return AtSign;
  if (kind.startsWith('key')) return KeyRound;
  return kind.includes('invit') ? Send : User;
}

function EntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { members } = useSession();
  const { formatDateTime } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <Row accessible gap="md" paddingX="gutter" paddingY="sm">
      {!isLargeText && <IconTile icon={getEntryIcon(entry)} />}
      <Stack flex={1} gap="xxs">
        <Text>{describeAuditEvent(entry, (memberId) => members.get(memberId)?.displayName)}</Text>
        <Text variant="secondary" color="textTertiary">
          {formatDateTime(entry.createdAt)}
        </Text>
      </Stack>
    </Row>
  );
}

function ActivityList(): ReactElement {
  const { api } = useSession();
  const query = useInfiniteQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'listAuditEntries'],
    queryFn: ({ pageParam }) => api.callOperation('listAuditEntries', { afterId: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ entries, hasMore }) => (hasMore ? entries.at(-1)?.id : undefined),
  });
  const entries = query.data?.pages.flatMap((page) => page.entries) ?? [];
  const loadMore = (): void => void query.fetchNextPage({ cancelRefetch: false });
  const retry = query.isFetchNextPageError ? loadMore : (): void => void query.refetch();

  if (query.isPending) return <SkeletonRows />;
  if (entries.length === 0 && query.isError)
    return <ErrorState message={getErrorMessage(query.error)} onRetry={retry} />;
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={ScrollText}
        title="No activity yet"
        message="Invitations, role changes, removals, key resets and domain changes appear here."
      />
    );
  }
  return (
    <List
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EntryRow entry={item} />}
      onEndReached={query.hasNextPage && !query.isError ? loadMore : undefined}
      ListFooterComponent={
        <Stack padding="gutter">
          {query.isFetchingNextPage && <Spinner />}
          {query.isError && (
            <Banner
              tone="warning"
              message={getErrorMessage(query.error)}
              actions={[{ label: 'Retry', onPress: retry }]}
            />
          )}
        </Stack>
      }
    />
  );
}

export function ActivityLogScreen({ navigation }: ScreenProps<'ActivityLog'>): ReactElement {
  return (
    <Screen header={<Header title="Activity log" onBack={navigation.goBack} />}>
      <ActivityList />
    </Screen>
  );
}
