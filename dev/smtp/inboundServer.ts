import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { InboundEnvelope } from '@waxwing/functions/mail/inboundProtocol';

import { devServerConfig } from '../fakes/serverConfig';
import { SmtpReplyError, startSmtpServer, type RunningSmtpServer } from './smtpServer';

const PERMANENT_REFUSAL_STATUSES = [400, 404, 413];

/** Replaces the operator's MTA. It has no queue, so the SMTP client gets the result of `receiveMail`. */
export function startInboundServer(functionsUrl: string, port?: number): Promise<RunningSmtpServer> {
  async function callReceiveMail(
    query: Partial<Omit<InboundEnvelope, 'spamScore'>>,
    body?: Uint8Array<ArrayBuffer>,
  ): Promise<void> {
    const response = await fetch(`${functionsUrl}/receiveMail?${new URLSearchParams(query)}`, {
      method: body ? 'POST' : 'GET',
      headers: {
        Authorization: `Bearer ${devServerConfig.inboundMailSecret}`,
        'Content-Type': 'application/gzip',
      },
      body,
    });
    const responseText = await response.text();
    if (!response.ok) {
      throw new SmtpReplyError(
        PERMANENT_REFUSAL_STATUSES.includes(response.status) ? 550 : 451,
        `receiveMail returned status ${response.status}: ${responseText}`,
      );
    }
  }

  return startSmtpServer({
    port,
    checkRecipient: (recipient) => callReceiveMail({ recipient }),
    async handleMessage({ sender, recipients, clientIp, heloName, raw }) {
      const body = await promisify(gzip)(raw);
      for (const recipient of recipients) {
        await callReceiveMail({ sender, recipient, clientIp, helo: heloName }, body);
      }
    },
  });
}
