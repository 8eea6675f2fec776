import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMailMessage } from '@waxwing/dev/testing/mailMessage';
import { pressControl } from '@waxwing/dev/testing/screens/steps';
import { createTestApp } from '@waxwing/dev/testing/screens/testApp';
import { ScrollView } from 'react-native';

describe('Home', () => {
  it('switches tabs', async () => {
    const app = await createTestApp();
    await app.renderScreen('Home');

    await pressControl('tab', 'More');

    expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
  });

  it('scrolls the list to its top when the active tab is pressed', async () => {
    const app = await createTestApp();
    await app.receiveRecords(app.session.mail.messages, [buildMailMessage({ read: true })]);
    await app.renderScreen('Home');
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

    await pressControl('tab', 'Mail');

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
  });

  it('shows the offline bar without a connection', async () => {
    const app = await createTestApp();

    await app.renderScreen('Home');

    expect(screen.getByText('Offline — changes will sync')).toBeOnTheScreen();
  });

  it('opens the tab that a link names', async () => {
    const app = await createTestApp();
    await app.renderScreen('Home');

    await act(async () => app.device.openLink('waxwing://more'));

    expect(app.getCurrentRoute()?.name).toBe('More');
  });
});

describe('More', () => {
  it('offers Workspace admin to an admin', async () => {
    const app = await createTestApp({ role: 'admin' });

    await app.renderScreen('Home', { screen: 'More' });

    expect(screen.getByText('Workspace admin')).toBeOnTheScreen();
  });

  it('hides Workspace admin from a member', async () => {
    const app = await createTestApp({ role: 'member' });

    await app.renderScreen('Home', { screen: 'More' });

    expect(screen.getByText('Settings')).toBeOnTheScreen();
    expect(screen.queryByText('Workspace admin')).not.toBeOnTheScreen();
  });

  it('shows a name that changed on the server', async () => {
    const app = await createTestApp();
    await app.renderScreen('Home', { screen: 'More' });

    await app.receiveRecords(app.session.members, [{ ...app.members.maya, displayName: 'Maya Lind' }]);

    expect(screen.getByText('Maya Lind')).toBeOnTheScreen();
  });
});
