import { limits } from '@waxwing/core/limits';
import type { Company } from '@waxwing/dev/seed/company';
import type { TestDevice } from '@waxwing/dev/testing/testDevice';
import {
  addDevice,
  createTestWorkspace,
  startPendingDevice,
  TEST_PASSPHRASE,
} from '@waxwing/dev/testing/testWorkspace';

import { createWorkspace, submitNewPassphrase } from '../support/authSteps';
import { openRoute } from '../support/commonSteps';
import { defineScreens } from '../support/defineScreens';
import type { PreviewApp } from '../support/previewApp';

async function createPendingDevice({ backend }: Company): Promise<TestDevice> {
  const { devices } = await createTestWorkspace(backend);
  return startPendingDevice(backend, devices[0].account.loginEmail, 'Pixel 9');
}

async function createDeviceWithDamagedQueue({ backend }: Company): Promise<TestDevice> {
  const [device] = (await createTestWorkspace(backend)).devices;
  device.goOffline();
  await device.session.tasks.createTask({ title: 'Send the offer' });
  await device.client.stop();
  const { entries } = device.keyValueStore;
  for (const key of entries.keys()) if (key.includes('/mutations/')) entries.set(key, '1:AAAA');
  await device.client.start();
  return device;
}

async function pressButtons({ page }: PreviewApp, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).last().click();
}

