import type { Page } from '@playwright/test';
import { GB, limits } from '@waxwing/core/limits';
import type { Company } from '@waxwing/dev/seed/company';
import { addUsedBytes, uploadTextFile } from '@waxwing/dev/testing/storage';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { defineScreens, type Screen } from '../support/defineScreens';
import {
  chooseFileAction,
  findFileId,
  getFileRow,
  openAttachmentPicker,
  openFilesTab,
  uploadFiles,
} from '../support/fileSteps';

const LONG_NAME =
  'Minutes of the extraordinary general meeting of shareholders, final and countersigned 🎉.txt';

async function createNearlyFullAccount({ backend }: Company): Promise<MemberDevice> {
  const [device] = (await createTestWorkspace(backend)).devices;
  await uploadTextFile(device, LONG_NAME, 'Minutes');
  await addUsedBytes(backend, device, 14.2 * GB);
  return device;
}

function defineTabScreen(
  name: string,
  viewName: string,
  continueFromTab: (page: Page) => Promise<unknown>,
): Screen {
  return {
    name,
    async open({ page }) {
      await openFilesTab(page, viewName);
      await continueFromTab(page);
    },
  };
}

function defineRouteScreen(name: string, routeName: string, fileName: string, expectedText: string): Screen {
  return {
    name,
    async open(app, { maya }) {
      const id = findFileId(maya, fileName);
      await openFilesTab(app.page);
      await app.navigate(routeName, { [routeName === 'FileFolder' ? 'folderId' : 'fileId']: id });
      await app.page.getByText(expectedText).last().waitFor();
    },
  };
}

defineScreens('files', [
  defineTabScreen('list', 'My files', async (page) => {
    await chooseFileAction(page, 'Board-pack.pdf', 'Make available offline');
    await page.getByRole('img', { name: 'Available offline' }).waitFor();
  }),
  {
    name: 'uploading',
    account: createNearlyFullAccount,
    async open({ page }, { backend }) {
      const video = Buffer.alloc(3 * limits.chunkBytes);
      backend.blobStore.beforeRequest = ({ chunkIndex }) =>
        chunkIndex === 1 ? new Promise(() => {}) : undefined;
      await openFilesTab(page);
      await uploadFiles(page, { name: 'Product-tour.mp4', mimeType: 'video/mp4', buffer: video });
      await page.getByText('Uploading 8 MB of 24 MB').waitFor();
      backend.blobStore.beforeRequest = () => undefined;
      backend.blobStore.mode = 'refuse';
      await uploadFiles(page, { name: 'Scan.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(10) });
      await page.getByText('Storage full').waitFor();
      backend.blobStore.mode = 'accept';
    },
  },
  {
    ...defineTabScreen('empty', 'My files', (page) => page.getByText('No files').waitFor()),
    account: 'empty',
  },
  defineTabScreen('shared', 'Shared with me', (page) => getFileRow(page, 'Brand').waitFor()),
  defineTabScreen('trash', 'Trash', (page) => getFileRow(page, 'Forecast-draft.csv').waitFor()),
  defineTabScreen('menu', 'My files', (page) =>
    page.getByRole('button', { name: 'Actions for Board-pack.pdf' }).click(),
  ),
  defineTabScreen('selection', 'My files', async (page) => {
    await chooseFileAction(page, 'Board-pack.pdf', 'Select');
    await getFileRow(page, 'Forecast-Q1.csv').click();
  }),
  defineTabScreen('move', 'My files', (page) => chooseFileAction(page, 'Contracts', 'Move')),
  defineRouteScreen('folder', 'FileFolder', 'Press kit', 'Press release.pdf'),
  defineRouteScreen('sharing', 'FileSharing', 'Contracts', 'Priya Raman'),
  defineTabScreen('viewer-image', 'My files', async (page) => {
    await getFileRow(page, 'Venue-floor-plan.png').click();
    await page.getByAltText('Venue-floor-plan.png').evaluate((image: HTMLImageElement) => image.decode());
  }),
  defineRouteScreen('viewer-text', 'FileViewer', 'Run of show.txt', 'Doors open'),
  defineRouteScreen('viewer-other', 'FileViewer', 'Board-pack.pdf', 'Ready to open'),
  {
    name: 'viewer-offline',
    async open(app) {
      await openFilesTab(app.page);
      await app.goOffline();
      await getFileRow(app.page, 'Forecast-Q1.csv').click();
      await app.page.getByText('This file could not be opened').waitFor();
    },
  },
  { name: 'attach-picker', open: (app) => openAttachmentPicker(app) },
  {
    name: 'no-access',
    async open(app) {
      await openFilesTab(app.page);
      await app.navigate('FileViewer', { fileId: 'unshared' });
      await app.page.getByText('No access').waitFor();
    },
  },
]);
