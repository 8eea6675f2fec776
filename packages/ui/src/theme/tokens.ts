export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#ffffff',
  surface: '#f2f2f3',
  border: '#e4e4e5',
  textPrimary: '#0e0f10',
  textSecondary: '#57606a',
  textTertiary: '#666d77',
  textInverse: '#ffffff',
  accent: '#2458d3',
  accentSurface: '#e6edfc',
  danger: '#c4283a',
  dangerSurface: '#fdecee',
  warning: '#8a5a00',
  warningSurface: '#fdf3dc',
  success: '#1d7543',
  successSurface: '#e4f4ea',
  pressed: '#0e0f1012',
  scrim: '#00000066',
  shadow: '#00000033',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#0e0f10',
  surface: '#1c1d1f',
  border: '#282a2d',
  textPrimary: '#f5f5f6',
  textSecondary: '#aeaeb2',
  textTertiary: '#94949a',
  textInverse: '#0e0f10',
  accent: '#8fb2ff',
  accentSurface: '#18233d',
  danger: '#ff7a85',
  dangerSurface: '#34161a',
  warning: '#e5b567',
  warningSurface: '#2e2410',
  success: '#6fcf8f',
  successSurface: '#12291b',
  pressed: '#ffffff14',
  scrim: '#000000a6',
  shadow: '#00000066',
};

export const TINT_NAMES = ['blue', 'green', 'orange', 'purple', 'pink', 'teal'] as const;
export type TintName = (typeof TINT_NAMES)[number];
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export interface ColorPair {
  text: string;
  fill: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  tints: Record<TintName, ColorPair>;
  tones: Record<Tone, ColorPair>;
}

function createTheme(scheme: ColorScheme, colors: Theme['colors'], tints: Theme['tints']): Theme {
  const tones = {
    neutral: { text: colors.textSecondary, fill: colors.surface },
    accent: { text: colors.accent, fill: colors.accentSurface },
    success: { text: colors.success, fill: colors.successSurface },
    warning: { text: colors.warning, fill: colors.warningSurface },
    danger: { text: colors.danger, fill: colors.dangerSurface },
  };
  return { scheme, colors, tints, tones };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors, {
    blue: { text: '#27418a', fill: '#dfe7fb' },
    green: { text: '#1c5c38', fill: '#dcf0e3' },
    orange: { text: '#7d4708', fill: '#fbe9d4' },
    purple: { text: '#5d2e8a', fill: '#eee2f8' },
    pink: { text: '#8c2340', fill: '#fbe0e6' },
    teal: { text: '#125a66', fill: '#d9eff2' },
  }),
  dark: createTheme('dark', darkColors, {
    blue: { text: '#b9ccff', fill: '#1e2a4a' },
    green: { text: '#a5e3bb', fill: '#173323' },
    orange: { text: '#f5c98f', fill: '#3a2811' },
    purple: { text: '#d9bdf5', fill: '#2f2042' },
    pink: { text: '#f7b3c4', fill: '#3d1a24' },
    teal: { text: '#9fdde7', fill: '#123238' },
  }),
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 18, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { small: 8, card: 12, bubble: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  header: 52,
  tabBar: 52,
  avatar: 44,
  button: 52,
  chip: 34,
  floatingButton: 56,
  /** Bottom padding of a list that scrolls under a floating button. */
  floatingButtonClearance: 92,
} as const;
