import { getDay, listDays, type DayRange } from '@waxwing/core/calendar/days';
import {
  getMinuteOfDay,
  getNextStartMinute,
  groupByDay,
  isDayBar,
  layoutTimedBlocks,
  MINUTES_PER_DAY,
} from '@waxwing/core/calendar/layout';
import { createStyles, radii, Row, sizes, spacing } from '@waxwing/ui';
import { memo, useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { CalendarItem } from './calendarItem.model';
import { getSlotStart, SLOT_MINUTES } from './CalendarTab.model';
import { ItemBlock } from './ItemBlock';
import { useCalendarItems } from './useCalendarItems';

const NOW_DOT_SIZE = 10;
/** Keeps a scroll that starts on a free slot from flashing it. */
const SLOT_PRESS_DELAY_MS = 80;

interface ColumnProps {
  day: number;
  minuteHeight: number;
}

/** One target for the whole column, not 48. Screen readers create events with the New event button. */
function FreeSlots({ day, minuteHeight }: ColumnProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { timeZone } = useFormatters().locale;
  const [shownMinute, setShownMinute] = useState<number | null>(null);
  // A quick tap presses in and out before the next render.
  const pressedMinute = useRef(0);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID={`free-slots-${day}`}
      style={StyleSheet.absoluteFill}
      unstable_pressDelay={SLOT_PRESS_DELAY_MS}
      onPressIn={({ nativeEvent }) => {
        pressedMinute.current =
          Math.floor(nativeEvent.locationY / minuteHeight / SLOT_MINUTES) * SLOT_MINUTES;
        setShownMinute(pressedMinute.current);
      }}
      onPressOut={() => setShownMinute(null)}
      onPress={() =>
        navigation.navigate('EventEditor', { startAt: getSlotStart(day, pressedMinute.current, timeZone) })
      }
    >
      {shownMinute !== null && (
        <View style={[styles.pressedSlot, { top: shownMinute * minuteHeight, height: 60 * minuteHeight }]} />
      )}
    </Pressable>
  );
}

function NowLine({ range, minuteHeight }: { range: DayRange; minuteHeight: number }): ReactElement | null {
  const styles = useStyles();
  const now = useNow();
  const { timeZone } = useFormatters().locale;
  const today = getDay(now, timeZone);
  if (today < range.firstDay || today > range.lastDay) return null;
  const dayWidth = 100 / (range.lastDay - range.firstDay + 1);
  const top = getMinuteOfDay(now, today, timeZone) * minuteHeight - NOW_DOT_SIZE / 2;
  return (
    <Row
      testID="now-line"
      style={[styles.now, { top, left: `${(today - range.firstDay) * dayWidth}%`, width: `${dayWidth}%` }]}
    >
      <View style={styles.nowDot} />
      <View style={styles.nowLine} />
    </Row>
  );
}

function DayColumn({
  day,
  minuteHeight,
  items,
  isNarrow,
}: ColumnProps & { items: CalendarItem[]; isNarrow: boolean }): ReactElement {
  const styles = useStyles();
  const blocks = layoutTimedBlocks(items, day, useFormatters().locale.timeZone, SLOT_MINUTES);
  return (
    <View style={[styles.column, isNarrow ? styles.weekColumn : styles.dayColumn]}>
      <FreeSlots day={day} minuteHeight={minuteHeight} />
      {blocks.map((block) => {
        const { item, startMinute, endMinute, columnIndex, columnSpan, columnCount } = block;
        const height = (endMinute - startMinute) * minuteHeight - spacing.xxs;
        const availableHeight = (getNextStartMinute(block, blocks) - startMinute) * minuteHeight;
        return (
          <View
            key={item.id}
            style={[
              styles.block,
              {
                top: startMinute * minuteHeight + spacing.xxs,
                left: `${(columnIndex / columnCount) * 100}%`,
                width: `${(columnSpan / columnCount) * 100}%`,
              },
            ]}
          >
            <ItemBlock
              {...item}
              height={height}
              targetHeight={Math.max(height, Math.min(sizes.touchTarget, availableHeight))}
              isNarrow={isNarrow}
            />
          </View>
        );
      })}
    </View>
  );
}

export const TimeGridPage = memo(function TimeGridPage({
  firstDay,
  lastDay,
  minuteHeight,
}: DayRange & { minuteHeight: number }): ReactElement {
  const range = { firstDay, lastDay };
  const { timeZone } = useFormatters().locale;
  const itemsByDay = groupByDay(
    useCalendarItems(range).filter((item) => !isDayBar(item)),
    range,
    timeZone,
  );
  return (
    <Row align="stretch" style={{ height: MINUTES_PER_DAY * minuteHeight }}>
      {listDays(range).map((day, index) => (
        <DayColumn
          key={day}
          day={day}
          minuteHeight={minuteHeight}
          items={itemsByDay[index] ?? []}
          isNarrow={lastDay > firstDay}
        />
      ))}
      <NowLine range={range} minuteHeight={minuteHeight} />
    </Row>
  );
});

const useStyles = createStyles(({ colors }) => ({
  column: { flex: 1 },
  dayColumn: { marginEnd: spacing.gutter },
  weekColumn: { borderStartWidth: 1, borderColor: colors.border },
  block: { position: 'absolute', paddingHorizontal: 1 },
  pressedSlot: { borderRadius: radii.small, backgroundColor: colors.pressed, pointerEvents: 'none' },
  now: { position: 'absolute', pointerEvents: 'none' },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.danger },
}));
