import { getDay } from '@waxwing/core/calendar/days';
import { toTimestamp } from '@waxwing/core/calendar/timeZones';
import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import { buildCalendarText, buildEventForm, formatLocalTime } from '@waxwing/dev/testing/calendar';
import { receiveMail } from '@waxwing/dev/testing/mail';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { getEventButton, openCalendar, pickTime } from './support/calendarSteps';
import { swipeLeft } from './support/commonSteps';
import { expect, test } from './support/fixtures';

const timezoneId = 'Pacific/Auckland';
const getToday = (): number => getDay(Date.now(), timezoneId);
const getNoon = (day: number): number => toTimestamp(day * DAY_MS + 12 * HOUR_MS, timezoneId);

test('a tapped slot becomes an event that an invited member accepts', async ({ backend, openApp }) => {
  const [maya, dana] = (await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] }))
    .devices;
  const { page } = await openApp(maya, { timezoneId });
  await openCalendar(page);
  // An invitation to an event that is over is not listed, so the event is a week ahead.
  await swipeLeft(page, page.getByTestId('week-dates'));
  const day = getToday() + 7;
  // The grid is 1.5 points per minute.
  await page.getByTestId(`free-slots-${day}`).click({ position: { x: 100, y: 12 * 90 + 10 } });
  await page.getByLabel('Title').fill('Planning');
  await page.getByLabel('Invite people').fill('dan');
  await page.getByRole('button', { name: /Dana Whitfield/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => dana.session.calendar.events.getAll()).toMatchObject([{ startAt: getNoon(day) }]);

  const { page: danaPage } = await openApp(dana, { timezoneId });
  await openCalendar(danaPage);
  await danaPage.getByRole('button', { name: '1 invitation' }).click();
  await danaPage.getByRole('button', { name: 'Accept' }).click();

  await getEventButton(page, 'Planning').click();
  await expect(page.getByText('Accepted')).toBeVisible();
});

test('swiping pages to the next week, and Today returns', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  await maya.session.calendar.createEvent(
    buildEventForm({ title: 'Next week', startAt: getNoon(getToday() + 7) }),
  );
  const { page } = await openApp(maya, { timezoneId });
  await openCalendar(page, 'Week');

  await swipeLeft(page, page.getByTestId('week-dates'));
  await expect(getEventButton(page, 'Next week')).toBeVisible();

  await page.getByRole('button', { name: 'Today', exact: true }).click();
  await expect(getEventButton(page, 'Next week')).toBeHidden();
});

test('moving this and following events offline splits the series', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const { calendar } = maya.session;
  const today = getToday();
  await calendar.createEvent(
    buildEventForm({ title: 'Lunch', startAt: getNoon(today - 1), timeZone: timezoneId, repeat: 'daily' }),
  );
  const app = await openApp(maya, { timezoneId });
  const { page } = app;
  await openCalendar(page, 'Month');
  await getEventButton(page, 'Lunch').click();

  await app.goOffline();
  await page.getByRole('button', { name: 'Edit event' }).click();
  await pickTime(page, 'Start', '13:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'This and following events' }).click();
  await expect(page.getByText(/^1:00\sPM to 2:00\sPM$/)).toBeVisible();
  await app.goOnline();

  const listStartTimes = (): string[] =>
    calendar.index
      .getOccurrences({ firstDay: today - 1, lastDay: today + 1 }, timezoneId)
      .map(({ startAt }) => formatLocalTime(startAt, timezoneId).slice(-5));
  await expect.poll(listStartTimes).toEqual(['12:00', '13:00', '13:00']);
});

test('accepting the card of a mailed invitation replies to its organizer', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const organizer = 'noor@harbor.example';
  const content = buildCalendarText('REQUEST', [
    'UID:signing',
    'SUMMARY:Signing',
    'DTSTART:20300107T090000Z',
    `ORGANIZER:mailto:${organizer}`,
  ]);
  const { threadId } = await receiveMail(backend, maya, {
    from: organizer,
    subject: 'Invitation',
    icalEvent: { method: 'REQUEST', content },
  });
  const app = await openApp(maya);
  await app.navigate('MailThread', { threadId });

  await app.page.getByRole('button', { name: 'Accept', exact: true }).click();

  await expect
    .poll(() => backend.smtpSink.getMessagesTo(organizer).map(({ parsed }) => parsed.subject))
    .toEqual(['Accepted: Signing']);
});
