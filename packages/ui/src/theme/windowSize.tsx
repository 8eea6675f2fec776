import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Dimensions, useWindowDimensions, type ScaledSize } from 'react-native';

const WindowSizeContext = createContext<ScaledSize | null>(null);

/** One subscription for the app. `useWindowDimensions` would add one for every text and icon. */
export function WindowSizeProvider({ children }: { children: ReactNode }): ReactElement {
  return <WindowSizeContext value={useWindowDimensions()}>{children}</WindowSizeContext>;
}

export function useWindowSize(): ScaledSize {
  return use(WindowSizeContext) ?? Dimensions.get('window');
}
