import { isPastDue } from '@waxwing/core/tasks/dueDate';
import type { TaskViewer } from '@waxwing/core/tasks/filters';
import type { Task } from '@waxwing/core/tasks/schema';
import {
  Avatar,
  createStyles,
  Icon,
  Row,
  spacing,
  Stack,
  SwipeableRow,
  Tag,
  Text,
  Touchable,
  useIsLargeText,
  useTextStyle,
} from '@waxwing/ui';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Flag from 'lucide-react-native/icons/flag';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../hooks/useDirectory';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDueDate } from './taskLabels';
import { useTaskActions } from './useTaskActions';
import { useTaskList } from './useTaskLists';

const VERTICAL_PADDING = 11;
const STATUS_ICONS = {
  open: { icon: Circle, color: 'textTertiary' },
  in_progress: { icon: CircleDotDashed, color: 'accent' },
  done: { icon: CircleCheck, color: 'success' },
} as const;

interface TaskRowProps {
  task: Task;
  viewer: TaskViewer;
  showsList: boolean;
}

export const TaskRow = memo(function TaskRow({ task, viewer, showsList }: TaskRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { toggleDone, deleteTask } = useTaskActions();
  const isLargeText = useIsLargeText();
  const { lineHeight } = useTextStyle('body');
  const assigneeName = useMember(task.assigneeId)?.displayName;
  const listName = useTaskList(showsList ? task.listId : undefined)?.name;
  const dueText = formatDueDate(task, viewer, useFormatters());
  const isDone = task.status === 'done';
  const isOverdue = !isDone && isPastDue(task, viewer.now, viewer.timeZone);

  return (
    <SwipeableRow
      leftAction={{
        label: isDone ? 'Reopen' : 'Complete',
        icon: isDone ? RotateCcw : Check,
        tone: 'success',
        onTrigger: () => toggleDone(task),
      }}
      rightAction={{ label: 'Delete', icon: Trash, tone: 'danger', onTrigger: () => deleteTask(task) }}
      onThreshold={haptics.playImpact}
    >
      <Row align="flex-start" style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isDone}
          aria-label={task.title}
          onPress={() => toggleDone(task)}
          style={[styles.checkbox, { height: lineHeight + 2 * VERTICAL_PADDING }]}
        >
          <Icon {...STATUS_ICONS[task.status]} size={isLargeText ? 32 : 24} />
        </Touchable>
        <Touchable
          onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
          style={styles.content}
        >
          <Stack flex={1} gap="xxs">
            <Text
              weight={isDone ? 'regular' : 'medium'}
              color={isDone ? 'textTertiary' : 'textPrimary'}
              isStruckThrough={isDone}
            >
              {task.title}
            </Text>
            <Row wrap style={styles.details}>
              {dueText !== '' && (
                <Text variant="secondary" color={isOverdue ? 'danger' : 'textTertiary'}>
                  {dueText}
                </Text>
              )}
              {listName && (
                <Text variant="secondary" color="textTertiary">
                  {dueText ? `· ${listName}` : listName}
                </Text>
              )}
              {task.status === 'in_progress' && <Tag label="In progress" />}
              {!isDone && task.priority === 'high' && <Tag label="High" icon={Flag} tone="danger" />}
              {!isDone && task.priority === 'low' && <Tag label="Low" />}
            </Row>
          </Stack>
          {assigneeName && (
            <View role="img" aria-label={`Assigned to ${assigneeName}`}>
              <Avatar name={assigneeName} size={28} />
            </View>
          )}
        </Touchable>
      </Row>
    </SwipeableRow>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { paddingStart: spacing.sm, backgroundColor: colors.background },
  checkbox: { alignItems: 'center', justifyContent: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: VERTICAL_PADDING,
    paddingStart: spacing.xxs,
    paddingEnd: spacing.gutter,
  },
  details: { columnGap: 6, rowGap: spacing.xs },
}));
