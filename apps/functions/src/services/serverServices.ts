import type { BlobStore } from '@waxwing/core/blobs/blobStore';
import type { Clock } from '@waxwing/core/clock';
import type { Logger } from '@waxwing/core/logger';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { ImapConnector } from './imapConnector';

interface ServerConfig {
  /** Default subdomains are created under it, and system mail comes from it: `waxwing.example`. */
  serviceDomain: string;
  /** The MTA's host name, which MX records point to. */
  mailHost: string;
  /** The bearer token with which the MTA calls `receiveMail`. */
  inboundMailSecret: string;
}

export interface MailTransport {
  /** Resolves when the relay answered for every recipient; rejects when the whole attempt failed. */
  sendMessage(message: { from: string; to: string[]; raw: Uint8Array }): Promise<{
    accepted: string[];
    refused: { address: string; isPermanent: boolean }[];
  }>;
}

export interface DnsResolver {
  /** As `dns.promises.resolve`: rejects with the code ENOTFOUND or ENODATA when there is no record. */
  resolve(hostname: string, recordType: string): Promise<unknown>;
}

export interface PushPayload {
  title: 'New message';
  /** Absent for mail. */
  conversationId?: string;
}

export interface PushGateway {
  sendPush(
    targets: { token: string; platform: string }[],
    payload: PushPayload,
  ): Promise<{ rejectedTokens: string[] }>;
}

export interface JobRequest {
  name: string;
  payload: unknown;
  /** Set by a scheduler that cannot wait that long. `runJob` then schedules the job again. */
  deferredUntil?: number;
}

export interface JobScheduler {
  /** Runs `runJob` at least once, not before `runAt`, and again with backoff while it throws. */
  scheduleJob(request: JobRequest, runAt: number): Promise<void>;
}

/** Everything through which the functions reach the outside world. */
export interface ServerServices {
  config: ServerConfig;
  firestore: Firestore;
  auth: Auth;
  blobStore: BlobStore;
  pushGateway: PushGateway;
  mailTransport: MailTransport;
  dnsResolver: DnsResolver;
  imapConnector: ImapConnector;
  jobScheduler: JobScheduler;
  clock: Clock;
  logger: Logger;
}
