import type { InvitationForm } from '@waxwing/core/admin/schema';
import { AppError, hasErrorCode } from '@waxwing/core/errors';
import { DAY_MS } from '@waxwing/core/limits';
import {
  assertLoginAddressNotHosted,
  getLoginAddressReference,
  loadAccount,
  updateAccount,
  writeNewMember,
} from '../auth/accounts';
import { sendSystemMail } from '../auth/systemMail';
import { consumeRateLimit } from '../dispatch/rateLimit';
import { assertAddressesAvailable, getMemberAddresses, writeAddressRoute } from '../domains/addresses';
import type { OperationContext } from '../feature';
import { loadMember, loadWorkspace } from '../workspace/members';
import { writeAuditEntry } from './auditLog';

const INVITATION_LIMIT = { name: 'invitationsPerDay', maxCount: 200, windowMs: DAY_MS };

async function sendInvitation({ services, caller }: OperationContext, memberId: string): Promise<void> {
  const { firestore } = services;
  const [member, workspace, { loginEmail }] = await Promise.all([
    loadMember(firestore, caller.workspaceId, memberId),
    loadWorkspace(firestore, caller.workspaceId),
    loadAccount(firestore, memberId),
  ]);
  // Only the owner of the address learns that it has an account already.
  const isAddressClaimed = (await getLoginAddressReference(firestore, loginEmail).get()).exists;
  const instructions = isAddressClaimed
    ? [`${loginEmail} already signs in to another workspace. Ask for an invitation to a different address.`]
    : [
        `Install Waxwing and sign in with ${loginEmail}, or open this link on your phone:`,
        `waxwing://sign-in?loginEmail=${encodeURIComponent(loginEmail)}`,
      ];
  try {
    await sendSystemMail(services, loginEmail, {
      subject: `Join ${workspace.name} on Waxwing`,
      paragraphs: [
        `${caller.member.displayName} (${caller.member.email}) invited you to ${workspace.name}. Your new address is ${member.email}.`,
        ...instructions,
      ],
    });
  } catch (error) {
    if (!hasErrorCode(error, 'mail-not-delivered')) throw error;
    throw new AppError('invitation-not-delivered', error.message, { memberId });
  }
}

export async function inviteMember(
  context: OperationContext,
  { memberId, localPart, loginEmail, ...profile }: InvitationForm & { memberId: string },
): Promise<void> {
  const { services, caller } = context;
  const { firestore } = services;
  const { workspaceId } = caller;
  const member = { memberId, workspaceId };
  await assertLoginAddressNotHosted(services, loginEmail);
  await consumeRateLimit(services, INVITATION_LIMIT, workspaceId);
  await firestore.runTransaction(async (transaction) => {
    const sameLogin = await transaction.get(
      firestore
        .collection('accounts')
        .where('loginEmail', '==', loginEmail)
        .where('workspaceId', '==', workspaceId),
    );
    if (sameLogin.docs.some(({ id }) => id === memberId)) return;
    if (!sameLogin.empty)
      throw new AppError('already-invited', `loginEmail is in workspaceId ${workspaceId}`);

    if ((await transaction.get(firestore.doc(`members/${memberId}`))).exists) {
      throw new AppError('invalid-input', `memberId ${memberId} belongs to another member`);
    }
    const workspace = await loadWorkspace(firestore, workspaceId, transaction);
    const addresses = getMemberAddresses(workspace, localPart);
    await assertAddressesAvailable(firestore, transaction, addresses);

    const email = `${localPart}@${workspace.mailDomain}`;
    writeNewMember(services, transaction, { ...member, ...profile, loginEmail, email, status: 'invited' });
    for (const address of addresses) writeAddressRoute(firestore, transaction, address, member);
    writeAuditEntry(context, transaction, 'member-invited', memberId);
  });
  await sendInvitation(context, memberId);
}

export async function resendInvitation(context: OperationContext, memberId: string): Promise<void> {
  const { services, caller } = context;
  const { firestore, clock } = services;
  await loadMember(firestore, caller.workspaceId, memberId);
  await consumeRateLimit(services, INVITATION_LIMIT, caller.workspaceId);
  await firestore.runTransaction(async (transaction) => {
    const { invitedAt } = await loadAccount(firestore, memberId, transaction);
    if (invitedAt === null) throw new AppError('invitation-accepted', `memberId ${memberId} has joined`);
    updateAccount(firestore, transaction, memberId, { invitedAt: clock.now() });
    writeAuditEntry(context, transaction, 'invitation-resent', memberId);
  });
  await sendInvitation(context, memberId);
}
