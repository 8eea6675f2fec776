import { removeDuplicates } from '../arrays';
import type { FileDocument } from './schema';

/** The owner, then the members of each share from the outermost folder inwards. */
export function getAllowedReaderIds(
  { ownerId, sharedWith }: Pick<FileDocument, 'ownerId' | 'sharedWith'>,
  ancestors: readonly FileDocument[],
): string[] {
  return removeDuplicates([ownerId, ...ancestors.flatMap((folder) => folder.sharedWith), ...sharedWith]);
}
