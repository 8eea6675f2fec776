import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { Spinner } from '../feedback/progress';
import { useNeutralFill, useTheme } from '../theme/ThemeProvider';
import { sizes, spacing, type ColorName } from '../theme/tokens';
import { MAX_HEADER_SCALE, useIsLargeText } from '../theme/typography';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

/** A button in a header is small, ends at the gutter and grows no more than the title. */
export const IsInHeaderContext = createContext(false);

const pillMetrics = {
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: 20 },
  small: { minHeight: 38, paddingHorizontal: spacing.lg },
};

interface ButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  variant?: ButtonVariant;
  size?: keyof typeof pillMetrics;
  icon?: IconComponent;
  iconPosition?: 'start' | 'end';
  isLoading?: boolean;
  /** Colours the label of a secondary or plain button as a danger. */
  isDestructive?: boolean;
  /** Takes an equal share of a row's width, except at large text sizes, where rows stack. */
  isFlexible?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size: requestedSize,
  icon,
  iconPosition = 'start',
  isLoading,
  isDestructive,
  isFlexible,
  isDisabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isInHeader = use(IsInHeaderContext);
  const size = requestedSize ?? (isInHeader ? 'small' : 'large');
  const fills = {
    primary: colors.textPrimary,
    secondary: useNeutralFill(),
    danger: colors.danger,
    plain: undefined,
  };
  const isSolid = variant === 'primary' || variant === 'danger';
  const labelColor: ColorName = isDestructive ? 'danger' : 'textPrimary';
  const color = isSolid ? 'textInverse' : labelColor;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.target,
        isFlexible && !isLargeText && styles.flexible,
        isLoading && styles.loading,
        isInHeader && variant !== 'plain' && styles.inHeader,
        style,
      ]}
    >
      <View
        style={[
          styles.pill,
          pillMetrics[size],
          variant === 'plain' && styles.plain,
          iconPosition === 'end' && styles.reversed,
          { backgroundColor: fills[variant] },
        ]}
      >
        {isLoading ? (
          <Spinner color={color} />
        ) : (
          icon && <Icon icon={icon} size={18} color={color} strokeWidth={2} isInline />
        )}
        <Text
          variant={size === 'large' ? 'body' : 'secondary'}
          weight="semibold"
          maxScale={isInHeader ? MAX_HEADER_SCALE : undefined}
          color={color}
          align="center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  flexible: { flex: 1 },
  inHeader: { marginStart: spacing.xs, marginEnd: spacing.sm },
  loading: { opacity: 0.8 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: 32,
  },
  plain: { paddingHorizontal: spacing.md },
  reversed: { flexDirection: 'row-reverse' },
});
