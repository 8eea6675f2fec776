import type { MessageSource } from '@waxwing/core/messageSource';
import type { FeatureRoutes } from '../types';

export type TasksParamList = {
  Tasks: undefined;
  TaskEditor: { taskId?: string; prefill?: { title: string; source?: MessageSource } } | undefined;
};

export const tasksRoutes: FeatureRoutes<keyof TasksParamList> = {
  screens: {},
};
