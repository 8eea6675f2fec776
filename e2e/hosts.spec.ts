import { METADATA_MARKERS, PRIVATE_MARKERS, writeMarkedContent } from '@waxwing/dev/testing/markedContent';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { expect, test } from './support/fixtures';
import { getMessageBody, getThreadRow } from './support/mailSteps';

const TEXTS_BY_TAB = {
  Chat: METADATA_MARKERS.groupTitle,
  Files: PRIVATE_MARKERS.folderName,
};
const TEXTS_BY_ROUTE = {
  Contacts: METADATA_MARKERS.contactName,
  Notes: PRIVATE_MARKERS.noteTitle,
  Settings: 'Sign out',
};

test('the app contacts no host but its backend', async ({ backend, openApp }) => {
  const workspace = await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] });
  const [maya, dana] = workspace.devices;
  await writeMarkedContent(backend, maya, dana);
  const { host, ports } = backend.address;
  const app = await openApp(maya);
  const { page } = app;
  const ownOrigins = [
    new URL(page.url()).origin,
    ...Object.values(ports).map((port) => `http://${host}:${port}`),
  ];
  const foreignUrls: string[] = [];
  await page.context().route(
    ({ origin }) => !ownOrigins.includes(origin),
    (route) => {
      foreignUrls.push(route.request().url());
      return route.abort();
    },
  );

  await page.reload();
  for (const [name, text] of Object.entries(TEXTS_BY_TAB)) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByText(text).last()).toBeVisible();
  }
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('tab', { name: 'Mail' }).click();
  await getThreadRow(page, METADATA_MARKERS.inboundSubject).click();
  await expect(getMessageBody(page).getByText(PRIVATE_MARKERS.inboundBody)).toBeVisible();
  for (const [routeName, text] of Object.entries(TEXTS_BY_ROUTE)) {
    await app.navigate(routeName);
    await expect(page.getByText(text).last()).toBeVisible();
  }

  expect(foreignUrls).toEqual([]);
});
