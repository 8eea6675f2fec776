import { skipToken, useQuery } from '@tanstack/react-query';
import type { Attachment } from '@waxwing/core/blobs/schema';
import { useMemo } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useDecryptedFile, type LoadFile } from './useDecryptedFile';

export function useImageUri(fileUri: string | undefined): string | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ['imageUri', fileUri],
    queryFn: fileUri === undefined ? skipToken : () => services.getImageUri(fileUri),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}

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

/** A URI for `Image`. Undefined while the attachment downloads, and when it cannot. */
export function useBlobImageUri(attachment: Attachment | null | undefined): string | undefined {
  const decrypted = useDecryptedFile(useAttachmentLoader(attachment));
  return useImageUri(decrypted.status === 'ready' ? decrypted.file.uri : undefined);
}
