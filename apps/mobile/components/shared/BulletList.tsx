import { Row, Stack, Text } from '@waxwing/ui';
import type { ReactElement } from 'react';

export function BulletList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <Stack gap="sm" role="list">
      {items.map((item) => (
        <Row key={item} gap="sm" align="flex-start" role="listitem">
          <Text variant="secondary" color="textTertiary" aria-hidden>
            •
          </Text>
          <Stack flex={1}>
            <Text variant="secondary">{item}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
