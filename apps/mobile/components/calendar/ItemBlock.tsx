import {
  getTintForKey,
  Icon,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  useTextStyle,
  useTheme,
} from '@waxwing/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { getBlockDetail, getItemLabel, isInactive, type CalendarItem } from './calendarItem.model';
import { useOpenItem } from './useCalendarItems';

/** Seven columns leave no room for larger text. The day and month views show it in full. */
export const MAX_WEEK_TEXT_SCALE = 1.2;
const VERTICAL_PADDING = 3;

interface ItemBlockProps extends CalendarItem {
  height: number;
  /** Of the touch target, which can reach below a short block. */
  targetHeight?: number;
  /** In the week view. */
  isNarrow: boolean;
}

/** An event in the time grid or above it. It shows as many whole lines as its height allows. */
export const ItemBlock = memo(function ItemBlock({
  height,
  targetHeight = height,
  isNarrow,
  ...item
}: ItemBlockProps): ReactElement {
  const formatters = useFormatters();
  const openItem = useOpenItem();
  const { colors, tints } = useTheme();
  const isTask = item.status === 'task';
  const tint = isTask ? undefined : getTintForKey(item.title);
  const textProps = {
    tint,
    weight: 'semibold',
    isStruckThrough: isInactive(item),
    variant: isNarrow ? 'micro' : 'footnote',
    maxScale: isNarrow ? MAX_WEEK_TEXT_SCALE : undefined,
  } as const;
  const { lineHeight } = useTextStyle(textProps.variant, textProps.maxScale);
  const lineCount = Math.max(1, Math.floor((height - 2 * VERTICAL_PADDING) / lineHeight));
  const hasDetail = !isNarrow && lineCount > 1;
  const { fill, text } = tint ? tints[tint] : { fill: colors.surface, text: colors.textPrimary };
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
      style={[styles.target, { height: targetHeight }]}
    >
      <View
        style={[
          styles.block,
          isNarrow && styles.narrow,
          lineCount === 1 && styles.singleLine,
          frame,
          { height },
        ]}
      >
        {isNarrow && lineCount > 1 ? (
          // A column is narrower than many words, and a word that is cut off reads better than one that is split.
          item.title
            .split(/\s+/)
            .slice(0, lineCount)
            .map((word, index) => (
              <Text key={index} {...textProps} numberOfLines={1} style={styles.word}>
                {word}
              </Text>
            ))
        ) : (
          <Row gap={6} style={styles.line}>
            {isTask && !isNarrow && <Icon icon={CircleCheck} size={14} isInline />}
            <Text
              {...textProps}
              numberOfLines={hasDetail ? lineCount - 1 : 1}
              style={isNarrow && styles.word}
            >
              {item.title}
            </Text>
          </Row>
        )}
        {hasDetail && (
          <Text variant="caption" weight="medium" tint={tint} numberOfLines={1} style={styles.line}>
            {getBlockDetail(item, formatters)}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { minWidth: 0, minHeight: 0 },
  block: {
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: VERTICAL_PADDING,
    borderWidth: 1,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  narrow: { paddingHorizontal: spacing.xxs, borderRadius: 5 },
  singleLine: { justifyContent: 'center', paddingVertical: 0 },
  line: { flexShrink: 0 },
  // Wider than any block, so that the block's edge cuts the text, without an ellipsis.
  word: { flexShrink: 0, minWidth: 400 },
});
