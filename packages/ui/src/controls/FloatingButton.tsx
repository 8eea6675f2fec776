import { use, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { IconComponent } from '../base/Icon';
import { ToastClearanceContext } from '../overlays/Toast';
import { HasTabBarContext } from '../screens/insets';
import { createStyles } from '../theme/ThemeProvider';
import { sizes, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';

interface FloatingButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  testID?: string;
}

/** Render it as the last child of `Screen`. It moves up while a toast shows. */
export function FloatingButton(props: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const tabBarHeight = use(HasTabBarContext) ? sizes.tabBar : 0;
  const toastOffset = Math.max(use(ToastClearanceContext) - tabBarHeight, 0);
  const offsetStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: withTiming(-toastOffset) }] }),
    [toastOffset],
  );
  return (
    <Animated.View style={[styles.anchor, offsetStyle]}>
      <IconButton {...props} variant="primary" style={styles.button} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  anchor: { position: 'absolute', end: spacing.gutter, bottom: spacing.gutter },
  button: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
