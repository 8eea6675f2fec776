import type { Draft } from '@waxwing/client/mail/drafts';
import type { MailMessage } from '@waxwing/core/mail/schema';

import type { OutsideMail } from '../smtp/outsideSender';
import type { TestBackend } from './testBackend';
import type { MemberDevice } from './testDevice';
import { waitUntil } from './waitUntil';

export async function writeDraft({ session }: MemberDevice, fields: Partial<Draft>): Promise<Draft> {
  return { ...(await session.mail.drafts.create()), ...fields };
}

export function waitForMail(device: MemberDevice, subject: string): Promise<MailMessage> {
  return waitUntil(() =>
    device.session.mail.messages.getAll().find((message) => message.subject === subject),
  );
}

export function waitForMailStatus(
  device: MemberDevice,
  messageId: string,
  ...statuses: MailMessage['status'][]
): Promise<MailMessage> {
  return waitUntil(() => {
    const message = device.session.mail.messages.get(messageId);
    return message && statuses.includes(message.status) ? message : undefined;
  });
}

/** Sends without the undo period, and resolves once the message is sent or has failed. */
export async function sendMail(device: MemberDevice, fields: Partial<Draft>): Promise<MailMessage> {
  const draft = await writeDraft(device, fields);
  await device.session.mail.outbox.send(draft, { sendAt: 0 });
  return waitForMailStatus(device, draft.id, 'sent', 'failed');
}

/** Delivers over SMTP, and resolves once the device has the message. The subject must be unique. */
export async function receiveMail(
  backend: Pick<TestBackend, 'deliverMail'>,
  device: MemberDevice,
  mail: Omit<OutsideMail, 'to'> & { subject: string },
): Promise<MailMessage> {
  await backend.deliverMail({ to: device.account.email, text: 'Hello', ...mail });
  return waitForMail(device, mail.subject);
}

export async function loadOutboxEntry(
  backend: Pick<TestBackend, 'firestore'>,
  messageId: string,
): Promise<Record<string, unknown>> {
  const message = await backend.firestore.doc(`mailMessages/${messageId}`).get();
  return (await backend.firestore.doc(`mailOutbox/${String(message.get('outboxId'))}`).get()).data() ?? {};
}

/** Calls `receiveMail` directly, as the MTA does. */
export function postInboundMail(
  { functionsUrl, services }: Pick<TestBackend, 'functionsUrl' | 'services'>,
  envelope: { recipient: string; sender?: string; spamScore?: string },
  gzippedMessage: Uint8Array<ArrayBuffer>,
  secret = services.config.inboundMailSecret,
): Promise<Response> {
  const query = new URLSearchParams({ sender: '', clientIp: '127.0.0.1', helo: 'mx.example', ...envelope });
  return fetch(`${functionsUrl}/receiveMail?${query}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/gzip' },
    body: gzippedMessage,
  });
}
