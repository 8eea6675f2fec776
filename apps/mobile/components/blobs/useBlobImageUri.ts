import type { Attachment } from '@waxwing/core/blobs/schema';
import { useAttachmentLoader } from './useAttachmentLoader';
import { useDecryptedFile } from './useDecryptedFile';
import { useImageUri } from './useImageUri';

/** A URI for `Image`. Undefined while the attachment downloads, and when it cannot. */
export function useBlobImageUri(attachment: Attachment | null | undefined): string | undefined {
  const decrypted = useDecryptedFile(useAttachmentLoader(attachment));
  return useImageUri(decrypted.status === 'ready' ? decrypted.file.uri : undefined);
}
