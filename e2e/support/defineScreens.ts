import path from 'node:path';

import type { Page } from '@playwright/test';
import { publishOperatorRecords } from '@waxwing/dev/fakes/mailDnsRecords';
import type { Company } from '@waxwing/dev/seed/company';
import { seedCompany } from '@waxwing/dev/seed/index';
import { repositoryRoot } from '@waxwing/dev/support/paths';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { TestDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { writeContactSheets } from './contactSheets';
import { test as appTest } from './fixtures';
import type { PreviewApp } from './previewApp';

const MAX_CAPTURE_COUNT = 6;

const VARIANTS = [
  { name: 'light', colorScheme: 'light', fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', fontScale: 1 },
  { name: 'large', colorScheme: 'light', fontScale: 2 },
] as const;

export interface Screen {
  name: string;
  /**
   * Whose app opens: Maya's in the sample company (the default), that of a new workspace's only
   * member, nobody's, or the device that a function picks or builds.
   */
  account?: 'empty' | 'signedOut' | ((company: Company) => TestDevice | Promise<TestDevice>);
  /** Leads from the first screen to this one, and waits for its content. */
  open(app: PreviewApp, company: Company): Promise<unknown>;
}

// Every screen shares one company, so `open` leaves its data as other screens expect it.
const test = appTest.extend<object, { company: Company }>({
  company: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
    async ({}, provide) => {
      const backend = await startTestBackend();
      await publishOperatorRecords(backend.dns, backend.services);
      await provide(await seedCompany(backend));
      await backend.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  backend: ({ company }, provide) => provide(company.backend),
});

async function getDevice({ account }: Screen, company: Company): Promise<TestDevice | undefined> {
  if (account === 'signedOut') return undefined;
  if (account === 'empty') return (await createTestWorkspace(company.backend)).devices[0];
  return account ? account(company) : company.maya;
}

/** Captures until two images agree. A spinner never does, so the count is limited. */
async function captureSettledPage(page: Page, imagePath: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const image = await page.screenshot({ path: imagePath });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

/** Registers one Playwright test for each screen of a feature's catalogue. */
export function defineScreens(feature: string, screens: Screen[]): void {
  const outputDirectory = path.join(repositoryRoot, 'screenshots', feature);
  const getImagePath = (screen: Screen, variantName: string): string =>
    path.join(outputDirectory, `${screen.name}-${variantName}.png`);

  for (const screen of screens) {
    test(`${feature}: ${screen.name}`, async ({ openApp, company }) => {
      const app = await openApp(await getDevice(screen, company));
      await screen.open(app, company);
      for (const { name, colorScheme, fontScale } of VARIANTS) {
        await app.page.emulateMedia({ colorScheme });
        await app.setFontScale(fontScale);
        await captureSettledPage(app.page, getImagePath(screen, name));
      }
    });
  }

  test.afterAll(({ browser }) => {
    const imagePaths = screens.flatMap((screen) => VARIANTS.map(({ name }) => getImagePath(screen, name)));
    return writeContactSheets(browser, imagePaths, outputDirectory);
  });
}
