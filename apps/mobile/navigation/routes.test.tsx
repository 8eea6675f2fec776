import { act, screen, userEvent } from '@testing-library/react-native';
import { getDirectConversationId } from '@waxwing/core/chat/conversationId';
import { createLocalFile, pressButton, pressControl } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, renderApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';
import { createTestCredentials } from '@waxwing/dev/testing/screens/testClient';
import { BackHandler } from 'react-native';
import type { RootParamList, RouteName } from './types';

type RouteCase = {
  [Name in RouteName]: {
    name: Name;
    buildParams?: (app: TestApp) => RootParamList[Name] | Promise<RootParamList[Name]>;
    expectedText: string | RegExp;
  };
}[RouteName];

const VCARD = 'BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Ingrid Larsen\r\nEND:VCARD\r\n';
const ICALENDAR =
  'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nBEGIN:VEVENT\r\nUID:1\r\nSUMMARY:Site visit\r\nDTSTART:20300107T090000Z\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n';

/** The routes that no feature's own screen tests open. The app is offline and has no records. */
const ROUTE_CASES: RouteCase[] = [
  { name: 'Members', expectedText: 'Priya Raman' },
  { name: 'MailDomain', buildParams: () => ({ domain: 'alder.waxwing.test' }), expectedText: 'Mail domain' },
  { name: 'WorkspaceStorage', expectedText: 'By member' },
  { name: 'ActivityLog', expectedText: /Waxwing cannot be reached/ },
  { name: 'Invitations', expectedText: 'No invitations' },
  {
    name: 'CalendarImport',
    buildParams: async (app) => ({ file: await createLocalFile(app, 'import.txt', ICALENDAR) }),
    expectedText: 'Site visit',
  },
  {
    name: 'ConversationInfo',
    buildParams: () => ({ conversationId: getDirectConversationId('maya', 'dana') }),
    expectedText: 'dana@alder.waxwing.test',
  },
  { name: 'NewGroup', expectedText: 'Create group' },
  { name: 'SafetyNumber', buildParams: () => ({ memberId: 'dana' }), expectedText: 'You and Dana Whitfield' },
  {
    name: 'ContactImport',
    buildParams: async (app) => ({ file: await createLocalFile(app, 'import.txt', VCARD) }),
    expectedText: '1 contact to import',
  },
  {
    name: 'FileFolder',
    buildParams: async ({ session }) => ({ folderId: await session.files.createFolder('Launch') }),
    expectedText: 'This folder is empty',
  },
  { name: 'FileViewer', buildParams: () => ({ fileId: 'unshared' }), expectedText: 'No access' },
  {
    name: 'FileSharing',
    buildParams: async ({ session }) => ({ fileId: await session.files.createFolder('Launch') }),
    expectedText: 'Maya Okafor (you)',
  },
  { name: 'TextSize', expectedText: 'Preview at 100%' },
  { name: 'Signature', expectedText: 'Save' },
  { name: 'Devices', expectedText: /Waxwing cannot be reached/ },
  { name: 'ResetPassphrase', expectedText: 'Set a new passphrase' },
  { name: 'LoginAddress', expectedText: 'Change sign-in email' },
  { name: 'Privacy', expectedText: 'What is encrypted' },
  { name: 'DeleteAccount', expectedText: 'What is erased' },
  { name: 'Tasks', expectedText: 'New list' },
  { name: 'MailAddresses', expectedText: 'You receive and send at' },
  { name: 'MailAliases', expectedText: 'New alias' },
  { name: 'MailAutoReply', expectedText: 'Save' },
  { name: 'MailBlockedSenders', expectedText: 'Nobody is blocked' },
  { name: 'MailLabels', expectedText: 'No labels' },
  { name: 'MailLabelEditor', buildParams: () => ({}), expectedText: 'New label' },
  { name: 'MailRules', expectedText: 'No rules' },
];

it.each(ROUTE_CASES)('$name shows its content', async ({ name, buildParams, expectedText }) => {
  const app = await createTestApp();

  await app.renderScreen(name, await buildParams?.(app));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('a link or a notification', () => {
  it("closes a screen's sheet", async () => {
    const app = await createTestApp();
    await app.renderScreen('Home', { screen: 'Mail' });
    await pressButton('Inbox, choose folder');

    await act(async () => app.device.notifications.simulateTap({}));

    expect(screen.queryByRole('radio', { name: /^Sent/ })).not.toBeOnTheScreen();
  });

  it('cancels a dialog', async () => {
    const app = await createTestApp();
    await app.renderScreen('Settings');
    await pressButton('Sign out');

    await act(async () => app.device.openLink('waxwing://notes'));

    expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen();
  });

  it('leaves the offer of a recovery code open', async () => {
    const credentials = createTestCredentials();
    credentials.recoveryOffer.setState({ isOpen: true });
    const app = await createTestApp({ client: { credentials } });
    await app.renderScreen('Home');

    await act(async () => app.device.openLink('waxwing://notes'));

    expect(credentials.closeRecoveryOffer).not.toHaveBeenCalled();
  });

  it('opens its screen after a cold start', async () => {
    const app = await createTestApp();
    app.device.notifications.simulateTap({ conversationId: getDirectConversationId('maya', 'dana') });

    await renderApp(app.services, app.client);

    expect(app.getCurrentRoute()?.name).toBe('Conversation');
  });
});

it('cancels a dialog when the device is revoked', async () => {
  const app = await createTestApp();
  await app.renderScreen('Settings');
  await pressButton('Sign out');

  await act(async () =>
    app.client.store.setState({ status: 'signedOut', reason: 'revoked', loginEmail: null }, true),
  );

  expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen();
});

describe("Android's back button", () => {
  let listeners: Parameters<typeof BackHandler.addEventListener>[1][] = [];

  beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners = [listener, ...listeners];
      return { remove: () => void (listeners = listeners.filter((other) => other !== listener)) };
    });
  });

  /** As on Android, the latest listener comes first and can consume the press. */
  async function pressBack(): Promise<void> {
    await act(
      async () => void listeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
    );
  }

  it('ends a selection', async () => {
    const app = await createTestApp();
    await app.session.files.createFolder('Launch');
    await app.renderScreen('Home', { screen: 'Files' });
    await userEvent.longPress(screen.getByText('Launch'));

    await pressBack();

    expect(screen.getByRole('button', { name: 'Add to Files' })).toBeOnTheScreen();
  });

  it('navigates from a mail folder to Inbox', async () => {
    await (await createTestApp()).renderScreen('Home', { screen: 'Mail' });
    await pressButton('Inbox, choose folder');
    await pressControl('radio', /^Sent/);

    await pressBack();

    expect(screen.getByRole('button', { name: 'Inbox, choose folder' })).toBeOnTheScreen();
  });

  it('navigates from Trash to My files', async () => {
    await (await createTestApp()).renderScreen('Home', { screen: 'Files' });
    await pressControl('radio', 'Trash');

    await pressBack();

    expect(screen.getByRole('radio', { name: 'My files' })).toBeChecked();
  });
});
