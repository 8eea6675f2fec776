import { SECOND_MS } from '@waxwing/core/limits';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

/** On Android a file picker or the share sheet puts the app in the background, and should not lock it. */
const GRACE_PERIOD_MS = 30 * SECOND_MS;

interface AppLock {
  /** `covered` hides the content from the app switcher, and ends without authentication. */
  status: 'loading' | 'open' | 'covered' | 'locked';
  unlock: () => void;
}

export function useAppLock(): AppLock {
  const { localAuthentication, clock, setScreenProtection } = useServices();
  const runAction = useRunAction();
  const { isLoaded, isAppLockEnabled } = useStore(useSession().settings.device.store);
  const [isLocked, setIsLocked] = useState(true);
  const [isActive, setIsActive] = useState(() => AppState.currentState !== 'background');
  const hasPromptedRef = useRef(false);
  if (isLoaded && !isAppLockEnabled && isLocked) setIsLocked(false);

  const unlock = useCallback(
    () =>
      runAction(async () => {
        // Removing the device's passcode takes that passcode, and must not lock the member out.
        const isAvailable = await localAuthentication.isAvailable();
        if (!isAvailable || (await localAuthentication.authenticate('Unlock Waxwing'))) setIsLocked(false);
      }),
    [localAuthentication, runAction],
  );

  // Android captures the app-switcher preview before a cover can be drawn.
  useEffect(() => {
    if (!isLoaded || !isAppLockEnabled) return undefined;
    runAction(() => setScreenProtection(true));
    return () => runAction(() => setScreenProtection(false));
  }, [isLoaded, isAppLockEnabled, setScreenProtection, runAction]);

  useEffect(() => {
    let backgroundedAt: number | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      setIsActive(state === 'active');
      if (state === 'background') backgroundedAt ??= clock.now();
      if (state !== 'active' || backgroundedAt === null) return;
      // The distance also covers a clock that was set back.
      if (Math.abs(clock.now() - backgroundedAt) >= GRACE_PERIOD_MS) {
        hasPromptedRef.current = false;
        setIsLocked(true);
      }
      backgroundedAt = null;
    });
    return () => subscription.remove();
  }, [clock]);

  // The prompt itself makes the app inactive, so it opens once per lock and not on each return.
  useEffect(() => {
    if (!isLoaded || !isLocked || !isActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    unlock();
  }, [isLoaded, isLocked, isActive, unlock]);

  if (!isLoaded) return { status: 'loading', unlock };
  if (isLocked) return { status: 'locked', unlock };
  return { status: isAppLockEnabled && !isActive ? 'covered' : 'open', unlock };
}
