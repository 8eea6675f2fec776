import { defineScreens } from '../support/defineScreens';
import type { PreviewApp } from '../support/previewApp';

async function openLaunchList({ page, navigate }: PreviewApp): Promise<void> {
  await navigate('Tasks');
  await page.getByRole('button', { name: /^Launch You and/ }).click();
  await page.getByRole('checkbox', { name: 'Pay the venue deposit' }).waitFor();
}

defineScreens('tasks', [
  {
    name: 'overview',
    async open({ page, navigate }) {
      await navigate('Tasks');
      await page.getByText('Quarter close').waitFor();
    },
  },
  { name: 'list', open: openLaunchList },
  {
    name: 'mine',
    async open({ page, navigate }) {
      await navigate('TaskList', { filter: 'mine' });
      await page.getByText('Renew my passport').waitFor();
    },
  },
  {
    name: 'empty',
    account: 'empty',
    async open({ page, navigate }) {
      await navigate('TaskList', { listId: 'personal' });
      await page.getByText('No tasks').waitFor();
    },
  },
  {
    name: 'editor',
    async open(app) {
      await openLaunchList(app);
      await app.page.getByRole('button', { name: 'Approve the print proofs' }).click();
      await app.page.getByText('Set a time').waitFor();
    },
  },
  {
    name: 'editor-from-mail',
    async open({ page, navigate }) {
      const source = { kind: 'mail', threadId: 'thread', messageId: 'message' } as const;
      await navigate('TaskEditor', { prefill: { title: 'Countersigned agreement', source } });
      await page.getByText('New task').waitFor();
    },
  },
  {
    name: 'sharing',
    async open(app) {
      await openLaunchList(app);
      await app.page.getByRole('button', { name: 'Share list' }).click();
      await app.page.getByRole('checkbox', { name: 'Yuki Sato' }).waitFor();
    },
  },
  {
    name: 'people',
    account: ({ priya }) => priya,
    async open(app) {
      await openLaunchList(app);
      await app.page.getByRole('button', { name: 'People in this list' }).click();
      await app.page.getByText('Owner').waitFor();
    },
  },
]);
