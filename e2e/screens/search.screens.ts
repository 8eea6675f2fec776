import { createTestWorkspace, TEST_PASSPHRASE } from '@waxwing/dev/testing/testWorkspace';
import { enterPassphrase, signIn } from '../support/authSteps';
import { defineScreens } from '../support/defineScreens';
import type { PreviewApp } from '../support/previewApp';

async function searchFor(app: PreviewApp, text: string, expectedText: string | RegExp): Promise<void> {
  await app.navigate('Search');
  await app.page.getByRole('searchbox').fill(text);
  await app.page.getByText(expectedText).last().waitFor();
}

defineScreens('search', [
  { name: 'start', open: (app) => searchFor(app, '', 'Narrow your search') },
  { name: 'results', open: (app) => searchFor(app, 'venue', /^Notes \d/) },
  {
    name: 'mail',
    async open(app) {
      await searchFor(app, 'the', /^Mail \d/);
      await app.page.getByRole('radio', { name: /^Mail/ }).click();
    },
  },
  { name: 'no-results', open: (app) => searchFor(app, 'zebra before:friday', 'No results') },
  {
    name: 'server',
    account: ({ maya }) => maya,
    async open(app) {
      // Without its listeners the device cannot know that it has every mail.
      await app.page.route(/Firestore\/Listen/, () => undefined);
      await app.page.reload();
      await searchFor(app, 'harbor', 'Search mail on the server');
    },
  },
  {
    name: 'first-sync',
    account: 'signedOut',
    async open(app, { backend }) {
      const [{ account }] = (await createTestWorkspace(backend)).devices;
      await signIn(app.page, backend, account.loginEmail);
      await app.page.route(/Firestore\/Listen/, () => undefined);
      await enterPassphrase(app.page, TEST_PASSPHRASE);
      await searchFor(app, 'harbor', 'Loading older items');
    },
  },
]);
