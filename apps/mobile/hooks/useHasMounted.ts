import { useMountStep } from './useMountStep';

/** False in the first render. A screen mounts its costly content in the second, which is a task of its own. */
export function useHasMounted(): boolean {
  return useMountStep(1) === 1;
}
