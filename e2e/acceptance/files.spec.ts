import { truncate, writeFile } from 'node:fs/promises';

import { GB, MB } from '@waxwing/core/limits';
import { addUsedBytes, loadUsedBytes, uploadTextFile } from '@waxwing/dev/testing/storage';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { chooseSheetAction } from '../support/commonSteps';
import { chooseFileAction, getFileRow, openFilesTab, uploadFiles } from '../support/fileSteps';
import { expect, test } from '../support/fixtures';

test('acceptance 8: with 14.9 GB used, a 200 MB upload is refused with "Storage full"', async ({
  backend,
  openApp,
}, testInfo) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const usedBytes = Math.round(14.9 * GB);
  await addUsedBytes(backend, maya, usedBytes);
  const videoPath = testInfo.outputPath('Product-tour.mp4');
  await writeFile(videoPath, '');
  await truncate(videoPath, 200 * MB);
  const { page } = await openApp(maya);
  await openFilesTab(page);
  await expect(page.getByText('14.9 GB of 15 GB used')).toBeVisible();

  await uploadFiles(page, videoPath);

  await expect(page.getByRole('status')).toHaveText('Storage full');
  await expect(page.getByText('No files')).toBeVisible();

  await test.step('the server refuses it too', async () => {
    const reservation = { blobId: 'product-tour', sizeBytes: 200 * MB, replacedBlobId: null };
    await expect(maya.session.api.callOperation('reserveBlob', reservation)).rejects.toMatchObject({
      code: 'storage-full',
    });
    expect(await loadUsedBytes(backend, maya)).toBe(usedBytes);
  });
});

test('acceptance 9: a member opens a shared file, and gets "No access" after it is unshared', async ({
  backend,
  openApp,
}) => {
  const [maya, dana] = (await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] }))
    .devices;
  const fileId = await uploadTextFile(maya, 'Offer.txt', 'The offer is 42,000');
  const [owner, reader] = await Promise.all([openApp(maya), openApp(dana)]);
  await maya.stop();

  await test.step('share', async () => {
    await openFilesTab(owner.page);
    await chooseFileAction(owner.page, 'Offer.txt', 'Share');
    await owner.page.getByRole('button', { name: 'Add people' }).click();
    await owner.page.getByRole('checkbox', { name: 'Dana Whitfield' }).click();
    await chooseSheetAction(owner.page, 'Share');

    await openFilesTab(reader.page, 'Shared with me');
    await getFileRow(reader.page, 'Offer.txt').click();
    await expect(reader.page.getByText('The offer is 42,000')).toBeVisible();
    await reader.page.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('unshare', async () => {
    await owner.page.getByRole('button', { name: 'Stop sharing with Dana Whitfield' }).click();
    await chooseSheetAction(owner.page, 'Stop sharing');

    await expect(reader.page.getByText('Nothing shared with you')).toBeVisible();
    await reader.navigate('FileViewer', { fileId });
    await expect(reader.page.getByText('No access')).toBeVisible();
  });
});
