import { getTaskGroupKey } from '@waxwing/client/tasks/taskIndex';
import { matchesFilter, TASK_FILTERS, type TaskFilter } from '@waxwing/core/tasks/filters';
import { PERSONAL_LIST_ID, type TaskList } from '@waxwing/core/tasks/schema';
import {
  Card,
  CardRow,
  FloatingButton,
  getTintForKey,
  Header,
  IconTile,
  Screen,
  Section,
  sizes,
  spacing,
  Tag,
  type IconComponent,
} from '@waxwing/ui';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useGroup, useGroupSize } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListState } from '../shared/ListState';
import { describeSharing, FILTER_LABELS } from './taskLabels';
import { useTaskListActions } from './useTaskListActions';
import { useTaskLists } from './useTaskLists';
import { useTaskViewer } from './useTaskViewer';

const FILTER_ICONS: Record<TaskFilter, IconComponent> = {
  all: ListChecks,
  mine: User,
  dueToday: CalendarCheck,
  overdue: ClockAlert,
};
const CONTENT_STYLE = {
  gap: spacing.lg,
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.sm,
  paddingBottom: sizes.floatingButtonClearance,
};

function FilterCard(): ReactElement {
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const viewer = useTaskViewer();
  const openTasks = useGroup(useSession().tasks.listIndex, getTaskGroupKey('open'));
  return (
    <Card>
      {TASK_FILTERS.map((filter) => {
        const count = openTasks.filter((task) => matchesFilter(task, filter, viewer)).length;
        const isUrgent = filter === 'overdue' && count > 0;
        return (
          <CardRow
            key={filter}
            label={filter === 'all' ? 'All tasks' : FILTER_LABELS[filter]}
            icon={FILTER_ICONS[filter]}
            value={isUrgent ? undefined : formatNumber(count)}
            indicator={isUrgent && <Tag label={formatNumber(count)} tone="danger" />}
            hasChevron
            onPress={() => navigation.navigate('TaskList', { filter })}
          />
        );
      })}
    </Card>
  );
}

function getListIcon({ id, sharedWith }: TaskList): IconComponent {
  if (id === PERSONAL_LIST_ID) return User;
  return sharedWith.length > 0 ? Users : List;
}

function TaskListRow({ list }: { list: TaskList }): ReactElement {
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const openCount = useGroupSize(useSession().tasks.listIndex, getTaskGroupKey('open', list.id));
  return (
    <CardRow
      label={list.name}
      description={describeSharing(list)}
      leading={<IconTile icon={getListIcon(list)} tint={getTintForKey(list.name)} size={36} />}
      value={formatNumber(openCount)}
      hasChevron
      onPress={() => navigation.navigate('TaskList', { listId: list.id })}
    />
  );
}

export function TasksScreen({ navigation }: ScreenProps<'Tasks'>): ReactElement {
  const { tasks } = useSession();
  const lists = useTaskLists();
  const { createList } = useTaskListActions();
  const content = (
    <ScrollView contentContainerStyle={CONTENT_STYLE}>
      <FilterCard />
      <Section title="Lists">
        <Card>
          {lists.map((list) => (
            <TaskListRow key={list.id} list={list} />
          ))}
          <CardRow label="New list" leading={<IconTile icon={Plus} size={36} />} onPress={createList} />
        </Card>
      </Section>
    </ScrollView>
  );
  const hasTasks = useGroupSize(tasks.listIndex, getTaskGroupKey('open')) > 0;
  return (
    <Screen header={<Header title="Tasks" onBack={navigation.goBack} />}>
      <ListState collection={tasks.records} isEmpty={!hasTasks} emptyState={content}>
        {content}
      </ListState>
      <FloatingButton icon={Plus} label="New task" onPress={() => navigation.navigate('TaskEditor')} />
    </Screen>
  );
}
