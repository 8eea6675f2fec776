import { ensureTestEmulators } from './testEmulators';

export function setup(): Promise<() => Promise<void>> {
  return ensureTestEmulators();
}
