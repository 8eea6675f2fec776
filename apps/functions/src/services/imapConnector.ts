import { AppError, type ErrorCode } from '@waxwing/core/errors';
import { limits, MB, MINUTE_MS, SECOND_MS } from '@waxwing/core/limits';
import type { ImapAccount } from '@waxwing/core/transfer/schema';
import { ImapFlow, type ListResponse } from 'imapflow';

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
  internalDate: number | null;
}

/** Read-only. A method throws `imap-unreachable` when the connection fails. */
export interface ImapConnection {
  listFolders(): Promise<ImapFolder[]>;
  /** `uids` ascend. Null when the server refuses to open the folder. */
  openFolder(path: string): Promise<{ uidValidity: string; uids: number[] } | null>;
  /** From the open folder. Null when the server no longer has the message or cannot produce it. */
  fetchMessage(uid: number): Promise<ImapMessage | null>;
  close(): void;
}

export interface ImapConnector {
  /** Throws `imap-unreachable`, `imap-insecure` or `imap-login-refused`. */
  connect(target: ImapTarget): Promise<ImapConnection>;
}

interface ImapFailure {
  code?: string;
  responseStatus?: string;
  serverResponseCode?: string;
  authenticationFailed?: boolean;
  tlsFailed?: boolean;
}

const TLS_ERROR_CODE = /CERT|TLS|SSL|SIGNATURE/;
/** RFC 5530 codes of a refusal that a later attempt may not meet. */
const TEMPORARY_RESPONSE_CODES = ['UNAVAILABLE', 'INUSE', 'LIMIT'];

function isRefusal({ responseStatus, serverResponseCode = '' }: ImapFailure): boolean {
  return responseStatus === 'NO' && !TEMPORARY_RESPONSE_CODES.includes(serverResponseCode);
}

function getFailureCode(failure: ImapFailure): ErrorCode {
  if (failure.tlsFailed || TLS_ERROR_CODE.test(failure.code ?? '')) return 'imap-insecure';
  return failure.authenticationFailed && isRefusal(failure) ? 'imap-login-refused' : 'imap-unreachable';
}

/** Drops imapflow's error, which can quote the command and so the credentials. */
function toAppError(error: unknown): AppError {
  const failure = error as ImapFailure;
  const code = failure.code ?? failure.serverResponseCode ?? 'none';
  return new AppError(getFailureCode(failure), `An IMAP request failed with code ${code}`);
}

/** Resolves with null when the server refuses the command. */
async function runCommand<Result>(command: Promise<Result>): Promise<Result | null> {
  try {
    return await command;
  } catch (error) {
    if (isRefusal(error as ImapFailure)) return null;
    throw toAppError(error);
  }
}

function toFolder({ path, parent, name, specialUse, flags, status }: ListResponse): ImapFolder {
  return {
    path,
    names: [...parent, name],
    specialUse: flags.has('\\Important') ? '\\Important' : (specialUse ?? null),
    messageCount: status?.messages ?? 0,
  };
}

function createConnection(client: ImapFlow): ImapConnection {
  // On a closed connection imapflow resolves with nothing, which must not read as an empty result.
  function assertConnected(): void {
    if (!client.usable) throw new AppError('imap-unreachable', 'The IMAP connection has closed');
  }

  return {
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
        internalDate: true,
        source: { maxLength: limits.inboundMessageBytes + 1 },
      };
      const message = await runCommand(client.fetchOne(uid, query, { uid: true }));
      assertConnected();
      if (!message || !message.source) return null;
      return {
        raw: message.source,
        flags: [...(message.flags ?? [])],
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
        connectionTimeout: 10 * SECOND_MS,
        greetingTimeout: 10 * SECOND_MS,
        socketTimeout: MINUTE_MS,
        maxLiteralSize: limits.inboundMessageBytes + MB,
      });
      // An `error` event without a listener would end the process. The next command reports the failure.
      client.on('error', () => client.close());
      try {
        await client.connect();
      } catch (error) {
        client.close();
        throw toAppError(error);
      }
      return createConnection(client);
    },
  };
}
