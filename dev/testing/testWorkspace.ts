import { randomUUID } from 'node:crypto';

import type { Backend } from './backend';
import { startTestDevice, type MemberDevice, type TestDevice } from './testDevice';
import { waitUntil } from './waitUntil';

export const TEST_PASSPHRASE = 'correct horse battery';

export interface TestWorkspace<Members extends readonly string[]> {
  workspaceId: string;
  mailDomain: string;
  /** One for each member, in order. */
  devices: { -readonly [Index in keyof Members]: MemberDevice };
}

interface TestWorkspaceOptions<Members> {
  /** Display names. The first is the admin, and each address is the lower-case first name. */
  members?: Members;
  name?: string;
  /** Unique by default, so that workspaces can share a backend. */
  subdomain?: string;
}

interface MemberProfile {
  displayName: string;
  localPart: string;
  loginEmail: string;
}

function buildProfile(displayName: string, subdomain: string): MemberProfile {
  const [firstName = ''] = displayName.split(' ');
  const localPart = firstName
    .normalize('NFD')
    .replace(/[^a-z0-9]/gi, '')
    .toLowerCase();
  return { displayName, localPart, loginEmail: `${localPart}@${subdomain}.example` };
}

/** Runs `requestCode` and resolves to the code that it had mailed to `loginEmail`. */
export async function receiveLoginCode(
  backend: Backend,
  loginEmail: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const previousCodeCount = (await backend.getLoginCodes(loginEmail)).length;
  await requestCode();
  return waitUntil(async () => (await backend.getLoginCodes(loginEmail))[previousCodeCount]);
}

/** Leaves a new device pending: at Key Setup, or asking for the passphrase. */
export async function startPendingDevice(
  backend: Backend,
  loginEmail: string,
  deviceName?: string,
): Promise<TestDevice> {
  const device = await startTestDevice(backend, deviceName);
  const code = await receiveLoginCode(backend, loginEmail, () => device.client.requestLoginCode(loginEmail));
  await device.client.verifyLoginCode(loginEmail, code);
  return device;
}

/** Resolves when `device` can encrypt to each of `members`. */
async function waitUntilMembersKnown({ session }: TestDevice, members: MemberDevice[]): Promise<void> {
  await waitUntil(
    () =>
      session.workspaces.get(session.identity.workspaceId) &&
      members.every(({ account }) =>
        session.publicKeys.get(session.members.get(account.memberId)?.keyId ?? ''),
      ),
  );
}

async function finishKeySetup(
  device: TestDevice,
  { displayName, loginEmail }: MemberProfile,
): Promise<MemberDevice> {
  await device.client.setUpKeys(TEST_PASSPHRASE);
  const { memberId, workspaceId } = device.session.identity;
  const { email } = await waitUntil(() => device.session.members.get(memberId));
  return Object.assign(device, {
    account: { memberId, workspaceId, displayName, email, loginEmail, passphrase: TEST_PASSPHRASE },
  });
}

/** Invites a member and signs them in on their first device. */
export async function addMember(admin: MemberDevice, displayName: string): Promise<MemberDevice> {
  const [subdomain = ''] = admin.account.loginEmail.split(/[@.]/).slice(1);
  const profile = buildProfile(displayName, subdomain);
  await admin.session.admin.inviteMember({ ...profile, role: 'member' });
  const device = await finishKeySetup(await startPendingDevice(admin.backend, profile.loginEmail), profile);
  await Promise.all([admin, device].map((reader) => waitUntilMembersKnown(reader, [admin, device])));
  return device;
}

/** Signs the member in on another device. An address gets five login codes an hour. */
export async function addDevice(member: MemberDevice, deviceName?: string): Promise<MemberDevice> {
  const { backend, account } = member;
  const device = await startPendingDevice(backend, account.loginEmail, deviceName);
  await device.client.restoreKeys(account.passphrase);
  await waitUntilMembersKnown(device, [member]);
  return Object.assign(device, { account });
}

/** Signs a workspace up through the real client, as its members would. */
export async function createTestWorkspace<const Members extends readonly string[] = [string]>(
  backend: Backend,
  options: TestWorkspaceOptions<Members> = {},
): Promise<TestWorkspace<Members>> {
  const { name = 'Alder Works', subdomain = `alder-${randomUUID().slice(0, 6)}` } = options;
  const [adminName = 'Maya Okafor', ...memberNames] = options.members ?? [];
  const profile = buildProfile(adminName, subdomain);
  const form = { name, subdomain, customDomain: '', ...profile };

  const firstDevice = await startTestDevice(backend);
  const code = await receiveLoginCode(backend, form.loginEmail, () =>
    firstDevice.client.requestWorkspaceCode(form),
  );
  await firstDevice.client.createWorkspace(form, code);
  const admin = await finishKeySetup(firstDevice, profile);

  const devices = [
    admin,
    ...(await Promise.all(memberNames.map((memberName) => addMember(admin, memberName)))),
  ];
  await Promise.all(devices.map((device) => waitUntilMembersKnown(device, devices)));
  const { workspaceId, email } = admin.account;
  return {
    workspaceId,
    mailDomain: email.slice(email.indexOf('@') + 1),
    devices: devices as TestWorkspace<Members>['devices'],
  };
}
