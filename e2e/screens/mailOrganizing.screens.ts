import type { Page } from '@playwright/test';
import { DAY_MS } from '@waxwing/core/limits';
import type { Company } from '@waxwing/dev/seed/company';
import { receiveMail } from '@waxwing/dev/testing/mail';
import { createAlias } from '@waxwing/dev/testing/mailAliases';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';

import { defineScreens } from '../support/defineScreens';
import { openFolder, openThread } from '../support/mailSteps';

const GROUP_SUBJECT = 'Quote for 500 notebooks';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function chooseFromMenu(page: Page, name: string, subject = GROUP_SUBJECT): Promise<void> {
  await openThread(page, subject);
  await pressButton(page, 'More actions');
  await pressButton(page, name);
}

async function createAdminWithFormerMember({ backend }: Company): Promise<MemberDevice> {
  const [admin, dana, lena] = (
    await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield', 'Lena Moreau'] })
  ).devices;
  await createAlias(admin, { localPart: 'info', groupName: 'Alder Works', members: [admin, dana] });
  await createAlias(admin, { localPart: 'billing', members: [dana] });
  await Promise.all([dana.stop(), lena.stop()]);
  await admin.session.admin.removeMember(lena.account.memberId);
  return admin;
}

async function createAbsentMember({ backend }: Company): Promise<MemberDevice> {
  const [device] = (await createTestWorkspace(backend)).devices;
  await receiveMail(backend, device, {
    from: 'Toner Deals <offers@cheaptoner.example>',
    subject: 'Half price toner',
  });
  const text = 'I am away until Monday. For orders, please write to Dana.';
  await device.session.mail.autoReplies.save({
    isEnabled: true,
    text,
    startAt: Date.now() - 1,
    endAt: Date.now() + 6 * DAY_MS,
  });
  await device.waitUntilReplayed();
  return device;
}

defineScreens('mailOrganizing', [
  {
    name: 'folders-and-labels',
    async open({ page }) {
      await pressButton(page, 'choose folder');
      await page.getByRole('radio', { name: 'Suppliers' }).waitFor();
    },
  },
  { name: 'label-list', open: ({ page }) => openFolder(page, 'Customers') },
  { name: 'snoozed', open: ({ page }) => openFolder(page, 'Snoozed') },
  { name: 'thread-labels', open: ({ page }) => openThread(page, GROUP_SUBJECT) },
  { name: 'label-sheet', open: ({ page }) => chooseFromMenu(page, 'Labels…') },
  { name: 'snooze-sheet', open: ({ page }) => chooseFromMenu(page, 'Snooze…') },
  {
    name: 'quick-rule',
    async open({ page }) {
      await openThread(page, GROUP_SUBJECT);
      await pressButton(page, 'Create rule');
    },
  },
  {
    name: 'reply-from-group',
    async open({ page }) {
      await openThread(page, GROUP_SUBJECT);
      await pressButton(page, 'Reply');
      await page.getByRole('button', { name: 'From info@' }).waitFor();
    },
  },
  {
    name: 'from-picker',
    async open({ page }) {
      await pressButton(page, 'New message');
      await pressButton(page, 'From maya@');
    },
  },
  { name: 'labels', open: ({ navigate }) => navigate('MailLabels') },
  {
    name: 'label-editor',
    async open({ page, navigate }) {
      await navigate('MailLabels');
      await page.getByRole('button', { name: /^Customers/ }).click();
    },
  },
  { name: 'rules', open: ({ navigate }) => navigate('MailRules') },
  {
    name: 'rules-empty',
    account: 'empty',
    async open({ page, navigate }) {
      await navigate('MailRules');
      await page.getByText('No rules').waitFor();
    },
  },
  {
    name: 'rule-editor',
    async open({ page, navigate }) {
      await navigate('MailRules');
      await pressButton(page, 'From stay@');
    },
  },
  { name: 'blocked-senders', open: ({ navigate }) => navigate('MailBlockedSenders') },
  { name: 'own-addresses', open: ({ navigate }) => navigate('MailAddresses') },
  { name: 'aliases', account: createAdminWithFormerMember, open: ({ navigate }) => navigate('MailAliases') },
  {
    name: 'group-editor',
    async open({ page, navigate }) {
      await navigate('MailAliases');
      await pressButton(page, 'info@');
    },
  },
  { name: 'auto-reply', account: createAbsentMember, open: ({ navigate }) => navigate('MailAutoReply') },
  {
    name: 'auto-reply-notice',
    account: createAbsentMember,
    open: ({ page }) => page.getByText('Auto-reply is on').waitFor(),
  },
  {
    name: 'block-offer',
    account: createAbsentMember,
    async open({ page }) {
      await chooseFromMenu(page, 'Mark as spam', 'Half price toner');
      await page.getByRole('button', { name: 'Block everyone' }).waitFor();
    },
  },
]);
