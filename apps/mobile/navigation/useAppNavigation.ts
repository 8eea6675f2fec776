import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from './types';

/** The root stack, from any screen or tab. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
