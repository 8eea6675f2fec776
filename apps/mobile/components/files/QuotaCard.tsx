import { Card, ProgressBar, Row, Stack, Text } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../hooks/useDirectory';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';

const NEARLY_FULL_FRACTION = 0.9;

function getQuotaStatus(usedFraction: number): { label: string; tone: 'neutral' | 'warning' | 'danger' } {
  if (usedFraction >= 1) return { label: 'Storage full', tone: 'danger' };
  return usedFraction >= NEARLY_FULL_FRACTION
    ? { label: 'Almost full', tone: 'warning' }
    : { label: 'Workspace', tone: 'neutral' };
}

export function QuotaCard(): ReactElement | null {
  const { blobs, identity } = useSession();
  const { formatSize } = useFormatters();
  const quotaBytes = useWorkspace()?.storageQuotaBytes;
  const usedBytes = useRecord(blobs.usage, identity.workspaceId)?.usedBytes ?? 0;
  if (quotaBytes === undefined) return null;
  const { label, tone } = getQuotaStatus(usedBytes / quotaBytes);
  return (
    <Stack paddingX="gutter" paddingY="xs">
      <Card isPadded>
        <Stack gap="sm">
          <Row gap="xs" justify="space-between" stacksAtLargeText>
            <Text
              variant="secondary"
              weight="medium"
            >{`${formatSize(usedBytes)} of ${formatSize(quotaBytes)} used`}</Text>
            <Text variant="secondary" color={tone === 'neutral' ? 'textTertiary' : tone}>
              {label}
            </Text>
          </Row>
          <ProgressBar progress={usedBytes / quotaBytes} label="Storage used" tone={tone} height={6} />
        </Stack>
      </Card>
    </Stack>
  );
}
