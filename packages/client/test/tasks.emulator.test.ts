import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@waxwing/core/limits';
import type { Task } from '@waxwing/core/tasks/schema';
import { buildTaskFields } from '@waxwing/dev/testing/tasks';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addMember, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
const [maya, dana, priya] = (
  await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield', 'Priya Raman'] })
).devices;
const [outsider] = (await createTestWorkspace(backend)).devices;
const danaId = dana.account.memberId;
const priyaId = priya.account.memberId;

afterAll(() => backend.stop());

function getTask(device: MemberDevice, taskId: string): Task | undefined {
  return device.session.tasks.records.get(taskId);
}

/** A list with one task that is assigned to `member`, on both devices. */
async function createSharedTask(owner = maya, member = dana): Promise<{ listId: string; taskId: string }> {
  const { tasks } = owner.session;
  const listId = await tasks.createList('Launch');
  await tasks.shareList(listId, [member.account.memberId]);
  const taskId = await tasks.createTask({
    listId,
    title: 'Send the press kit',
    assigneeId: member.account.memberId,
  });
  await owner.waitUntilReplayed();
  await waitUntil(() => getTask(member, taskId) && member.session.tasks.getList(listId));
  return { listId, taskId };
}

describe('a shared list', () => {
  it('shows its earlier tasks to a member who is added', async () => {
    const { listId, taskId } = await createSharedTask();

    await maya.session.tasks.shareList(listId, [danaId, priyaId]);

    await expect.poll(() => getTask(priya, taskId)?.title).toBe('Send the press kit');
  });

  it('gives its owner a task that another member adds', async () => {
    const { listId } = await createSharedTask();

    const taskId = await dana.session.tasks.createTask({ listId, title: 'Order badges' });

    await expect.poll(() => getTask(maya, taskId)?.ownerId).toBe(maya.account.memberId);
  });

  it('replays a list, its sharing and its task that were made offline', async () => {
    maya.goOffline();
    const listId = await maya.session.tasks.createList('Offsite');
    await maya.session.tasks.shareList(listId, [danaId]);
    const taskId = await maya.session.tasks.createTask({ listId, title: 'Book a room', assigneeId: danaId });
    await maya.session.tasks.updateTask(taskId, { priority: 'high' });
    await maya.restart();

    maya.goOnline();

    await expect.poll(() => getTask(dana, taskId)).toMatchObject({ assigneeId: danaId, priority: 'high' });
  });

  it('merges an offline edit per field, where the later edit wins', async () => {
    const { taskId } = await createSharedTask();
    dana.goOffline();
    await dana.session.tasks.updateTask(taskId, { title: 'Earlier title', status: 'done' });
    maya.clock.offsetMs += 1000;
    await maya.session.tasks.updateTask(taskId, { title: 'Later title' });
    await maya.waitUntilReplayed();
    maya.clock.offsetMs -= 1000;

    dana.goOnline();

    await expect.poll(() => getTask(maya, taskId)).toMatchObject({ title: 'Later title', status: 'done' });
  });

  it('lets another member delete a task', async () => {
    const { taskId } = await createSharedTask();

    await dana.session.tasks.deleteTask(taskId);

    await expect.poll(() => getTask(maya, taskId)).toBeUndefined();
  });

  it('is deleted from the device of a member who is removed from it', async () => {
    const { listId, taskId } = await createSharedTask();

    await maya.session.tasks.shareList(listId, []);

    await expect
      .poll(() => [dana.session.tasks.getList(listId), getTask(dana, taskId)])
      .toEqual([undefined, undefined]);
  });

  it('unassigns the tasks of a member who leaves', async () => {
    const { listId, taskId } = await createSharedTask();

    await dana.session.tasks.leaveList(listId);

    await expect.poll(() => getTask(maya, taskId)?.assigneeId).toBeNull();
  });

  it('revokes the members’ access to a task when the task moves to a private list', async () => {
    const { taskId } = await createSharedTask();

    await maya.session.tasks.updateTask(taskId, { listId: 'personal' });

    await expect.poll(() => getTask(dana, taskId)).toBeUndefined();
  });

  it('deletes its tasks with itself', async () => {
    const { listId, taskId } = await createSharedTask();

    await maya.session.tasks.deleteList(listId);

    await expect.poll(() => getTask(dana, taskId)).toBeUndefined();
  });

  it('passes to a remaining member when its owner is removed from the workspace', async () => {
    const tomas = await addMember(maya, 'Tomás Becker');
    const { taskId } = await createSharedTask(tomas, dana);

    await maya.session.admin.removeMember(tomas.account.memberId);

    await expect.poll(() => getTask(dana, taskId)).toMatchObject({ ownerId: danaId, readerIds: [danaId] });
  });
});

describe('the server', async () => {
  const { listId, taskId } = await createSharedTask();
  const editedAt = Date.now();

  it('refuses an assignee who cannot see the list', async () => {
    const request = dana.session.api.callOperation('updateTask', {
      taskId,
      fields: { assigneeId: priyaId },
      editedAt: Date.now(),
    });

    await expect(request).rejects.toMatchObject({ code: 'assignee-without-access' });
  });

  it('refuses to share with a member of another workspace', async () => {
    const request = maya.session.api.callOperation('shareTaskList', {
      listId,
      addedIds: [outsider.account.memberId],
      removedIds: [],
    });

    await expect(request).rejects.toMatchObject({ code: 'member-without-keys' });
  });

  it('refuses sharing by a member who is not the owner', async () => {
    const request = dana.session.api.callOperation('shareTaskList', {
      listId,
      addedIds: [priyaId],
      removedIds: [],
    });

    await expect(request).rejects.toMatchObject({ code: 'no-access' });
  });

  it('refuses to delete a list for a member who is not the owner', async () => {
    await expect(dana.session.api.callOperation('deleteTaskList', { listId })).rejects.toMatchObject({
      code: 'no-access',
    });
  });

  it('refuses an edit time in the future', async () => {
    const request = dana.session.api.callOperation('updateTask', {
      taskId,
      fields: { priority: 'low' },
      editedAt: editedAt + DAY_MS,
    });

    await expect(request).rejects.toMatchObject({ code: 'no-access' });
  });

  it('does not restore a deleted task when its creation is repeated', async () => {
    const creation = { taskId: randomUUID(), fields: buildTaskFields({ listId }), editedAt };
    await dana.session.api.callOperation('createTask', creation);
    await dana.session.api.callOperation('deleteTask', { taskId: creation.taskId });

    await dana.session.api.callOperation('createTask', creation);

    expect(await dana.session.tasks.records.fetch(creation.taskId)).toBeUndefined();
  });

  describe.each([
    ['a member without access', priya],
    ['a member of another workspace', outsider],
  ])('for %s', (_caller, { session: { api } }) => {
    it.each([
      [
        'add',
        () =>
          api.callOperation('createTask', {
            taskId: randomUUID(),
            fields: buildTaskFields({ listId }),
            editedAt,
          }),
      ],
      ['edit', () => api.callOperation('updateTask', { taskId, fields: { status: 'done' }, editedAt })],
      ['delete', () => api.callOperation('deleteTask', { taskId })],
    ])('refuses to %s a task', async (_action, sendRequest) => {
      await expect(sendRequest()).rejects.toMatchObject({ code: 'no-access' });
    });
  });
});
