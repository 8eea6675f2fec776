import type { FileEntry } from '@waxwing/client/files/fileTree';
import { useMember } from '../../hooks/useDirectory';
import { useFormatters } from '../../hooks/useFormatters';
import { useGroupSize } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { describeFile } from './FileRow.model';

export function useFileDescription(file: FileEntry): string {
  const { files, connection } = useSession();
  const childCount = useGroupSize(files.getListings(), file.id);
  const ownerName = useMember(file.ownerId)?.displayName;
  return describeFile(file, { childCount, ownerName, now: connection.getServerTime() }, useFormatters());
}
