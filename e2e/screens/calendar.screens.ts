import { expect, type Page } from '@playwright/test';
import { buildCalendarText } from '@waxwing/dev/testing/calendar';
import { defineScreens } from '../support/defineScreens';
import type { PreviewApp } from '../support/previewApp';

async function openCalendar({ page }: PreviewApp, view = 'Day'): Promise<Page> {
  await page.getByRole('tab', { name: /^Calendar/ }).click();
  await page.getByRole('radio', { name: view, exact: true }).click();
  return page;
}

async function openEvent(app: PreviewApp, title: string): Promise<Page> {
  const page = await openCalendar(app, 'Month');
  await page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  return page;
}

async function pickImportFile(app: PreviewApp, text: string): Promise<Page> {
  const page = await openCalendar(app);
  await page.getByRole('button', { name: 'Calendar options' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Import events/ }).click();
  await (await chooser).setFiles({ name: 'Work.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) });
  return page;
}

defineScreens('calendar', [
  {
    name: 'day',
    open: async (app) =>
      (await openCalendar(app)).getByRole('button', { name: /^Forecast review/ }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'week',
    open: async (app) =>
      (await openCalendar(app, 'Week'))
        .getByRole('button', { name: /^Forecast review/ })
        .scrollIntoViewIfNeeded(),
  },
  { name: 'month', open: (app) => openCalendar(app, 'Month') },
  {
    name: 'month-empty',
    account: 'empty',
    open: async (app) => expect((await openCalendar(app, 'Month')).getByText('No events')).toBeVisible(),
  },
  { name: 'detail', open: (app) => openEvent(app, 'Forecast review') },
  { name: 'detail-invitation', open: (app) => openEvent(app, 'Supplier review') },
  {
    name: 'editor',
    async open(app) {
      const page = await openEvent(app, 'Forecast review');
      await page.getByRole('button', { name: 'Edit event' }).click();
      await expect(page.getByLabel('Title')).toHaveValue('Forecast review');
    },
  },
  {
    name: 'editor-from-message',
    async open(app) {
      await openCalendar(app);
      const source = { kind: 'mail', threadId: 'thread', messageId: 'message' };
      await app.navigate('EventEditor', {
        prefill: { title: 'Launch plan', description: 'Can we meet on Thursday?', source },
      });
      await app.page.getByLabel('Invite people').fill('d');
      await expect(app.page.getByRole('button', { name: /Dana Whitfield/ }).last()).toBeVisible();
    },
  },
  {
    name: 'invitations',
    async open(app) {
      const page = await openCalendar(app);
      await page.getByRole('button', { name: /^\d invitations?$/ }).click();
      await expect(page.getByRole('heading', { name: 'Invitations' })).toBeVisible();
    },
  },
  {
    name: 'go-to-date',
    async open(app) {
      const page = await openCalendar(app);
      await page.getByRole('button', { name: /go to date$/ }).click();
      await expect(page.getByRole('button', { name: 'Next month' })).toBeVisible();
    },
  },
  {
    name: 'import',
    async open(app) {
      const text = buildCalendarText(
        'PUBLISH',
        ['UID:1', 'SUMMARY:Quarterly planning', 'DTSTART:20300107T090000Z', 'DTEND:20300107T110000Z'],
        ['UID:2', 'SUMMARY:Company holiday', 'DTSTART;VALUE=DATE:20300111'],
        ['UID:3', 'SUMMARY:Site visit', 'DTSTART;TZID=Head office:20300108T090000'],
      );
      await expect((await pickImportFile(app, text)).getByText('Site visit')).toBeVisible();
    },
  },
  {
    name: 'import-error',
    open: async (app) =>
      expect(
        (await pickImportFile(app, 'Name,Date')).getByText('This file cannot be imported'),
      ).toBeVisible(),
  },
]);
