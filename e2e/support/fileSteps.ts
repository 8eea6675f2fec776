import type { Locator, Page } from '@playwright/test';
import type { TestDevice } from '@waxwing/dev/testing/testDevice';

import { chooseSheetAction, getSheetAction, pickFiles, type PickedFiles } from './commonSteps';
import type { PreviewApp } from './previewApp';

export async function openFilesTab(page: Page, viewName?: string): Promise<void> {
  await page.getByRole('tab', { name: 'Files' }).click();
  if (viewName) await page.getByRole('radio', { name: viewName }).click();
}

export function getFileRow(page: Page, name: string): Locator {
  return page.getByText(name, { exact: true }).filter({ visible: true }).last();
}

export async function chooseFileAction(page: Page, name: string, label: string): Promise<void> {
  await page.getByRole('button', { name: `Actions for ${name}` }).click();
  await chooseSheetAction(page, label);
}

export async function uploadFiles(page: Page, files: PickedFiles, source = 'Choose file'): Promise<void> {
  await page.getByRole('button', { name: 'Add to Files' }).last().click();
  await pickFiles(getSheetAction(page, source), files);
}

export async function openAttachmentPicker(app: PreviewApp, composeParams: object = {}): Promise<void> {
  await app.page.getByRole('tab', { name: 'Mail' }).waitFor();
  await app.navigate('Compose', composeParams);
  await app.page.getByRole('button', { name: 'Attach', exact: true }).click();
  await chooseSheetAction(app.page, 'Attach from Files');
}

export function findFileId({ session }: TestDevice, name: string): string {
  const file = session.files.entries.getAll().find((entry) => entry.name === name);
  if (file === undefined) throw new Error(`No file is named ${name}`);
  return file.id;
}
