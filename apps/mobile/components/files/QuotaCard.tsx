import { Card, ProgressBar, Row, Stack, Text } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { NEARLY_FULL_FRACTION, useStorageUsage } from '../../hooks/useStorageUsage';

function getQuotaStatus(usedFraction: number): { label: string; tone: 'neutral' | 'warning' | 'danger' } {
  if (usedFraction >= 1) return { label: 'Storage full', tone: 'danger' };
  return usedFraction >= NEARLY_FULL_FRACTION
    ? { label: 'Almost full', tone: 'warning' }
    : { label: 'Workspace', tone: 'neutral' };
}

export function QuotaCard(): ReactElement {
  const { formatSize } = useFormatters();
  const { usedBytes, quotaBytes } = useStorageUsage();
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
