import type { SessionContext } from '../sessionContext';

export type MailFeature = Record<string, never>;

export function createMailFeature(_context: SessionContext): MailFeature {
  return {};
}
