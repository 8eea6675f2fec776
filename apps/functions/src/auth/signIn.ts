import { randomUUID } from 'node:crypto';
import { createInvitationChoiceError, type OpenInvitation } from '@waxwing/core/auth/invitationChoice';
import type { NewDevice, SignInResult } from '@waxwing/core/auth/operations';
import { AppError } from '@waxwing/core/errors';
import { deviceSchema } from '@waxwing/core/workspace/schema';
import { hashText } from '../hashing';
import type { ServerServices } from '../services/serverServices';
import { loadMember, loadWorkspace } from '../workspace/members';
import { findAccounts, loadAccount, type Account } from './accounts';
import { getDeviceReference, writePendingDevice } from './devices';
import { issueCode, redeemCode, sendCode } from './loginCodes';
import { sendSystemMail } from './systemMail';

/** An unknown address takes the same steps, so neither the errors nor the timing reveal an account. */
export async function requestLoginCode(services: ServerServices, loginEmail: string): Promise<void> {
  const target = { purpose: 'sign-in', loginEmail } as const;
  if ((await findAccounts(services.firestore, loginEmail)).length > 0) return sendCode(services, target);
  await issueCode(services, target);
  await sendSystemMail(services, loginEmail, {
    subject: 'No Waxwing account uses this address',
    paragraphs: [
      'Someone tried to sign in to Waxwing with this address, but no account uses it.',
      'If that was you, try the address where your invitation arrived, ask your admin to invite you, or create a workspace in the app. Otherwise you can ignore this message.',
    ],
  });
}

export async function createSignInResult(
  { firestore, auth }: ServerServices,
  deviceId: string,
): Promise<SignInResult> {
  const reference = getDeviceReference(firestore, deviceId);
  const device = deviceSchema.parse((await reference.get()).data());
  if (device.status !== 'pending') throw new AppError('code-expired', `deviceId ${deviceId} is not pending`);
  const { memberId, workspaceId } = device;
  const signOutToken = randomUUID();
  const [account, workspace, customToken] = await Promise.all([
    loadAccount(firestore, memberId),
    loadWorkspace(firestore, workspaceId),
    auth.createCustomToken(memberId, { deviceId, workspaceId }),
    reference.update({ signOutTokenHash: hashText(signOutToken) }),
  ]);
  const keySalt = account.passphraseLock?.keySalt ?? null;
  return { customToken, signOutToken, memberId, workspaceId, workspaceName: workspace.name, keySalt };
}

async function loadInvitation(
  { firestore }: ServerServices,
  { memberId, workspaceId }: Account,
): Promise<OpenInvitation> {
  const [member, workspace] = await Promise.all([
    loadMember(firestore, workspaceId, memberId),
    loadWorkspace(firestore, workspaceId),
  ]);
  return { memberId, workspaceName: workspace.name, email: member.email };
}

/** Call it only after a code proved the address, because the error lists its invitations. */
async function selectAccount(
  services: ServerServices,
  accounts: Account[],
  memberId: string | undefined,
): Promise<Account> {
  if (accounts.length === 0) throw new AppError('code-incorrect', 'loginEmail has no account');
  const [account, ...others] = accounts.filter(
    (candidate) => memberId === undefined || candidate.memberId === memberId,
  );
  if (account && others.length === 0) return account;
  throw createInvitationChoiceError(
    await Promise.all(accounts.map((candidate) => loadInvitation(services, candidate))),
  );
}

export async function verifyLoginCode(
  services: ServerServices,
  {
    loginEmail,
    code,
    device,
    memberId,
  }: { loginEmail: string; code: string; device: NewDevice; memberId?: string },
): Promise<SignInResult> {
  const accounts = await findAccounts(services.firestore, loginEmail);
  const attempt = { purpose: 'sign-in', loginEmail, code, requestId: device.id } as const;
  await redeemCode(services, attempt, async (transaction) => {
    const account = await selectAccount(services, accounts, memberId);
    await writePendingDevice(services, transaction, account, device);
  });
  return createSignInResult(services, device.id);
}
