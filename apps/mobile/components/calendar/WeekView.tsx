import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { Agenda } from './Agenda';
import { getPageRange, type DaySelection } from './CalendarTab.model';
import { Pager } from './Pager';
import { useWeekPager } from './useWeekPager';
import { WeekGrid } from './WeekGrid';

interface WeekViewProps extends DaySelection {
  onOpenDay: (day: number) => void;
}

/** Seven columns are too narrow for titles, so the grid shows when and the agenda shows what. */
export function WeekView({ onOpenDay, ...selection }: WeekViewProps): ReactElement {
  const { firstWeekday } = useFormatters().locale;
  const pager = useWeekPager(selection);
  return (
    <Agenda
      range={getPageRange('week', pager.pageIndex, firstWeekday)}
      emptyTitle="No events this week"
      header={
        <Pager
          testID="week-dates"
          state={pager}
          renderPage={(pageIndex) => (
            <WeekGrid
              {...getPageRange('week', pageIndex, firstWeekday)}
              today={selection.today}
              onOpenDay={onOpenDay}
            />
          )}
        />
      }
    />
  );
}
