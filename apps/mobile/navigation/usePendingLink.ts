import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../hooks/useServices';

export interface PendingLink {
  url: string | null;
  clear: () => void;
}

/** Holds the latest URL that opened the app until a navigator has shown it. */
export function usePendingLink(): PendingLink {
  const { links } = useServices();
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => links.subscribe(setUrl), [links]);
  return useMemo(() => ({ url, clear: () => setUrl(null) }), [url]);
}