defineScreens('settings', [
  { name: 'settings', open: (app) => openRoute(app, 'Settings', 'Not set') },
  {
    name: 'settings-end',
    async open(app) {
      await openRoute(app, 'Settings', 'Not set');
      await app.page.getByText('Delete account').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'notifications-denied',
    account: 'empty',
    async open(app) {
      await app.page.getByRole('tab', { name: 'More' }).waitFor();
      await app.page.evaluate(() => (window.waxwingPreview.device.notifications.permission = 'denied'));
      await openRoute(app, 'Settings', 'Notifications are off');
    },
  },
  { name: 'text-size', open: (app) => openRoute(app, 'TextSize', 'A sample message') },
  { name: 'signature', open: (app) => openRoute(app, 'Signature', 'Save') },
  { name: 'privacy', open: (app) => openRoute(app, 'Privacy', 'What the server can see') },
  {
    name: 'devices',
    account: async ({ backend }) => addDevice((await createTestWorkspace(backend)).devices[0], 'iPhone 17'),
    open: (app) => openRoute(app, 'Devices', 'Revoke'),
  },
  {
    name: 'change-passphrase-incorrect',
    async open(app) {
      await openRoute(app, 'ChangePassphrase', 'I forgot my passphrase');
      await app.page.getByLabel('Current passphrase', { exact: true }).fill('not my passphrase');
      await app.page.getByLabel('New passphrase', { exact: true }).fill('lantern orchard velvet');
      await app.page.getByLabel('New passphrase again', { exact: true }).fill('lantern orchard velvet');
      await pressButtons(app, 'Change passphrase');
      await app.page.getByRole('alert').waitFor();
    },
  },
  { name: 'reset-passphrase', open: (app) => openRoute(app, 'ResetPassphrase', 'Send a new code') },
  { name: 'login-address', open: (app) => openRoute(app, 'LoginAddress', 'Send code') },
  {
    name: 'recovery-offer',
    account: 'signedOut',
    async open({ page }, { backend }) {
      await createWorkspace(page, backend, 'Rowan Studio', 'maya@rowan.example');
      await submitNewPassphrase(page);
      await page.getByText('Add a recovery code').waitFor();
    },
  },
  {
    name: 'recovery-code',
    account: 'empty',
    async open(app) {
      await openRoute(app, 'RecoveryCode', 'Create recovery code');
      await app.page.getByLabel('Passphrase', { exact: true }).fill(TEST_PASSPHRASE);
      await pressButtons(app, 'Create recovery code');
      await app.page.getByText('Your recovery code').waitFor();
    },
  },
  { name: 'delete-account', open: (app) => openRoute(app, 'DeleteAccount', 'What is erased') },
  { name: 'unsynced-empty', open: (app) => openRoute(app, 'UnsyncedChanges', 'Everything is synced') },
  {
    name: 'unsynced-offline',
    account: 'empty',
    async open(app) {
      await openRoute(app, 'Settings', 'Not set');
      await app.goOffline();
      await app.page.getByRole('switch', { name: 'Reminders' }).click();
      await pressButtons(app, /Unsynced changes/);
      await app.page.getByText('Waiting for a connection').waitFor();
    },
  },
  {
    name: 'unsynced-refused',
    account: 'empty',
    async open(app) {
      await openRoute(app, 'Settings', 'Not set');
      await app.page.route('**/dispatchOperation', (route) =>
        route.request().postData()?.includes('setDisplayName')
          ? route.fulfill({ status: 400, json: { error: { details: { code: 'rate-limited' } } } })
          : route.continue(),
      );
      await pressButtons(app, /Maya Okafor/);
      await app.page.getByLabel('Name', { exact: true }).fill('Maya Lind');
      await pressButtons(app, 'Save', /Unsynced changes/);
      await app.page.getByText('Discard').waitFor();
    },
  },
  {
    name: 'damaged-queue',
    account: createDeviceWithDamagedQueue,
    open: ({ page }) => page.getByRole('button', { name: 'Sign out' }).waitFor(),
  },
  {
    name: 'damaged-queue-sign-out',
    account: createDeviceWithDamagedQueue,
    async open(app) {
      await pressButtons(app, 'Sign out');
      await app.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'app-lock',
    account: 'empty',
    async open(app) {
      await openRoute(app, 'Settings', 'Not set');
      await app.page.getByRole('switch', { name: /App lock/ }).click();
      await app.page.getByRole('switch', { name: /App lock/, checked: true }).waitFor();
      await app.page.evaluate(() => (window.waxwingPreview.device.isLocalAuthenticationAccepted = false));
      await app.page.clock.install();
      for (const visibilityState of ['hidden', 'visible']) {
        await app.page.evaluate((value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        }, visibilityState);
        await app.page.clock.fastForward('01:00');
      }
      await app.page.getByText('Waxwing is locked').waitFor();
    },
  },
  {
    name: 'key-reset-alert',
    async account({ backend }) {
      const [member] = (await createTestWorkspace(backend)).devices;
      await (
        await startPendingDevice(backend, member.account.loginEmail, 'Pixel 9')
      ).client.requestKeyReset();
      return member;
    },
    open: ({ page }) => page.getByRole('button', { name: 'Review the reset' }).waitFor(),
  },
  {
    name: 'forgot-passphrase',
    account: createPendingDevice,
    open: (app) => pressButtons(app, 'I forgot my passphrase'),
  },
  {
    name: 'recover-keys',
    account: createPendingDevice,
    open: (app) => pressButtons(app, 'I forgot my passphrase', /Use your recovery code/),
  },
  {
    name: 'key-reset',
    account: createPendingDevice,
    async open(app) {
      await pressButtons(app, 'I forgot my passphrase', /Reset keys/);
      await app.page.getByText('What becomes unreadable').waitFor();
    },
  },
  {
    name: 'key-reset-ready',
    async account(company) {
      const device = await createPendingDevice(company);
      company.backend.clock.offsetMs = -limits.unapprovedKeyResetDelayMs;
      await device.client.requestKeyReset();
      company.backend.clock.offsetMs = 0;
      return device;
    },
    async open(app) {
      await pressButtons(app, 'See your key reset');
      await app.page.getByText('Finish the reset', { exact: true }).waitFor();
    },
  },
  {
    name: 'key-reset-scheduled',
    async account(company) {
      const device = await createPendingDevice(company);
      await device.client.requestKeyReset();
      return device;
    },
    open: (app) => pressButtons(app, 'See your key reset'),
  },
]);
