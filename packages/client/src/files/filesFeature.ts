import type { SessionContext } from '../sessionContext';

export type FilesFeature = Record<string, never>;

export function createFilesFeature(_context: SessionContext): FilesFeature {
  return {};
}
