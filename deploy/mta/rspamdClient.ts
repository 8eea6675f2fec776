import { SECOND_MS } from '@waxwing/core/limits';
import type { InboundEnvelope } from '@waxwing/functions/mail/inboundProtocol';
import { requireSetting } from './settings';

const SCAN_TIMEOUT_MS = 30 * SECOND_MS;

/** `fetch` throws on other characters, which would let a sender avoid the scan. */
function toHeaderValue(text: string): string {
  return text.replace(/[^ -~]/g, '_');
}

export async function fetchSpamScore(
  { sender, recipient, clientIp, helo }: InboundEnvelope,
  clientHostname: string,
  message: Uint8Array<ArrayBuffer>,
): Promise<number> {
  const response = await fetch(`${requireSetting('RSPAMD_URL')}/checkv2`, {
    method: 'POST',
    headers: {
      From: toHeaderValue(`<${sender}>`),
      Rcpt: toHeaderValue(`<${recipient}>`),
      IP: clientIp,
      Helo: toHeaderValue(helo),
      Hostname: toHeaderValue(clientHostname),
    },
    body: message,
    signal: AbortSignal.timeout(SCAN_TIMEOUT_MS),
  });
  const { score } = (await response.json()) as { score?: unknown };
  if (typeof score !== 'number')
    throw new Error(`Rspamd responded with status ${response.status} without a score`);
  return score;
}
