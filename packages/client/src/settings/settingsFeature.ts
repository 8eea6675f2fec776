import { displayNameSchema } from '@waxwing/core/auth/forms';
import {
  defaultPreferences,
  preferencesSchema,
  settingsRecordSchema,
  type Preferences,
} from '@waxwing/core/settings/schema';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionContext } from '../sessionContext';
import { getActionEditTime } from '../sync/mutation';
import { createDeviceSettings, type DeviceSettings } from './deviceSettings';
import { createSecurityAlerts, type SecurityAlerts } from './securityAlerts';

export interface SettingsFeature {
  /** The member's synced preferences. It holds the defaults until `waitUntilLoaded` resolves. */
  store: StoreApi<Preferences>;
  waitUntilLoaded(): Promise<void>;
  update(fields: Partial<Preferences>): Promise<void>;
  /** Shows at once and is queued while offline. */
  setDisplayName(displayName: string): Promise<void>;
  device: DeviceSettings;
  securityAlerts: SecurityAlerts;
}

export function createSettingsFeature(context: SessionContext): SettingsFeature {
  const { api, sync, identity, members } = context;
  const records = sync.addCollection({
    name: 'settings',
    decode: (document) => settingsRecordSchema.parse(document),
    describe: () => 'Settings',
  });
  const store = createStore<Preferences>(() => defaultPreferences);
  records.subscribe(() =>
    store.setState(preferencesSchema.parse(records.get(identity.memberId) ?? defaultPreferences)),
  );

  const device = createDeviceSettings(context);
  const enqueueDisplayName = sync.defineAction('setDisplayName', displayNameSchema, (displayName, changes) =>
    api.callOperation('setDisplayName', { displayName, editedAt: getActionEditTime(changes) }),
  );

  return {
    store,
    device,
    securityAlerts: createSecurityAlerts(context, device),
    async setDisplayName(typedName) {
      const displayName = displayNameSchema.parse(typedName);
      const changes = [members.buildUpdate(identity.memberId, { displayName })];
      await enqueueDisplayName(displayName, { description: 'Your name', changes });
    },
    waitUntilLoaded: records.waitUntilLoaded,
    update: async (fields) =>
      records.upsert(identity.memberId, defaultPreferences, preferencesSchema.partial().parse(fields)),
  };
}
