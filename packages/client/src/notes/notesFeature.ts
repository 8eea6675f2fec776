import type { SessionContext } from '../sessionContext';

export type NotesFeature = Record<string, never>;

export function createNotesFeature(_context: SessionContext): NotesFeature {
  return {};
}
