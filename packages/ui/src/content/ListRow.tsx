import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../base/layout';
import { Text, type TextProps } from '../base/Text';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/typography';

/** Wraps a string in `Text` and passes an element through. */
export function TextSlot({ children, ...textProps }: TextProps): ReactNode {
  if (typeof children !== 'string') return children;
  return children === '' ? null : <Text {...textProps}>{children}</Text>;
}

/** A `Touchable` when it has a press handler, otherwise a plain view. */
export function OptionalTouchable({ children, style, ...touchableProps }: TouchableProps): ReactElement {
  if (!touchableProps.onPress && !touchableProps.onLongPress) {
    return (
      <View testID={touchableProps.testID} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Touchable feedback="highlight" {...touchableProps} style={style}>
      {children}
    </Touchable>
  );
}

interface ListRowProps extends Omit<TouchableProps, 'feedback'> {
  title: ReactNode;
  subtitle?: ReactNode;
  /** Short text at the end of the title line, such as a time. */
  meta?: string;
  /** An avatar or icon tile. It is hidden at large text sizes, so that the text has the full width. */
  leading?: ReactNode;
  /** Content that is not a control, such as a tag or a count. */
  trailing?: ReactNode;
  /** A state mark that stays at the end at every text size. */
  indicator?: ReactNode;
  /** A control at the end, rendered outside the row's own touch target. */
  action?: ReactNode;

  isEmphasized?: boolean;
  isSelected?: boolean;
}

/** `children` render below the subtitle. */
export function ListRow({
  title,
  subtitle,
  meta,
  leading,
  trailing,
  indicator,
  action,
  isEmphasized,
  isSelected,
  children,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 3 : 1;
  const metaText = (
    <TextSlot variant="footnote" color={isEmphasized ? 'textPrimary' : 'textTertiary'} style={styles.meta}>
      {meta}
    </TextSlot>
  );
  const subtitleText = (
    <TextSlot
      variant="secondary"
      color={isEmphasized ? 'textSecondary' : 'textTertiary'}
      numberOfLines={lineCount}
    >
      {subtitle}
    </TextSlot>
  );
  const isMetaBesideTitle = Boolean(meta) && !isLargeText;
  return (
    <Row
      style={[
        isSelected && { backgroundColor: colors.surface },
        isLargeText && { borderBottomWidth: 1, borderColor: colors.border },
      ]}
    >
      <OptionalTouchable
        aria-selected={isSelected}
        {...touchableProps}
        style={[
          styles.content,
          Boolean(action) && styles.beforeAction,
          touchableProps.isDisabled && styles.disabled,
          style,
        ]}
      >
        {(!isLargeText || isSelected) && leading}
        <Stack flex={1} gap={isLargeText ? 'xxs' : 1}>
          <Row gap="sm" justify="space-between">
            <TextSlot
              weight={isEmphasized ? 'semibold' : 'medium'}
              numberOfLines={isLargeText ? undefined : 1}
              style={styles.title}
            >
              {title}
            </TextSlot>
            {isMetaBesideTitle && metaText}
          </Row>
          {isMetaBesideTitle && trailing ? (
            <Row gap="sm">
              <Stack flex={1}>{subtitleText}</Stack>
              {trailing}
            </Row>
          ) : (
            subtitleText
          )}
          {children ? (
            <Stack gap="xs" style={styles.extra}>
              {children}
            </Stack>
          ) : null}
          {isLargeText && (
            <Row gap="sm" wrap>
              {metaText}
              {trailing}
            </Row>
          )}
        </Stack>
        {!isLargeText && !isMetaBesideTitle && trailing}
        {indicator}
      </OptionalTouchable>
      {action && <Row style={styles.action}>{action}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  // Lets a long address wrap.
  title: { minWidth: 0 },
  beforeAction: { paddingEnd: spacing.xxs },
  // Fades less than a button, because the subtitle gives the reason.
  disabled: { opacity: 0.65 },
  action: { paddingEnd: 6 },
  extra: { paddingTop: spacing.xs },
  meta: { flexShrink: 0 },
});
