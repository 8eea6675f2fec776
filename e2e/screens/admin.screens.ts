import type { Page } from '@playwright/test';
import type { Company } from '@waxwing/dev/seed/company';
import { claimDomain, proveDomain } from '@waxwing/dev/testing/customDomain';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace, startPendingDevice } from '@waxwing/dev/testing/testWorkspace';

import { openRoute } from '../support/commonSteps';
import { defineScreens } from '../support/defineScreens';

async function createAdmin({ backend }: Company, subdomain?: string): Promise<MemberDevice> {
  return (await createTestWorkspace(backend, { subdomain })).devices[0];
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

defineScreens('admin', [
  { name: 'overview', open: (app) => openRoute(app, 'WorkspaceAdmin', 'Check again') },
  {
    name: 'overview-offline',
    account: 'empty',
    async open(app) {
      await app.page.getByRole('tab', { name: 'More' }).waitFor();
      await app.goOffline();
      await openRoute(app, 'WorkspaceAdmin', 'Retry');
    },
  },
  {
    name: 'domain-unproven',
    async account(company) {
      const admin = await createAdmin(company);
      await claimDomain(admin, 'cedar.example');
      return admin;
    },
    open: (app) => openRoute(app, 'WorkspaceAdmin', 'Ownership'),
  },
  {
    name: 'domain-before-mx',
    async account(company) {
      const admin = await createAdmin(company, 'larch');
      company.backend.dns.setTxtRecords('larch.example', 'v=spf1 include:_spf.oldhost.example -all');
      await proveDomain(admin, company.backend.dns, 'larch.example');
      return admin;
    },
    async open(app) {
      await openRoute(app, 'WorkspaceAdmin', 'Before you move your mail');
      await scrollToText(app.page, 'Mail domain: larch.example');
    },
  },
  {
    name: 'mail-domain',
    open: (app) => openRoute(app, 'MailDomain', 'Or go back to', { domain: 'alder.example' }),
  },
  {
    name: 'key-reset-request',
    async account({ backend }) {
      const { devices } = await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] });
      const newDevice = await startPendingDevice(backend, devices[1].account.loginEmail, 'Pixel 9');
      await newDevice.client.requestKeyReset();
      return devices[0];
    },
    async open({ page }) {
      await page.getByRole('button', { name: 'Review the request' }).click();
      await page.getByRole('button', { name: 'Approve' }).waitFor();
    },
  },
  {
    name: 'member',
    open: (app, { dana }) => openRoute(app, 'MemberAdmin', 'Revoke', { memberId: dana.account.memberId }),
  },
  {
    name: 'member-remove',
    async open(app, { dana }) {
      await openRoute(app, 'MemberAdmin', 'Revoke', { memberId: dana.account.memberId });
      await app.page.getByRole('button', { name: 'Remove from workspace' }).click();
      await app.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'member-invited',
    async open(app) {
      await openRoute(app, 'Members', 'Lena Moreau');
      await app.page.getByRole('button', { name: /Lena Moreau/ }).click();
      await app.page.getByText('lena@moreau.example').waitFor();
    },
  },
  { name: 'members', open: (app) => openRoute(app, 'Members', 'Lena Moreau') },
  {
    name: 'invite-address-taken',
    async open(app) {
      await openRoute(app, 'InviteMember', 'Send invitation');
      await app.page.getByLabel('Name', { exact: true }).fill('Dana Lind');
      await app.page.getByLabel('Their current email').fill('dana@lind.example');
      await app.page.getByRole('button', { name: 'Send invitation' }).click();
      await app.page.getByRole('alert').waitFor();
    },
  },
  { name: 'storage', open: (app) => openRoute(app, 'WorkspaceStorage', 'By member') },
  { name: 'activity-log', open: (app) => openRoute(app, 'ActivityLog', 'Yuki Sato joined') },
  {
    name: 'activity-log-empty',
    account: 'empty',
    open: (app) => openRoute(app, 'ActivityLog', 'No activity yet'),
  },
]);
