import { FlashList } from '@shopify/flash-list';
import { getMonthIndex } from '@waxwing/core/calendar/days';
import { Divider, SectionTitle, sizes, Spacer, Stack, Text } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { ListState } from '../shared/ListState';
import { AgendaRow } from './AgendaRow';
import { getDayOnPage } from './CalendarTab.model';
import { formatLongDay } from './eventText.model';
import { MonthGrid } from './MonthGrid';
import { useCalendarItems } from './useCalendarItems';

interface MonthViewProps {
  selectedDay: number;
  today: number;
  onSelectDay: (day: number) => void;
}

export function MonthView({ selectedDay, today, onSelectDay }: MonthViewProps): ReactElement {
  const { events } = useSession().calendar;
  const formatters = useFormatters();
  const items = useCalendarItems({ firstDay: selectedDay, lastDay: selectedDay });
  const selectMonth = (monthIndex: number): void =>
    onSelectDay(
      monthIndex === getMonthIndex(today)
        ? today
        : getDayOnPage('month', monthIndex, selectedDay, formatters.locale.firstWeekday),
    );

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AgendaRow {...item} day={selectedDay} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: sizes.floatingButtonClearance }}
      ListHeaderComponent={
        <>
          <MonthGrid
            monthIndex={getMonthIndex(selectedDay)}
            selectedDay={selectedDay}
            today={today}
            onSelectDay={onSelectDay}
            onMonthChange={selectMonth}
          />
          <Spacer size="xs" />
          <Divider />
          <SectionTitle title={formatLongDay(formatters, selectedDay)} isInList />
        </>
      }
      ListEmptyComponent={
        <ListState
          collection={events}
          isEmpty
          hasAvatars={false}
          emptyState={
            <Stack paddingX="gutter" paddingY="sm" gap="xxs">
              <Text weight="medium">No events</Text>
              <Text variant="secondary" color="textTertiary">
                Tap + to plan something for this day.
              </Text>
            </Stack>
          }
        />
      }
    />
  );
}
