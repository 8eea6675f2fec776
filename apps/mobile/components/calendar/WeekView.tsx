import { Button } from '@waxwing/ui';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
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
  const [showsPastDays, setShowsPastDays] = useState(false);
  const { today } = selection;
  const week = getPageRange('week', pager.pageIndex, firstWeekday);
  const startsToday = !showsPastDays && today > week.firstDay && today <= week.lastDay;
  return (
    <Agenda
      range={startsToday ? { ...week, firstDay: today } : week}
      emptyTitle={startsToday ? 'No more events this week' : 'No events this week'}
      leadingAction={
        startsToday && (
          <Button
            variant="plain"
            size="small"
            icon={ChevronUp}
            label="Show earlier days"
            onPress={() => setShowsPastDays(true)}
          />
        )
      }
      header={
        <Pager
          testID="week-dates"
          state={pager}
          renderPage={(pageIndex) => (
            <WeekGrid
              {...getPageRange('week', pageIndex, firstWeekday)}
              today={today}
              onOpenDay={onOpenDay}
            />
          )}
        />
      }
    />
  );
}
