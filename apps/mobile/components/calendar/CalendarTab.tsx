import {
  Banner,
  Chip,
  createStyles,
  FloatingButton,
  IconButton,
  Row,
  Screen,
  SegmentedControl,
  sizes,
  spacing,
  Spinner,
  Stack,
  useIsLargeText,
  type Option,
} from '@waxwing/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCollectionState } from '../../hooks/useCollectionState';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasMounted } from '../../hooks/useHasMounted';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { HomeHeader } from '../shared/HomeHeader';
import { formatCount } from '../shared/text';
import { getDefaultStart, getMonthTitle, type CalendarView } from './CalendarTab.model';
import { DayView } from './DayView';
import { GoToDateSheet } from './GoToDateSheet';
import { MonthView } from './MonthView';
import { useCalendarMenu } from './useCalendarMenu';
import { useToday } from './useToday';
import { useUnansweredInvitations } from './useUnansweredInvitations';
import { WeekView } from './WeekView';

const VIEW_OPTIONS: Option<CalendarView>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

function InvitationsChip(): ReactElement | null {
  const navigation = useAppNavigation();
  const invitationCount = useUnansweredInvitations().length;
  const isLargeText = useIsLargeText();
  if (invitationCount === 0) return null;
  const label = formatCount(invitationCount, 'invitation');
  return (
    <Chip
      icon={Inbox}
      tone="accent"
      label={isLargeText ? label : String(invitationCount)}
      aria-label={label}
      onPress={() => navigation.navigate('Invitations')}
    />
  );
}

export function CalendarTab(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { clock } = useServices();
  const syncState = useCollectionState(useSession().calendar.events);
  const { showMenu, isBusy } = useCalendarMenu();
  const today = useToday();
  const hasMounted = useHasMounted();
  const [view, setView] = useState<CalendarView>('day');
  // Null follows today, so that the calendar shows the new day after midnight.
  const [chosenDay, setChosenDay] = useState<number | null>(null);
  const [todayPressCount, setTodayPressCount] = useState(0);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const selectedDay = chosenDay ?? today;
  const title = getMonthTitle(selectedDay, today, formatters);
  const selection = { selectedDay, today, onSelectDay: setChosenDay };
  // The day's page is memoized.
  const showAgenda = useCallback(() => setView('month'), []);

  function showToday(): void {
    setChosenDay(null);
    setTodayPressCount(todayPressCount + 1);
  }

  function openDay(day: number): void {
    setChosenDay(day);
    setView('day');
  }

  function createEvent(): void {
    navigation.navigate('EventEditor', {
      startAt: getDefaultStart(selectedDay, clock.now(), formatters.locale.timeZone),
    });
  }

  const header = (
    <HomeHeader
      title={title}
      titleLabel={`${title}, go to date`}
      onTitlePress={() => setIsPickingDate(true)}
      actions={<IconButton icon={Ellipsis} label="Calendar options" onPress={showMenu} />}
    />
  );
  return (
    <Screen header={header}>
      <Stack paddingX="gutter" gap="sm" style={styles.controls}>
        <Row gap="sm" stacksAtLargeText>
          <View style={styles.views}>
            <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
          </View>
          <InvitationsChip />
        </Row>
        {syncState.status === 'error' && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            message={syncState.message}
            actions={[{ label: 'Retry', onPress: syncState.retry }]}
          />
        )}
      </Stack>
      {view === 'day' && hasMounted && (
        <DayView {...selection} todayPressCount={todayPressCount} onShowAgenda={showAgenda} />
      )}
      {view === 'week' && <WeekView {...selection} onOpenDay={openDay} />}
      {view === 'month' && <MonthView {...selection} />}
      <Row gap="sm" style={styles.shortcuts}>
        {(isBusy || syncState.status === 'loading') && <Spinner label="Loading events" />}
        {selectedDay !== today && <Chip label="Today" isSelected onPress={showToday} />}
      </Row>
      <FloatingButton icon={Plus} label="New event" onPress={createEvent} />
      <GoToDateSheet visible={isPickingDate} onClose={() => setIsPickingDate(false)} {...selection} />
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  controls: { paddingBottom: spacing.xs },
  views: { flexGrow: 1 },
  shortcuts: {
    position: 'absolute',
    end: spacing.gutter + sizes.floatingButton + spacing.md,
    bottom: spacing.gutter,
    minHeight: sizes.floatingButton,
    pointerEvents: 'box-none',
  },
}));
