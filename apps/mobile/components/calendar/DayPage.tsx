import { isDayBar, layoutTimedBlocks, MINUTES_PER_DAY } from '@waxwing/core/calendar/layout';
import { createStyles, radii, spacing } from '@waxwing/ui';
import { memo, useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getSlotStart, SLOT_MINUTES } from './CalendarTab.model';
import { ItemBlock } from './ItemBlock';
import { getColumnPosition, NowLine, type TimeScale } from './timeGrid';
import { useCalendarItems } from './useCalendarItems';

/** Keeps a scroll that starts on a free slot from flashing it. */
const SLOT_PRESS_DELAY_MS = 80;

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

export const DayPage = memo(function DayPage({
  day,
  scale,
}: {
  day: number;
  scale: TimeScale;
}): ReactElement {
  const styles = useStyles();
  const { minuteHeight } = scale;
  const items = useCalendarItems({ firstDay: day, lastDay: day }).filter((item) => !isDayBar(item));
  const blocks = layoutTimedBlocks(items, day, useFormatters().locale.timeZone, SLOT_MINUTES);
  return (
    <View style={{ height: MINUTES_PER_DAY * minuteHeight }}>
      <View style={styles.column}>
        <FreeSlots day={day} minuteHeight={minuteHeight} />
        {blocks.map((block) => (
          <View
            key={block.item.id}
            style={[styles.block, { top: block.startMinute * minuteHeight }, getColumnPosition(block)]}
          >
            <ItemBlock {...block.item} height={(block.endMinute - block.startMinute) * minuteHeight} />
          </View>
        ))}
      </View>
      <NowLine day={day} scale={scale} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  column: { flex: 1, marginEnd: spacing.gutter },
  block: { position: 'absolute' },
  pressedSlot: { borderRadius: radii.small, backgroundColor: colors.pressed, pointerEvents: 'none' },
}));
