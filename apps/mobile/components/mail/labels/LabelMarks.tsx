import type { MailLabel } from '@waxwing/core/mail/labels';
import { Icon, Tag } from '@waxwing/ui';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

export function LabelTag({
  label: { name, color },
}: {
  label: Pick<MailLabel, 'name' | 'color'>;
}): ReactElement {
  return <Tag label={name} tint={color} isTruncated />;
}

export function LabelIcon({ label }: { label: MailLabel }): ReactElement {
  return <Icon icon={TagIcon} tint={label.color} />;
}
