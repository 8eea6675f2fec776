import { screen, userEvent } from '@testing-library/react-native';
import type { CheckedRecord, DomainStatus } from '@waxwing/core/admin/schema';
import { AppError } from '@waxwing/core/errors';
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

  it('shows what was found instead, and copies the expected value', async () => {
    const app = await renderDomain();

    await userEvent.press(screen.getByRole('button', { name: 'Copy the MX record' }));

    expect(screen.getByText('10 mx.oldhost.example')).toBeOnTheScreen();
    expect(app.device.copiedText).toBe('mx.waxwing.test');
  });

  it('names who is not ready before it shows the MX record', async () => {
    await renderDomain({ memberIdsWithoutKeys: ['priya'], memberIdsWithLoginOnDomain: ['dana'] });

    expect(screen.getByText(/change their sign-in email.*Dana Whitfield$/)).toBeOnTheScreen();
    expect(screen.getByText(/not joined yet.*Priya Raman$/)).toBeOnTheScreen();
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

    await userEvent.press(screen.getByRole('button', { name: 'Remove from workspace' }));

    expect(screen.getByText(/mail, notes and unshared files become unreadable/)).toBeOnTheScreen();
    expect(removeMember).not.toHaveBeenCalled();
  });
});

describe('Invite by email', () => {
  it('keeps the form when the suggested address is taken', async () => {
    const inviteMember = (): Promise<never> => Promise.reject(new AppError('address-taken', 'Refused'));
    const app = await createTestApp({ operations: { inviteMember } });
    await app.renderScreen('InviteMember');
    await userEvent.paste(screen.getByLabelText('Name'), 'Dana Lind');
    await userEvent.paste(screen.getByLabelText('Their current email'), 'dana@lind.example');

    await userEvent.press(screen.getByRole('button', { name: 'Send invitation' }));

    expect(await screen.findByText('That address is taken. Choose another.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Their new address')).toHaveDisplayValue('dana');
  });
});
