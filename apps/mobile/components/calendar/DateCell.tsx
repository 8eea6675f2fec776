import { getDayOfMonth, listDays, type DayRange } from '@waxwing/core/calendar/days';
import { createStyles, radii, Row, spacing, Text, Touchable, useTheme } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { getDayLabel, isInactive, type CalendarItem } from './calendarItem.model';
import { formatCalendarDay } from './eventText.model';
import { getItemColors } from './itemColors';

/** The margin that remains beside seven touch targets on a 320 point screen. */
export const WEEK_MARGIN = 6;
/** Seven columns have to fit a 320 point screen. */
const MAX_DATE_SCALE = 1.4;
const MAX_DOT_COUNT = 3;
const CIRCLE_SIZE = 36;
const DOT_SIZE = 5;

export function WeekdayLabels({ week }: { week: DayRange }): ReactElement {
  const styles = useStyles();
  const formatters = useFormatters();
  return (
    <Row aria-hidden>
      {listDays(week).map((day) => (
        <Text
          key={day}
          variant="caption"
          weight="medium"
          color="textTertiary"
          align="center"
          maxScale={MAX_DATE_SCALE}
          style={styles.weekday}
        >
          {formatCalendarDay(formatters, day, { weekday: 'narrow' })}
        </Text>
      ))}
    </Row>
  );
}

interface DateCircleProps {
  day: number;
  isSelected: boolean;
  isToday: boolean;
  isOutsideMonth?: boolean;
}

export function DateCircle({ day, isSelected, isToday, isOutsideMonth }: DateCircleProps): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const unselectedColor = isToday ? 'danger' : isOutsideMonth ? 'textTertiary' : 'textPrimary';
  return (
    <View style={[styles.circle, isSelected && styles.selected]}>
      <Text
        weight={isToday || isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'textInverse' : unselectedColor}
        maxScale={MAX_DATE_SCALE}
      >
        {formatNumber(getDayOfMonth(day))}
      </Text>
    </View>
  );
}

interface DateCellProps extends DateCircleProps {
  /** Drawn as dots under the date. */
  items?: readonly CalendarItem[];
  onPress: (day: number) => void;
}

export function DateCell({ items, onPress, ...circleProps }: DateCellProps): ReactElement {
  const { day, isSelected, isToday } = circleProps;
  const styles = useStyles();
  const theme = useTheme();
  const activeItems = items?.filter((item) => !isInactive(item)) ?? [];
  return (
    <Touchable
      aria-label={getDayLabel(day, isToday, activeItems.length, useFormatters())}
      aria-selected={isSelected}
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      <DateCircle {...circleProps} />
      {items && (
        <Row gap={3} style={styles.dots}>
          {activeItems.slice(0, MAX_DOT_COUNT).map((item) => (
            <View key={item.id} style={[styles.dot, { backgroundColor: getItemColors(item, theme).text }]} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  weekday: { flex: 1, paddingTop: spacing.xs },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: 3,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.textPrimary },
  dots: { height: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
}));
