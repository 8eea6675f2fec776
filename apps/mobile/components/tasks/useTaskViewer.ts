import type { TaskViewer } from '@waxwing/core/tasks/filters';
import { useMemo } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';

export function useTaskViewer(): TaskViewer {
  const { tasks, identity } = useSession();
  const { timeZone } = useFormatters().locale;
  const lists = useRecords(tasks.lists);
  const now = useNow();
  return useMemo(() => {
    const sharedListIds = new Set(
      lists.filter(({ sharedWith }) => sharedWith.length > 0).map(({ id }) => id),
    );
    return {
      memberId: identity.memberId,
      now,
      timeZone,
      isListShared: (listId) => sharedListIds.has(listId),
    };
  }, [identity, lists, now, timeZone]);
}
