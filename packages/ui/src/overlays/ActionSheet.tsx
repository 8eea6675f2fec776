import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconComponent } from '../base/Icon';
import { Stack } from '../base/layout';
import { Text } from '../base/Text';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { TextSlot } from '../content/ListRow';
import type { Option } from '../controls/Chip';
import { createStyles } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon?: IconComponent;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface SheetRowProps
  extends SheetAction, Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'onLongPress'> {
  leading?: ReactNode;
  /** A state mark at the end. */
  trailing?: ReactNode;
  /** Text at the end, such as a count. */
  detail?: string;
  isSelected?: boolean;
}

/** A row of a sheet with `isPadded={false}`. */
export function SheetRow({
  label,
  icon,
  leading,
  trailing,
  description,
  detail,
  isDestructive,
  isSelected,
  ...touchableProps
}: SheetRowProps): ReactElement {
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'textPrimary';
  const weight = isSelected ? 'semibold' : 'regular';
  return (
    <Touchable feedback="highlight" {...touchableProps} style={[styles.row, isSelected && styles.selected]}>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <Stack flex={1}>
        <Text color={color} weight={weight}>
          {label}
        </Text>
        <TextSlot variant="secondary" color="textTertiary">
          {description}
        </TextSlot>
      </Stack>
      <TextSlot color={isSelected ? 'textPrimary' : 'textTertiary'} weight={weight}>
        {detail}
      </TextSlot>
      {trailing}
      {isSelected && detail === undefined && <Icon icon={Check} size={20} />}
    </Touchable>
  );
}

type MenuSheetProps = Omit<SheetProps, 'isFullHeight' | 'isPadded'>;

/** Closes itself before it runs the action. `children` render above the actions. */
export function ActionSheet({
  actions,
  children,
  ...sheetProps
}: MenuSheetProps & { actions: readonly SheetAction[] }): ReactElement {
  return (
    <Sheet {...sheetProps} isPadded={false}>
      {children}
      {actions.map((action, index) => (
        <SheetRow
          key={index}
          {...action}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

export type SheetOption<Value> = Option<Value> &
  Pick<SheetRowProps, 'description' | 'detail' | 'leading' | 'isDisabled'>;

interface OptionSheetProps<Value> extends MenuSheetProps {
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Closes itself on a choice. `children` render below the options. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps} isPadded={false}>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <SheetRow
          key={String(optionValue)}
          {...rowProps}
          role="radio"
          aria-checked={optionValue === value}
          isSelected={optionValue === value}
          onPress={() => {
            sheetProps.onClose();
            onChange(optionValue);
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 48,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.surface },
}));
