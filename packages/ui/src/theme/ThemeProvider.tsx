import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { themes, type ColorScheme, type Theme, type TintName, type Tone, type ColorPair } from './tokens';

export type ThemePreference = ColorScheme | 'system';

const ThemeContext = createContext<Theme>(themes.light);

/** True inside a filled container, where a `surface` fill would be invisible. */
export const IsOnSurfaceContext = createContext(false);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** The neutral fill that stands out from the enclosing container. */
export function useNeutralFill(): string {
  const { colors } = useTheme();
  return use(IsOnSurfaceContext) ? colors.background : colors.surface;
}

/** A tint takes precedence over a tone. */
export function useColorPair(tone: Tone = 'neutral', tint?: TintName): ColorPair {
  const { tints, tones } = useTheme();
  const neutralFill = useNeutralFill();
  if (tint) return tints[tint];
  return tone === 'neutral' ? { text: tones.neutral.text, fill: neutralFill } : tones[tone];
}

/** Builds a style sheet once per colour scheme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create<Styles>(buildStyles(themes.light)),
    dark: StyleSheet.create<Styles>(buildStyles(themes.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().scheme];
  };
}
