import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

const WING_PATH =
  'M11 15C29 15 46 22 49 39C40 28 22 32 11 15Z M15 30C25 36 37 32 44 42C33 38 23 42 15 30Z M21 42C28 46 35 43 41 47C33 47 27 51 21 42Z';
const BRAND_RED = '#e5484d';

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Waxwing">
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={colors.textPrimary} />
        <Path d={WING_PATH} fill={colors.textInverse} />
        <Circle cx={48.5} cy={46} r={4.5} fill={BRAND_RED} />
      </Svg>
    </View>
  );
}
