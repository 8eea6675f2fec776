import { text } from 'node:stream/consumers';

import { drawFloorPlanPng } from '@waxwing/dev/seed/sampleFiles';
import { readTextFile, uploadTextFile } from '@waxwing/dev/testing/storage';
import { addDevice, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';

import { chooseSheetAction } from './support/commonSteps';
import {
  chooseFileAction,
  findFileId,
  getFileRow,
  openAttachmentPicker,
  openFilesTab,
  uploadFiles,
} from './support/fileSteps';
import { expect, test } from './support/fixtures';
import { endUndoPeriod } from './support/mailSteps';

test('uploads a photo into a new folder and shows it with a thumbnail and in the viewer', async ({
  backend,
  openApp,
}) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const { page } = await openApp(maya);
  await openFilesTab(page);
  await page.getByRole('button', { name: 'Add to Files' }).click();
  await chooseSheetAction(page, 'New folder');
  await page.getByLabel('Name').fill('Launch');
  await chooseSheetAction(page, 'Create');
  await getFileRow(page, 'Launch').click();
  await expect(page.getByText('This folder is empty')).toBeVisible();

  await uploadFiles(
    page,
    { name: 'Plan.png', mimeType: 'image/png', buffer: drawFloorPlanPng(400) },
    'Choose photo',
  );

  await expect(page.getByRole('button', { name: 'Actions for Plan.png' })).toBeVisible();
  await expect(page.locator('img[src^="data:image/jpeg"]')).toBeAttached();
  await getFileRow(page, 'Plan.png').click();
  await expect(page.getByRole('img', { name: 'Plan.png' })).toBeAttached();
});

test('uploads a file that was added offline after a reload', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const app = await openApp(await addDevice(maya));
  await openFilesTab(app.page);
  backend.blobStore.mode = 'fail';
  await app.goOffline();
  await uploadFiles(app.page, { name: 'Minutes.txt', mimeType: 'text/plain', buffer: Buffer.from('Agreed') });
  await expect(app.page.getByText('Waiting to upload 6 B')).toBeVisible();

  await app.goOnline();
  await app.page.reload();
  backend.blobStore.mode = 'accept';

  await waitUntil(() => maya.session.files.entries.getAll().length > 0);
  expect(await readTextFile(maya, findFileId(maya, 'Minutes.txt'))).toBe('Agreed');
});

test('exports a decrypted file', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  await uploadTextFile(maya, 'Q1/Q2.txt', 'Totals');
  const { page } = await openApp(maya);
  await openFilesTab(page);
  const downloading = page.waitForEvent('download');

  await chooseFileAction(page, 'Q1/Q2.txt', 'Export');

  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Q1_Q2.txt');
  expect(await text(await download.createReadStream())).toBe('Totals');
});

test('attaches from Files to a mail, whose recipient saves the attachment to Files', async ({
  backend,
  openApp,
}) => {
  const [maya, dana] = (await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] }))
    .devices;
  await uploadTextFile(maya, 'Offer.txt', 'The offer is 42,000');
  const sender = await openApp(maya);
  await openAttachmentPicker(sender, { to: [dana.account.email], subject: 'Our offer' });
  await sender.page.getByRole('dialog').getByText('Offer.txt').click();
  await expect(sender.page.getByRole('button', { name: 'Remove Offer.txt' })).toBeVisible();
  await sender.page.getByRole('button', { name: 'Send', exact: true }).click();
  await endUndoPeriod(backend);

  const { page } = await openApp(await addDevice(dana));
  await page.getByText('Our offer').click();
  await chooseFileAction(page, 'Offer.txt', 'Save to Files');

  await waitUntil(() => dana.session.files.entries.getAll().length > 0);
  expect(await readTextFile(dana, findFileId(dana, 'Offer.txt'))).toBe('The offer is 42,000');
});
