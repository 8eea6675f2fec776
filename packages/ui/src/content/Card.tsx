import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, memo, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../base/Icon';
import { Divider, Row, Stack } from '../base/layout';
import { Text } from '../base/Text';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { createStyles, IsOnSurfaceContext } from '../theme/ThemeProvider';
import { radii, spacing, type ColorName } from '../theme/tokens';
import { useHasShortLines, useIsLargeText } from '../theme/typography';
import { OptionalTouchable, TextSlot } from './ListRow';

const CARD_PADDING = 16;
/** A count or `On` fits beside the label at every text size. */
const MAX_INLINE_VALUE_LENGTH = 3;
/** A longer value would leave a narrow phone no room for the label. */
const MAX_SHORT_LINE_VALUE_LENGTH = 10;

interface CardProps {
  /** Pads free-form content instead of dividing rows. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isPadded, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded && styles.padded, style]}>
      <IsOnSurfaceContext value>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && !isPadded && <Divider />}
            {child}
          </Fragment>
        ))}
      </IsOnSurfaceContext>
    </View>
  );
}

export interface CardRowProps extends Omit<TouchableProps, 'feedback' | 'children'> {
  label: string;
  description?: ReactNode;
  value?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Content that is not a control, such as a tag. It moves below the label at large text sizes. */
  trailing?: ReactNode;
  /** A state mark that stays at the end at every text size. */
  indicator?: ReactNode;
  /** A control at the end, rendered outside the row's own touch target. */
  action?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function CardRow({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  indicator,
  action,
  hasChevron,
  isDestructive,
  style,
  ...touchableProps
}: CardRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = isDestructive ? 'danger' : 'textPrimary';
  const hasShortLines = useHasShortLines();
  const valueLength = value?.length ?? 0;
  const areDetailsBelow = isLargeText
    ? Boolean(trailing) || valueLength > MAX_INLINE_VALUE_LENGTH
    : hasShortLines && valueLength > MAX_SHORT_LINE_VALUE_LENGTH;
  const details = (
    <>
      <TextSlot
        color="textTertiary"
        align={areDetailsBelow ? undefined : 'right'}
        style={!areDetailsBelow && styles.value}
      >
        {value}
      </TextSlot>
      {trailing}
    </>
  );
  return (
    <Row>
      <OptionalTouchable
        {...touchableProps}
        style={[styles.row, Boolean(action) && styles.beforeAction, style]}
      >
        {!isLargeText && (icon ? <Icon icon={icon} color={color} /> : leading)}
        <Stack flex={1} gap="xxs">
          <Text weight={description ? 'medium' : 'regular'} color={color}>
            {label}
          </Text>
          <TextSlot variant="secondary" color="textTertiary">
            {description}
          </TextSlot>
          {areDetailsBelow && details}
        </Stack>
        {!areDetailsBelow && details}
        {indicator}
        {hasChevron && <Icon icon={ChevronRight} size={18} color="textTertiary" isInline />}
      </OptionalTouchable>
      {action && <Row style={styles.action}>{action}</Row>}
    </Row>
  );
}

interface SectionTitleProps {
  title: string;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
  /** Adds the gutter and the space above, for a title between full-width list rows. */
  isInList?: boolean;
}

export const SectionTitle = memo(function SectionTitle({
  title,
  color = 'textSecondary',
  action,
  isInList,
}: SectionTitleProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row gap="sm" justify="space-between" wrap={isLargeText} style={isInList && styles.listTitle}>
      <Text role="heading" variant="footnote" weight="semibold" color={color}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.titleAction}>
          <Text variant="footnote" weight="semibold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
});

interface SectionProps extends Partial<Omit<SectionTitleProps, 'isInList'>> {
  footer?: string;
  children: ReactNode;
}

/** A title, its content (usually a `Card`) and an explanation below. */
export function Section({ title, footer, children, ...titleProps }: SectionProps): ReactElement {
  return (
    <Stack gap="sm">
      {title ? <SectionTitle title={title} {...titleProps} /> : null}
      {children}
      <TextSlot variant="footnote" color="textTertiary">
        {footer}
      </TextSlot>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: CARD_PADDING, gap: spacing.sm },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  beforeAction: { paddingEnd: spacing.xxs },
  action: { paddingEnd: spacing.xs },
  value: { maxWidth: '55%', flexShrink: 0 },
  listTitle: {
    minHeight: 44,
    alignContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  titleAction: { justifyContent: 'center', alignItems: 'flex-end' },
}));
