import { z } from 'zod';
import { idSchema } from '../ids';
import { messageSourceSchema } from '../messageSource';
import { recordSchema, type RecordFields } from '../sync/document';

/** Repeated in `firestore.rules`. */
export const taskLimits = { listNameLength: 60, titleLength: 500, dueAtEnd: Date.UTC(10_000, 0) } as const;

/** Every member has this private list. It has no document, so it cannot be shared or deleted. */
export const PERSONAL_LIST_ID = 'personal';

/** `taskLists/{listId}`. Its readers are its owner and `sharedWith`. */
export const taskListSchema = recordSchema.extend({ name: z.string(), sharedWith: z.array(z.string()) });

export const taskFieldsSchema = z.object({
  listId: idSchema,
  title: z.string().max(taskLimits.titleLength),
  /** Without `hasDueTime`, midnight UTC of the date, which is then the same in every time zone. */
  dueAt: z.int().min(0).lt(taskLimits.dueAtEnd).nullable(),
  hasDueTime: z.boolean(),
  priority: z.enum(['low', 'normal', 'high']),
  assigneeId: z.string().nullable(),
  status: z.enum(['open', 'in_progress', 'done']),
  source: messageSourceSchema.nullable(),
  createdAt: z.number(),
});

/** `tasks/{taskId}`. It has the owner and the readers of its list, whoever added it. */
export const taskSchema = recordSchema.extend(taskFieldsSchema.shape);

export type TaskList = z.infer<typeof taskListSchema>;
export type Task = z.infer<typeof taskSchema>;
export type TaskFields = RecordFields<Task>;

export const taskListNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(taskLimits.listNameLength, `Use up to ${taskLimits.listNameLength} characters`);

export const taskTitleSchema = z
  .string()
  .trim()
  .min(1, 'Enter a title')
  .max(taskLimits.titleLength, `Use up to ${taskLimits.titleLength} characters`);

export const taskEditSchema = taskFieldsSchema
  .omit({ source: true, createdAt: true })
  .extend({ title: taskTitleSchema });

export type TaskEdit = z.infer<typeof taskEditSchema>;

export const TASK_DEFAULTS: Omit<TaskEdit, 'title'> = {
  listId: PERSONAL_LIST_ID,
  dueAt: null,
  hasDueTime: false,
  priority: 'normal',
  assigneeId: null,
  status: 'open',
};

export function createPersonalList(memberId: string): TaskList {
  return {
    id: PERSONAL_LIST_ID,
    ownerId: memberId,
    readerIds: [memberId],
    updatedAt: 0,
    name: 'My tasks',
    sharedWith: [],
  };
}

/** Unlike `readerIds`, this includes a change of sharing that is still queued. */
export function getListMemberIds({
  ownerId,
  sharedWith,
}: Pick<TaskList, 'ownerId' | 'sharedWith'>): string[] {
  return [ownerId, ...sharedWith];
}
