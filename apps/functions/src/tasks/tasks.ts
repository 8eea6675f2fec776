import { AppError } from '@waxwing/core/errors';
import { createFieldTimes, resolveEditTime, mergeFields } from '@waxwing/core/sync/mergeFields';
import type { createTaskInputSchema, updateTaskInputSchema } from '@waxwing/core/tasks/operations';
import {
  createPersonalList,
  PERSONAL_LIST_ID,
  taskListSchema,
  taskSchema,
  type Task,
  type TaskList,
} from '@waxwing/core/tasks/schema';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { OperationContext } from '../feature';
import { buildDocument, buildTombstone, getMetadata, parseRecord, updateReaders } from '../sync/documents';

/** Returns null for a deleted list. */
async function loadList(
  { services, caller }: OperationContext,
  transaction: Transaction,
  listId: string,
): Promise<TaskList | null> {
  if (listId === PERSONAL_LIST_ID) return createPersonalList(caller.memberId);
  const list = parseRecord(
    await transaction.get(services.firestore.doc(`taskLists/${listId}`)),
    taskListSchema,
  );
  if (list && !list.readerIds.includes(caller.memberId)) {
    throw new AppError('no-access', `memberId ${caller.memberId} is not a reader of listId ${listId}`);
  }
  return list;
}

async function requireList(
  context: OperationContext,
  transaction: Transaction,
  listId: string,
): Promise<TaskList> {
  const list = await loadList(context, transaction, listId);
  if (list === null) throw new AppError('task-list-deleted', `listId ${listId} does not exist`);
  return list;
}

/** Returns null when the task or its list is deleted. The list is checked too: it loses a reader first. */
async function loadEditableTask(
  context: OperationContext,
  transaction: Transaction,
  taskId: string,
): Promise<{ snapshot: DocumentSnapshot; task: Task; list: TaskList } | null> {
  const { services, caller } = context;
  const snapshot = await transaction.get(services.firestore.doc(`tasks/${taskId}`));
  const task = parseRecord(snapshot, taskSchema);
  if (task === null) return null;
  if (!task.readerIds.includes(caller.memberId)) {
    throw new AppError('no-access', `memberId ${caller.memberId} is not a reader of taskId ${taskId}`);
  }
  const list = await loadList(context, transaction, task.listId);
  return list && { snapshot, task, list };
}

function canBeAssigned(assigneeId: string | null, list: TaskList): boolean {
  return assigneeId === null || list.readerIds.includes(assigneeId);
}

function assertCanBeAssigned(assigneeId: string | null, list: TaskList): void {
  if (canBeAssigned(assigneeId, list)) return;
  throw new AppError('assignee-without-access', `assigneeId is not a reader of listId ${list.id}`);
}

export async function createTask(
  context: OperationContext,
  { taskId, fields, editedAt }: z.output<typeof createTaskInputSchema>,
): Promise<void> {
  const { firestore, clock } = context.services;
  const reference = firestore.doc(`tasks/${taskId}`);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const list = await requireList(context, transaction, fields.listId);
    assertCanBeAssigned(fields.assigneeId, list);
    const ownership = {
      workspaceId: context.caller.workspaceId,
      ownerId: list.ownerId,
      readerIds: list.readerIds,
    };
    transaction.create(reference, buildDocument(ownership, fields, resolveEditTime(editedAt, clock.now())));
  });
}

/** Merges per field, as a device does for its own documents. A deletion is final. */
export async function updateTask(
  context: OperationContext,
  { taskId, fields, editedAt }: z.output<typeof updateTaskInputSchema>,
): Promise<void> {
  const { firestore, clock } = context.services;
  const fieldTimes = createFieldTimes(fields, resolveEditTime(editedAt, clock.now()));
  await firestore.runTransaction(async (transaction) => {
    const current = await loadEditableTask(context, transaction, taskId);
    const merged = current && mergeFields<Task>(getMetadata(current.snapshot), { fields, fieldTimes });
    if (!current || !merged) return;

    const { winningFields, metadata } = merged;
    const list = winningFields.listId
      ? await requireList(context, transaction, winningFields.listId)
      : current.list;
    assertCanBeAssigned(winningFields.assigneeId ?? null, list);
    const update = {
      assigneeId: canBeAssigned(current.task.assigneeId, list) ? current.task.assigneeId : null,
      ...winningFields,
      ...metadata,
      ownerId: list.ownerId,
      readerIds: list.readerIds,
    };
    updateReaders(transaction, current.snapshot, update, clock.now());
  });
}

export async function deleteTask(context: OperationContext, taskId: string): Promise<void> {
  const { firestore, clock } = context.services;
  await firestore.runTransaction(async (transaction) => {
    const current = await loadEditableTask(context, transaction, taskId);
    if (current) transaction.set(current.snapshot.ref, buildTombstone(current.snapshot, clock.now()));
  });
}
