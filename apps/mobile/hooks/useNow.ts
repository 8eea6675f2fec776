import { useEffect, useState } from 'react';
import { useAppStateListener } from './useAppStateListener';
import { useServices } from './useServices';

const UPDATE_INTERVAL_MS = 60_000;

/** The current time, updated each minute and when the app returns to the foreground. */
export function useNow(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useAppStateListener(() => setNow(clock.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
