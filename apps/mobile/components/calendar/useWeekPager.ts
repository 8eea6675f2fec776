import { useFormatters } from '../../hooks/useFormatters';
import { getDayOnPage, getPageIndex, type DaySelection } from './CalendarTab.model';
import { usePagerState, type PagerState } from './Pager';

/** A page change selects the same weekday of the new week. */
export function useWeekPager({ selectedDay, onSelectDay }: DaySelection): PagerState {
  const { firstWeekday } = useFormatters().locale;
  return usePagerState(getPageIndex('week', selectedDay, firstWeekday), (pageIndex) =>
    onSelectDay(getDayOnPage('week', pageIndex, selectedDay, firstWeekday)),
  );
}
