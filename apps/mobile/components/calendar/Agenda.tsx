import type { DayRange } from '@waxwing/core/calendar/days';
import { Divider, SectionTitle, sizes, Spacer, Stack, Text } from '@waxwing/ui';
import type { ReactElement, ReactNode } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { List } from '../shared/List';
import { ListState } from '../shared/ListState';
import { AgendaRow } from './AgendaRow';
import { buildAgendaEntries } from './calendarItem.model';
import { formatLongDay } from './eventText.model';
import { useCalendarItems } from './useCalendarItems';

interface AgendaProps {
  range: DayRange;
  /** Scrolls away with the list. */
  header: ReactElement;
  emptyTitle: string;
  /** A control above the first day. */
  leadingAction?: ReactNode;
}

/** The items of `range`, under a title for each day that has any. */
export function Agenda({ range, header, emptyTitle, leadingAction }: AgendaProps): ReactElement {
  const { events } = useSession().calendar;
  const formatters = useFormatters();
  const entries = buildAgendaEntries(useCalendarItems(range), range, formatters.locale.timeZone);
  return (
    <List
      data={entries}
      keyExtractor={({ day, item }) => `${day}:${item?.id ?? 'title'}`}
      getItemType={({ item }) => (item ? 'item' : 'title')}
      renderItem={({ item: { day, item } }) =>
        item ? (
          <AgendaRow {...item} day={day} />
        ) : (
          <SectionTitle title={formatLongDay(formatters, day)} isInList />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: sizes.floatingButtonClearance }}
      ListHeaderComponent={
        <>
          {header}
          <Spacer size="xs" />
          <Divider />
          {leadingAction}
        </>
      }
      ListEmptyComponent={
        <ListState
          collection={events}
          isEmpty
          hasAvatars={false}
          emptyState={
            <Stack paddingX="gutter" paddingY="xl" gap="xxs">
              <Text weight="medium" align="center">
                {emptyTitle}
              </Text>
              <Text variant="secondary" color="textTertiary" align="center">
                Tap + to plan something.
              </Text>
            </Stack>
          }
        />
      }
    />
  );
}
