import { MB, SECOND_MS } from '@waxwing/core/limits';
import { VERDICT_HEADER } from '@waxwing/functions/mail/inboundProtocol';
import { requireSetting } from './settings';

/** Cloud Functions refuses a larger request before `receiveMail` sees it. */
const MAX_REQUEST_BYTES = 32 * MB;
/** Shorter than the 100 s that Postfix waits for a policy service. */
const LOOKUP_TIMEOUT_MS = 30 * SECOND_MS;
/** Longer than the timeout of `receiveMail`. */
const DELIVERY_TIMEOUT_MS = 150 * SECOND_MS;

/** RFC 3463 status codes: class 2 is success, 4 makes the MTA retry, and 5 bounces the message. */
const statusCodesByHttpStatus: Record<number, string> = {
  200: '2.0.0',
  400: '5.6.0',
  404: '5.1.1',
  413: '5.3.4',
};

export interface Verdict {
  statusCode: string;
  /** One line, which the sender may see. */
  text: string;
}

export function toTemporaryFailure(error: unknown): Verdict {
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  return { statusCode: '4.3.0', text: String(cause).replace(/\s+/g, ' ') };
}

/** Looks the recipient up, or with `gzippedMessage` delivers to it. Rejects when there is no verdict. */
export async function callReceiveMail(
  query: Record<string, string>,
  gzippedMessage?: Uint8Array<ArrayBuffer>,
): Promise<Verdict> {
  if (gzippedMessage && gzippedMessage.length > MAX_REQUEST_BYTES) {
    return { statusCode: '5.3.4', text: 'The message exceeds 32 MB when compressed' };
  }
  const response = await fetch(`${requireSetting('RECEIVE_MAIL_URL')}?${new URLSearchParams(query)}`, {
    method: gzippedMessage ? 'POST' : 'GET',
    headers: {
      Authorization: `Bearer ${requireSetting('INBOUND_MAIL_SECRET')}`,
      'Content-Type': 'application/gzip',
    },
    body: gzippedMessage,
    // A redirect would turn the delivery into a lookup, whose 200 stores nothing.
    redirect: 'error',
    signal: AbortSignal.timeout(gzippedMessage ? DELIVERY_TIMEOUT_MS : LOOKUP_TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.headers.has(VERDICT_HEADER)) {
    throw new Error(`Status ${response.status} did not come from receiveMail`);
  }
  return { statusCode: statusCodesByHttpStatus[response.status] ?? '4.3.0', text };
}
