import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { useTheme } from '@waxwing/ui';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // A detached list measures as zero, and then loses its scroll position and mounts every row.
  detachPreviousScreen: false,
};
const MODAL_OPTIONS: StackNavigationOptions = { animation: 'slide_from_bottom', gestureEnabled: false };

export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [scheme, colors],
  );
}

export function useStackOptions(): Record<'card' | 'modal', StackNavigationOptions> {
  const motionOptions: StackNavigationOptions = useReducedMotion() ? { animation: 'none' } : {};
  return {
    card: { ...STACK_OPTIONS, ...motionOptions },
    modal: { ...STACK_OPTIONS, ...MODAL_OPTIONS, ...motionOptions },
  };
}
