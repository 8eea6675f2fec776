import type { Task } from '@waxwing/core/tasks/schema';
import { useDialogs, useToast } from '@waxwing/ui';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

interface TaskActions {
  toggleDone: (task: Task) => void;
  /** Asks first, and calls `onDeleted` once the task is gone. */
  deleteTask: (task: Pick<Task, 'id' | 'title'>, onDeleted?: () => void) => void;
}

export function useTaskActions(): TaskActions {
  const { tasks } = useSession();
  const { haptics } = useServices();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useRunAction();
  return {
    toggleDone: ({ id, status }) =>
      runAction(async () => {
        const wasDone = status === 'done';
        haptics.playSelection();
        await tasks.updateTask(id, { status: wasDone ? 'open' : 'done' });
        toast.show({
          message: wasDone ? 'Task reopened' : 'Task completed',
          onUndo: () => runAction(() => tasks.updateTask(id, { status })),
        });
      }),
    deleteTask: ({ id, title }, onDeleted) =>
      runAction(async () => {
        const isConfirmed = await dialogs.confirm({
          title: `Delete “${title}”?`,
          message: 'This cannot be undone.',
          confirmLabel: 'Delete',
          isDestructive: true,
        });
        if (!isConfirmed) return;
        await tasks.deleteTask(id);
        onDeleted?.();
        toast.show('Task deleted');
      }),
  };
}
