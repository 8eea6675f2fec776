import type { SessionContext } from '../sessionContext';

export type AdminFeature = Record<string, never>;

export function createAdminFeature(_context: SessionContext): AdminFeature {
  return {};
}
