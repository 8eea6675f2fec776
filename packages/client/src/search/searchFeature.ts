import type { SessionContext } from '../sessionContext';

export type SearchFeature = Record<string, never>;

export function createSearchFeature(_context: SessionContext): SearchFeature {
  return {};
}
