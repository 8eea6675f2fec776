import { useDeferredValue, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 14;
/** A swipe changes the page if, with this much of its momentum, it exceeds `PAGE_THRESHOLD` of the width. */
const MOMENTUM_SECONDS = 0.15;
const PAGE_THRESHOLD = 0.3;

export interface PagerState {
  pageIndex: number;
  /** The page in view, with a fraction while it moves. */
  position: SharedValue<number>;
  onPageChange: (pageIndex: number) => void;
}

/** Several `Pager`s can share one state and move as one, as the time grid and the all-day items above it do. */
export function usePagerState(pageIndex: number, onPageChange: (pageIndex: number) => void): PagerState {
  const position = useSharedValue(pageIndex);
  useEffect(() => {
    // Only adjacent pages are mounted, so a jump slides in from the adjacent page.
    position.set(Math.min(Math.max(position.get(), pageIndex - 1), pageIndex + 1));
    position.set(withTiming(pageIndex, ANIMATION));
  }, [pageIndex, position]);
  return { pageIndex, position, onPageChange };
}

interface PageProps {
  index: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  children: ReactNode;
}

function Page({ index, isCurrent, position, children }: PageProps): ReactElement {
  const offsetStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: `${(index - position.get()) * 100}%` }] }),
    [index, position],
  );
  return (
    <Animated.View aria-hidden={!isCurrent} style={[!isCurrent && styles.adjacentPage, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

interface PagerProps {
  state: PagerState;
  renderPage: (pageIndex: number) => ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Endless horizontal paging. It has the height of the current page. */
export function Pager({ state, renderPage, style, testID }: PagerProps): ReactElement {
  const { pageIndex, position, onPageChange } = state;
  // An adjacent page mounts in a deferred render, which React splits into short tasks.
  const deferredPageIndex = useDeferredValue(pageIndex, Infinity);
  const mountedIndexes = [pageIndex - 1, pageIndex, pageIndex + 1].filter(
    (index) => index === pageIndex || Math.abs(index - deferredPageIndex) <= 1,
  );
  const width = useSharedValue(1);
  const swipe = Gesture.Pan()
    .withTestId(`${testID}-swipe`)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => position.set(pageIndex - translationX / width.get()))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = (translationX + velocityX * MOMENTUM_SECONDS) / width.get();
      const step = isCompleted && Math.abs(distance) > PAGE_THRESHOLD ? -Math.sign(distance) : 0;
      position.set(withTiming(pageIndex + step, ANIMATION));
      if (step !== 0) scheduleOnRN(onPageChange, pageIndex + step);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        testID={testID}
        style={[styles.viewport, style]}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
      >
        {mountedIndexes.map((index) => (
          <Page key={index} index={index} isCurrent={index === pageIndex} position={position}>
            {renderPage(index)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  adjacentPage: { position: 'absolute', top: 0, left: 0, width: '100%', pointerEvents: 'none' },
});
