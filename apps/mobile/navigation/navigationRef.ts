import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParamList } from './types';

/** The signed-in navigator, for code outside its screens. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
