import { listDays } from '@waxwing/core/calendar/days';
import { getMinuteOfDay, MINUTES_PER_DAY } from '@waxwing/core/calendar/layout';
import { Divider, Row, sizes, spacing, Stack, useFontScale } from '@waxwing/ui';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { getPageRange, type DaySelection } from './CalendarTab.model';
import { DateCell, WEEK_MARGIN, WeekdayLabels } from './DateCell';
import { DayBars } from './DayBars';
import { DayPage } from './DayPage';
import { Pager, usePagerState } from './Pager';
import { HourLines } from './timeGrid';
import { useWeekPager } from './useWeekPager';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const HOUR_LABEL_WIDTH = 60;
const MAX_HOUR_LABEL_SCALE = 1.4;
/** Makes the shortest block, half an hour, a full touch target. */
const MIN_MINUTE_HEIGHT = 1.5;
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

export function DayView({ todayPressCount, onShowAgenda, ...selection }: DayViewProps): ReactElement {
  const { selectedDay, today, onSelectDay } = selection;
  const { clock } = useServices();
  const { timeZone } = useFormatters().locale;
  const textScale = Math.max(1, useFontScale());
  const scrollRef = useRef<ScrollView>(null);
  const weekPager = useWeekPager(selection);
  const dayPager = usePagerState(selectedDay, onSelectDay);
  const minuteHeight = Math.max(MIN_MINUTE_HEIGHT, textScale);
  const scale = useMemo(
    () => ({ firstMinute: 0, lastMinute: MINUTES_PER_DAY, minuteHeight }),
    [minuteHeight],
  );
  const labelWidth = HOUR_LABEL_WIDTH * Math.min(textScale, MAX_HOUR_LABEL_SCALE);

  function scrollToRelevantTime(): void {
    const minute =
      selectedDay === today
        ? getMinuteOfDay(clock.now(), today, timeZone) - NOW_OFFSET_MINUTES
        : MORNING_MINUTE;
    scrollRef.current?.scrollTo({ y: Math.max(0, minute * minuteHeight), animated: false });
  }
  const handleTodayPress = useEffectEvent(scrollToRelevantTime);
  useEffect(() => handleTodayPress(), [todayPressCount]);

  return (
    <>
      <Pager
        testID="week-dates"
        state={weekPager}
        renderPage={(pageIndex) => <WeekDates pageIndex={pageIndex} {...selection} />}
      />
      <Pager
        testID="day-bars"
        state={dayPager}
        style={[styles.dayBars, { marginStart: labelWidth }]}
        renderPage={(day) => <DayBars day={day} textScale={textScale} onShowAll={onShowAgenda} />}
      />
      <Divider />
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={scrollToRelevantTime}
        contentContainerStyle={styles.content}
      >
        <View>
          <HourLines hours={HOURS} scale={scale} labelWidth={labelWidth} maxScale={MAX_HOUR_LABEL_SCALE} />
          <Pager
            testID="time-grid"
            state={dayPager}
            style={{ marginStart: labelWidth }}
            renderPage={(day) => <DayPage day={day} scale={scale} />}
          />
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.gutter, paddingBottom: sizes.floatingButtonClearance },
  dayBars: { marginEnd: spacing.gutter, marginBottom: spacing.xs },
});
