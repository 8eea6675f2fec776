import { IconTile, Stack, Text, type IconComponent, type Tone } from '@waxwing/ui';
import type { ReactElement } from 'react';

interface HeadlineProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  detail: string;
}

/** The heading of one step of an import or an export. */
export function Headline({ icon, tone, title, detail }: HeadlineProps): ReactElement {
  return (
    <Stack align="center" gap="xs" paddingY="sm">
      <Stack paddingY="sm">
        <IconTile icon={icon} tone={tone} size={64} shape="circle" />
      </Stack>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {detail}
      </Text>
    </Stack>
  );
}
