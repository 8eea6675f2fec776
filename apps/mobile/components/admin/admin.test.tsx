import { screen, userEvent } from '@testing-library/react-native';
import type { CheckedRecord, DomainStatus } from '@waxwing/core/admin/schema';
import { AppError } from '@waxwing/core/errors';
import { pressButton } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';

const MX_RECORD: CheckedRecord = {
  purpose: 'mx',
  type: 'MX',
  hostname: 'alder.example',
  value: '10 mx.waxwing.test',
  status: 'mismatch',
  foundValues: ['10 mx.oldhost.example'],
};

async function renderDomain(fields: Partial<DomainStatus> = {}): Promise<TestApp> {
  const app = await createTestApp();
  jest.spyOn(app.session.admin, 'checkMailDomain').mockResolvedValue({
    domain: 'alder.example',
    state: 'proven',
    records: [MX_RECORD],
    memberIdsWithoutKeys: [],
    memberIdsWithLoginOnDomain: [],
    ...fields,
  });
  await app.renderScreen('WorkspaceAdmin');
  await screen.findByText('Check again');
  return app;
}

describe('Workspace admin', () => {
  it('shows a regular member nothing to manage', async () => {
    const app = await createTestApp({ role: 'member' });

    await app.renderScreen('WorkspaceAdmin');

    expect(screen.getByText('For admins only')).toBeOnTheScreen();
  });

  it('shows the value that was found instead', async () => {
    await renderDomain();

    expect(screen.getByText('10 mx.oldhost.example')).toBeOnTheScreen();
  });

  it('copies the expected value', async () => {
    const app = await renderDomain();

    await pressButton('Copy the MX record');

    expect(app.device.copiedText).toBe('mx.waxwing.test');
  });

  it('names the members whose sign-in email is on the domain', async () => {
    await renderDomain({ memberIdsWithLoginOnDomain: ['dana'] });

    expect(screen.getByText(/change their sign-in email.*Dana Whitfield$/)).toBeOnTheScreen();
  });

  it('names the members who have not joined', async () => {
    await renderDomain({ memberIdsWithoutKeys: ['priya'] });

    expect(screen.getByText(/not joined yet.*Priya Raman$/)).toBeOnTheScreen();
  });

  it('hides the MX record while a member has not joined', async () => {
    await renderDomain({ memberIdsWithoutKeys: ['priya'] });

    expect(screen.queryByText('mx.waxwing.test')).not.toBeOnTheScreen();
  });
});

describe('Member', () => {
  it('does not offer to demote the last admin', async () => {
    const app = await createTestApp();

    await app.renderScreen('MemberAdmin', { memberId: 'maya' });

    expect(screen.getByRole('switch', { name: /Admin/ })).toBeDisabled();
  });

  it('says what becomes unreadable before a removal', async () => {
    const removeMember = jest.fn(async () => ({}));
    const app = await createTestApp({ operations: { removeMember } });
    await app.renderScreen('MemberAdmin', { memberId: 'dana' });

    await pressButton('Remove from workspace');

    expect(screen.getByText(/mail, notes and unshared files become unreadable/)).toBeOnTheScreen();
    expect(removeMember).not.toHaveBeenCalled();
  });
});

describe('Invite by email', () => {
  async function submitTakenAddress(): Promise<void> {
    const inviteMember = (): Promise<never> => Promise.reject(new AppError('address-taken', 'Refused'));
    const app = await createTestApp({ operations: { inviteMember } });
    await app.renderScreen('InviteMember');
    await userEvent.paste(screen.getByLabelText('Name'), 'Dana Lind');
    await userEvent.paste(screen.getByLabelText('Their current email'), 'dana@lind.example');

    await pressButton('Send invitation');
  }

  it('reports an address that is taken', async () => {
    await submitTakenAddress();

    expect(await screen.findByText('That address is taken. Choose another.')).toBeOnTheScreen();
  });

  it('keeps the suggested address after a failure', async () => {
    await submitTakenAddress();
    await screen.findByText(/^That address is taken/);

    expect(screen.getByLabelText('Their new address')).toHaveDisplayValue('dana');
  });
});
