import { getDay } from '@waxwing/core/calendar/days';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

export function useToday(): number {
  return getDay(useNow(), useFormatters().locale.timeZone);
}
