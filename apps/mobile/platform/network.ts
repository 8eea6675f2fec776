import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@waxwing/client/services';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google host. The client checks its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let lastState: boolean | undefined;
      // NetInfo also reports changes of signal strength, and null for a state that it cannot determine.
      return NetInfo.addEventListener(({ isConnected }) => {
        const state = isConnected !== false;
        if (state === lastState) return;
        lastState = state;
        listener(state);
      });
    },
  };
}
