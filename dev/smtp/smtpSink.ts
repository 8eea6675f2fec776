import PostalMime, { type Email } from 'postal-mime';

import { SmtpReplyError, startSmtpServer, type RunningSmtpServer, type SmtpTransaction } from './smtpServer';

export interface CapturedMail extends SmtpTransaction {
  parsed: Email;
  receivedAt: number;
}

/** Replaces the operator's relay, and records each message that it accepts. */
export interface SmtpSink extends RunningSmtpServer {
  /** Oldest first. */
  messages: CapturedMail[];
  getMessagesTo(address: string): CapturedMail[];
  /** Addresses answered with 550 at RCPT. */
  refusedRecipients: Set<string>;
  /** Answers the next `messageCount` messages with 451. Pass 0 to recover. */
  failTemporarily(messageCount?: number): void;
}

export function findLoginCode({ parsed }: CapturedMail): string | undefined {
  const content = `${parsed.subject}\n${parsed.text}`;
  return /\bcode\b/i.test(content) ? /\b\d{6}\b/.exec(content)?.[0] : undefined;
}

/** Oldest first. */
export function findLoginCodes(sink: SmtpSink, address: string): string[] {
  return sink.getMessagesTo(address).flatMap((mail) => findLoginCode(mail) ?? []);
}

export async function startSmtpSink({
  port,
  onMessage,
}: { port?: number; onMessage?: (mail: CapturedMail) => void } = {}): Promise<SmtpSink> {
  const messages: CapturedMail[] = [];
  const refusedRecipients = new Set<string>();
  let remainingFailureCount = 0;

  const server = await startSmtpServer({
    port,
    checkRecipient(address) {
      if (refusedRecipients.has(address)) {
        throw new SmtpReplyError(550, `5.1.1 Recipient ${address} is unknown`);
      }
    },
    async handleMessage(transaction) {
      if (remainingFailureCount > 0) {
        remainingFailureCount--;
        throw new SmtpReplyError(451, '4.3.0 Temporary failure');
      }
      const parsed = await PostalMime.parse(transaction.raw);
      const mail = { ...transaction, parsed, receivedAt: Date.now() };
      messages.push(mail);
      onMessage?.(mail);
    },
  });

  return {
    ...server,
    messages,
    refusedRecipients,
    getMessagesTo: (address) => messages.filter(({ recipients }) => recipients.includes(address)),
    failTemporarily(messageCount = Infinity) {
      remainingFailureCount = messageCount;
    },
  };
}
