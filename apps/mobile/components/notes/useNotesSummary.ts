import { useGroupSize } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';

/** The value of the row in More. */
export function useNotesSummary(): string | undefined {
  const noteCount = useGroupSize(useSession().notes.lists, 'notes');
  return noteCount > 0 ? String(noteCount) : undefined;
}
