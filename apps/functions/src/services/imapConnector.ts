import { AppError } from '@waxwing/core/errors';
import { limits, MB, MINUTE_MS, SECOND_MS } from '@waxwing/core/limits';
import type { ImapAccount } from '@waxwing/core/transfer/schema';
import { ImapFlow, type ListResponse } from 'imapflow';
import { isRefusal, toAppError, type ImapFailure } from './imapErrors';

export interface ImapTarget extends ImapAccount {
  /** The IP address to connect to. `host` is never resolved: it only names the expected certificate. */
  address: string;
  port: number;
}

export interface ImapFolder {
  path: string;
  /** The path's segments, outermost first. */
  names: string[];
  /** As in RFC 6154, such as `\Sent`, or `\Inbox`. */
  specialUse: string | null;
  messageCount: number;
}

export interface ImapMessage {
  /** Truncated one byte past `limits.inboundMessageBytes`. */
  raw: Buffer;
  flags: string[];
  /** Gmail's, such as `\Inbox` or `Clients/Khan`. Empty on another server. */
  labels: string[];
  internalDate: number | null;
}

/** Read-only. A method throws `imap-unreachable` or `imap-throttled` when the connection fails. */
export interface ImapConnection {
  /** True for Gmail, whose folders are views of its messages' labels. */
  hasLabels: boolean;
  listFolders(): Promise<ImapFolder[]>;
  /** `uids` ascend. Null when the server refuses to open the folder. */
  openFolder(path: string): Promise<{ uidValidity: string; uids: number[] } | null>;
  /** From the open folder. Null when the server no longer has the message or cannot produce it. */
  fetchMessage(uid: number): Promise<ImapMessage | null>;
  close(): void;
}

export interface ImapConnector {
  /** Throws `imap-unreachable`, `imap-insecure`, `imap-throttled` or `imap-login-refused`. */
  connect(target: ImapTarget): Promise<ImapConnection>;
}

/** Below the 60 s timeout of the operation that checks the password. */
const SIGN_IN_TIMEOUT_MS = 40 * SECOND_MS;

/** Resolves with null when the server refuses the command. */
async function runCommand<Result>(command: Promise<Result>): Promise<Result | null> {
  try {
    return await command;
  } catch (error) {
    if (isRefusal(error as ImapFailure)) return null;
    throw toAppError(error as ImapFailure);
  }
}

/** imapflow also guesses from a folder's name, which would turn `Clients/Archive` into the archive. */
function getSpecialUse({ parent, specialUse, specialUseSource, flags }: ListResponse): string | null {
  if (flags.has('\\Important')) return '\\Important';
  const isNested = parent.length > 0 && parent.join().toUpperCase() !== 'INBOX';
  return specialUseSource !== 'extension' && isNested ? null : (specialUse ?? null);
}

function toFolder(entry: ListResponse): ImapFolder {
  const { path, parent, name, status } = entry;
  return {
    path,
    names: [...parent, name],
    specialUse: getSpecialUse(entry),
    messageCount: status?.messages ?? 0,
  };
}

function createConnection(client: ImapFlow): ImapConnection {
  // On a closed connection imapflow resolves with nothing, which must not read as an empty result.
  function assertConnected(): void {
    if (!client.usable) throw toAppError({ code: 'NoConnection', reasonCode: client.byeCode });
  }

  return {
    hasLabels: client.capabilities.has('X-GM-EXT-1'),

    async listFolders() {
      const entries = await runCommand(client.list({ statusQuery: { messages: true } }));
      if (!entries) throw new AppError('imap-unreachable', 'The IMAP server refused LIST');
      return entries.filter(({ flags }) => !flags.has('\\Noselect')).map(toFolder);
    },

    async openFolder(path) {
      const mailbox = await runCommand(client.mailboxOpen(path, { readOnly: true }));
      const uids = mailbox && (await runCommand(client.search({ all: true }, { uid: true })));
      assertConnected();
      if (!mailbox || !uids) return null;
      return { uidValidity: String(mailbox.uidValidity), uids: uids.sort((first, second) => first - second) };
    },

    async fetchMessage(uid) {
      const query = {
        flags: true,
        labels: true,
        internalDate: true,
        source: { maxLength: limits.inboundMessageBytes + 1 },
      };
      const message = await runCommand(client.fetchOne(uid, query, { uid: true }));
      assertConnected();
      if (!message || !message.source) return null;
      return {
        raw: message.source,
        flags: [...(message.flags ?? [])],
        labels: [...(message.labels ?? [])],
        internalDate: new Date(message.internalDate ?? 0).getTime() || null,
      };
    },

    close: () => client.close(),
  };
}

/** `certificateAuthority` (PEM) replaces the system's trusted roots. */
export function createImapConnector(certificateAuthority?: string): ImapConnector {
  return {
    async connect({ address, port, host, security, user, password }) {
      const client = new ImapFlow({
        host: address,
        port,
        servername: host,
        ...(security === 'tls' ? { secure: true } : { secure: false, doSTARTTLS: true }),
        tls: { ca: certificateAuthority, minVersion: 'TLSv1.2' },
        auth: { user, pass: password },
        logger: false,
        disableAutoIdle: true,
        // Outside this mode, a server with a message limit (RFC 9738) shows only a folder's newest messages.
        uidOnly: 'auto',
        connectionTimeout: 10 * SECOND_MS,
        greetingTimeout: 10 * SECOND_MS,
        socketTimeout: MINUTE_MS,
        maxLiteralSize: limits.inboundMessageBytes + MB,
      });
      // An `error` event without a listener would end the process. The next command reports the failure.
      client.on('error', () => client.close());
      const timer = setTimeout(() => client.close(), SIGN_IN_TIMEOUT_MS);
      try {
        await client.connect();
      } catch (error) {
        client.close();
        throw toAppError(error as ImapFailure);
      } finally {
        clearTimeout(timer);
      }
      return createConnection(client);
    },
  };
}
