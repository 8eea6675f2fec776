import type { BlobsFeature } from '../blobs/blobsFeature';
import type { SessionContext } from '../sessionContext';

export type ChatContext = SessionContext & { blobs: BlobsFeature };
