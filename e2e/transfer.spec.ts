import { readFile } from 'node:fs/promises';

import { buildRawMail, buildSampleFolders, FAKE_IMAP_ACCOUNT } from '@waxwing/dev/fakes/imapServer';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { buildMbox } from '@waxwing/dev/testing/transfer';

import { expect, test } from './support/fixtures';
import { chooseMailFile, submitImapAccount } from './support/transferSteps';

test('imports an account from Settings', async ({ backend, openApp }) => {
  backend.imap.folders = buildSampleFolders();
  const app = await openApp((await createTestWorkspace(backend)).devices[0]);
  await app.navigate('Settings');
  await app.page.getByRole('button', { name: 'Import mail' }).click();

  await submitImapAccount(app.page, FAKE_IMAP_ACCOUNT);

  await expect(app.page.getByText('5 messages imported')).toBeVisible();
});

test('exports the mail of an imported file', async ({ backend, openApp }) => {
  const app = await openApp((await createTestWorkspace(backend)).devices[0]);
  const { page } = app;
  await app.navigate('ImportMail');
  await chooseMailFile(page, 'Old.mbox', buildMbox([buildRawMail('Lease renewal')]));
  await page.getByText('1 message imported').waitFor();
  await app.navigate('ExportData');

  await page.getByRole('button', { name: 'Export', exact: true }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Mail\.mbox/ }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('Subject: Lease renewal');
});
