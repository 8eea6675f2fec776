import { zodResolver } from '@hookform/resolvers/zod';
import type { MessageSource } from '@waxwing/core/messageSource';
import {
  TASK_DEFAULTS,
  taskEditSchema,
  taskLimits,
  type Task,
  type TaskEdit,
} from '@waxwing/core/tasks/schema';
import {
  Banner,
  Button,
  Card,
  CardRow,
  FieldError,
  FormScreen,
  Header,
  Section,
  SegmentedControl,
  useToast,
  type Option,
} from '@waxwing/ui';
import Info from 'lucide-react-native/icons/info';
import ListX from 'lucide-react-native/icons/list-x';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOpenedRecord } from '../../hooks/useOpenedRecord';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getChangedFields } from '../shared/changedFields';
import { FormTextField } from '../shared/FormTextField';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { useFormSubmit } from '../shared/useFormSubmit';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { AssignmentFields } from './AssignmentFields';
import { DueDateField } from './DueDateField';
import { SourceLink } from './SourceLink';
import { useTaskActions } from './useTaskActions';

const PRIORITY_OPTIONS: Option<Task['priority']>[] = [
  { value: 'low', label: 'Low' },
  { value: 'normal', label: 'Normal' },
  { value: 'high', label: 'High' },
];
const STATUS_OPTIONS: Option<Task['status']>[] = [
  { value: 'open', label: 'Open' },
  { value: 'in_progress', label: 'In progress' },
  { value: 'done', label: 'Done' },
];

interface TaskFormProps {
  taskId?: string;
  initialFields: TaskEdit;
  source: MessageSource | null;
}

/** `dueAt` has no meaning without the `hasDueTime` that it was chosen with. */
function getTaskChanges(initialFields: TaskEdit, fields: TaskEdit): Partial<TaskEdit> {
  const changes = getChangedFields(initialFields, fields);
  const { dueAt, hasDueTime } = fields;
  return 'dueAt' in changes || 'hasDueTime' in changes ? { ...changes, dueAt, hasDueTime } : changes;
}

function TaskForm({ taskId, initialFields, source }: TaskFormProps): ReactElement {
  const { tasks } = useSession();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { deleteTask } = useTaskActions();
  const form = useForm({ resolver: zodResolver(taskEditSchema), defaultValues: initialFields });
  const values = { ...initialFields, ...useWatch({ control: form.control }) };
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  function setValues(changes: Partial<TaskEdit>): void {
    for (const [name, value] of Object.entries(changes))
      form.setValue(name as keyof TaskEdit, value, { shouldDirty: true });
  }

  const { submit, isSubmitting, submitError } = useFormSubmit(form, async (fields) => {
    // A task that someone deleted meanwhile is saved as a new one, so nothing typed is lost.
    if (taskId !== undefined && tasks.records.get(taskId)) {
      await tasks.updateTask(taskId, getTaskChanges(initialFields, fields));
    } else {
      await tasks.createTask({ ...fields, source });
      toast.show(`Added to ${tasks.getList(fields.listId)?.name ?? 'Tasks'}`);
    }
    closeEditor();
  });
  const saveButton = <Button label="Save" isLoading={isSubmitting} onPress={submit} />;

  return (
    <FormScreen
      header={
        <Header title={taskId ? 'Task' : 'New task'} onClose={navigation.goBack} actions={saveButton} />
      }
    >
      <FieldError message={submitError} />
      {source && !taskId && (
        <Banner
          icon={Info}
          message="Tasks are not end-to-end encrypted. Only this title and a link to the message are saved."
        />
      )}
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        wrapsText
        autoFocus={initialFields.title === ''}
        returnKeyType="done"
      />
      <AssignmentFields value={values} onChange={setValues} />
      <DueDateField value={{ dueAt: values.dueAt, hasDueTime: values.hasDueTime }} onChange={setValues} />
      <Section title="Priority">
        <SegmentedControl
          label="Priority"
          options={PRIORITY_OPTIONS}
          value={values.priority}
          onChange={(priority) => setValues({ priority })}
        />
      </Section>
      <Section title="Status">
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={values.status}
          onChange={(status) => setValues({ status })}
        />
      </Section>
      {taskId && source && <SourceLink source={source} />}
      {taskId && (
        <Card>
          <CardRow
            label="Delete task"
            icon={Trash}
            isDestructive
            onPress={() => deleteTask({ id: taskId, title: initialFields.title }, closeEditor)}
          />
        </Card>
      )}
    </FormScreen>
  );
}

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactElement {
  const { taskId, prefill } = route.params ?? {};
  const { records } = useSession().tasks;
  const task = useOpenedRecord(records, taskId);

  if (taskId === undefined) {
    const title = (prefill?.title ?? '').replace(/\s+/g, ' ').trim().slice(0, taskLimits.titleLength);
    return <TaskForm initialFields={{ ...TASK_DEFAULTS, title }} source={prefill?.source ?? null} />;
  }
  if (task) return <TaskForm taskId={taskId} initialFields={task} source={task.source} />;
  return (
    <MissingRecordScreen
      collection={records}
      icon={ListX}
      title="Task not available"
      message="It was deleted, or its list is no longer shared with you."
    />
  );
}
