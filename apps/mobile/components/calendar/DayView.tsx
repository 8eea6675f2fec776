import { listDays } from '@waxwing/core/calendar/days';
import { getMinuteOfDay, MINUTES_PER_DAY } from '@waxwing/core/calendar/layout';
import { Divider, Row, sizes, spacing, Stack, useFontScale, useIsLargeText } from '@waxwing/ui';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasMounted } from '../../hooks/useHasMounted';
import { useServices } from '../../hooks/useServices';
import { Agenda } from './Agenda';
import { getPageRange, type DaySelection } from './CalendarTab.model';
import { DateCell, WEEK_MARGIN, WeekdayLabels } from './DateCell';
import { DayBars } from './DayBars';
import { DayPage } from './DayPage';
import { Pager, usePagerState } from './Pager';
import { HourLines, type TimeScale } from './timeGrid';
import { useWeekPager } from './useWeekPager';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const HOUR_LABEL_WIDTH = 60;
/** Makes the shortest block, half an hour, a full touch target. */
const SCALE: TimeScale = { firstMinute: 0, lastMinute: MINUTES_PER_DAY, minuteHeight: 1.5 };
const MORNING_MINUTE = 8 * 60;
/** The current time scrolls to this far below the top. */
const NOW_OFFSET_MINUTES = 60;

function WeekDates({ pageIndex, ...selection }: DaySelection & { pageIndex: number }): ReactElement {
  const week = getPageRange('week', pageIndex, useFormatters().locale.firstWeekday);
  return (
    <Stack paddingX={WEEK_MARGIN}>
      <WeekdayLabels week={week} />
      <Row>
        {listDays(week).map((day) => (
          <DateCell
            key={day}
            day={day}
            isSelected={day === selection.selectedDay}
            isToday={day === selection.today}
            onPress={selection.onSelectDay}
          />
        ))}
      </Row>
    </Stack>
  );
}

interface DayViewProps extends DaySelection {
  /** Scrolls to the current time whenever it changes. */
  todayPressCount: number;
  onShowAgenda: () => void;
}

function DayGrid({
  selectedDay,
  today,
  onSelectDay,
  todayPressCount,
  onShowAgenda,
}: DayViewProps): ReactElement {
  const { clock } = useServices();
  const { timeZone } = useFormatters().locale;
  const scrollRef = useRef<ScrollView>(null);
  const hasMounted = useHasMounted();
  const pager = usePagerState(selectedDay, onSelectDay);
  const textScale = Math.max(1, useFontScale());
  const labelWidth = HOUR_LABEL_WIDTH * textScale;

  function scrollToRelevantTime(): void {
    const minute =
      selectedDay === today
        ? getMinuteOfDay(clock.now(), today, timeZone) - NOW_OFFSET_MINUTES
        : MORNING_MINUTE;
    scrollRef.current?.scrollTo({ y: Math.max(0, minute * SCALE.minuteHeight), animated: false });
  }
  const handleTodayPress = useEffectEvent(scrollToRelevantTime);
  useEffect(() => handleTodayPress(), [todayPressCount, hasMounted]);

  return (
    <>
      <Pager
        testID="day-bars"
        state={pager}
        style={[styles.dayBars, { marginStart: labelWidth }]}
        renderPage={(day) => <DayBars day={day} textScale={textScale} onShowAll={onShowAgenda} />}
      />
      <Divider />
      {hasMounted && (
        <ScrollView
          ref={scrollRef}
          onContentSizeChange={scrollToRelevantTime}
          contentContainerStyle={styles.content}
        >
          <View>
            <HourLines hours={HOURS} scale={SCALE} labelWidth={labelWidth} />
            <Pager
              testID="time-grid"
              state={pager}
              style={{ marginStart: labelWidth }}
              renderPage={(day) => <DayPage day={day} scale={SCALE} onShowAll={onShowAgenda} />}
            />
          </View>
        </ScrollView>
      )}
    </>
  );
}

/** At large text sizes two simultaneous events would split their words, so an agenda replaces the grid. */
export function DayView(props: DayViewProps): ReactElement {
  const { selectedDay } = props;
  const isLargeText = useIsLargeText();
  const dates = (
    <Pager
      testID="week-dates"
      state={useWeekPager(props)}
      renderPage={(pageIndex) => <WeekDates pageIndex={pageIndex} {...props} />}
    />
  );
  if (isLargeText) {
    return (
      <Agenda
        range={{ firstDay: selectedDay, lastDay: selectedDay }}
        header={dates}
        emptyTitle="No events on this day"
      />
    );
  }
  return (
    <>
      {dates}
      <DayGrid {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.gutter, paddingBottom: sizes.floatingButtonClearance },
  dayBars: { marginEnd: spacing.gutter, marginBottom: spacing.xs },
});
