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
