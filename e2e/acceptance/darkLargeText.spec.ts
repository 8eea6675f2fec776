import { seedCompany } from '@waxwing/dev/seed/index';

import { waitUntilSettled } from '../support/auditScreen';
import { expect, test } from '../support/fixtures';
import { findContrastProblems, findGeometryProblems } from '../support/layoutAudit';

const TAB_CONTENTS = {
  Mail: 'Wire transfer today',
  Chat: 'Launch team',
  Calendar: 'Forecast review',
  Files: 'Contracts',
  More: 'Workspace admin',
};

test('acceptance 11: in the dark theme at 200% text, every tab is readable and no button is cut', async ({
  backend,
  openApp,
}) => {
  test.slow(true, 'It seeds the whole sample company');
  const { maya } = await seedCompany(backend);
  const { page } = await openApp(maya, { colorScheme: 'light', fontScale: 2 });
  await page.getByRole('button', { name: 'Your account' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(14, 15, 16)');
  await expect(page.getByText(TAB_CONTENTS.Mail)).toHaveCSS('font-size', '28px');

  for (const [tabName, content] of Object.entries(TAB_CONTENTS)) {
    await test.step(tabName, async () => {
      await page.getByRole('tab', { name: tabName }).click();
      await expect(page.getByRole('button', { name: content }).first()).toBeVisible();

      for (const width of [390, 320]) {
        await page.setViewportSize({ width, height: 844 });
        await waitUntilSettled(page);
        expect(await findGeometryProblems(page)).toEqual([]);
        expect(await findContrastProblems(page)).toEqual([]);
      }
    });
  }
});
