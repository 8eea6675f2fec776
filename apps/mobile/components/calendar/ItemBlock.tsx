import { Icon, radii, Row, spacing, Text, Touchable, useTextStyle, useTheme } from '@waxwing/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { getBlockDetail, getItemLabel, isInactive, type CalendarItem } from './calendarItem.model';
import { getItemColors } from './itemColors';
import { useOpenItem } from './useOpenItem';

/** The gap between blocks, the border and the padding, above and below. */
const VERTICAL_INSET = 8;

type ItemBlockProps = CalendarItem & {
  height: number;
  /** Keeps the title on one line, since wrapping it would split its words. */
  isNarrow?: boolean;
};

/** An item in the time grid or above it. It shows as many whole lines as its height allows. */
export const ItemBlock = memo(function ItemBlock({
  height,
  isNarrow,
  ...item
}: ItemBlockProps): ReactElement {
  const formatters = useFormatters();
  const openItem = useOpenItem();
  const theme = useTheme();
  const { colors } = theme;
  const { lineHeight } = useTextStyle('footnote');
  const lineCount = Math.max(1, Math.floor((height - VERTICAL_INSET) / lineHeight));
  const { fill, text } = getItemColors(item, theme);
  const frame = {
    task: { backgroundColor: fill, borderColor: colors.border },
    confirmed: { backgroundColor: fill, borderColor: fill },
    unanswered: { backgroundColor: colors.background, borderColor: text, borderStyle: 'dashed' as const },
    declined: { backgroundColor: colors.background, borderColor: colors.border },
    cancelled: { backgroundColor: colors.background, borderColor: colors.border },
  }[item.status];

  return (
    <Touchable
      aria-label={getItemLabel(item, formatters)}
      onPress={() => openItem(item)}
      style={[styles.target, { height }]}
    >
      <View style={[styles.block, lineCount <= 2 && styles.short, frame]}>
        <Row gap={6} style={styles.line}>
          {item.status === 'task' && <Icon icon={CircleCheck} size={14} color="textSecondary" isInline />}
          <Text
            variant="footnote"
            weight="semibold"
            isStruckThrough={isInactive(item)}
            numberOfLines={isNarrow ? 1 : Math.max(1, lineCount - 1)}
            style={{ color: text }}
          >
            {item.title}
          </Text>
        </Row>
        {lineCount > 1 && (
          <Text variant="caption" weight="medium" numberOfLines={1} style={[styles.line, { color: text }]}>
            {getBlockDetail(item, formatters)}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { padding: 1 },
  block: {
    flex: 1,
    paddingHorizontal: spacing.sm + 1,
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  short: { justifyContent: 'center', paddingTop: 0 },
  line: { flexShrink: 0 },
});
