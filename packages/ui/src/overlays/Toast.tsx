import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { createStyles } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/typography';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
/** Above the bottom inset; clears the tab bar and a bottom bar. */
const BOTTOM_OFFSET = 72;

export interface ToastOptions {
  message: string;
  tone?: 'neutral' | 'danger';
  /** Shorthand for an action labelled Undo. */
  onUndo?: () => void;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

export interface ToastApi {
  /** Replaces the current toast. */
  show: (options: ToastOptions | string) => void;
  hide: () => void;
}

const ToastContext = createContext<ToastApi | undefined>(undefined);

/** The distance from the bottom inset to the top of the toast, or 0 without a toast. */
export const ToastClearanceContext = createContext(0);

export function useToast(): ToastApi {
  const toastApi = use(ToastContext);
  if (!toastApi) throw new Error('useToast requires a UiProvider ancestor');
  return toastApi;
}

interface ToastViewProps {
  toast: ToastOptions;
  onHide: (toast: ToastOptions) => void;
  onHeightChange: (height: number) => void;
}

function ToastView({ toast, onHide, onHeightChange }: ToastViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const action = toast.onUndo ? { label: 'Undo', onPress: toast.onUndo } : toast.action;
  const durationMs =
    toast.durationMs ?? (action || toast.tone === 'danger' ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => onHide(toast), durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs, onHide]);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View entering={FadeIn.duration(150)}>
        <View
          role="status"
          style={[styles.toast, isLargeText && styles.stacked, toast.tone === 'danger' && styles.danger]}
          onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        >
          <Text color="textInverse" style={[styles.message, !isLargeText && styles.inlineMessage]}>
            {toast.message}
          </Text>
          {action && (
            <Touchable
              style={[styles.action, isLargeText && styles.stackedAction]}
              onPress={() => {
                onHide(toast);
                action.onPress();
              }}
            >
              <Text weight="semibold" color="textInverse">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions>();
  const [toastHeight, setToastHeight] = useState(0);
  const toastApi = useMemo<ToastApi>(
    () => ({
      show: (options) => setToast(typeof options === 'string' ? { message: options } : { ...options }),
      hide: () => setToast(undefined),
    }),
    [],
  );
  // A toast's timer can fire after `show` has replaced it and before React has rendered the new one.
  const hideIfCurrent = useCallback(
    (hidden: ToastOptions) => setToast((current) => (current === hidden ? undefined : current)),
    [],
  );
  return (
    <ToastContext value={toastApi}>
      <ToastClearanceContext value={toast ? BOTTOM_OFFSET + toastHeight : 0}>
        {children}
      </ToastClearanceContext>
      {toast && <ToastView toast={toast} onHide={hideIfCurrent} onHeightChange={setToastHeight} />}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  anchor: { position: 'absolute', start: spacing.gutter, end: spacing.gutter },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  danger: { backgroundColor: colors.danger },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  stackedAction: { alignSelf: 'flex-end', paddingBottom: spacing.md },
  inlineMessage: { flex: 1 },
  message: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingStart: spacing.xs,
    paddingEnd: spacing.gutter,
  },
}));
