import { useEffect, useState } from 'react';

/**
 * False in the first render. A screen mounts its costly content in the second, which is a task of its own.
 * Unlike a deferred render, that one is not postponed by the updates of a sync or a load.
 */
export function useHasMounted(): boolean {
  const [hasMounted, setHasMounted] = useState(false);
  // oxlint-disable-next-line react/set-state-in-effect -- The second render is the purpose.
  useEffect(() => setHasMounted(true), []);
  return hasMounted;
}
