import { AppError } from '@waxwing/core/errors';
import { createTransport } from 'nodemailer';
import { loadDkimKey } from '../domains/mailDomains';
import type { ServerServices } from '../services/serverServices';

export interface MailText {
  subject: string;
  paragraphs: string[];
}

const messageBuilder = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });

/** Sends signed plain text from the service itself. Throws `mail-not-delivered` with a `failure` detail. */
export async function sendSystemMail(
  services: ServerServices,
  to: string,
  { subject, paragraphs }: MailText,
): Promise<void> {
  const { config, mailTransport, logger } = services;
  const from = `no-reply@${config.serviceDomain}`;
  const { signingDomain, selector, privateKey } = await loadDkimKey(services, config.serviceDomain);
  const { message } = await messageBuilder.sendMail({
    from: { name: 'Waxwing', address: from },
    to: { name: '', address: to },
    subject,
    text: `${paragraphs.join('\n\n')}\n`,
    headers: { 'Auto-Submitted': 'auto-generated' },
    dkim: { domainName: signingDomain, keySelector: selector, privateKey },
  });
  const { refused } = await mailTransport
    .sendMessage({ from, to: [to], raw: message as Buffer })
    .catch((error: unknown) => {
      logger.logError('The relay failed on a system mail', error);
      return { refused: [{ isPermanent: false }] };
    });
  if (refused.length === 0) return;
  const failure = refused.some(({ isPermanent }) => isPermanent) ? 'permanent' : 'temporary';
  throw new AppError('mail-not-delivered', `The relay reported a ${failure} failure`, { failure });
}
