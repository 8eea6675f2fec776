import type { SessionContext } from '../sessionContext';

export type BlobsFeature = Record<string, never>;

export function createBlobsFeature(_context: SessionContext): BlobsFeature {
  return {};
}
