import {
  radii,
  Row,
  spacing,
  Stack,
  Text,
  Touchable,
  useFontScale,
  useIsLargeText,
  useTheme,
} from '@waxwing/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { getAgendaTimes, getItemLabel, isInactive, type CalendarItem } from './calendarItem.model';
import { getItemColors } from './itemColors';
import { useOpenItem } from './useOpenItem';

const TIME_COLUMN_WIDTHS = { h24: 48, h12: 66 };

/** The item's fields are the props, so that only a changed item renders again. */
export const AgendaRow = memo(function AgendaRow({
  day,
  ...item
}: CalendarItem & { day: number }): ReactElement {
  const formatters = useFormatters();
  const openItem = useOpenItem();
  const isLargeText = useIsLargeText();
  const tintColor = getItemColors(item, useTheme()).text;
  const timeWidth = TIME_COLUMN_WIDTHS[formatters.locale.uses24HourClock ? 'h24' : 'h12'] * useFontScale();
  const [startText, endText] = getAgendaTimes(item, day, formatters);
  const times = (
    <>
      <Text variant="secondary" weight="medium">
        {startText}
      </Text>
      <Text variant="secondary" color="textTertiary">
        {endText}
      </Text>
    </>
  );
  return (
    <Touchable
      feedback="highlight"
      aria-label={getItemLabel(item, formatters)}
      onPress={() => openItem(item)}
      style={styles.row}
    >
      {!isLargeText && (
        <Stack gap="xxs" style={{ width: timeWidth }}>
          {times}
        </Stack>
      )}
      <View
        style={[
          styles.bar,
          { borderColor: tintColor },
          item.status === 'confirmed' && { backgroundColor: tintColor },
        ]}
      />
      <Stack flex={1} gap="xxs">
        {isLargeText && (
          <Row gap="md" wrap>
            {times}
          </Row>
        )}
        <Text
          weight="medium"
          numberOfLines={2}
          isStruckThrough={isInactive(item)}
          color={isInactive(item) ? 'textTertiary' : 'textPrimary'}
        >
          {item.title}
        </Text>
        {item.summary !== '' && (
          <Text variant="secondary" color="textTertiary" numberOfLines={isLargeText ? 2 : 1}>
            {item.summary}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  bar: { alignSelf: 'stretch', width: 4, borderWidth: 1, borderRadius: radii.pill },
});
