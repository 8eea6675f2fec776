import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getToneColorName, Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { AccessibilityActionsContext } from '../base/Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { spacing, type Tone } from '../theme/tokens';

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 96;

type Side = 'left' | 'right';

export interface SwipeAction {
  label: string;
  icon: IconComponent;
  tone?: Tone;
  onTrigger: () => void;
}

interface SwipeableRowProps {
  /** Revealed at the left edge by a swipe to the right. */
  leftAction?: SwipeAction;
  /** Revealed at the right edge by a swipe to the left. */
  rightAction?: SwipeAction;
  /** Called when a release would start to trigger the action; meant for haptics. */
  onThreshold?: () => void;
  isDisabled?: boolean;
  children: ReactNode;
}

function ActionPanel({ action, side }: { action: SwipeAction; side: Side }): ReactElement {
  const { tones } = useTheme();
  const tone = action.tone ?? 'neutral';
  const color = getToneColorName(tone);
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: tones[tone].fill, alignItems: side === 'left' ? 'flex-start' : 'flex-end' },
      ]}
    >
      <View style={styles.actionContent}>
        <Icon icon={action.icon} color={color} />
        <Text variant="caption" weight="medium" color={color} maxScale={1.4}>
          {action.label}
        </Text>
      </View>
    </View>
  );
}

/** A release past the threshold triggers the action. The row always returns to rest, so lists can recycle it. */
export function SwipeableRow({
  leftAction,
  rightAction,
  onThreshold,
  isDisabled,
  children,
}: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();
  const [revealedSide, setRevealedSide] = useState<Side>();
  const offset = useSharedValue(0);
  const actions = { left: leftAction, right: rightAction };
  const minOffset = rightAction ? -Infinity : 0;
  const maxOffset = leftAction ? Infinity : 0;

  function triggerAction(side: Side): void {
    actions[side]?.onTrigger();
  }
  function notifyThreshold(): void {
    onThreshold?.();
  }
  function hideAction(): void {
    setRevealedSide(undefined);
  }

  // A side without an action never activates the gesture, which leaves it to swipe-back navigation.
  const pan = Gesture.Pan()
    .enabled(!isDisabled)
    .activeOffsetX([
      rightAction ? -ACTIVATION_DISTANCE : -Number.MAX_SAFE_INTEGER,
      leftAction ? ACTIVATION_DISTANCE : Number.MAX_SAFE_INTEGER,
    ])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const previous = offset.get();
      const next = Math.min(Math.max(translationX, minOffset), maxOffset);
      offset.set(next);
      if (next !== 0 && Math.sign(next) !== Math.sign(previous))
        scheduleOnRN(setRevealedSide, next > 0 ? 'left' : 'right');
      if (Math.abs(next) >= TRIGGER_DISTANCE && Math.abs(previous) < TRIGGER_DISTANCE)
        scheduleOnRN(notifyThreshold);
    })
    .onEnd((_event, isCompleted) => {
      const distance = offset.get();
      if (isCompleted && Math.abs(distance) >= TRIGGER_DISTANCE)
        scheduleOnRN(triggerAction, distance > 0 ? 'left' : 'right');
      offset.set(
        withTiming(0, { duration: 180 }, (isFinished) => {
          if (isFinished) scheduleOnRN(hideAction);
        }),
      );
    });

  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }), [offset]);
  const enabledActions = isDisabled ? [] : [leftAction, rightAction].filter((action) => action !== undefined);
  const accessibilityProps = {
    accessibilityActions: enabledActions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent): void =>
      enabledActions.find(({ label }) => label === nativeEvent.actionName)?.onTrigger(),
  };
  const revealedAction = revealedSide && actions[revealedSide];

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {revealedAction && <ActionPanel action={revealedAction} side={revealedSide} />}
        <Animated.View
          style={[revealedSide && { backgroundColor: colors.background, pointerEvents: 'none' }, offsetStyle]}
        >
          <AccessibilityActionsContext value={accessibilityProps}>{children}</AccessibilityActionsContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  actionContent: {
    flex: 1,
    minWidth: TRIGGER_DISTANCE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
