import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { getToneColorName, Icon, type IconComponent } from '../base/Icon';
import { Row, Stack } from '../base/layout';
import { Text } from '../base/Text';
import { TextSlot } from '../content/ListRow';
import { Button } from '../controls/Button';
import { createStyles, useColorPair } from '../theme/ThemeProvider';
import { radii, sizes, spacing, type Tone } from '../theme/tokens';
import type { ButtonAction } from './Banner';

interface EmptyStateProps extends Pick<ScrollViewProps, 'refreshControl'> {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: ButtonAction;
  tone?: Tone;
}

/** Fills its parent, and scrolls when large text does not fit. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'neutral',
  refreshControl,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { fill } = useColorPair(tone);
  return (
    <ScrollView
      // iOS pulls to refresh only in a view that bounces.
      alwaysBounceVertical={refreshControl !== undefined}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <View style={[styles.iconCircle, { backgroundColor: fill }]}>
        <Icon icon={icon} size={32} color={getToneColorName(tone)} />
      </View>
      <Text role="heading" variant="heading" align="center" style={styles.stateText}>
        {title}
      </Text>
      <TextSlot color="textSecondary" align="center" style={styles.stateText}>
        {message}
      </TextSlot>
      {action && <Button variant="secondary" size="medium" {...action} style={styles.stateAction} />}
    </ScrollView>
  );
}

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = 'Something went wrong',
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title}
      message={message}
      action={onRetry && { label: 'Retry', icon: RefreshCw, onPress: onRetry }}
    />
  );
}

export function SkeletonRows({
  rowCount = 8,
  hasAvatar = true,
}: {
  rowCount?: number;
  hasAvatar?: boolean;
}): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, pulseStyle]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" paddingX="gutter" paddingY={10}>
          {hasAvatar && <View style={styles.skeletonAvatar} />}
          <Stack flex={1} gap={10} paddingY="xs">
            <View style={[styles.skeletonLine, { width: `${40 + (index % 3) * 10}%` }]} />
            <View style={[styles.skeletonLine, { width: `${90 - (index % 4) * 8}%` }]} />
          </Stack>
        </Row>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xl,
    paddingBottom: sizes.floatingButtonClearance,
  },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 10,
    borderRadius: radii.pill,
  },
  stateText: { flexShrink: 0, maxWidth: '100%' },
  stateAction: { marginTop: 14 },
  skeleton: { flexShrink: 1, overflow: 'hidden' },
  skeletonAvatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  skeletonLine: { height: 12, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
