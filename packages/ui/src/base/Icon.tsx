import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName, TintName, Tone } from '../theme/tokens';
import { useFontScale } from '../theme/typography';

export type IconComponent = LucideIcon;

const MAX_ICON_SCALE = 1.5;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  tint?: TintName;
  strokeWidth?: number;
  isFilled?: boolean;
  /** Grows with the text size, for an icon inside a line of text. */
  isInline?: boolean;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function getToneColorName(tone: Tone, neutralColor: ColorName = 'textSecondary'): ColorName {
  return tone === 'neutral' ? neutralColor : tone;
}

// A glyph is several SVG components, and most icons stay the same when their row is recycled.
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = 'textPrimary',
  tint,
  strokeWidth = 1.75,
  isFilled,
  isInline,
  label,
}: IconProps): ReactElement {
  const { colors, tints } = useTheme();
  const fontScale = useFontScale();
  const stroke = tint ? tints[tint].text : colors[color];
  return (
    <View {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <Glyph
        size={isInline ? size * Math.min(fontScale, MAX_ICON_SCALE) : size}
        color={stroke}
        fill={isFilled ? stroke : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
});
