import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { fontFamilies } from './typography';

/** The argument for expo-font's `useFonts`. */
export const fonts = {
  [fontFamilies.regular]: Geist_400Regular,
  [fontFamilies.medium]: Geist_500Medium,
  [fontFamilies.semibold]: Geist_600SemiBold,
};
