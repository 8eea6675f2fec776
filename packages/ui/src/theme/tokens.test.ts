import { describe, expect, it } from 'vitest';
import { themes, type ColorName, type ColorPair, type Theme } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS: ColorName[] = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'accent',
  'danger',
  'warning',
  'success',
];

function getLinearChannel(hexColor: string, offset: number): number {
  const channel = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string): number {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

function getContrastRatio({ text, fill }: ColorPair): number {
  const luminances = [getLuminance(text), getLuminance(fill)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs({ colors, tints, tones }: Theme): ColorPair[] {
  return [
    ...TEXT_COLORS.map((name) => ({ text: colors[name], fill: colors.background })),
    ...TEXT_COLORS.map((name) => ({ text: colors[name], fill: colors.surface })),
    ...Object.values(tints),
    ...Object.values(tones),
    ...Object.values(tones).map(({ fill }) => ({ text: colors.textPrimary, fill })),
    ...[colors.textPrimary, colors.textTertiary, colors.danger].map((fill) => ({
      text: colors.textInverse,
      fill,
    })),
  ];
}

describe.each([themes.light, themes.dark])('the $scheme theme', (theme) => {
  it('gives every text and fill pair a WCAG contrast ratio of at least 4.5', () => {
    const failingPairs = listColorPairs(theme).filter((pair) => getContrastRatio(pair) < MIN_CONTRAST_RATIO);

    expect(failingPairs).toEqual([]);
  });
});
