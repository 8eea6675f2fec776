import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createDueDateOnDay } from '@waxwing/core/tasks/dueDate';
import type { Task } from '@waxwing/core/tasks/schema';
import { pressButton, pressControl } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';
import { buildTask, buildTaskList } from '@waxwing/dev/testing/tasks';

/** Dana's list `launch`, shared with Maya, with one task. */
async function createAppWithTask(fields: Partial<Task> = {}): Promise<TestApp> {
  const app = await createTestApp();
  const { maya, dana } = app.members;
  await app.receiveRecords(app.session.tasks.lists, [
    buildTaskList({ ownerId: dana.id, sharedWith: [maya.id] }),
  ]);
  await app.receiveRecords(app.session.tasks.records, [
    buildTask({ listId: 'launch', ownerId: dana.id, ...fields }),
  ]);
  return app;
}

describe('a task list', () => {
  it('restores the earlier status when completing is undone', async () => {
    const app = await createAppWithTask({ status: 'in_progress' });
    await app.renderScreen('TaskList', { listId: 'launch' });

    await pressControl('checkbox', 'Send the press kit');
    await pressButton('Undo');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  it('makes a task that is added under Due today due today', async () => {
    const app = await createTestApp();
    await app.renderScreen('TaskList', { filter: 'dueToday' });

    await userEvent.type(screen.getByPlaceholderText('Add a task'), 'Call', { submitEditing: true });

    expect(await screen.findByRole('checkbox', { name: 'Call' })).toBeOnTheScreen();
  });

  it('hides another member’s task under Mine', async () => {
    const app = await createAppWithTask({ assigneeId: 'someone-else' });
    await app.renderScreen('TaskList', { listId: 'launch' });

    await pressControl('radio', 'Mine');

    expect(screen.getByText('Nothing assigned to you')).toBeOnTheScreen();
  });

  it('does not offer deletion to a member who is not its owner', async () => {
    const app = await createAppWithTask();
    await app.renderScreen('TaskList', { listId: 'launch' });

    await pressButton('List options');

    expect(await screen.findByText('Leave list')).toBeOnTheScreen();
    expect(screen.queryByText('Delete list')).not.toBeOnTheScreen();
  });
});

describe('the task editor', () => {
  it('refuses an empty title', async () => {
    const app = await createTestApp();
    await app.renderScreen('TaskEditor');

    await pressButton('Save');

    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
  });

  it('offers as assignees only the members of the list', async () => {
    const app = await createAppWithTask();
    await app.renderScreen('TaskEditor', { taskId: 'task-1' });

    await pressButton(/Assignee/);

    expect(await screen.findByText('Dana Whitfield')).toBeOnTheScreen();
    expect(screen.queryByText('Priya Raman')).not.toBeOnTheScreen();
  });

  it('saves from a message only the edited title and the link', async () => {
    const app = await createTestApp();
    const source = { kind: 'chat', conversationId: 'conversation', messageId: 'message' } as const;
    await app.renderScreen('TaskEditor', { prefill: { title: 'Pay it, the code is 4921', source } });

    fireEvent.changeText(screen.getByLabelText('Title'), 'Pay it');
    await pressButton('Save');

    await waitFor(() =>
      expect(app.session.tasks.records.getAll()).toMatchObject([{ title: 'Pay it', source }]),
    );
  });

  it('keeps a chosen date without a time when another member sets a time meanwhile', async () => {
    const app = await createAppWithTask(createDueDateOnDay(20_000));
    const { records } = app.session.tasks;
    await app.renderScreen('TaskEditor', { taskId: 'task-1' });
    await app.receiveRecords(
      records,
      records.getAll().map((task) => ({ ...task, dueAt: Date.UTC(2025, 0, 6, 17), hasDueTime: true })),
    );

    await pressControl('radio', 'Today');
    await pressButton('Save');

    await waitFor(() => expect(records.get('task-1')?.hasDueTime).toBe(false));
  });

  it('does not link to a message that this member lacks', async () => {
    const app = await createAppWithTask({
      source: { kind: 'mail', threadId: 'thread', messageId: 'message' },
    });

    await app.renderScreen('TaskEditor', { taskId: 'task-1' });

    expect(screen.getByText('The message was deleted or is someone else’s')).toBeOnTheScreen();
  });
});
