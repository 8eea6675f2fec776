import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { sizes } from '../theme/tokens';

/** Screen readers offer custom actions only on the focused element, so a wrapper passes them down. */
export const AccessibilityActionsContext = createContext<
  Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'>
>({});

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'disabled'> {
  /** `highlight` suits full-width rows; `opacity` suits everything else. */
  feedback?: 'opacity' | 'highlight';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  feedback = 'opacity',
  role = 'button',
  isDisabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const pressedStyle = feedback === 'highlight' ? { backgroundColor: colors.pressed } : styles.pressed;
  return (
    <Pressable
      {...use(AccessibilityActionsContext)}
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, isDisabled && styles.disabled, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
