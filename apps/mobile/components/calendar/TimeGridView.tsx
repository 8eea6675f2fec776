import { listDays, type DayRange } from '@waxwing/core/calendar/days';
import { getMinuteOfDay } from '@waxwing/core/calendar/layout';
import { createStyles, Divider, Row, sizes, spacing, Stack, Text, useFontScale } from '@waxwing/ui';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { getDayOnPage, getPageIndex, getPageRange } from './CalendarTab.model';
import { DateCell, WeekdayLabels } from './DateCell';
import { DayBars } from './DayBars';
import { MAX_WEEK_TEXT_SCALE } from './ItemBlock';
import { Pager, usePagerState } from './Pager';
import { TimeGridPage } from './TimeGridPage';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const HOUR_COLUMN_WIDTHS = { day: 60, week: 46 };
const MAX_HOUR_LABEL_SCALE = 1.4;
const MORNING_MINUTE = 8 * 60;
/** The current time scrolls to this far below the top. */
const NOW_OFFSET_MINUTES = 90;

interface WeekDatesProps {
  week: DayRange;
  selectedDay: number | null;
  today: number;
  onSelectDay: (day: number) => void;
}

function WeekDates({ week, selectedDay, today, onSelectDay }: WeekDatesProps): ReactElement {
  return (
    <>
      <WeekdayLabels week={week} />
      <Row>
        {listDays(week).map((day) => (
          <DateCell
            key={day}
            day={day}
            isSelected={day === selectedDay}
            isToday={day === today}
            onPress={onSelectDay}
          />
        ))}
      </Row>
    </>
  );
}

function HourLines({
  minuteHeight,
  labelWidth,
  maxScale,
}: {
  minuteHeight: number;
  labelWidth: number;
  maxScale: number;
}): ReactElement {
  const styles = useStyles();
  const { locale, formatTime, formatWithOptions } = useFormatters();
  const formatHour = (date: Date): string =>
    locale.uses24HourClock
      ? formatTime(date)
      : formatWithOptions(date, { hour: 'numeric', hourCycle: 'h12' });
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOURS.map((hour) => (
        <Row
          key={hour}
          style={[styles.hour, { top: (hour - 0.5) * 60 * minuteHeight, height: 60 * minuteHeight }]}
        >
          <Text
            variant="caption"
            weight="medium"
            color="textTertiary"
            align="right"
            maxScale={maxScale}
            style={[styles.hourLabel, { width: labelWidth }]}
          >
            {formatHour(new Date(2000, 0, 1, hour))}
          </Text>
          <View style={styles.hourLine} />
        </Row>
      ))}
    </View>
  );
}

interface TimeGridViewProps {
  view: 'day' | 'week';
  selectedDay: number;
  today: number;
  /** Scrolls to the current time whenever it changes. */
  todayPressCount: number;
  onSelectDay: (day: number) => void;
  onOpenDay: (day: number, view: 'day' | 'month') => void;
}

export function TimeGridView({
  view,
  selectedDay,
  today,
  todayPressCount,
  onSelectDay,
  onOpenDay,
}: TimeGridViewProps): ReactElement {
  const styles = useStyles();
  const { clock } = useServices();
  const { firstWeekday, timeZone } = useFormatters().locale;
  const fontScale = useFontScale();
  const scrollRef = useRef<ScrollView>(null);
  // One point per minute at the default text size.
  const textScale = Math.max(1, view === 'week' ? Math.min(fontScale, MAX_WEEK_TEXT_SCALE) : fontScale);
  const labelScale = Math.min(textScale, MAX_HOUR_LABEL_SCALE);
  const labelWidth = HOUR_COLUMN_WIDTHS[view] * labelScale;

  const weekPager = usePagerState(getPageIndex('week', selectedDay, firstWeekday), (pageIndex) =>
    onSelectDay(getDayOnPage('week', pageIndex, selectedDay, firstWeekday)),
  );
  const dayPager = usePagerState(selectedDay, onSelectDay);
  const gridPager = view === 'day' ? dayPager : weekPager;
  const getRange = (pageIndex: number): DayRange => getPageRange(view, pageIndex, firstWeekday);

  function scrollToRelevantTime(): void {
    const showsToday = getPageIndex(view, today, firstWeekday) === gridPager.pageIndex;
    const minute = showsToday
      ? getMinuteOfDay(clock.now(), today, timeZone) - NOW_OFFSET_MINUTES
      : MORNING_MINUTE;
    scrollRef.current?.scrollTo({ y: Math.max(0, minute * textScale), animated: false });
  }
  const handleTodayPress = useEffectEvent(scrollToRelevantTime);
  useEffect(() => handleTodayPress(), [todayPressCount]);

  return (
    <>
      <Pager
        testID="week-dates"
        state={weekPager}
        style={view === 'week' && { marginStart: labelWidth }}
        renderPage={(pageIndex) => (
          <Stack paddingX={view === 'day' ? 6 : 0}>
            <WeekDates
              week={getPageRange('week', pageIndex, firstWeekday)}
              selectedDay={view === 'day' ? selectedDay : today}
              today={today}
              onSelectDay={(day) => onOpenDay(day, 'day')}
            />
          </Stack>
        )}
      />
      <Pager
        testID="day-bars"
        state={gridPager}
        style={[styles.dayBars, { marginStart: labelWidth }, view === 'day' && styles.inset]}
        renderPage={(pageIndex) => (
          <DayBars
            range={getRange(pageIndex)}
            textScale={textScale}
            onShowAll={(day) => onOpenDay(day, 'month')}
          />
        )}
      />
      <Divider />
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={scrollToRelevantTime}
        contentContainerStyle={styles.content}
      >
        <View>
          <HourLines minuteHeight={textScale} labelWidth={labelWidth} maxScale={labelScale} />
          <Pager
            testID="time-grid"
            state={gridPager}
            style={{ marginStart: labelWidth }}
            renderPage={(pageIndex) => <TimeGridPage {...getRange(pageIndex)} minuteHeight={textScale} />}
          />
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingTop: spacing.gutter, paddingBottom: sizes.floatingButtonClearance },
  dayBars: { marginBottom: spacing.xs },
  inset: { marginEnd: spacing.gutter },
  hour: { position: 'absolute', left: 0, right: 0 },
  hourLabel: { paddingEnd: spacing.sm - 1 },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));
