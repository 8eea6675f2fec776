import type { SessionContext } from '../sessionContext';

export type SettingsFeature = Record<string, never>;

export function createSettingsFeature(_context: SessionContext): SettingsFeature {
  return {};
}
