import { ROOT_LISTINGS, type FileEntry } from '@waxwing/client/files/fileTree';
import { DAY_MS, limits } from '@waxwing/core/limits';
import type { Formatters } from '../shared/formatters';
import { formatCount } from '../shared/text';

export const getFileId = ({ id }: FileEntry): string => id;

interface FileRowContext {
  childCount: number;
  ownerName: string | undefined;
  now: number;
}

function describeRemainingTime(trashedAt: number, now: number): string {
  const dayCount = Math.round((trashedAt + limits.trashRetentionMs - now) / DAY_MS);
  if (dayCount < 1) return 'deleted today';
  return dayCount === 1 ? 'deleted tomorrow' : `deleted in ${dayCount} days`;
}

export function describeFile(
  file: Pick<FileEntry, 'kind' | 'sizeBytes' | 'modifiedAt' | 'trashedAt' | 'sharedWith' | 'listingKey'>,
  { childCount, ownerName, now }: FileRowContext,
  { formatSize, formatListTime }: Pick<Formatters, 'formatSize' | 'formatListTime'>,
): string {
  const sizeText = file.kind === 'folder' ? formatCount(childCount, 'item') : formatSize(file.sizeBytes);
  if (file.trashedAt !== null) return `${sizeText}, ${describeRemainingTime(file.trashedAt, now)}`;
  if (file.listingKey === ROOT_LISTINGS.shared && ownerName) return `${sizeText}, from ${ownerName}`;
  const parts = [sizeText];
  if (file.kind === 'file') parts.push(formatListTime(file.modifiedAt));
  if (file.sharedWith.length > 0) parts.push(`shared with ${file.sharedWith.length}`);
  return parts.join(', ');
}
