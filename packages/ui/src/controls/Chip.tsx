import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type Role,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getToneColorName, Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useColorPair, useTheme } from '../theme/ThemeProvider';
import { sizes, spacing, type ColorName, type Tone } from '../theme/tokens';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface ChipContentProps {
  label: string;
  icon?: IconComponent;
  iconColor?: ColorName;
  tone?: Tone;
  isSelected?: boolean;
}

function ChipContent({
  label,
  icon,
  iconColor,
  tone = 'neutral',
  isSelected,
}: ChipContentProps): ReactElement {
  const { colors } = useTheme();
  const { fill } = useColorPair(tone);
  const color = isSelected ? 'textInverse' : getToneColorName(tone, 'textPrimary');
  return (
    <View style={[styles.pill, { backgroundColor: isSelected ? colors.textPrimary : fill }]}>
      {icon && <Icon icon={icon} size={15} color={iconColor ?? color} strokeWidth={2} isInline />}
      <Text variant="secondary" weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface ChipProps extends ChipContentProps {
  onPress: () => void;
  role?: Extract<Role, 'button' | 'radio' | 'checkbox'>;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  onPress,
  role = 'button',
  isDisabled,
  'aria-label': ariaLabel,
  ...content
}: ChipProps): ReactElement {
  const state =
    role === 'button'
      ? { 'aria-selected': content.isSelected }
      : { 'aria-checked': content.isSelected ?? false };
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel ?? content.label}
      {...state}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <ChipContent {...content} />
    </Touchable>
  );
}

export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Scrolls horizontally, has its own gutter, and keeps the selected chip in view. */
export function FilterChips<Value>({ options, value, onChange }: SingleChoiceProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
  const { width: windowWidth } = useWindowDimensions();
  const isAnimated = !useReducedMotion();
  const selectedLayout = layouts[String(value)];

  useEffect(() => {
    if (!selectedLayout) return;
    const centeredOffset = selectedLayout.x + (selectedLayout.width - windowWidth) / 2;
    scrollRef.current?.scrollTo({ x: Math.max(centeredOffset, 0), animated: isAnimated });
  }, [selectedLayout, windowWidth, isAnimated]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => (
        <View
          key={String(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayouts((previousLayouts) => ({ ...previousLayouts, [String(option.value)]: layout }))
          }
        >
          <Chip
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1, paddingVertical: spacing.xxs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 26,
  },
  // Lets a long address wrap inside the pill.
  label: { minWidth: 0 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xxs },
});
