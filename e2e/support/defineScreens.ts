import path from 'node:path';

import { publishOperatorRecords } from '@waxwing/dev/fakes/mailDnsRecords';
import type { Company } from '@waxwing/dev/seed/company';
import { seedCompany } from '@waxwing/dev/seed/index';
import { repositoryRoot } from '@waxwing/dev/support/paths';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { TestDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { auditScreen, waitUntilSettled } from './auditScreen';
import { writeContactSheets } from './contactSheets';
import { expect, test as appTest } from './fixtures';
import type { PreviewApp } from './previewApp';
import { createSharedApp, type WithSharedApp } from './sharedApp';

const VARIANTS = [
  { name: 'light', colorScheme: 'light', fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', fontScale: 1 },
  { name: 'large', colorScheme: 'light', fontScale: 2 },
] as const;

export interface Screen {
  name: string;
  /**
   * Whose app opens: Maya's in the sample company (the default), that of a new workspace's only
   * member, nobody's, or the device that a function picks or builds. The default app keeps running
   * from screen to screen, so a screen that changes its device names an account.
   */
  account?: 'empty' | 'signedOut' | ((company: Company) => TestDevice | Promise<TestDevice>);
  /** Leads from the first screen to this one, and waits for its content. */
  open(app: PreviewApp, company: Company): Promise<unknown>;
}

// Every screen shares one company, so `open` leaves its data as other screens expect it.
const test = appTest.extend<
  object,
  { company: Company; withSharedApp: WithSharedApp; layoutProblems: string[] }
>({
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
  withSharedApp: [
    ({ browser, company }, provide) => provide(createSharedApp(browser, company.maya)),
    { scope: 'worker' },
  ],
  // Asserted after the last screen: a failed test ends its worker, and the next one seeds the company again.
  layoutProblems: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
    async ({}, provide) => {
      const problems: string[] = [];
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { scope: 'worker' },
  ],
  backend: ({ company }, provide) => provide(company.backend),
});

async function getDevice(
  account: NonNullable<Screen['account']>,
  company: Company,
): Promise<TestDevice | undefined> {
  if (account === 'signedOut') return undefined;
  if (account === 'empty') return (await createTestWorkspace(company.backend)).devices[0];
  return account(company);
}

function getImagePath(outputDirectory: string, screen: Screen, variantName: string): string {
  return path.join(outputDirectory, `${screen.name}-${variantName}.png`);
}

async function captureVariants(app: PreviewApp, screen: Screen, outputDirectory: string): Promise<void> {
  for (const { name, colorScheme, fontScale } of VARIANTS) {
    await app.page.emulateMedia({ colorScheme });
    await app.setFontScale(fontScale);
    await waitUntilSettled(app.page);
    await app.page.screenshot({ path: getImagePath(outputDirectory, screen, name) });
  }
}

/** Registers a test for each screen: the `screenshots` project captures it, `layout` audits it. */
export function defineScreens(feature: string, screens: Screen[]): void {
  const outputDirectory = path.join(repositoryRoot, 'screenshots', feature);

  for (const screen of screens) {
    test(`${feature}: ${screen.name}`, async ({ openApp, withSharedApp, company, layoutProblems }, {
      project,
    }) => {
      async function visitScreen(app: PreviewApp): Promise<void> {
        await screen.open(app, company);
        if (project.name !== 'layout') await captureVariants(app, screen, outputDirectory);
        if (project.name !== 'screenshots') {
          layoutProblems.push(
            ...(await auditScreen(app)).map((problem) => `${feature}: ${screen.name}, ${problem}`),
          );
        }
      }

      if (screen.account) await visitScreen(await openApp(await getDevice(screen.account, company)));
      else await withSharedApp(visitScreen);
    });
  }

  test.afterAll(async ({ browser }, { project }) => {
    if (project.name === 'layout') return;
    const imagePaths = screens.flatMap((screen) =>
      VARIANTS.map(({ name }) => getImagePath(outputDirectory, screen, name)),
    );
    await writeContactSheets(browser, imagePaths, outputDirectory);
  });
}
