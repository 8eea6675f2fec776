import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type Role } from 'react-native';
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
  trailingIcon?: IconComponent;
  tone?: Tone;
  isSelected?: boolean;
}

function ChipContent({
  label,
  icon,
  iconColor,
  trailingIcon,
  tone = 'neutral',
  isSelected,
}: ChipContentProps): ReactElement {
  const { colors } = useTheme();
  const { fill } = useColorPair(tone);
  const color = isSelected ? 'textInverse' : getToneColorName(tone, 'textPrimary');
  return (
    <View style={[styles.pill, { backgroundColor: isSelected ? colors.textPrimary : fill }]}>
      {icon && <Icon icon={icon} size={15} color={iconColor ?? color} strokeWidth={2} isInline />}
      <Text variant="secondary" weight="medium" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} isInline />}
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

interface RemovableChipProps extends Omit<ChipContentProps, 'trailingIcon' | 'isSelected'> {
  onRemove: () => void;
}

export function RemovableChip({ onRemove, ...content }: RemovableChipProps): ReactElement {
  return <Chip {...content} trailingIcon={X} aria-label={`Remove ${content.label}`} onPress={onRemove} />;
}

/** Scrolls horizontally and brings its own gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChips<Value>({ options, value, onChange }: SingleChoiceProps<Value>): ReactElement {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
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
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xxs },
});
