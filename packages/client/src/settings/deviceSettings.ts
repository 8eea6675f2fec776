import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { waitForState } from '../async';
import type { SessionContext } from '../sessionContext';

const STORAGE_KEY = 'deviceSettings';

interface DeviceSettingsValues {
  isAppLockEnabled: boolean;
  dismissedAlertIds: string[];
}

type DeviceSettingsState = DeviceSettingsValues & { isLoaded: boolean };

/** Settings that stay on this device and end with its sign-out. */
export interface DeviceSettings {
  store: StoreApi<DeviceSettingsState>;
  update(getFields: (current: DeviceSettingsValues) => Partial<DeviceSettingsValues>): Promise<void>;
}

export function createDeviceSettings({ storage, runInBackground }: SessionContext): DeviceSettings {
  // The lock counts as on until the stored value is known, so a failed read does not open the app.
  const store = createStore<DeviceSettingsState>(() => ({
    isLoaded: false,
    isAppLockEnabled: true,
    dismissedAlertIds: [],
  }));
  const runExclusively = pLimit(1);

  runInBackground('Loading the device settings', async () => {
    try {
      store.setState((await storage.read<DeviceSettingsValues>(STORAGE_KEY)) ?? { isAppLockEnabled: false });
    } finally {
      store.setState({ isLoaded: true });
    }
  });

  return {
    store,
    update: (getFields) =>
      runExclusively(async () => {
        await waitForState(store, ({ isLoaded }) => isLoaded);
        const { isLoaded: _isLoaded, ...current } = store.getState();
        const values = { ...current, ...getFields(current) };
        await storage.write(STORAGE_KEY, values);
        store.setState(values);
      }),
  };
}
