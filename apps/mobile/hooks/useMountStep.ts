import { useEffect, useState } from 'react';

/**
 * Counts from 0 to `lastStep` after the first render, so that costly content can mount over several tasks.
 * A timer separates the steps: React would render an effect's update in the task of any synchronous one,
 * and would postpone a deferred render for as long as a sync or a load keeps updating the screen.
 */
export function useMountStep(lastStep: number): number {
  const [step, setStep] = useState(0);
  useEffect(() => {
    if (step >= lastStep) return undefined;
    const timer = setTimeout(() => setStep(step + 1), 0);
    return () => clearTimeout(timer);
  }, [step, lastStep]);
  return step;
}
