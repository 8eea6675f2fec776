import type { Client } from '@waxwing/client/auth/client';
import { UiProvider } from '@waxwing/ui';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createFormatters } from '../components/shared/formatters';
import { ClientContext } from '../hooks/useClient';
import { FormattersContext } from '../hooks/useFormatters';
import { ServicesContext } from '../hooks/useServices';
import { createThemePreferenceStore, ThemePreferenceContext } from '../hooks/useThemePreference';
import type { AppServices } from '../services';

interface AppProvidersProps {
  services: AppServices;
  client: Client;
  children: ReactNode;
}

export function AppProviders({ services, client, children }: AppProvidersProps): ReactNode {
  const { useLocale, keyValueStore, logger, clock, setSystemTheme } = services;
  const [themeStore] = useState(() => createThemePreferenceStore(keyValueStore, logger));
  const { isLoaded, themePreference } = useStore(themeStore);
  const locale = useLocale();
  const formatters = useMemo(() => createFormatters(locale, clock), [locale, clock]);

  useEffect(() => setSystemTheme(themePreference), [setSystemTheme, themePreference]);

  if (!isLoaded) return null;
  return (
    <ServicesContext value={services}>
      <ClientContext value={client}>
        <ThemePreferenceContext value={themeStore}>
          <FormattersContext value={formatters}>
            <UiProvider themePreference={themePreference}>{children}</UiProvider>
          </FormattersContext>
        </ThemePreferenceContext>
      </ClientContext>
    </ServicesContext>
  );
}
