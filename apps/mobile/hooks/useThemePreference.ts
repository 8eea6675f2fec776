import type { KeyValueStore } from '@waxwing/client/services';
import type { Logger } from '@waxwing/core/logger';
import type { ThemePreference } from '@waxwing/ui';
import { createContext } from 'react';
import { z } from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from './useRequiredContext';

const STORAGE_KEY = 'themePreference';
const themePreferenceSchema = z.enum(['system', 'light', 'dark']).catch('system');

interface ThemePreferenceState {
  isLoaded: boolean;
  themePreference: ThemePreference;
  setThemePreference: (themePreference: ThemePreference) => Promise<void>;
}

export type ThemePreferenceStore = StoreApi<ThemePreferenceState>;

/** The preference belongs to the device, so it also applies before sign-in and is stored unencrypted. */
export function createThemePreferenceStore(storage: KeyValueStore, logger: Logger): ThemePreferenceStore {
  const store = createStore<ThemePreferenceState>((setState) => ({
    isLoaded: false,
    themePreference: 'system',
    async setThemePreference(themePreference) {
      setState({ themePreference });
      await storage.setItem(STORAGE_KEY, themePreference);
    },
  }));
  storage
    .getItem(STORAGE_KEY)
    .then((stored) => store.setState({ themePreference: themePreferenceSchema.parse(stored) }))
    .catch((error: unknown) => logger.logError('Reading the theme preference failed', error))
    .finally(() => store.setState({ isLoaded: true }));
  return store;
}

export const ThemePreferenceContext = createContext<ThemePreferenceStore | null>(null);

export function useThemePreference(): ThemePreferenceState {
  return useStore(useRequiredContext(ThemePreferenceContext, 'ThemePreferenceContext'));
}
