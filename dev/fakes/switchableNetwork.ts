import type { NetworkMonitor } from '@waxwing/client/services';

export interface SwitchableNetwork extends NetworkMonitor {
  setConnected(isConnected: boolean): void;
}

export function createSwitchableNetwork(): SwitchableNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let currentState = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentState);
      return () => void listeners.delete(listener);
    },
    setConnected(isConnected) {
      currentState = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}
