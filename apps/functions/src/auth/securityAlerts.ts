import { hasErrorCode } from '@waxwing/core/errors';
import { securityEventSchema, type SecurityEvent } from '@waxwing/core/settings/schema';
import { z } from 'zod';
import type { MemberReference, OperationContext } from '../feature';
import { defineJob } from '../jobs/job';
import type { ServerServices } from '../services/serverServices';
import { buildDocument } from '../sync/documents';
import { getDeviceReference, loadVerifiedDevices } from './devices';
import { sendSystemMail, type MailText } from './systemMail';

type AlertRecipient = MemberReference & { loginEmail: string };

const REVOKE_ADVICE =
  'If this was not you, open Settings > Devices in Waxwing, revoke that device, change your passphrase and replace your recovery code.';
const CANCEL_ADVICE =
  'If this was not you, open Settings in Waxwing on a signed-in device and cancel the reset.';

const textsByKind: Record<SecurityEvent['kind'], { subject: string; advice: string }> = {
  'device-verified': { subject: 'A new device signed in to your Waxwing account', advice: REVOKE_ADVICE },
  'passphrase-changed': { subject: 'Your Waxwing passphrase was changed', advice: REVOKE_ADVICE },
  'recovery-code-created': { subject: 'Your Waxwing account has a new recovery code', advice: REVOKE_ADVICE },
  'recovery-code-used': { subject: 'Your Waxwing recovery code was used', advice: REVOKE_ADVICE },
  'login-address-changed': { subject: 'Your Waxwing sign-in email was changed', advice: REVOKE_ADVICE },
  'key-reset-requested': { subject: 'Someone asked to reset your Waxwing keys', advice: CANCEL_ADVICE },
  'key-reset-approved': { subject: 'Your Waxwing keys can be reset in 24 hours', advice: CANCEL_ADVICE },
  'keys-reset': {
    subject: 'Your Waxwing keys were reset',
    advice: 'If this was not you, tell your admin now.',
  },
};

const adminMailText: MailText = {
  subject: 'A member of your Waxwing workspace asked to reset their keys',
  paragraphs: [
    'Open Workspace admin in Waxwing to approve or decline the reset.',
    'Before you approve, confirm in person or by phone that the request is theirs.',
  ],
};

function buildMailText({ kind, deviceName }: SecurityEvent): MailText {
  const { subject, advice } = textsByKind[kind];
  return { subject, paragraphs: [`${subject}.`, `Device: ${deviceName}`, advice] };
}

export const securityMailJob = defineJob(
  'sendSecurityMail',
  z.object({ loginEmail: z.string(), recipientId: z.string(), event: securityEventSchema }),
  async (services, { loginEmail, recipientId, event }) => {
    const text = recipientId === event.memberId ? buildMailText(event) : adminMailText;
    try {
      await sendSystemMail(services, loginEmail, text);
    } catch (error) {
      if (!hasErrorCode(error, 'mail-not-delivered') || error.details.failure !== 'permanent') throw error;
      services.logger.logError(`The login address of memberId ${recipientId} refuses mail`, error);
    }
  },
);

/** Tells the recipient's other devices and their login address. */
export async function notifyOfSecurityEvent(
  services: ServerServices,
  { memberId, workspaceId, loginEmail }: AlertRecipient,
  event: SecurityEvent,
): Promise<void> {
  const { firestore, clock } = services;
  const audienceDeviceIds = (await loadVerifiedDevices(firestore, memberId))
    .filter(({ id }) => id !== event.deviceId)
    .map(({ id }) => id);
  const ownership = { workspaceId, ownerId: memberId, readerIds: [memberId] };
  const alert = { ...event, audienceDeviceIds, createdAt: clock.now() };
  await firestore.collection('securityAlerts').add(buildDocument(ownership, alert, alert.createdAt));
  await securityMailJob.schedule(services, { loginEmail, recipientId: memberId, event });
}

/** Announces what the calling device did to its own account. */
export async function notifyOfCallerAction(
  { services, caller }: OperationContext,
  recipient: AlertRecipient,
  kind: SecurityEvent['kind'],
): Promise<void> {
  const { memberId, deviceId } = caller;
  const deviceName = (await getDeviceReference(services.firestore, deviceId).get()).get('name') as string;
  await notifyOfSecurityEvent(services, recipient, { kind, memberId, deviceId, deviceName });
}
