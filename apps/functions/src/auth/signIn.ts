import type { NewDevice, SignInResult } from '@waxwing/core/auth/operations';
import { AppError } from '@waxwing/core/errors';
import { deviceSchema } from '@waxwing/core/workspace/schema';
import type { ServerServices } from '../services/serverServices';
import { loadWorkspace } from '../workspace/members';
import { findAccount, loadAccount } from './accounts';
import { getDeviceReference, writePendingDevice } from './devices';
import { issueCode, redeemCode, sendCode } from './loginCodes';
import { sendSystemMail } from './systemMail';

/** An unknown address takes the same steps, so neither the errors nor the timing reveal an account. */
export async function requestLoginCode(services: ServerServices, loginEmail: string): Promise<void> {
  const target = { purpose: 'sign-in', loginEmail } as const;
  if (await findAccount(services.firestore, loginEmail)) return sendCode(services, target);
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
  const device = deviceSchema.parse((await getDeviceReference(firestore, deviceId).get()).data());
  if (device.status !== 'pending') throw new AppError('code-expired', `deviceId ${deviceId} is not pending`);
  const { memberId, workspaceId } = device;
  const [account, workspace, customToken] = await Promise.all([
    loadAccount(firestore, memberId),
    loadWorkspace(firestore, workspaceId),
    auth.createCustomToken(memberId, { deviceId, workspaceId }),
  ]);
  const keySalt = account.passphraseLock?.keySalt ?? null;
  return { customToken, memberId, workspaceId, workspaceName: workspace.name, keySalt };
}

export async function verifyLoginCode(
  services: ServerServices,
  { loginEmail, code, device }: { loginEmail: string; code: string; device: NewDevice },
): Promise<SignInResult> {
  const account = await findAccount(services.firestore, loginEmail);
  const attempt = { purpose: 'sign-in', loginEmail, code, requestId: device.id } as const;
  await redeemCode(services, attempt, async (transaction) => {
    if (account === null) throw new AppError('code-incorrect', 'loginEmail has no account');
    await writePendingDevice(services, transaction, account, device);
  });
  return createSignInResult(services, device.id);
}
