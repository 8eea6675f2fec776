import { StyleSheet, type TextStyle } from 'react-native';
import { mapValues } from './mapValues';
import { useWindowSize } from './windowSize';

export const fontFamilies = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

const MAX_FONT_SCALE = 2;
/** A header's title shares its row with the actions, so both grow less than body text. */
export const MAX_HEADER_SCALE = 1.4;
const LARGE_TEXT_FONT_SCALE = 1.5;
const SHORT_LINE_WIDTH = 360;

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  /** Sizes that start large grow less, so that a word still fits a 320 point line. */
  maxScale?: number;
}

export type TextVariant =
  'display' | 'title' | 'heading' | 'header' | 'body' | 'secondary' | 'footnote' | 'caption' | 'micro';

const textMetrics: Record<TextVariant, TextMetrics> = {
  display: { fontSize: 38, lineHeight: 42, weight: 'semibold', letterSpacing: -1, maxScale: 1.3 },
  title: { fontSize: 26, lineHeight: 32, weight: 'semibold', letterSpacing: -0.4, maxScale: 1.6 },
  heading: { fontSize: 20, lineHeight: 26, weight: 'semibold', letterSpacing: -0.2, maxScale: 1.8 },
  header: { fontSize: 17, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  secondary: { fontSize: 14, lineHeight: 19, weight: 'regular' },
  footnote: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  micro: { fontSize: 11, lineHeight: 14, weight: 'medium' },
};

/** The system text size as a multiplier, at most 2. */
export function useFontScale(): number {
  return Math.min(useWindowSize().fontScale, MAX_FONT_SCALE);
}

/** True when side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}

/** True on a narrow phone or with enlarged text, where an address may be longer than a line. */
export function useHasShortLines(): boolean {
  const { width, fontScale } = useWindowSize();
  return width / fontScale < SHORT_LINE_WIDTH;
}

export type ScaledTextStyle = TextStyle & { fontFamily: string; fontSize: number; lineHeight: number };

function scaleMetrics(metrics: TextMetrics, scale: number): ScaledTextStyle {
  return {
    fontFamily: fontFamilies[metrics.weight],
    fontSize: metrics.fontSize * scale,
    lineHeight: Math.round(metrics.lineHeight * scale),
    letterSpacing: metrics.letterSpacing,
  };
}

const styleSheetsByScale = new Map<number, Record<TextVariant, ScaledTextStyle>>();

/** The scaled font of a variant. The text that uses it must set `allowFontScaling={false}`. */
export function useTextStyle(variant: TextVariant, maxScale = MAX_FONT_SCALE): ScaledTextStyle {
  const scale = Math.min(useFontScale(), maxScale, textMetrics[variant].maxScale ?? MAX_FONT_SCALE);
  const styleSheet =
    styleSheetsByScale.get(scale) ??
    StyleSheet.create(mapValues(textMetrics, (metrics) => scaleMetrics(metrics, scale)));
  styleSheetsByScale.set(scale, styleSheet);
  return styleSheet[variant];
}
