import { removeDuplicates, splitIntoBatches } from '@waxwing/core/arrays';
import { AppError } from '@waxwing/core/errors';
import type { shareTaskListInputSchema } from '@waxwing/core/tasks/operations';
import {
  getListMemberIds,
  PERSONAL_LIST_ID,
  taskListSchema,
  taskSchema,
  type TaskList,
} from '@waxwing/core/tasks/schema';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { MemberReference, OperationContext } from '../feature';
import type { ServerServices } from '../services/serverServices';
import { buildTombstone, iterateDocuments, parseRecord, updateReaders } from '../sync/documents';
import { loadMembers } from '../workspace/members';

const TASKS_PER_TRANSACTION = 100;

type ListAccess = Pick<TaskList, 'ownerId' | 'sharedWith'>;

function applyListToTask(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  list: TaskList,
  now: number,
): void {
  const task = taskSchema.parse({ ...snapshot.data(), id: snapshot.id });
  const { ownerId, readerIds } = list;
  if (task.ownerId === ownerId && task.readerIds.join() === readerIds.join()) return;
  const assigneeId = readerIds.find((readerId) => readerId === task.assigneeId) ?? null;
  // The task's content is unchanged, so it keeps its edit time.
  updateReaders(transaction, snapshot, { ownerId, readerIds, assigneeId, updatedAt: task.updatedAt }, now);
}

/**
 * Gives each task its list's owner and readers, or deletes it with the list. It runs after every change
 * of a list, a repeated one too, which completes the work of a request that failed half-way.
 */
async function reconcileTasks({ firestore, clock }: ServerServices, listId: string): Promise<void> {
  if (listId === PERSONAL_LIST_ID) return;
  const listReference = firestore.doc(`taskLists/${listId}`);
  const tasks = await firestore.collection('tasks').where('listId', '==', listId).select().get();
  for (const batch of splitIntoBatches(tasks.docs, TASKS_PER_TRANSACTION)) {
    await firestore.runTransaction(async (transaction) => {
      const list = parseRecord(await transaction.get(listReference), taskListSchema);
      const snapshots = await transaction.getAll(...batch.map(({ ref }) => ref));
      for (const snapshot of snapshots.filter((task) => task.get('listId') === listId)) {
        if (list) applyListToTask(transaction, snapshot, list, clock.now());
        else transaction.set(snapshot.ref, buildTombstone(snapshot, clock.now()));
      }
    });
  }
}

async function changeListAccess(
  { firestore, clock }: ServerServices,
  listId: string,
  getAccess: (list: TaskList) => ListAccess,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(`taskLists/${listId}`));
    const list = parseRecord(snapshot, taskListSchema);
    if (list === null) return;
    const { ownerId, sharedWith } = getAccess(list);
    const readerIds = getListMemberIds({ ownerId, sharedWith });
    if (readerIds.join() === list.readerIds.join()) return;
    updateReaders(transaction, snapshot, { ownerId, sharedWith, readerIds }, clock.now());
  });
}

async function loadActiveMemberIds({ firestore }: ServerServices, workspaceId: string): Promise<Set<string>> {
  const members = await loadMembers(firestore, workspaceId);
  return new Set(members.filter(({ status }) => status === 'active').map(({ id }) => id));
}

/** The owner adds and removes members. Anyone else can only leave. */
export async function shareTaskList(
  { services, caller }: OperationContext,
  { listId, addedIds, removedIds }: z.output<typeof shareTaskListInputSchema>,
): Promise<void> {
  const activeIds = await loadActiveMemberIds(services, caller.workspaceId);
  if (!addedIds.every((memberId) => activeIds.has(memberId))) {
    throw new AppError(
      'member-without-keys',
      `An id in addedIds is not an active member of workspaceId ${caller.workspaceId}`,
    );
  }
  const isLeaving = addedIds.length === 0 && removedIds.every((memberId) => memberId === caller.memberId);
  await changeListAccess(services, listId, ({ ownerId, sharedWith }) => {
    if (ownerId !== caller.memberId && !isLeaving) {
      throw new AppError('no-access', `memberId ${caller.memberId} does not own listId ${listId}`);
    }
    const memberIds = removeDuplicates([...sharedWith, ...addedIds]);
    return { ownerId, sharedWith: memberIds.filter((id) => id !== ownerId && !removedIds.includes(id)) };
  });
  await reconcileTasks(services, listId);
}

export async function deleteTaskList({ services, caller }: OperationContext, listId: string): Promise<void> {
  const { firestore, clock } = services;
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(`taskLists/${listId}`));
    const list = parseRecord(snapshot, taskListSchema);
    if (list === null) return;
    if (list.ownerId !== caller.memberId) {
      throw new AppError('no-access', `memberId ${caller.memberId} does not own listId ${listId}`);
    }
    transaction.set(snapshot.ref, buildTombstone(snapshot, clock.now()));
  });
  await reconcileTasks(services, listId);
}

/** A shared list that the member owns passes to the member with whom it was shared first. */
export async function removeMemberFromLists(
  services: ServerServices,
  { memberId, workspaceId }: MemberReference,
): Promise<void> {
  const activeIds = await loadActiveMemberIds(services, workspaceId);
  const iterateReadable = (collection: string): AsyncGenerator<DocumentSnapshot> =>
    iterateDocuments(
      services.firestore.collection(collection).where('readerIds', 'array-contains', memberId),
    );

  for await (const { id } of iterateReadable('taskLists')) {
    await changeListAccess(services, id, (list) => {
      const remainingIds = getListMemberIds(list).filter(
        (readerId) => readerId !== memberId && activeIds.has(readerId),
      );
      const [ownerId = list.ownerId, ...sharedWith] = remainingIds;
      return { ownerId, sharedWith };
    });
  }

  // Found through the tasks, because after an interrupted run the lists no longer name the member.
  const listIds = new Set<string>();
  for await (const snapshot of iterateReadable('tasks')) {
    const task = parseRecord(snapshot, taskSchema);
    if (task) listIds.add(task.listId);
  }
  for (const listId of listIds) await reconcileTasks(services, listId);
}
