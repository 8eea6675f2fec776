import { expandGroups } from '@waxwing/client/calendar/eventIndex';
import { listDays, type DayRange } from '@waxwing/core/calendar/days';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { createEventItem, createTaskItems, mergeItems, type CalendarItem } from './calendarItem.model';

/** The events and due tasks of `range`. They are computed again only when one near it changes. */
export function useCalendarItems({ firstDay, lastDay }: DayRange): CalendarItem[] {
  const {
    calendar,
    tasks,
    identity: { memberId },
  } = useSession();
  const formatters = useFormatters();
  const { timeZone } = formatters.locale;
  const groups = useStore(
    calendar.index.store,
    useShallow(() => calendar.index.getGroups({ firstDay, lastDay })),
  );
  const dueTasks = useStore(
    tasks.dueIndex.store,
    useShallow(() => listDays({ firstDay, lastDay }).flatMap((day) => tasks.getTasksDueOn(day, timeZone))),
  );
  return useMemo(() => {
    const occurrences = expandGroups(groups, { firstDay, lastDay }, timeZone);
    const eventItems = occurrences.map((occurrence) => createEventItem(occurrence, memberId, formatters));
    return mergeItems(eventItems, createTaskItems(dueTasks, memberId));
  }, [groups, dueTasks, firstDay, lastDay, memberId, timeZone, formatters]);
}
