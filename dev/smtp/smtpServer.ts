import { buffer } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerSession } from 'smtp-server';

import { listenOnPort } from '../support/ports';

export interface SmtpTransaction {
  /** Empty for a bounce. */
  sender: string;
  recipients: string[];
  clientIp: string;
  heloName: string;
  raw: Buffer;
}

export interface RunningSmtpServer {
  port: number;
  stop(): Promise<void>;
}

/** Thrown by a handler to answer with `responseCode`. */
export class SmtpReplyError extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}

interface SmtpServerOptions {
  port?: number;
  checkRecipient(address: string): void | Promise<void>;
  handleMessage(transaction: SmtpTransaction): Promise<void>;
}

function toTransaction(session: SMTPServerSession, raw: Buffer): SmtpTransaction {
  const { mailFrom, rcptTo } = session.envelope;
  return {
    sender: mailFrom ? mailFrom.address : '',
    recipients: rcptTo.map(({ address }) => address),
    clientIp: session.remoteAddress,
    heloName: session.hostNameAppearsAs,
    raw,
  };
}

/** A plain-text SMTP server on loopback, without authentication. */
export async function startSmtpServer(options: SmtpServerOptions): Promise<RunningSmtpServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, reply) {
      Promise.resolve()
        .then(() => options.checkRecipient(address))
        .then(() => reply(), reply);
    },
    onData(stream, session, reply) {
      buffer(stream)
        .then((raw) => options.handleMessage(toTransaction(session, raw)))
        .then(() => reply(), reply);
    },
  });
  server.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  return {
    port: await listenOnPort(server.server, options.port),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
