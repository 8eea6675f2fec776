import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../base/layout';
import { AccessibilityActionsContext } from '../base/Touchable';
import { TextSlot } from '../content/ListRow';
import { IsInHeaderContext } from '../controls/Button';
import { createStyles, IsOnSurfaceContext } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { useCloseRequest } from './openSheets';
import { Overlay } from './Overlay';

const ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const NO_ACCESSIBILITY_ACTIONS = {};

export interface SheetProps {
  visible: boolean;
  /** Called on a backdrop press, a drag down or Android back. The sheet stays until `visible` is false. */
  onClose: () => void;
  title?: string;
  message?: string;
  /** Fills the screen and leaves scrolling to `children`, for a search field over a long list. */
  isFullHeight?: boolean;
  /** False for full-width rows that have their own gutter. */
  isPadded?: boolean;
  /** Ignores `closeOpenSheets`, for a sheet that belongs to no screen and is shown only once. */
  isPersistent?: boolean;
  testID?: string;
  children?: ReactNode;
}

/** A sheet declared inside a card, row or header does not appear inside it. */
function ContainerContextReset({ children }: { children: ReactNode }): ReactElement {
  return (
    <IsOnSurfaceContext value={false}>
      <IsInHeaderContext value={false}>
        <AccessibilityActionsContext value={NO_ACCESSIBILITY_ACTIONS}>{children}</AccessibilityActionsContext>
      </IsInHeaderContext>
    </IsOnSurfaceContext>
  );
}

function SheetBody({ title, message, isFullHeight, isPadded = true, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const content = (
    <ContainerContextReset>
      {title || message ? (
        <Stack gap={6} style={styles.heading}>
          <TextSlot role="heading" variant="heading">
            {title}
          </TextSlot>
          <TextSlot color="textSecondary">{message}</TextSlot>
        </Stack>
      ) : null}
      <View style={[isPadded && styles.padded, isFullHeight && styles.fill]}>{children}</View>
    </ContainerContextReset>
  );
  if (isFullHeight) return <View style={[styles.fill, { paddingBottom: insets.bottom }]}>{content}</View>;
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    >
      {content}
    </BottomSheetScrollView>
  );
}

// Callers usually clear the sheet's subject when they close it; the last content stays while it slides out.
const SheetBodyWhileVisible = memo(SheetBody, (_previous, next) => !next.visible);

function MountedSheet(props: SheetProps): ReactElement {
  const { visible, onClose, title, isFullHeight, testID } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const [dragCloseCount, setDragCloseCount] = useState(0);
  const scrimStyle = useAnimatedStyle(
    () => ({ opacity: Math.min(animatedIndex.get() + 1, 1) }),
    [animatedIndex],
  );

  // Also runs after a drag down, which reopens the sheet if the caller kept it visible.
  useEffect(() => {
    if (visible) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [visible, dragCloseCount]);

  function handleSheetClosed(): void {
    if (!visible) return;
    onClose();
    setDragCloseCount((count) => count + 1);
  }

  return (
    <Overlay onRequestClose={onClose}>
      <View
        testID={testID}
        aria-label={title}
        aria-hidden={!visible}
        onAccessibilityEscape={onClose}
        style={[styles.fill, !visible && styles.inert]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={StyleSheet.absoluteFill} />
            <BottomSheet
              topInset={insets.top + spacing.xl}
              // An unclipped container cannot be scrolled by a field that takes the focus while sliding in.
              detached
              enableOverDrag={false}
              ref={sheetRef}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animatedIndex={animatedIndex}
              animationConfigs={ANIMATION}
              enablePanDownToClose
              enableDynamicSizing={!isFullHeight}
              enableContentPanningGesture={!isFullHeight}
              snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
              handleComponent={SheetHandle}
              backgroundComponent={SheetBackground}
              onClose={handleSheetClosed}
            >
              <SheetBodyWhileVisible {...props} />
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  );
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function SheetBackground(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

export function Sheet(props: SheetProps): ReactElement | null {
  const { visible, isPersistent, onClose } = props;
  const [isMounted, setIsMounted] = useState(false);
  if (visible && !isMounted) setIsMounted(true);
  useCloseRequest(visible && !isPersistent, onClose);

  useEffect(() => {
    if (visible || !isMounted) return undefined;
    const timer = setTimeout(() => setIsMounted(false), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [visible, isMounted]);

  return isMounted ? <MountedSheet {...props} /> : null;
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  padded: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
