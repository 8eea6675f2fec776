import { securityAlertSchema, type SecurityAlert } from '@waxwing/core/settings/schema';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionContext } from '../sessionContext';
import type { DeviceSettings } from './deviceSettings';

export interface SecurityAlerts {
  /** What this device has yet to show, oldest first. */
  store: StoreApi<{ alerts: SecurityAlert[] }>;
  /** Only on this device: an attacker's device must not be able to silence the others. */
  dismiss(alertId: string): Promise<void>;
}

export function createSecurityAlerts(
  { sync, identity }: SessionContext,
  device: DeviceSettings,
): SecurityAlerts {
  const records = sync.addCollection({
    name: 'securityAlerts',
    decode: (document) => securityAlertSchema.parse(document),
  });
  const store = createStore<{ alerts: SecurityAlert[] }>(() => ({ alerts: [] }));

  function publishAlerts(): void {
    const { isLoaded, dismissedAlertIds } = device.store.getState();
    if (!isLoaded) return;
    const alerts = records
      .getAll()
      .filter(
        ({ id, audienceDeviceIds }) =>
          audienceDeviceIds.includes(identity.deviceId) && !dismissedAlertIds.includes(id),
      )
      .sort((first, second) => first.createdAt - second.createdAt);
    store.setState({ alerts });
  }

  records.subscribe(publishAlerts);
  device.store.subscribe(publishAlerts);

  return {
    store,
    dismiss: (alertId) =>
      device.update(({ dismissedAlertIds }) => ({ dismissedAlertIds: [...dismissedAlertIds, alertId] })),
  };
}
