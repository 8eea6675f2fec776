import { Banner, ProgressBar, Row, Spinner, Stack, Text } from '@waxwing/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';

/** A smaller backlog is indexed before its progress could be read. */
const MIN_SHOWN_PENDING_COUNT = 200;

export function IndexProgress(): ReactElement | null {
  const { search, mail } = useSession();
  const isOffline = useIsOffline();
  const isMailComplete = useStore(mail.messages.status, ({ isComplete }) => isComplete);
  const { formatNumber } = useFormatters();
  const { isLoading, pendingCount, indexedCount, hasFailed } = useStore(search.status);
  const totalCount = indexedCount + pendingCount;

  if (hasFailed) {
    return (
      <Stack paddingX="gutter" paddingY="xs">
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message="Recent items may be missing. Check this device’s free space."
          actions={[{ label: 'Retry', onPress: search.retry }]}
        />
      </Stack>
    );
  }
  const hasBacklog = pendingCount >= MIN_SHOWN_PENDING_COUNT;
  // On a new device the index can be current while the first sync is still downloading.
  const isDownloading = !isMailComplete && !isOffline;
  if (isLoading || (isDownloading && !hasBacklog)) {
    return (
      <Row gap="sm" paddingX="gutter" paddingY="sm">
        <Spinner label="Loading" />
        <Text variant="footnote" color="textSecondary">
          Loading older items. More results may appear.
        </Text>
      </Row>
    );
  }
  if (!hasBacklog) return null;
  return (
    <Stack gap="sm" paddingX="gutter" paddingY="sm">
      <Text variant="footnote" color="textSecondary" hasTabularNumbers>
        {`Preparing search: ${formatNumber(indexedCount)} of ${formatNumber(totalCount)} items`}
      </Text>
      <ProgressBar progress={indexedCount / totalCount} label="Preparing search" />
    </Stack>
  );
}
