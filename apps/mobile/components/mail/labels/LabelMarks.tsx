import type { MailLabel } from '@waxwing/core/mail/labels';
import { Icon, Tag } from '@waxwing/ui';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

const MAX_SHOWN_LABEL_COUNT = 3;

export function LabelTag({
  label: { name, color },
}: {
  label: Pick<MailLabel, 'name' | 'color'>;
}): ReactElement {
  return <Tag label={name} tint={color} isTruncated />;
}

/** For a list row: the first few, and the count of the others. */
export function LabelTags({ labels }: { labels: readonly MailLabel[] }): ReactElement {
  const hiddenCount = labels.length - MAX_SHOWN_LABEL_COUNT;
  return (
    <>
      {labels.slice(0, MAX_SHOWN_LABEL_COUNT).map((label) => (
        <LabelTag key={label.id} label={label} />
      ))}
      {hiddenCount > 0 && <Tag label={`+${hiddenCount}`} />}
    </>
  );
}

export function LabelIcon({ label }: { label: MailLabel }): ReactElement {
  return <Icon icon={TagIcon} tint={label.color} />;
}
