import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import {
  createWorkspace,
  enterPassphrase,
  fillWorkspaceForm,
  requestLoginCode,
  signIn,
} from '../support/authSteps';
import { defineScreens } from '../support/defineScreens';

defineScreens('auth', [
  {
    name: 'welcome',
    account: 'signedOut',
    open: ({ page }) => page.getByText('No tracking, ever').waitFor(),
  },
  {
    name: 'sign-in-offline',
    account: 'signedOut',
    async open({ page, goOffline }) {
      await page.getByText('No tracking, ever').waitFor();
      await goOffline();
      await requestLoginCode(page, 'maya@okafor.example');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'login-code-incorrect',
    account: 'signedOut',
    async open({ page }) {
      await requestLoginCode(page, 'nobody@okafor.example');
      await page.getByLabel('6-digit code').fill('123456');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'invitation-choice',
    account: 'signedOut',
    async open({ page }, { backend }) {
      const loginEmail = 'ines@duarte.example';
      const invitation = {
        displayName: 'Ines Duarte',
        localPart: 'ines',
        loginEmail,
        role: 'member',
      } as const;
      for (const [name, subdomain] of [
        ['Hazel Print', 'hazel'],
        ['Linden Architects', 'linden'],
      ]) {
        const [admin] = (await createTestWorkspace(backend, { name, subdomain })).devices;
        await admin.session.admin.inviteMember(invitation);
      }
      await signIn(page, backend, loginEmail);
      await page.getByText('Choose a workspace').waitFor();
    },
  },
  { name: 'create-workspace', account: 'signedOut', open: ({ page }) => fillWorkspaceForm(page) },
  {
    name: 'create-workspace-invalid',
    account: 'signedOut',
    async open({ page }) {
      await page.getByRole('button', { name: 'Create workspace' }).click();
      await page.getByRole('radio', { name: 'My own domain' }).click();
      await page.getByRole('button', { name: 'Continue' }).click();
      await page.getByRole('alert').first().waitFor();
    },
  },
  {
    name: 'key-setup',
    account: 'signedOut',
    async open({ page }, { backend }) {
      await createWorkspace(page, backend, 'Birch Studio', 'maya@birch.example');
      await page.getByLabel('Passphrase', { exact: true }).fill('lantern orchard velvet tide');
      await page.getByLabel('Passphrase again').fill('lantern orchard');
      await page.getByRole('button', { name: 'Continue' }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'restore-keys-incorrect',
    account: 'signedOut',
    async open({ page }, { backend }) {
      const { devices } = await createTestWorkspace(backend);
      await signIn(page, backend, devices[0].account.loginEmail);
      await enterPassphrase(page, 'not my passphrase');
      await page.getByRole('alert').waitFor();
    },
  },
]);
