import { generateKeyPairSync } from 'node:crypto';

import { createTransport, type SendMailOptions } from 'nodemailer';

import type { DnsZone } from '../fakes/dnsZone';
import { LOOPBACK_HOST } from '../support/ports';

const DKIM_SELECTOR = 'outside';
const dkimKeyPair = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  publicKeyEncoding: { type: 'spki', format: 'der' },
});

/** nodemailer's options. With `raw`, `from` and `to` only form the envelope. */
export interface OutsideMail extends Omit<SendMailOptions, 'from' | 'to'> {
  /** `dana@northwind.example` or `Dana <dana@northwind.example>`. */
  from: string;
  to: string | string[];
  /**
   * `pass` (the default) publishes SPF, DKIM and DMARC records for the From domain and signs.
   * `fail` publishes them and forges the sender. `none` publishes nothing and does not sign.
   */
  authentication?: 'pass' | 'fail' | 'none';
  dmarcPolicy?: 'none' | 'quarantine' | 'reject';
}

/** Resolves once `receiveMail` stored the message; rejects with the SMTP `responseCode`. */
export type DeliverMail = (mail: OutsideMail) => Promise<{ messageId: string }>;

function publishSenderRecords(dns: DnsZone, domain: string, dmarcPolicy: string): void {
  const publicKey = dkimKeyPair.publicKey.toString('base64');
  dns.setTxtRecords(domain, `v=spf1 ip4:${LOOPBACK_HOST} -all`);
  dns.setTxtRecords(`${DKIM_SELECTOR}._domainkey.${domain}`, `v=DKIM1; k=rsa; p=${publicKey}`);
  dns.setTxtRecords(`_dmarc.${domain}`, `v=DMARC1; p=${dmarcPolicy}`);
}

/** Sends over SMTP as another company's mail server would. */
export function createOutsideSender(inboundPort: number, dns: DnsZone): DeliverMail {
  return async ({ authentication = 'pass', dmarcPolicy = 'none', ...mail }) => {
    const domainName = /@([^@>\s]+)>?\s*$/.exec(mail.from)?.[1];
    if (domainName === undefined) throw new Error(`from "${mail.from}" has no domain`);
    if (authentication !== 'none') publishSenderRecords(dns, domainName, dmarcPolicy);

    const transport = createTransport({
      host: LOOPBACK_HOST,
      port: inboundPort,
      name: 'mail.outside.example',
      // Opportunistic TLS, as between mail servers.
      tls: { rejectUnauthorized: false },
      dkim:
        authentication === 'pass'
          ? { domainName, keySelector: DKIM_SELECTOR, privateKey: dkimKeyPair.privateKey }
          : undefined,
    });
    const { to, cc, bcc } = mail;
    const from = authentication === 'fail' ? 'bounce@forger.example' : mail.from;
    const { messageId } = await transport.sendMail({ envelope: { from, to, cc, bcc }, ...mail });
    return { messageId };
  };
}
