import Check from 'lucide-react-native/icons/check';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { getToneColorName, Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { useColorPair, useTheme } from '../theme/ThemeProvider';
import { sizes, type TintName, type Tone } from '../theme/tokens';
import { getInitials, getTintForKey } from './Avatar.model';

type Shape = 'circle' | 'square';

function getFrameStyle(size: number, shape: Shape): ViewStyle {
  return { width: size, height: size, borderRadius: shape === 'circle' ? size / 2 : size * 0.27 };
}

interface IconTileProps {
  icon: IconComponent;
  tint?: TintName;
  tone?: Tone;
  size?: number;
  shape?: Shape;
}

export function IconTile({
  icon,
  tint,
  tone = 'neutral',
  size = sizes.avatar,
  shape = 'square',
}: IconTileProps): ReactElement {
  const { fill } = useColorPair(tone, tint);
  return (
    <View style={[styles.frame, getFrameStyle(size, shape), { backgroundColor: fill }]}>
      <Icon icon={icon} size={size / 2} color={getToneColorName(tone, 'textPrimary')} tint={tint} />
    </View>
  );
}

interface AvatarProps extends Partial<IconTileProps> {
  name: string;

  isSelected?: boolean;
}

/** Decorative: the row or button around it carries the name. `name` selects the default tint. */
export function Avatar({
  name,

  icon,
  tone,
  tint = tone ? undefined : getTintForKey(name),
  size = sizes.avatar,
  shape = 'circle',
  isSelected,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = useColorPair(tone, tint);
  const frameStyle = [styles.frame, getFrameStyle(size, shape)];
  const initials = getInitials(name);

  if (isSelected) {
    return (
      <View style={[frameStyle, { backgroundColor: colors.textPrimary }]}>
        <Icon icon={Check} size={size / 2} color="textInverse" strokeWidth={2.25} />
      </View>
    );
  }

  if (icon || !initials)
    return <IconTile icon={icon ?? User} tint={tint} tone={tone} size={size} shape={shape} />;

  const fontSize = Math.round(size * 0.35);
  return (
    <View aria-hidden style={[frameStyle, { backgroundColor: fill }]}>
      <Text weight="semibold" style={{ color: text, fontSize, lineHeight: fontSize * 1.3 }}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
