/**
 * The MTA posts each message to `receiveMail` once per recipient, gzipped, with
 * `Content-Type: application/gzip`, `Authorization: Bearer <inboundMailSecret>` and this query string.
 * `GET receiveMail?recipient=` answers 200 or 404, so that the MTA can refuse at RCPT.
 *
 * 200 means stored. 400, 404 and 413 are permanent refusals. The MTA retries after any other status.
 */
export interface InboundEnvelope {
  /** MAIL FROM; empty for a bounce. */
  sender: string;
  recipient: string;
  clientIp: string;
  helo: string;
  /** Rspamd's score, as a decimal number. It never comes from a header, which the sender could write. */
  spamScore?: number;
}

/**
 * Set on every response of `receiveMail`. The MTA retries after one without it: the platform also answers
 * 404, for a function that is not deployed, and another site at a mistyped URL may answer 200.
 */
export const VERDICT_HEADER = 'Waxwing-Verdict';
