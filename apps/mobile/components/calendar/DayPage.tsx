import {
  isDayBar,
  layoutTimedBlocks,
  limitColumns,
  MINUTES_PER_DAY,
  type TimedBlock,
} from '@waxwing/core/calendar/layout';
import { createStyles, radii, spacing, Text, Touchable } from '@waxwing/ui';
import { memo, useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getSlotStart, SLOT_MINUTES } from './CalendarTab.model';
import { ItemBlock } from './ItemBlock';
import { getColumnPosition, NowLine, type TimeScale } from './timeGrid';
import { useCalendarItems } from './useCalendarItems';

/** Keeps a scroll that starts on a free slot from flashing it. */
const SLOT_PRESS_DELAY_MS = 80;
/** More would be narrower than a touch target on a small phone. */
const MAX_COLUMN_COUNT = 4;

/** One target for the whole column, not 48. Screen readers create events with the New event button. */
function FreeSlots({ day, minuteHeight }: { day: number; minuteHeight: number }): ReactElement {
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

interface DayPageProps {
  day: number;
  scale: TimeScale;
  /** Shows the full list of a day that has more simultaneous items than fit. */
  onShowAll: () => void;
}

export const DayPage = memo(function DayPage({ day, scale, onShowAll }: DayPageProps): ReactElement {
  const styles = useStyles();
  const { minuteHeight } = scale;
  const items = useCalendarItems({ firstDay: day, lastDay: day }).filter((item) => !isDayBar(item));
  const allBlocks = layoutTimedBlocks(items, day, useFormatters().locale.timeZone, SLOT_MINUTES);
  const { blocks, overflowBlocks } = limitColumns(allBlocks, MAX_COLUMN_COUNT);
  const getHeight = (block: TimedBlock<unknown>): number =>
    (block.endMinute - block.startMinute) * minuteHeight;
  const getPosition = (block: TimedBlock<unknown>): ViewStyle => ({
    position: 'absolute',
    top: block.startMinute * minuteHeight,
    ...getColumnPosition(block),
  });
  return (
    <View style={{ height: MINUTES_PER_DAY * minuteHeight }}>
      <View style={styles.column}>
        <FreeSlots day={day} minuteHeight={minuteHeight} />
        {blocks.map((block) => (
          <View key={block.item.id} style={getPosition(block)}>
            <ItemBlock
              {...block.item}
              height={getHeight(block)}
              isNarrow={block.columnSpan < block.columnCount / 2}
            />
          </View>
        ))}
        {overflowBlocks.map((block) => (
          <Touchable
            key={block.startMinute}
            onPress={onShowAll}
            style={[styles.overflowTarget, getPosition(block), { height: getHeight(block) }]}
          >
            <View style={styles.overflow}>
              <Text variant="footnote" weight="medium" color="textSecondary" align="center">
                {block.item.length} more
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
      <NowLine day={day} scale={scale} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  column: { flex: 1, marginEnd: spacing.gutter },
  overflowTarget: { padding: 1 },
  overflow: { flex: 1, justifyContent: 'center', borderRadius: radii.small, backgroundColor: colors.surface },
  pressedSlot: { borderRadius: radii.small, backgroundColor: colors.pressed, pointerEvents: 'none' },
}));
