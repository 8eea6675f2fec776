import { Children, createContext, use, type ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { mapValues } from '../theme/mapValues';
import { createStyles } from '../theme/ThemeProvider';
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
  const colorStyles = useColorStyles();
  const tintStyles = useTintStyles();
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
          !isNested && styles.outermost,
          (!isNested || variant) && variantStyle,
          weight && weightStyles[weight],
          color ? colorStyles[color] : !isNested && colorStyles.textPrimary,
          tint && tintStyles[tint],
          align && { textAlign: align },
          isStruckThrough && styles.struckThrough,
          hasTabularNumbers && styles.tabularNumbers,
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

// A style that keeps its identity is not compared or converted again when a list recycles its row.
const useColorStyles = createStyles(({ colors }) => mapValues(colors, (color) => ({ color })));
const useTintStyles = createStyles(({ tints }) => mapValues(tints, ({ text }) => ({ color: text })));
const weightStyles = StyleSheet.create(mapValues(fontFamilies, (fontFamily) => ({ fontFamily })));
const styles = StyleSheet.create({
  outermost: { flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  tabularNumbers: { fontVariant: ['tabular-nums'] },
});
