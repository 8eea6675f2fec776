import { UNANSWERED_KEY } from '@waxwing/client/calendar/invitations';
import { getEventBounds } from '@waxwing/core/calendar/occurrences';
import type { CalendarEvent } from '@waxwing/core/calendar/schema';
import { DAY_MS } from '@waxwing/core/limits';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useGroup } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';

/** Omits invitations to events that have ended. */
export function useUnansweredInvitations(): CalendarEvent[] {
  const events = useGroup(useSession().calendar.unansweredIndex, UNANSWERED_KEY);
  const now = useNow();
  return useMemo(
    () => events.filter((event) => getEventBounds(event).endAt + (event.allDay ? DAY_MS : 0) > now),
    [events, now],
  );
}
