import { randomUUID } from 'node:crypto';
import type { Identity } from '@waxwing/client/sync/syncContext';
import { operations } from '@waxwing/core/operations';
import type { Device } from '@waxwing/core/workspace/schema';
import { resetBackend } from '@waxwing/dev/testing/accountSteps';
import { startDirectCaller, type DirectCaller } from '@waxwing/dev/testing/directCaller';
import { findDocumentsMentioning } from '@waxwing/dev/testing/firestoreDump';
import { receiveMail } from '@waxwing/dev/testing/mail';
import { createSharedContent } from '@waxwing/dev/testing/sharedContent';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { createTestWorkspace, startPendingDevice } from '@waxwing/dev/testing/testWorkspace';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { authorizationTable, type Target } from './authorizationTable';

const backend = await startTestBackend();
afterAll(() => backend.stop());

let target: Target;
let targetWorkspaceId: string;
let outsiderIdentity: Identity;
let callers: Record<'signedOut' | 'pendingDevice' | 'revokedDevice' | 'nonAdmin' | 'outsider', DirectCaller>;

async function writeDevice({ deviceId, ...member }: Identity, status: Device['status']): Promise<void> {
  const device: Device = {
    ...member,
    status,
    name: '',
    platform: 'ios',
    pushToken: null,
    createdAt: backend.clock.now(),
    lastSeenAt: 0,
  };
  await backend.firestore.doc(`devices/${deviceId}`).set(device);
}

async function startCallerOnNewDevice(member: Identity, status: Device['status']): Promise<DirectCaller> {
  const identity = { ...member, deviceId: randomUUID() };
  await writeDevice(identity, status);
  return startDirectCaller(backend, identity);
}

beforeAll(async () => {
  const [
    {
      devices: [maya, dana],
      workspaceId,
    },
    {
      devices: [outsider],
    },
  ] = await Promise.all([
    createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] }),
    createTestWorkspace(backend),
  ]);
  const invitation = {
    displayName: 'Ines',
    localPart: 'ines',
    loginEmail: 'ines@outside.example',
    role: 'member',
  } as const;
  const resetClient = (await startPendingDevice(backend, dana.account.loginEmail)).client;
  await resetClient.requestKeyReset();
  const [admin, member] = [maya.session.identity, dana.session.identity];
  targetWorkspaceId = workspaceId;
  outsiderIdentity = outsider.session.identity;
  const aliasId = randomUUID();
  await maya.session.mail.aliases.save(aliasId, {
    kind: 'alias',
    localPart: 'info',
    groupName: '',
    memberIds: [member.memberId],
  });
  target = {
    aliasId,
    ...(await createSharedContent(maya, dana)),
    memberId: member.memberId,
    deviceId: member.deviceId,
    email: dana.account.email,
    invitedMemberId: await maya.session.admin.inviteMember(invitation),
    resetDeviceId: (await resetClient.getKeyReset())?.deviceId ?? '',
    mailId: (await receiveMail(backend, dana, { from: 'amir@outside.example', subject: 'Offer' })).id,
  };

  // No client runs during the tests, so every write is the work of the operation under test.
  await Promise.all([maya.waitUntilReplayed(), dana.waitUntilReplayed()]);
  await resetBackend(backend);
  await backend.jobs.runDueJobs();
  callers = {
    signedOut: await startDirectCaller(backend),
    // The admin's, so that only the device's status can explain a refusal.
    pendingDevice: await startCallerOnNewDevice(admin, 'pending'),
    revokedDevice: await startCallerOnNewDevice(admin, 'revoked'),
    nonAdmin: await startDirectCaller(backend, member),
    outsider: await startDirectCaller(backend, outsiderIdentity),
  };
});

it('has a row with the declared access for every operation', () => {
  const declaredAccess = Object.entries(operations).map(([name, { access }]) => [name, access]);

  expect(Object.fromEntries(authorizationTable.map(({ name, access }) => [name, access]))).toEqual(
    Object.fromEntries(declaredAccess),
  );
});

const restrictedOperations = authorizationTable.filter(({ access }) => access !== 'public');

describe.each(restrictedOperations)('$name', ({ name, access, buildInput }) => {
  const refusals = [
    { caller: 'signedOut', outcome: 'unauthenticated', isExpected: true },
    { caller: 'revokedDevice', outcome: 'no-access', isExpected: true },
    { caller: 'pendingDevice', outcome: 'no-access', isExpected: access === 'member' || access === 'admin' },
    { caller: 'nonAdmin', outcome: 'no-access', isExpected: access === 'admin' },
  ] as const;

  it.each(refusals.filter(({ isExpected }) => isExpected))('refuses $caller', async ({ caller, outcome }) => {
    expect(await callers[caller].callOperation(name, buildInput(target))).toEqual({
      outcome,
      result: undefined,
    });
  });
});

describe('a member of another workspace', () => {
  let targetDocuments: object;

  beforeAll(async () => {
    targetDocuments = await findDocumentsMentioning(backend.firestore, targetWorkspaceId);
  });

  it.each(authorizationTable)(
    'neither changes nor learns anything with $name',
    async ({ name, buildInput, outsiderOutcome }) => {
      await writeDevice(outsiderIdentity, 'verified');

      const { outcome, result = {} } = await callers.outsider.callOperation(name, buildInput(target));
      await backend.jobs.runDueJobs();

      expect(await findDocumentsMentioning(backend.firestore, targetWorkspaceId)).toEqual(targetDocuments);
      expect(Object.values(target).filter((value: string) => JSON.stringify(result).includes(value))).toEqual(
        [],
      );
      expect(outcome).toBe(outsiderOutcome);
    },
  );
});

describe('what an admin learns of a member', () => {
  it('holds no key material', async () => {
    const { result } = await callers.outsider.callOperation('listMemberAccounts', {});

    expect(result).toEqual({
      accounts: [{ memberId: outsiderIdentity.memberId, loginEmail: expect.any(String), keyReset: null }],
    });
  });
});
