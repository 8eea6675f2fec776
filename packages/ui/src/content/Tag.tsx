import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getToneColorName, Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { createStyles, useColorPair } from '../theme/ThemeProvider';
import { radii, spacing, type TintName, type Tone } from '../theme/tokens';
import { useTextStyle } from '../theme/typography';

interface TagProps {
  label: string;
  tone?: Tone;
  tint?: TintName;
  icon?: IconComponent;
  /** Ends a preview, such as a file name, in an ellipsis. */
  isTruncated?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'neutral', tint, icon, isTruncated, style }: TagProps): ReactElement {
  const styles = useStyles();
  const { fill } = useColorPair(tone, tint);
  const color = getToneColorName(tone);
  // The outer row keeps the pill at its content width in a column without overriding a row's alignment.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.tag, { backgroundColor: fill }]}>
        {icon && <Icon icon={icon} size={13} color={color} tint={tint} strokeWidth={2} isInline />}
        <Text
          variant="caption"
          weight="medium"
          color={color}
          tint={tint}
          numberOfLines={isTruncated ? 1 : undefined}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const MAX_DISPLAYED_COUNT = 99;
const COUNT_PADDING = 6;

/** Renders nothing for a count of 0. */
export function CountBadge({
  count,
  isMuted,
  maxScale,
}: {
  count: number;
  isMuted?: boolean;
  maxScale?: number;
}): ReactElement | null {
  const styles = useStyles();
  const size = useTextStyle('micro', maxScale).lineHeight + COUNT_PADDING;
  if (count <= 0) return null;
  return (
    <View style={[styles.count, { minWidth: size, height: size }, isMuted && styles.muted]}>
      <Text variant="micro" weight="semibold" color="textInverse" maxScale={maxScale} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: 18,
  },
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: COUNT_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
  muted: { backgroundColor: colors.textTertiary },
}));
