import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../base/Icon';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { useNeutralFill, useTheme } from '../theme/ThemeProvider';
import { radii, type ColorName } from '../theme/tokens';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  icon: IconComponent;
  label: string;
  variant?: 'plain' | 'secondary' | 'primary';
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
  /** The state of a toggle, such as Bold in a toolbar. */
  isSelected?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  iconSize = 24,
  isFilled,
  isSelected,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const neutralFill = useNeutralFill();
  const fills = {
    plain: isSelected ? neutralFill : undefined,
    secondary: neutralFill,
    primary: colors.textPrimary,
  };
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      feedback={variant === 'plain' ? 'highlight' : 'opacity'}
      {...touchableProps}
      style={[styles.button, { backgroundColor: fills[variant] }, style]}
    >
      <Icon
        icon={icon}
        size={iconSize}
        color={variant === 'primary' ? 'textInverse' : color}
        isFilled={isFilled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
