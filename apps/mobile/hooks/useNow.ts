import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useServices';

const UPDATE_INTERVAL_MS = 60_000;

/** The current time, updated each minute and when the app returns to the foreground. */
export function useNow(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);
  return now;
}
