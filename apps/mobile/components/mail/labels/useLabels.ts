import type { MailLabel } from '@waxwing/core/mail/labels';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';

/** By name. With `labelIds`, only those of them that still exist. */
export function useLabels(labelIds?: readonly string[]): readonly MailLabel[] {
  const labels = useRecords(useSession().mail.labels);
  return useMemo(
    () =>
      labels
        .filter(({ id }) => labelIds?.includes(id) ?? true)
        .sort((first, second) => first.name.localeCompare(second.name)),
    [labels, labelIds],
  );
}
