import { Children, createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName, TintName } from '../theme/tokens';
import {
  fontFamilies,
  useHasShortLines,
  useTextStyle,
  type FontWeight,
  type TextVariant,
} from '../theme/typography';
import { addBreakOpportunities } from './Text.model';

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

/** Null outside a `Text`. */
const ParentTextContext = createContext<'plain' | 'selectable' | null>(null);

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
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors, tints } = useTheme();
  const parentText = use(ParentTextContext);
  const isNested = parentText !== null;
  const isSelectable = textProps.selectable ?? parentText === 'selectable';
  const variantStyle = useTextStyle(variant ?? 'body', maxScale);
  // Selectable text stays as it is, because a copy would include the invisible characters.
  const needsBreaks = useHasShortLines() && !isSelectable;
  return (
    <ParentTextContext value={isSelectable ? 'selectable' : 'plain'}>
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
      >
        {needsBreaks
          ? Children.map(children, (child) =>
              typeof child === 'string' ? addBreakOpportunities(child) : child,
            )
          : children}
      </NativeText>
    </ParentTextContext>
  );
}
