import { getDay } from '@waxwing/core/calendar/days';
import { findOccurrence, getRelevantOccurrence, type Occurrence } from '@waxwing/core/calendar/occurrences';
import { useMemo } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { useToday } from './useToday';

/** The named occurrence or, when the series has moved or none is named, the next one. */
export function useOccurrence(eventId: string | undefined, originalStartAt?: number): Occurrence | undefined {
  const event = useRecord(useSession().calendar.events, eventId);
  const { timeZone } = useFormatters().locale;
  const today = useToday();
  return useMemo(() => {
    if (event === undefined) return undefined;
    if (originalStartAt === undefined) return getRelevantOccurrence(event, today, timeZone);
    return (
      findOccurrence(event, originalStartAt) ??
      getRelevantOccurrence(event, getDay(originalStartAt, timeZone), timeZone)
    );
  }, [event, originalStartAt, today, timeZone]);
}
