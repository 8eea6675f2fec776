import { MINUTE_MS, SECOND_MS } from '@waxwing/core/limits';
import { createTransport } from 'nodemailer';
import MimeNode from 'nodemailer/lib/mime-node';
import type { MailTransport } from './serverServices';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

type DeliveryResult = Awaited<ReturnType<MailTransport['sendMessage']>>;

interface SmtpError {
  command?: string;
  recipient?: string;
  responseCode?: number;
  rejectedErrors?: SmtpError[];
}

/** 530 asks for a login or TLS (RFC 4954), which the operator can fix. It says nothing about the message. */
const AUTHENTICATION_REQUIRED_CODE = 530;

function isPermanentReply({ responseCode = 0 }: SmtpError): boolean {
  return responseCode >= 500 && responseCode !== AUTHENTICATION_REQUIRED_CODE;
}

/** The form that nodemailer sends and reports: `a..b@x.example` becomes `"a..b"@x.example`. */
function toSmtpAddress(address: string): string | undefined {
  return new MimeNode().setEnvelope({ to: address }).getEnvelope().to[0];
}

/** Names each address as `recipients` does, because a retry looks it up in the message. */
function toRefusals(recipients: string[], errors: SmtpError[] = []): DeliveryResult['refused'] {
  const addressesBySmtpAddress = new Map(recipients.map((address) => [toSmtpAddress(address), address]));
  return errors.map(({ recipient = '', responseCode }) => ({
    address: addressesBySmtpAddress.get(recipient) ?? recipient,
    // Without a reply, nodemailer itself refused the address as invalid.
    isPermanent: responseCode === undefined || isPermanentReply({ responseCode }),
  }));
}

/** Returns null when the failure is not the relay's answer to this message, such as a refused login. */
function getRefusalsOfFailure(error: SmtpError, recipients: string[]): DeliveryResult['refused'] | null {
  if (error.rejectedErrors) return toRefusals(recipients, error.rejectedErrors);
  const isMessageRefused = isPermanentReply(error) && ['MAIL FROM', 'DATA'].includes(error.command ?? '');
  return isMessageRefused ? recipients.map((address) => ({ address, isPermanent: true })) : null;
}

export function isTlsRequired(relayUrl: string): boolean {
  return !LOOPBACK_HOSTS.includes(new URL(relayUrl).hostname);
}

/**
 * `relayUrl` is nodemailer's connection URL, such as `smtps://user:password@relay.example:465`.
 * With `smtp://`, STARTTLS is required unless the URL names a relay on this host.
 */
export function createSmtpTransport(relayUrl: string): MailTransport {
  const transport = createTransport({
    url: relayUrl,
    requireTLS: isTlsRequired(relayUrl),
    connectionTimeout: 15 * SECOND_MS,
    greetingTimeout: 15 * SECOND_MS,
    socketTimeout: 2 * MINUTE_MS,
  });
  return {
    async sendMessage({ from, to, raw }) {
      try {
        const result = await transport.sendMail({ envelope: { from, to }, raw: Buffer.from(raw) });
        return { accepted: result.accepted.map(String), refused: toRefusals(to, result.rejectedErrors) };
      } catch (error) {
        const refused = getRefusalsOfFailure(error as SmtpError, to);
        if (refused === null) throw error;
        return { accepted: [], refused };
      }
    },
  };
}
