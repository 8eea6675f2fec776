import type { Upload } from '@waxwing/client/blobs/uploadQueue';
import { getMessageForCode } from '@waxwing/core/errors';

export function describeUpload(
  { status, progress, blob, errorCode }: Upload,
  formatSize: (sizeBytes: number) => string,
): string {
  switch (status) {
    case 'preparing':
      return 'Encrypting';
    case 'waiting':
      return `Waiting to upload ${formatSize(blob.sizeBytes)}`;
    case 'uploading':
      if (progress === 0) return `Uploading ${formatSize(blob.sizeBytes)}`;
      return `Uploading ${formatSize(blob.sizeBytes * progress)} of ${formatSize(blob.sizeBytes)}`;
    case 'uploaded':
      return formatSize(blob.sizeBytes);
    case 'failed':
      return getMessageForCode(errorCode ?? 'internal');
  }
}

export function isTransferring(upload: Upload | undefined): upload is Upload {
  return upload !== undefined && upload.status !== 'uploaded' && upload.status !== 'failed';
}
