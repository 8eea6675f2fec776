import { DAYS_PER_WEEK, getCoveredDays, type DayRange } from '@waxwing/core/calendar/days';
import {
  groupByDay,
  isDayBar,
  layoutDayBars,
  layoutTimedBlocks,
  type TimedBlock,
} from '@waxwing/core/calendar/layout';
import { createStyles, Row, sizes, spacing, Touchable, useTheme } from '@waxwing/ui';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { getDayLabel, isInactive, type CalendarItem } from './calendarItem.model';
import { SLOT_MINUTES } from './CalendarTab.model';
import { DateCircle, WEEK_MARGIN, WeekdayLabels } from './DateCell';
import { getItemColors } from './itemColors';
import { getColumnPosition, HourLines, NowLine } from './timeGrid';
import { useCalendarItems } from './useCalendarItems';
import { getHourRange, listLabelledHours } from './WeekGrid.model';

const GRID_HEIGHT = 170;
const DATE_HEIGHT = 44;
const HOUR_LABEL_WIDTH = 46;
const BAR_ROW_HEIGHT = 10;
const MAX_BAR_ROW_COUNT = 3;

/** An item without its text, which the agenda gives under the same colour. */
function ItemMark({ item, position }: { item: CalendarItem; position: ViewStyle }): ReactElement {
  const styles = useStyles();
  const { fill, text } = getItemColors(item, useTheme());
  return (
    <View style={[styles.slot, position]}>
      <View
        style={[
          styles.mark,
          { borderColor: text },
          item.status === 'unanswered' ? styles.unanswered : { backgroundColor: fill },
        ]}
      />
    </View>
  );
}

interface WeekGridProps extends DayRange {
  today: number;
  onOpenDay: (day: number) => void;
}

/** The busy times of a week. Each column is one touch target. */
export const WeekGrid = memo(function WeekGrid({ today, onOpenDay, ...week }: WeekGridProps): ReactElement {
  const styles = useStyles();
  const formatters = useFormatters();
  const { timeZone } = formatters.locale;
  const items = useCalendarItems(week).filter((item) => !isInactive(item));
  const days = groupByDay(items, week, timeZone).map((dayItems, index) => {
    const day = week.firstDay + index;
    const timedItems = dayItems.filter((item) => !isDayBar(item));
    return { day, dayItems, blocks: layoutTimedBlocks(timedItems, day, timeZone, SLOT_MINUTES) };
  });
  const bars = layoutDayBars(
    items.filter(isDayBar).map((item) => ({ item, ...getCoveredDays(item, timeZone) })),
    week,
  ).filter(({ rowIndex }) => rowIndex < MAX_BAR_ROW_COUNT);
  const barsHeight = Math.max(0, ...bars.map(({ rowIndex }) => (rowIndex + 1) * BAR_ROW_HEIGHT));

  const hourRange = getHourRange(days.flatMap(({ blocks }) => blocks));
  const scale = {
    firstMinute: hourRange.firstHour * 60,
    lastMinute: hourRange.lastHour * 60,
    minuteHeight: GRID_HEIGHT / ((hourRange.lastHour - hourRange.firstHour) * 60),
  };
  // The narrowest phones have room for seven touch targets and nothing else.
  const hasHourLabels =
    useWindowDimensions().width >= HOUR_LABEL_WIDTH + DAYS_PER_WEEK * sizes.touchTarget + WEEK_MARGIN;
  const labelWidth = hasHourLabels ? HOUR_LABEL_WIDTH : 0;
  const gridTop = DATE_HEIGHT + barsHeight + spacing.sm;

  function getBlockPosition(block: TimedBlock<CalendarItem>): ViewStyle {
    return {
      top: (block.startMinute - scale.firstMinute) * scale.minuteHeight,
      height: (block.endMinute - block.startMinute) * scale.minuteHeight,
      ...getColumnPosition(block),
    };
  }

  return (
    <View style={[styles.week, { marginStart: hasHourLabels ? labelWidth : WEEK_MARGIN }]}>
      <WeekdayLabels week={week} />
      <View>
        <View style={[styles.overlay, { top: gridTop, start: -labelWidth }]}>
          <HourLines
            hours={listLabelledHours(hourRange)}
            scale={scale}
            labelWidth={labelWidth}
            maxScale={1}
          />
        </View>
        <Row align="stretch">
          {days.map(({ day, dayItems, blocks }) => (
            <Touchable
              key={day}
              feedback="highlight"
              aria-label={getDayLabel(day, day === today, dayItems.length, formatters)}
              onPress={() => onOpenDay(day)}
              style={styles.column}
            >
              <View style={[styles.date, { marginBottom: gridTop - DATE_HEIGHT }]}>
                <DateCircle day={day} isSelected={day === today} isToday={day === today} />
              </View>
              <View style={styles.hours}>
                {blocks.map((block) => (
                  <ItemMark key={block.item.id} item={block.item} position={getBlockPosition(block)} />
                ))}
                <NowLine day={day} scale={scale} />
              </View>
            </Touchable>
          ))}
        </Row>
        <View style={[styles.overlay, { top: DATE_HEIGHT }]}>
          {bars.map(({ item, firstDay, lastDay, rowIndex }) => (
            <ItemMark
              key={item.id}
              item={item}
              position={{
                top: rowIndex * BAR_ROW_HEIGHT,
                height: BAR_ROW_HEIGHT,
                ...getColumnPosition({
                  columnIndex: firstDay - week.firstDay,
                  columnSpan: lastDay - firstDay + 1,
                  columnCount: DAYS_PER_WEEK,
                }),
              }}
            />
          ))}
        </View>
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  week: { marginEnd: WEEK_MARGIN, paddingBottom: spacing.md },
  overlay: { position: 'absolute', start: 0, end: 0, pointerEvents: 'none' },
  column: { flex: 1 },
  date: { height: DATE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  hours: { height: GRID_HEIGHT, borderStartWidth: 1, borderColor: colors.border },
  slot: { position: 'absolute', paddingHorizontal: 1.5, paddingVertical: 0.5 },
  mark: { flex: 1, borderStartWidth: 3, borderRadius: 3 },
  unanswered: {
    borderWidth: 1,
    borderStartWidth: 1,
    borderStyle: 'dashed',
    backgroundColor: colors.background,
  },
}));
