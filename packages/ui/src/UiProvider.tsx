import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider } from './overlays/DialogProvider';
import { ToastProvider } from './overlays/Toast';
import { ThemeProvider, type ThemePreference } from './theme/ThemeProvider';
import { WindowSizeProvider } from './theme/windowSize';

interface UiProviderProps {
  themePreference?: ThemePreference;
  children: ReactNode;
}

/** Everything the primitives need: gestures, safe areas, keyboard, theme, toasts and dialogs. */
export function UiProvider({ themePreference = 'system', children }: UiProviderProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider preference={themePreference}>
            <WindowSizeProvider>
              <ToastProvider>
                <DialogProvider>{children}</DialogProvider>
              </ToastProvider>
            </WindowSizeProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
