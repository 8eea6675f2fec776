import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName, TintName } from '../theme/tokens';
import { fontFamilies, useTextStyle, type FontWeight, type TextVariant } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  tint?: TintName;
  align?: TextStyle['textAlign'];
  /** Caps the font scale of text in a box that cannot grow. */
  maxScale?: number;
  isStruckThrough?: boolean;
  hasTabularNumbers?: boolean;
}

const IsNestedContext = createContext(false);

/** A nested `Text` inherits whatever it does not set. */
export function Text({
  variant,
  weight,
  color,
  tint,
  align,
  maxScale,
  isStruckThrough,
  hasTabularNumbers,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, tints } = useTheme();
  const isNested = use(IsNestedContext);
  const variantStyle = useTextStyle(variant ?? 'body', maxScale);
  return (
    <IsNestedContext value>
      <NativeText
        {...textProps}
        allowFontScaling={false}
        style={[
          !isNested && { color: colors.textPrimary, flexShrink: 1 },
          (!isNested || variant) && variantStyle,
          weight && { fontFamily: fontFamilies[weight] },
          color && { color: colors[color] },
          tint && { color: tints[tint].text },
          align && { textAlign: align },
          isStruckThrough && { textDecorationLine: 'line-through' },
          hasTabularNumbers && { fontVariant: ['tabular-nums'] },
          style,
        ]}
      />
    </IsNestedContext>
  );
}
