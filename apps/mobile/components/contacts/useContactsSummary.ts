import { ALL_ENTRIES_KEY } from '@waxwing/client/contacts/addressBook';
import { useFormatters } from '../../hooks/useFormatters';
import { useGroupSize } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';

/** The value of the row in More. A member who sees only themself has no contacts. */
export function useContactsSummary(): string | undefined {
  const { formatNumber } = useFormatters();
  const entryCount = useGroupSize(useSession().contacts.entryIndex, ALL_ENTRIES_KEY);
  return entryCount > 1 ? formatNumber(entryCount) : undefined;
}
