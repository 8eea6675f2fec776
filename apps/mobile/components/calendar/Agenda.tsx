import type { DayRange } from '@waxwing/core/calendar/days';
import { Divider, EmptyState, SectionTitle, sizes, Spacer } from '@waxwing/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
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
            <EmptyState icon={CalendarDays} title={emptyTitle} message="Tap + to plan something." />
          }
        />
      }
    />
  );
}
