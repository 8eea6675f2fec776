import { AppError } from '@waxwing/core/errors';
import type { ImapAccount } from '@waxwing/core/transfer/schema';
import type {
  ImapConnection,
  ImapConnector,
  ImapFolder,
  ImapMessage,
  ImapTarget,
} from '@waxwing/functions/services/imapConnector';

import type { DnsZone } from './dnsZone';

/** From a range reserved for documentation (RFC 5737). Nothing connects to it. */
export const FAKE_IMAP_ADDRESS = '203.0.113.25';

export const FAKE_IMAP_ACCOUNT: ImapAccount = {
  host: 'imap.oldmail.example',
  security: 'tls',
  user: 'maya@oldmail.example',
  password: 'old-app-password',
};

/** A message's uid is its index plus one. A null message cannot be fetched. */
export interface FakeImapFolder extends Pick<ImapFolder, 'path' | 'specialUse'> {
  messages: (ImapMessage | null)[];
}

export interface FakeImapServer extends ImapConnector {
  folders: FakeImapFolder[];
  hasLabels: boolean;
  uidValidity: string;
  /** Every connection attempt, oldest first. */
  targets: ImapTarget[];
  /** Runs before each fetch, and may throw or wait. */
  beforeFetch?: (uid: number) => void | Promise<void>;
}

export function publishImapHost(dns: DnsZone): void {
  dns.setRecords(FAKE_IMAP_ACCOUNT.host, 'A', [FAKE_IMAP_ADDRESS]);
}

function openConnection(server: FakeImapServer): ImapConnection {
  let openedFolder: FakeImapFolder | undefined;
  return {
    hasLabels: server.hasLabels,
    listFolders: async () =>
      server.folders.map(({ path, specialUse, messages }) => ({
        path,
        specialUse,
        names: path.split('/'),
        messageCount: messages.length,
      })),
    async openFolder(path) {
      openedFolder = server.folders.find((folder) => folder.path === path);
      return openedFolder
        ? { uidValidity: server.uidValidity, uids: openedFolder.messages.map((_, index) => index + 1) }
        : null;
    },
    async fetchMessage(uid) {
      await server.beforeFetch?.(uid);
      return openedFolder?.messages[uid - 1] ?? null;
    },
    close() {
      openedFolder = undefined;
    },
  };
}

/** Stands in for the IMAP connector, with one account and no sockets. */
export function createFakeImapServer(folders: FakeImapFolder[] = []): FakeImapServer {
  const server: FakeImapServer = {
    folders,
    hasLabels: false,
    uidValidity: '1',
    targets: [],
    async connect(target) {
      server.targets.push(target);
      if (target.address !== FAKE_IMAP_ADDRESS) {
        throw new AppError('imap-unreachable', `No fake IMAP server has address ${target.address}`);
      }
      if (target.user !== FAKE_IMAP_ACCOUNT.user || target.password !== FAKE_IMAP_ACCOUNT.password) {
        throw new AppError('imap-login-refused', 'The credentials differ from FAKE_IMAP_ACCOUNT');
      }
      return openConnection(server);
    },
  };
  return server;
}

/** `headers` replace the defaults. The Message-ID derives from the subject. */
export function buildRawMail(subject: string, headers: Record<string, string> = {}, body = 'Hello'): string {
  const fields = {
    From: 'Amir Khan <amir@khanpartners.example>',
    To: FAKE_IMAP_ACCOUNT.user,
    Subject: subject,
    Date: 'Tue, 05 Mar 2024 09:30:00 +0000',
    'Message-ID': `<${encodeURIComponent(subject)}@khanpartners.example>`,
    ...headers,
  };
  return [...Object.entries(fields).map(([name, value]) => `${name}: ${value}`), '', body, ''].join('\r\n');
}

export function buildImapMessage(subject: string, flags: string[] = []): ImapMessage {
  return { raw: Buffer.from(buildRawMail(subject)), flags, labels: [], internalDate: null };
}

/** What `npm run dev` offers to import. */
export function buildSampleFolders(): FakeImapFolder[] {
  const buildRead = (subject: string): ImapMessage => buildImapMessage(subject, ['\\Seen']);
  return [
    {
      path: 'INBOX',
      specialUse: '\\Inbox',
      messages: [buildImapMessage('Lease renewal', ['\\Flagged']), buildRead('Spring catalogue proofs')],
    },
    {
      path: 'Clients/Khan Partners',
      specialUse: null,
      messages: ['Signed terms', 'Invoice 2041'].map(buildRead),
    },
    { path: 'Archive', specialUse: '\\Archive', messages: [buildRead('Office move'), null] },
  ];
}
