import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { expect, test } from './support/fixtures';

test('a task assigned in a new shared list is completed by its assignee', async ({ backend, openApp }) => {
  const [maya, dana] = (await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] }))
    .devices;
  const { page, navigate } = await openApp(maya);
  await navigate('Tasks');
  await page.getByRole('button', { name: 'New list' }).click();
  await page.getByLabel('List name').fill('Launch');
  await page.getByRole('button', { name: 'Create' }).click();
  await page.getByRole('button', { name: 'Share list' }).click();
  await page.getByRole('checkbox', { name: 'Dana Whitfield' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByPlaceholder('Add a task').fill('Send the press kit');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'Send the press kit' }).click();
  await page.getByRole('button', { name: 'Assignee' }).click();
  await page.getByRole('radio', { name: 'Dana Whitfield' }).click();
  await page.getByRole('radio', { name: 'Today', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  const danaApp = await openApp(dana);
  await danaApp.navigate('TaskList', { filter: 'mine' });
  await danaApp.page.getByRole('checkbox', { name: 'Send the press kit' }).click();

  await expect(page.getByRole('checkbox', { name: 'Send the press kit' })).toBeChecked();
});
