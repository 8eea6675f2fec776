import { getCoveredDays, type DayRange } from '@waxwing/core/calendar/days';
import { isDayBar, layoutDayBars } from '@waxwing/core/calendar/layout';
import { sizes, spacing, Text, Touchable } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { ItemBlock } from './ItemBlock';
import { useCalendarItems } from './useCalendarItems';

/** Leaves most of the screen to the time grid. */
const MAX_HEIGHT = 140;
const ROW_HEIGHT = sizes.touchTarget + spacing.xxs;

interface DayBarsProps {
  range: DayRange;
  textScale: number;
  /** Shows the full list of a day that has more than fits. */
  onShowAll: (day: number) => void;
}

/** The all-day and multi-day items above the time grid. */
export function DayBars({ range, textScale, onShowAll }: DayBarsProps): ReactElement | null {
  const { timeZone } = useFormatters().locale;
  const entries = useCalendarItems(range)
    .filter(isDayBar)
    .map((item) => ({ item, ...getCoveredDays(item, timeZone) }));
  if (entries.length === 0) return null;

  const bars = layoutDayBars(entries, range);

  const dayCount = range.lastDay - range.firstDay + 1;
  const rowHeight = ROW_HEIGHT * textScale;
  const maxRowCount = Math.floor(MAX_HEIGHT / rowHeight);
  const shownBars = bars.filter(({ rowIndex }) => rowIndex < maxRowCount);
  const firstHiddenBar = bars.find(({ rowIndex }) => rowIndex >= maxRowCount);
  const rowCount = 1 + Math.max(...shownBars.map(({ rowIndex }) => rowIndex));
  return (
    <View style={styles.container}>
      <View style={{ height: rowCount * rowHeight }}>
        {shownBars.map(({ item, firstDay, lastDay, rowIndex }) => (
          <View
            key={item.id}
            style={[
              styles.bar,
              {
                top: rowIndex * rowHeight,
                left: `${((firstDay - range.firstDay) / dayCount) * 100}%`,
                width: `${((lastDay - firstDay + 1) / dayCount) * 100}%`,
              },
            ]}
          >
            <ItemBlock {...item} height={rowHeight - spacing.xxs} isNarrow={dayCount > 1} />
          </View>
        ))}
      </View>
      {firstHiddenBar && (
        <Touchable onPress={() => onShowAll(firstHiddenBar.firstDay)} style={styles.more}>
          <Text variant="footnote" weight="medium" color="textSecondary">
            {bars.length - shownBars.length} more
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxs },
  bar: { position: 'absolute', paddingHorizontal: 1 },
  more: { justifyContent: 'center', paddingHorizontal: spacing.sm },
});
