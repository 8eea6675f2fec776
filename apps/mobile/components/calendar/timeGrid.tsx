import { getDay } from '@waxwing/core/calendar/days';
import { getMinuteOfDay, type TimedBlock } from '@waxwing/core/calendar/layout';
import { createStyles, radii, Row, spacing, Text } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

const HOUR_ROW_HEIGHT = 24;
const NOW_DOT_SIZE = 10;

/** The minutes of the day that a grid shows, and the height of each in points. */
export interface TimeScale {
  firstMinute: number;
  lastMinute: number;
  minuteHeight: number;
}

export function getColumnPosition({
  columnIndex,
  columnSpan,
  columnCount,
}: Pick<TimedBlock<unknown>, 'columnIndex' | 'columnSpan' | 'columnCount'>): ViewStyle {
  return { start: `${(columnIndex / columnCount) * 100}%`, width: `${(columnSpan / columnCount) * 100}%` };
}

interface HourLinesProps {
  hours: readonly number[];
  scale: TimeScale;
  /** 0 omits the labels. */
  labelWidth: number;
  maxScale?: number;
}

export function HourLines({ hours, scale, labelWidth, maxScale }: HourLinesProps): ReactElement {
  const styles = useStyles();
  const { locale, formatTime, formatWithOptions } = useFormatters();
  const formatHour = (date: Date): string =>
    locale.uses24HourClock
      ? formatTime(date)
      : formatWithOptions(date, { hour: 'numeric', hourCycle: 'h12' });
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {hours.map((hour) => (
        <Row key={hour} style={[styles.hour, { top: (hour * 60 - scale.firstMinute) * scale.minuteHeight }]}>
          {labelWidth > 0 && (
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
          )}
          <View style={styles.hourLine} />
        </Row>
      ))}
    </View>
  );
}

export function NowLine({ day, scale }: { day: number; scale: TimeScale }): ReactElement | null {
  const styles = useStyles();
  const now = useNow();
  const { timeZone } = useFormatters().locale;
  const minute = getMinuteOfDay(now, day, timeZone);
  if (getDay(now, timeZone) !== day || minute < scale.firstMinute || minute > scale.lastMinute) return null;
  return (
    <Row testID="now-line" style={[styles.now, { top: (minute - scale.firstMinute) * scale.minuteHeight }]}>
      <View style={styles.nowDot} />
      <View style={styles.nowLine} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hour: { position: 'absolute', start: 0, end: 0, height: HOUR_ROW_HEIGHT, marginTop: -HOUR_ROW_HEIGHT / 2 },
  hourLabel: { paddingEnd: spacing.sm - 1 },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  now: { position: 'absolute', start: 0, end: 0, marginTop: -NOW_DOT_SIZE / 2, pointerEvents: 'none' },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.danger },
}));
