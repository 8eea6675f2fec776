import { getDay } from '@waxwing/core/calendar/days';
import { useStore } from 'zustand';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';

/** The value of the row in More. */
export function useTasksSummary(): string | undefined {
  const { tasks } = useSession();
  const { locale, formatNumber } = useFormatters();
  const today = getDay(useNow(), locale.timeZone);
  const dueCount = useStore(tasks.dueIndex.store, () => tasks.getTasksDueOn(today, locale.timeZone).length);
  return dueCount > 0 ? `${formatNumber(dueCount)} due today` : undefined;
}
