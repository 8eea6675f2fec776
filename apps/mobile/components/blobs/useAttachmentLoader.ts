import type { Attachment } from '@waxwing/core/blobs/schema';
import { useMemo } from 'react';
import { useSession } from '../../hooks/useSession';
import type { LoadFile } from './useDecryptedFile';

/** Keeps its identity for as long as the attachment's values do. */
export function useAttachmentLoader(attachment: Attachment | null | undefined): LoadFile | null {
  const { blobs } = useSession();
  const { name = '', mime = '' } = attachment ?? {};
  const { blobId, key = '', sizeBytes = 0 } = attachment?.blob ?? {};
  return useMemo<LoadFile | null>(
    () =>
      blobId
        ? (options) => blobs.downloadFile({ name, mime, blob: { blobId, key, sizeBytes } }, options)
        : null,
    [blobs, name, mime, blobId, key, sizeBytes],
  );
}
