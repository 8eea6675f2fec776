import type { LocalFile } from '@waxwing/client/services';
import { useServices } from '../../hooks/useServices';
import { getPreviewKind } from './preview.model';

const THUMBNAIL_SIZE = 128;

/** The function resolves with a base64 JPEG, or null for a file that is not a readable image. */
export function useCreateThumbnail(): (file: LocalFile) => Promise<string | null> {
  const services = useServices();
  return async (file) => {
    if (getPreviewKind(file) !== 'image') return null;
    try {
      return (await services.createThumbnail(file.uri, THUMBNAIL_SIZE)).base64;
    } catch (error) {
      services.logger.logError('Creating a thumbnail failed', error);
      return null;
    }
  };
}
