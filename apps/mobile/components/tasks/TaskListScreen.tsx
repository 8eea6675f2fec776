import { getTaskGroupKey } from '@waxwing/client/tasks/taskIndex';
import { TASK_FILTERS } from '@waxwing/core/tasks/filters';
import { PERSONAL_LIST_ID } from '@waxwing/core/tasks/schema';
import { EmptyState, FilterChips, Header, IconButton, Screen, SectionTitle, useToast } from '@waxwing/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useGroup } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { List } from '../shared/List';
import { ListState } from '../shared/ListState';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { ListSharingButton } from './ListSharingButton';
import { QuickAddField } from './QuickAddField';
import { FILTER_LABELS } from './taskLabels';
import {
  buildTaskListItems,
  EMPTY_STATES,
  getQuickAddFields,
  type TaskListItem,
} from './TaskListScreen.model';
import { TaskRow } from './TaskRow';
import { useTaskListActions } from './useTaskListActions';
import { useTaskList } from './useTaskLists';
import { useTaskViewer } from './useTaskViewer';

const FILTER_OPTIONS = TASK_FILTERS.map((value) => ({ value, label: FILTER_LABELS[value] }));

export function TaskListScreen({ navigation, route }: ScreenProps<'TaskList'>): ReactElement {
  const { listId } = route.params;
  const { tasks } = useSession();
  const toast = useToast();
  const { showListMenu } = useTaskListActions();
  const [filter, setFilter] = useState(route.params.filter ?? 'all');
  const list = useTaskList(listId);
  const viewer = useTaskViewer();
  const openTasks = useGroup(tasks.listIndex, getTaskGroupKey('open', listId));
  const doneTasks = useGroup(tasks.listIndex, getTaskGroupKey('done', listId));
  const items = useMemo(
    () => buildTaskListItems(openTasks, doneTasks, filter, viewer),
    [openTasks, doneTasks, filter, viewer],
  );

  if (listId !== undefined && !list) {
    return (
      <MissingRecordScreen
        collection={tasks.lists}
        icon={ListX}
        title="List not available"
        message="It was deleted, or is no longer shared with you."
      />
    );
  }

  async function addTask(title: string): Promise<void> {
    const taskId = await tasks.createTask({
      ...getQuickAddFields(filter, viewer),
      title,
      listId: listId ?? PERSONAL_LIST_ID,
    });
    if (filter === 'overdue') setFilter('all');
    // The new row can be below the visible ones.
    toast.show({
      message: list ? 'Task added' : 'Added to My tasks',
      action: { label: 'Edit', onPress: () => navigation.navigate('TaskEditor', { taskId }) },
    });
  }

  function renderItem({ item }: { item: TaskListItem }): ReactElement {
    if (typeof item !== 'string') return <TaskRow task={item} viewer={viewer} showsList={!list} />;
    return <SectionTitle title={item} color={item === 'Overdue' ? 'danger' : undefined} isInList />;
  }

  const actions = list && list.id !== PERSONAL_LIST_ID && (
    <>
      <ListSharingButton list={list} />
      <IconButton icon={Ellipsis} label="List options" onPress={() => showListMenu(list)} />
    </>
  );

  return (
    <Screen
      header={<Header title={list?.name ?? 'All tasks'} onBack={navigation.goBack} actions={actions} />}
      footer={<QuickAddField onAdd={addTask} />}
      avoidsKeyboard
    >
      {(items.length > 0 || filter !== 'all') && (
        <FilterChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      )}
      <ListState
        collection={tasks.records}
        isEmpty={items.length === 0}
        hasAvatars={false}
        emptyState={<EmptyState icon={ListChecks} {...EMPTY_STATES[filter]} />}
      >
        <List
          key={filter}
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={renderItem}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </ListState>
    </Screen>
  );
}
