import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppError } from '@waxwing/core/errors';
import { buildMailMessage } from '@waxwing/dev/testing/mailMessage';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';

const SERVER_ROW = /^Search mail on the server/;

async function openSearch(options?: Parameters<typeof createTestApp>[0]): Promise<TestApp> {
  const app = await createTestApp(options);
  const messages = [1, 2, 3, 4].map((number) =>
    buildMailMessage({ id: `mail-${number}`, subject: `Venue offer ${number}`, receivedAt: number * 1000 }),
  );
  await app.receiveRecords(app.session.mail.messages, messages);
  await app.session.tasks.createTask({ title: 'Pay the venue deposit' });
  await app.session.search.waitUntilCurrent();
  await app.renderScreen('Search');
  return app;
}

function typeQuery(text: string): void {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

/** The test app has no Firestore, so the device is online without its mail being current. */
function reportOnline({ session }: TestApp): void {
  jest.spyOn(session.connection, 'isOnline').mockReturnValue(false);
  act(() => session.connection.store.setState({ status: 'online' }));
}

describe('Search', () => {
  it('shows the address by which a mail was found', async () => {
    const app = await openSearch();
    const message = buildMailMessage({ id: 'mail-5', subject: 'Contract', cc: ['noor@harbor.example'] });
    await app.receiveRecords(app.session.mail.messages, [message]);
    await act(() => app.session.search.waitUntilCurrent());

    typeQuery('harbor');

    expect(await screen.findAllByText('noor@harbor.example')).not.toHaveLength(0);
  });

  it('counts the matches of each kind', async () => {
    await openSearch();

    typeQuery('ven');

    expect(await screen.findByRole('radio', { name: 'Mail 4' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Tasks 1' })).toBeOnTheScreen();
  });

  it('lists the older matches after Show all', async () => {
    await openSearch();
    typeQuery('venue');

    await userEvent.press(await screen.findByText('Show all 4'));

    expect(await screen.findByText('Venue offer 1')).toBeOnTheScreen();
  });

  it('opens a mail at the matching message', async () => {
    const app = await openSearch();
    typeQuery('offer 2');

    await userEvent.press(await screen.findByText('Venue offer 2'));

    expect(app.getCurrentRoute()).toMatchObject({ name: 'MailThread', params: { messageId: 'mail-2' } });
  });

  it('shows the labels of a mail', async () => {
    const { mail } = (await openSearch()).session;
    const labelId = await act(() => mail.labels.save({ name: 'Events', color: 'teal' }));
    await act(() => mail.messages.update('mail-2', { labelIds: [labelId] }));

    typeQuery('offer 2');

    expect(await screen.findByText('Events')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openSearch();

    typeQuery('zebra');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  it('explains a date that it cannot read', async () => {
    await openSearch();

    typeQuery('before:friday');

    expect(await screen.findByText(/^Type the year, month and day/)).toBeOnTheScreen();
  });

  it('says that results may be missing while the records load', async () => {
    const app = await openSearch();

    act(() => app.session.search.status.setState({ isLoading: true }));

    expect(await screen.findByText(/^Loading older items/)).toBeOnTheScreen();
  });

  it('says that results may be missing during the first sync', async () => {
    const app = await openSearch();
    reportOnline(app);

    act(() => app.session.mail.messages.status.setState({ isComplete: false }));

    expect(await screen.findByText(/^Loading older items/)).toBeOnTheScreen();
  });

  it('shows the progress of a large backlog', async () => {
    const app = await openSearch();

    act(() => app.session.search.status.setState({ indexedCount: 1000, pendingCount: 3000 }));

    expect(await screen.findByText('Preparing search: 1,000 of 4,000 items')).toBeOnTheScreen();
  });
});

describe('server search', () => {
  it('is not offered offline', async () => {
    await openSearch();

    typeQuery('venue');

    await screen.findByText('Venue offer 4');
    expect(screen.queryByText(SERVER_ROW)).toBeNull();
  });

  it('sends no query before a tap', async () => {
    const searchMail = jest.fn(async () => ({ messageIds: [], nextCursor: null }));
    reportOnline(await openSearch({ operations: { searchMail } }));

    typeQuery('venue');
    await screen.findByText(SERVER_ROW);

    expect(searchMail).not.toHaveBeenCalled();
  });

  it('searches after a tap', async () => {
    const searchMail = jest.fn(async () => ({ messageIds: [], nextCursor: null }));
    reportOnline(await openSearch({ operations: { searchMail } }));

    typeQuery('venue');
    await userEvent.press(await screen.findByText(SERVER_ROW));

    expect(await screen.findByText('Searched the server')).toBeOnTheScreen();
  });

  it('offers to try again after a refusal', async () => {
    const searchMail = () => Promise.reject(new AppError('rate-limited', 'Refused by the test'));
    reportOnline(await openSearch({ operations: { searchMail } }));
    typeQuery('venue');

    await userEvent.press(await screen.findByText(SERVER_ROW));

    expect(await screen.findByText('Try the server again')).toBeOnTheScreen();
  });
});
