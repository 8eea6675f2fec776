import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDay } from '@waxwing/core/calendar/days';
import type { CalendarEvent } from '@waxwing/core/calendar/schema';
import { getDeviceTimeZone } from '@waxwing/core/calendar/timeZones';
import { DAY_MS } from '@waxwing/core/limits';
import { buildCalendarText, buildEvent, buildSeries, listOccurrences } from '@waxwing/dev/testing/calendar';
import { pressButton, pressControl } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';
import type { ComponentProps } from 'react';
import { InvitationCard } from './InvitationCard';

const NOOR = { email: 'noor@harbor.example', name: 'Noor Haddad' };
const listEvents = (app: TestApp): CalendarEvent[] => app.session.calendar.events.getAll();

async function createAppWithEvents(...events: CalendarEvent[]): Promise<TestApp> {
  const app = await createTestApp();
  await app.receiveRecords(app.session.calendar.events, events);
  return app;
}

describe('Calendar', () => {
  it('opens a task that is due today', async () => {
    const app = await createTestApp();
    const dueAt = getDay(Date.now(), getDeviceTimeZone()) * DAY_MS;
    const taskId = await app.session.tasks.createTask({ title: 'Send the offer', dueAt });
    await app.renderScreen('Home', { screen: 'Calendar' });

    await pressButton(/^Send the offer/);

    expect(app.getCurrentRoute()).toMatchObject({ name: 'TaskEditor', params: { taskId } });
  });

  it('lists an event of today in the week', async () => {
    const startAt = Date.now();
    const app = await createAppWithEvents(buildEvent({ ownerId: 'maya', startAt, endAt: startAt + 1 }));
    await app.renderScreen('Home', { screen: 'Calendar' });

    await pressControl('radio', 'Week');

    expect(await screen.findByRole('button', { name: /^Planning/ })).toBeOnTheScreen();
  });

  it('lists all of six simultaneous events from the overflow of the day', async () => {
    const startAt = Date.now();
    const events = Array.from({ length: 6 }, (_, index) =>
      buildEvent({ id: `event-${index}`, ownerId: 'maya', startAt, endAt: startAt + 1 }),
    );
    const app = await createAppWithEvents(...events);
    await app.renderScreen('Home', { screen: 'Calendar' });

    await pressButton('3 more');

    expect(await screen.findAllByRole('button', { name: /^Planning/ })).toHaveLength(6);
  });

  it('opens a day from its column in the week', async () => {
    const app = await createTestApp();
    await app.renderScreen('Home', { screen: 'Calendar' });
    await pressControl('radio', 'Week');

    await pressButton(/, today$/);

    expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
  });

  it('opens the event of a tapped reminder', async () => {
    const app = await createAppWithEvents(buildEvent({ ownerId: 'maya' }));
    await app.renderScreen('Home');

    await act(async () => app.device.notifications.simulateTap({ eventId: 'event-1' }));

    expect(screen.getByRole('heading', { name: 'Planning' })).toBeOnTheScreen();
  });
});

