import { createPersonalList, type TaskList } from '@waxwing/core/tasks/schema';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRecords } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';

/** The personal list, then the others by name. */
export function useTaskLists(): TaskList[] {
  const { tasks, identity } = useSession();
  const lists = useRecords(tasks.lists);
  return useMemo(
    () => [
      createPersonalList(identity.memberId),
      ...[...lists].sort((first, second) => first.name.localeCompare(second.name)),
    ],
    [identity, lists],
  );
}

export function useTaskList(listId: string | undefined): TaskList | undefined {
  const { tasks } = useSession();
  return useStore(tasks.lists.store, () => (listId === undefined ? undefined : tasks.getList(listId)));
}
