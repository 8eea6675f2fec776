import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useAppStateListener } from '../hooks/useAppStateListener';

/** The cache lasts as long as this component, so nothing in it outlives a sign-out. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  // A request made offline fails at once with a message and Retry, instead of waiting unexplained.
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false },
          mutations: { networkMode: 'always' },
        },
      }),
  );

  useAppStateListener((state) => focusManager.setFocused(state === 'active'));
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