describe('EventEditor', () => {
  it('saves a prefilled event with its source', async () => {
    const source = { kind: 'chat', conversationId: 'launch', messageId: 'message' } as const;
    const app = await createTestApp();
    await app.renderScreen('EventEditor', { prefill: { title: 'Launch plan', source } });

    await pressButton('Save');

    await screen.findByText('Event saved');
    expect(listEvents(app)).toMatchObject([{ title: 'Launch plan', source }]);
  });

  it('invites an address that is still in the field', async () => {
    const app = await createTestApp();
    await app.renderScreen('EventEditor', { prefill: { title: 'Launch plan' } });
    fireEvent.changeText(screen.getByLabelText('Invite people'), 'Noor@Harbor.example');

    await pressButton('Save');

    await screen.findByText('Event saved');
    expect(listEvents(app)).toMatchObject([{ attendees: [{ email: NOOR.email }] }]);
  });

  it('does not save with an invalid address in the field', async () => {
    const app = await createTestApp();
    await app.renderScreen('EventEditor', { prefill: { title: 'Launch plan' } });
    fireEvent.changeText(screen.getByLabelText('Invite people'), 'noor@');

    await pressButton('Save');

    expect(screen.getByText('Enter a valid email address')).toBeOnTheScreen();
    expect(listEvents(app)).toEqual([]);
  });

  it('saves an event that another device deleted while it was being edited', async () => {
    const app = await createAppWithEvents(buildEvent({ ownerId: 'maya' }));
    await app.renderScreen('EventEditor', { eventId: 'event-1' });
    fireEvent.changeText(screen.getByLabelText('Title'), 'Renamed');
    await act(() => app.session.calendar.events.remove('event-1'));

    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Renamed' });
    expect(listEvents(app)).toMatchObject([{ title: 'Renamed' }]);
  });
});

describe('EventDetail', () => {
  it('deletes one occurrence of a series', async () => {
    const series = buildSeries('FREQ=DAILY', { ownerId: 'maya' });
    const app = await createAppWithEvents(series);
    await app.renderScreen('EventDetail', { eventId: series.id, originalStartAt: series.startAt + DAY_MS });

    await pressButton('Delete event');
    await pressButton('This event');

    await screen.findByText('Event deleted');
    const occurrences = listEvents(app).flatMap((event) =>
      listOccurrences(event, '2030-01-07', '2030-01-09'),
    );
    expect(occurrences.map(({ startAt }) => startAt)).toEqual([series.startAt, series.startAt + 2 * DAY_MS]);
  });

  it('offers an invited member no editing', async () => {
    const invitees = { maya: { email: 'maya@alder.waxwing.test', reminderMin: null } };
    const app = await createAppWithEvents(buildEvent({ ownerId: 'dana', invitees }));

    await app.renderScreen('EventDetail', { eventId: 'event-1' });

    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit event' })).toBeNull();
  });
});

describe('InvitationCard', () => {
  type Mail = ComponentProps<typeof InvitationCard>['message'];

  function renderCard(app: TestApp, mailFields: Partial<Mail> = {}, method = 'REQUEST'): Promise<void> {
    const lines = [
      'UID:signing',
      'SUMMARY:Signing',
      'DTSTART:20300107T093000Z',
      'DURATION:PT1H',
      `ORGANIZER:mailto:${NOOR.email}`,
    ];
    const mail: Mail = {
      fromAddr: NOOR.email,
      authVerdict: 'none',
      phishFlag: false,
      folder: 'inbox',
      ...mailFields,
    };
    return app.renderComponent(() => (
      <InvitationCard message={mail} calendar={{ text: buildCalendarText(method, lines) }} />
    ));
  }

  it('names a conflict', async () => {
    await renderCard(await createAppWithEvents(buildEvent({ ownerId: 'maya' })));

    expect(screen.getByText(/^Conflicts with Planning at/)).toBeOnTheScreen();
  });

  it('adds the event when it is accepted', async () => {
    const app = await createTestApp();
    await renderCard(app);

    await pressButton('Accept');

    await screen.findByRole('button', { name: 'Accepted' });
    expect(listEvents(app)).toMatchObject([
      { title: 'Signing', responses: { [app.members.maya.email]: 'accepted' } },
    ]);
  });

  it('offers no answer for a flagged mail', async () => {
    await renderCard(await createTestApp(), { phishFlag: true });

    expect(screen.getByText(/^This mail is not trusted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it("says that another sender's cancellation was not applied", async () => {
    const app = await createAppWithEvents(buildEvent({ ownerId: 'maya', uid: 'signing', organizer: NOOR }));

    await renderCard(app, { fromAddr: 'other@elsewhere.example' }, 'CANCEL');

    expect(screen.getByText(/^This mail is not from the organizer/)).toBeOnTheScreen();
  });
});
