import { expect, type Page } from '@playwright/test';
import { HOUR_MS } from '@waxwing/core/limits';
import { buildCalendarText, buildEventForm } from '@waxwing/dev/testing/calendar';
import { waitForMail } from '@waxwing/dev/testing/mail';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { getEventButton, openCalendar } from '../support/calendarSteps';
import { openRoute, pickFiles, swipeLeft } from '../support/commonSteps';
import { defineScreens } from '../support/defineScreens';
import type { PreviewApp } from '../support/previewApp';

async function openView({ page }: PreviewApp, view?: Parameters<typeof openCalendar>[1]): Promise<Page> {
  await openCalendar(page, view);
  return page;
}

async function openEvent(app: PreviewApp, title: string): Promise<Page> {
  const page = await openView(app, 'Month');
  await getEventButton(page, title).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  return page;
}

async function pickImportFile(app: PreviewApp, text: string): Promise<Page> {
  const page = await openView(app);
  await page.getByRole('button', { name: 'Calendar options' }).click();
  await pickFiles(page.getByRole('button', { name: /^Import events/ }), {
    name: 'Work.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(text),
  });
  return page;
}

defineScreens('calendar', [
  {
    name: 'day',
    open: async (app) =>
      (await openView(app)).getByRole('button', { name: /^Forecast review/ }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'day-crowded',
    async account({ backend }) {
      const [device] = (await createTestWorkspace(backend)).devices;
      const startAt = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
      for (const title of ['Budget', 'Design review', 'Interview', 'Legal call', 'Press', 'Sales']) {
        await device.session.calendar.createEvent(buildEventForm({ title, startAt }));
      }
      return device;
    },
    open: async (app) => (await openView(app)).getByRole('button', { name: '3 more' }).waitFor(),
  },
  {
    name: 'week',
    open: async (app) => getEventButton(await openView(app, 'Week'), 'Forecast review').waitFor(),
  },
  { name: 'month', open: (app) => openView(app, 'Month') },
  {
    name: 'month-empty',
    account: 'empty',
    open: async (app) => expect((await openView(app, 'Month')).getByText('No events')).toBeVisible(),
  },
  { name: 'detail', open: (app) => openEvent(app, 'Forecast review') },
  { name: 'detail-invitation', open: (app) => openEvent(app, 'Supplier review') },
  {
    name: 'detail-missing',
    open: (app) => openRoute(app, 'EventDetail', 'Event not found', { eventId: 'deleted' }),
  },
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
      await openView(app);
      const source = { kind: 'mail', threadId: 'thread', messageId: 'message' };
      await app.navigate('EventEditor', {
        prefill: { title: 'Launch plan', source },
      });
      await app.page.getByLabel('Invite people').fill('d');
      await expect(app.page.getByRole('button', { name: /Dana Whitfield/ }).last()).toBeVisible();
    },
  },
  {
    name: 'invitations',
    async open(app) {
      const page = await openView(app);
      await page.getByRole('button', { name: /^\d invitations?$/ }).click();
      await expect(page.getByRole('heading', { name: 'Invitations' })).toBeVisible();
    },
  },
  {
    name: 'invitation-card',
    async open(app, { maya }) {
      const { threadId } = await waitForMail(maya, 'Invitation: Contract signing');
      await app.navigate('MailThread', { threadId });
      await expect(app.page.getByRole('button', { name: 'Open in calendar' })).toBeVisible();
    },
  },
  {
    name: 'week-next',
    async open(app) {
      const page = await openView(app, 'Week');
      await swipeLeft(page, page.getByTestId('week-dates'));
      await page.getByRole('button', { name: 'Today', exact: true }).waitFor();
    },
  },
  {
    name: 'go-to-date',
    async open(app) {
      const page = await openView(app);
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
