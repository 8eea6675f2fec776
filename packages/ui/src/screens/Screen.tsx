import { use, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import {
  useReanimatedKeyboardAnimation,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack } from '../base/layout';
import { createStyles } from '../theme/ThemeProvider';
import { sizes, spacing } from '../theme/tokens';
import { HasTabBarContext, useScreenInsets } from './insets';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Shrinks the screen above the keyboard, for a composer or toolbar in `footer`. */
  avoidsKeyboard?: boolean;
  testID?: string;
  children?: ReactNode;
}

/** Derived from the keyboard height alone: a measured position is wrong while the screen slides in. */
function KeyboardSpacer(): ReactElement {
  const { height: keyboardTranslateY } = useReanimatedKeyboardAnimation();
  const spaceBelow = useSafeAreaInsets().bottom + (use(HasTabBarContext) ? sizes.tabBar : 0);
  const heightStyle = useAnimatedStyle(
    () => ({ height: Math.max(-keyboardTranslateY.value - spaceBelow, 0) }),
    [keyboardTranslateY, spaceBelow],
  );
  return <Animated.View style={heightStyle} />;
}

/** Safe areas and background, without padding or scrolling: the base of list screens. */
export function Screen({ header, footer, avoidsKeyboard, testID, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useScreenInsets();
  return (
    <View
      testID={testID}
      style={[
        styles.screen,
        { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      {header}
      <View style={styles.fill}>{children}</View>
      {footer}
      {avoidsKeyboard && <KeyboardSpacer />}
    </View>
  );
}

type ScrollScreenProps = Omit<ScreenProps, 'avoidsKeyboard'> & Pick<ScrollViewProps, 'contentContainerStyle'>;

/** Scrolling content with the gutter and a gap between children. */
export function ScrollScreen({
  children,
  contentContainerStyle,

  ...screenProps
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"

        contentContainerStyle={[styles.content, contentContainerStyle]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

/** Keeps the focused field and the `footer` buttons above the keyboard. */
export function FormScreen({
  footer,
  children,
  contentContainerStyle,

  ...screenProps
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + spacing.xxl + spacing.lg}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"

        contentContainerStyle={[styles.content, contentContainerStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Stack
            gap="xs"
            style={styles.formFooter}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

interface BottomBarProps {
  hasDivider?: boolean;
  /** For labelled buttons. Leave it off for a composer or a row of icon buttons. */
  stacksAtLargeText?: boolean;
  children: ReactNode;
}

/** A row of actions for a screen's `footer`. */
export function BottomBar({ hasDivider = true, stacksAtLargeText, children }: BottomBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      gap="sm"
      stacksAtLargeText={stacksAtLargeText}
      style={[styles.bottomBar, hasDivider && styles.divider]}
    >
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  formFooter: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  bottomBar: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
