import type { SessionContext } from '../sessionContext';

export type ContactsFeature = Record<string, never>;

export function createContactsFeature(_context: SessionContext): ContactsFeature {
  return {};
}
