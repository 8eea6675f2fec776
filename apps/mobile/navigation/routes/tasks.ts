import type { MessageSource } from '@waxwing/core/messageSource';
import type { TaskFilter } from '@waxwing/core/tasks/filters';
import { TaskEditorScreen } from '../../components/tasks/TaskEditorScreen';
import { TaskListScreen } from '../../components/tasks/TaskListScreen';
import { TasksScreen } from '../../components/tasks/TasksScreen';
import type { FeatureRoutes } from '../types';

export type TasksParamList = {
  Tasks: undefined;
  /** Without `listId`, the tasks of every list. */
  TaskList: { listId?: string; filter?: TaskFilter };
  TaskEditor: { taskId?: string; prefill?: { title: string; source?: MessageSource } } | undefined;
};

export const tasksRoutes: FeatureRoutes<keyof TasksParamList> = {
  screens: {
    Tasks: { component: TasksScreen, path: 'tasks' },
    TaskList: { component: TaskListScreen },
    TaskEditor: { component: TaskEditorScreen, isModal: true },
  },
};
