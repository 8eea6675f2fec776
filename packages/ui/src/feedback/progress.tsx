import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { getToneColorName } from '../base/Icon';
import { Row } from '../base/layout';
import { Text } from '../base/Text';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { radii, type ColorName, type Tone } from '../theme/tokens';

interface SpinnerProps {
  label?: string;
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({
  label = 'Loading',
  size = 'small',
  color = 'textSecondary',
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} size={size} color={colors[color]} />;
}

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({
  progress,
  label,
  tone = 'neutral',
  height = 4,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  const backgroundColor = colors[getToneColorName(tone, 'textPrimary')];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={{
          width: `${percent}%`,
          minWidth: progress > 0 ? height : 0,
          height,
          borderRadius: radii.pill,
          backgroundColor,
        }}
      />
    </View>
  );
}

const STRENGTH_TONES = ['danger', 'warning', 'success', 'success'] as const;

interface StrengthMeterProps {
  /** The number of filled segments, from 0 to 4. */
  score: number;
  label: string;
}

export function StrengthMeter({ score, label }: StrengthMeterProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = STRENGTH_TONES[score - 1] ?? 'textSecondary';
  return (
    <Row
      gap="md"
      paddingX="xxs"
      stacksAtLargeText
      accessible
      aria-label={`Strength: ${label}`}
      aria-live="polite"
    >
      <Row gap="xs" style={styles.segments}>
        {STRENGTH_TONES.map((_, index) => (
          <View key={index} style={[styles.segment, index < score && { backgroundColor: colors[color] }]} />
        ))}
      </Row>
      <Text variant="caption" weight="medium" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  segments: { flexGrow: 1 },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
}));
