import { getMonthIndex } from '@waxwing/core/calendar/days';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { Agenda } from './Agenda';
import { getDayOnPage, type DaySelection } from './CalendarTab.model';
import { MonthGrid } from './MonthGrid';

export function MonthView({ selectedDay, today, onSelectDay }: DaySelection): ReactElement {
  const { firstWeekday } = useFormatters().locale;
  const selectMonth = (monthIndex: number): void =>
    onSelectDay(
      monthIndex === getMonthIndex(today)
        ? today
        : getDayOnPage('month', monthIndex, selectedDay, firstWeekday),
    );

  return (
    <Agenda
      range={{ firstDay: selectedDay, lastDay: selectedDay }}
      emptyTitle="No events on this day"
      header={
        <MonthGrid
          monthIndex={getMonthIndex(selectedDay)}
          selectedDay={selectedDay}
          today={today}
          onSelectDay={onSelectDay}
          onMonthChange={selectMonth}
        />
      }
    />
  );
}
