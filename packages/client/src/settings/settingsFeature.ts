import {
  defaultPreferences,
  preferencesSchema,
  settingsRecordSchema,
  type Preferences,
} from '@waxwing/core/settings/schema';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionContext } from '../sessionContext';

export interface SettingsFeature {
  /** The member's synced preferences. It holds the defaults until `waitUntilLoaded` resolves. */
  store: StoreApi<Preferences>;
  waitUntilLoaded(): Promise<void>;
  update(fields: Partial<Preferences>): Promise<void>;
}

export function createSettingsFeature({ sync, identity }: SessionContext): SettingsFeature {
  const records = sync.addCollection({
    name: 'settings',
    decode: (document) => settingsRecordSchema.parse(document),
    describe: () => 'Settings',
  });
  const store = createStore<Preferences>(() => defaultPreferences);
  records.subscribe(() =>
    store.setState(preferencesSchema.parse(records.get(identity.memberId) ?? defaultPreferences)),
  );

  return {
    store,
    waitUntilLoaded: records.waitUntilLoaded,
    update: async (fields) =>
      records.upsert(identity.memberId, defaultPreferences, preferencesSchema.partial().parse(fields)),
  };
}
