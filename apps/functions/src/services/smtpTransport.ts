import { createTransport } from 'nodemailer';
import type { MailTransport } from './serverServices';

interface RecipientError {
  recipient?: string;
  responseCode?: number;
}

function toRefusals(errors: RecipientError[] = []): { address: string; isPermanent: boolean }[] {
  return errors.map(({ recipient = '', responseCode = 0 }) => ({
    address: recipient,
    isPermanent: responseCode >= 500,
  }));
}

/** `relayUrl` is nodemailer's connection URL, such as `smtps://user:password@relay.example:465`. */
export function createSmtpTransport(relayUrl: string): MailTransport {
  const transport = createTransport(relayUrl);
  return {
    async sendMessage({ from, to, raw }) {
      try {
        const result = await transport.sendMail({ envelope: { from, to }, raw: Buffer.from(raw) });
        return { accepted: result.accepted.map(String), refused: toRefusals(result.rejectedErrors) };
      } catch (error) {
        // nodemailer rejects when the relay refuses every recipient, which is still an answer for each.
        const { rejectedErrors } = error as { rejectedErrors?: RecipientError[] };
        if (rejectedErrors === undefined) throw error;
        return { accepted: [], refused: toRefusals(rejectedErrors) };
      }
    },
  };
}
