import type { SessionContext } from '../sessionContext';

export type TasksFeature = Record<string, never>;

export function createTasksFeature(_context: SessionContext): TasksFeature {
  return {};
}
