import { randomUUID } from 'node:crypto';
import { parseInvitationChoice } from '@waxwing/core/auth/invitationChoice';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { startTestDevice, type TestDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace, receiveLoginCode } from '@waxwing/dev/testing/testWorkspace';
import { afterAll, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
afterAll(() => backend.stop());

const [maya] = (await createTestWorkspace(backend, { members: ['Maya Okafor'] })).devices;
const [otherAdmin] = (await createTestWorkspace(backend, { name: 'Birch Labs', members: ['Omar Haddad'] }))
  .devices;

describe('invitations from two workspaces', () => {
  async function inviteTwice(): Promise<{
    client: TestDevice['client'];
    loginEmail: string;
    code: string;
    firstMemberId: string;
  }> {
    const localPart = `lena-${randomUUID().slice(0, 8)}`;
    const loginEmail = `${localPart}@moreau.example`;
    const invitation = { displayName: 'Lena Moreau', localPart, loginEmail, role: 'member' } as const;
    const firstMemberId = await maya.session.admin.inviteMember(invitation);
    await otherAdmin.session.admin.inviteMember(invitation);
    const { client } = await startTestDevice(backend);
    const code = await receiveLoginCode(backend, loginEmail, () => client.requestLoginCode(loginEmail));
    return { client, loginEmail, code, firstMemberId };
  }

  it('lists both after the code', async () => {
    const { client, loginEmail, code } = await inviteTwice();

    const invitations = await client.verifyLoginCode(loginEmail, code).catch(parseInvitationChoice);

    expect(invitations).toMatchObject([{ workspaceName: 'Alder Works' }, { workspaceName: 'Birch Labs' }]);
  });

  it('leads to the chosen one with the same code', async () => {
    const { client, loginEmail, code, firstMemberId } = await inviteTwice();
    await client.verifyLoginCode(loginEmail, code).catch(parseInvitationChoice);

    await client.verifyLoginCode(loginEmail, code, firstMemberId);

    expect(client.store.getState()).toMatchObject({ status: 'needsKeySetup', workspaceName: 'Alder Works' });
  });

  it('refuses the memberId of another login address', async () => {
    const { client, loginEmail, code } = await inviteTwice();

    await expect(client.verifyLoginCode(loginEmail, code, otherAdmin.account.memberId)).rejects.toMatchObject(
      {
        code: 'invitation-choice-required',
      },
    );
  });
});
