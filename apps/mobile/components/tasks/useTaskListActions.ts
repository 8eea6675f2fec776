import { taskListNameSchema, type TaskList } from '@waxwing/core/tasks/schema';
import { useDialogs, useToast } from '@waxwing/ui';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const NAME_PROMPT = {
  label: 'List name',
  validate: (name: string) => taskListNameSchema.safeParse(name).error?.issues[0]?.message,
};

interface TaskListActions {
  createList: () => void;
  showListMenu: (list: TaskList) => void;
}

export function useTaskListActions(): TaskListActions {
  const { tasks, identity } = useSession();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useRunAction();

  async function createList(): Promise<void> {
    const name = await dialogs.promptText({ ...NAME_PROMPT, title: 'New list', confirmLabel: 'Create' });
    if (name !== undefined) navigation.navigate('TaskList', { listId: await tasks.createList(name) });
  }

  async function renameList(list: TaskList): Promise<void> {
    const name = await dialogs.promptText({
      ...NAME_PROMPT,
      title: 'Rename list',
      confirmLabel: 'Save',
      initialValue: list.name,
    });
    if (name !== undefined) await tasks.renameList(list.id, name);
  }

  async function deleteList({ id, name, sharedWith }: TaskList): Promise<void> {
    const message = `Its tasks are deleted too${sharedWith.length > 0 ? ', for everyone it is shared with' : ''}. This cannot be undone.`;
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${name}”?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await tasks.deleteList(id);
    toast.show('List deleted');
  }

  async function leaveList({ id, name }: TaskList): Promise<void> {
    const message = 'You will no longer see its tasks, and yours become unassigned.';
    const isConfirmed = await dialogs.confirm({
      title: `Leave “${name}”?`,
      message,
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await tasks.leaveList(id);
    toast.show('You left the list');
  }

  function showListMenu(list: TaskList): void {
    const ownerActions = [
      { label: 'Rename list', icon: Pencil, onPress: () => runAction(() => renameList(list)) },
      {
        label: 'Delete list',
        icon: Trash,
        isDestructive: true,
        onPress: () => runAction(() => deleteList(list)),
      },
    ];
    const leaveAction = {
      label: 'Leave list',
      icon: LogOut,
      isDestructive: true,
      onPress: () => runAction(() => leaveList(list)),
    };
    dialogs.showActions(list.ownerId === identity.memberId ? ownerActions : [leaveAction], {
      title: list.name,
    });
  }

  return { createList: () => runAction(createList), showListMenu };
}
