import { isDayBar } from '@waxwing/core/calendar/layout';
import { sizes, spacing, Text, Touchable } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemBlock } from './ItemBlock';
import { useCalendarItems } from './useCalendarItems';

/** Leaves most of the screen to the time grid. */
const MAX_HEIGHT = 140;
const ROW_HEIGHT = sizes.touchTarget + spacing.xxs;

interface DayBarsProps {
  day: number;
  textScale: number;
  /** Shows the full list of a day that has more than fits. */
  onShowAll: () => void;
}

/** The all-day and multi-day items above the time grid. */
export function DayBars({ day, textScale, onShowAll }: DayBarsProps): ReactElement {
  const items = useCalendarItems({ firstDay: day, lastDay: day }).filter(isDayBar);
  const rowHeight = ROW_HEIGHT * textScale;
  const shownItems = items.slice(0, Math.floor(MAX_HEIGHT / rowHeight));
  return (
    <View>
      {shownItems.map((item) => (
        <ItemBlock key={item.id} {...item} height={rowHeight} />
      ))}
      {items.length > shownItems.length && (
        <Touchable onPress={onShowAll} style={styles.more}>
          <Text variant="footnote" weight="medium" color="textSecondary">
            {items.length - shownItems.length} more
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ more: { justifyContent: 'center', paddingHorizontal: spacing.sm } });
