import { splitIntoBatches } from '@waxwing/core/arrays';
import { DAYS_PER_WEEK, getMonthGridRange, getMonthIndex, listDays } from '@waxwing/core/calendar/days';
import { groupByDay } from '@waxwing/core/calendar/layout';
import { Row, Stack } from '@waxwing/ui';
import { memo, type ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { DateCell, WEEK_MARGIN, WeekdayLabels } from './DateCell';
import { Pager, usePagerState } from './Pager';
import { useCalendarItems } from './useCalendarItems';

interface MonthPageProps {
  monthIndex: number;
  selectedDay: number | null;
  today: number;
  onSelectDay: (day: number) => void;
}

const MonthPage = memo(function MonthPage({
  monthIndex,
  selectedDay,
  today,
  onSelectDay,
}: MonthPageProps): ReactElement {
  const { firstWeekday, timeZone } = useFormatters().locale;
  const range = getMonthGridRange(monthIndex, firstWeekday);
  const itemsByDay = groupByDay(useCalendarItems(range), range, timeZone);
  return (
    <Stack paddingX={WEEK_MARGIN}>
      <WeekdayLabels week={{ firstDay: range.firstDay, lastDay: range.firstDay + DAYS_PER_WEEK - 1 }} />
      {splitIntoBatches(listDays(range), DAYS_PER_WEEK).map((week) => (
        <Row key={week[0]}>
          {week.map((day) => (
            <DateCell
              key={day}
              day={day}
              isSelected={day === selectedDay}
              isToday={day === today}
              isOutsideMonth={getMonthIndex(day) !== monthIndex}
              items={itemsByDay[day - range.firstDay]}
              onPress={onSelectDay}
            />
          ))}
        </Row>
      ))}
    </Stack>
  );
});

interface MonthGridProps extends MonthPageProps {
  selectedDay: number;
  onMonthChange: (monthIndex: number) => void;
}

export function MonthGrid({
  monthIndex,
  selectedDay,
  today,
  onSelectDay,
  onMonthChange,
}: MonthGridProps): ReactElement {
  return (
    <Pager
      testID="month-grid"
      state={usePagerState(monthIndex, onMonthChange)}
      renderPage={(index) => (
        <MonthPage
          monthIndex={index}
          selectedDay={index === getMonthIndex(selectedDay) ? selectedDay : null}
          today={today}
          onSelectDay={onSelectDay}
        />
      )}
    />
  );
}
