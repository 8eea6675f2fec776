import { domainToASCII } from 'node:url';
import { getAddressDomain } from '@waxwing/core/emailAddress';
import type { AuthVerdict } from '@waxwing/core/mail/schema';
import { authenticate, type DNSResolver } from 'mailauth';
import type { ServerServices } from '../../services/serverServices';
import type { InboundEnvelope } from '../inboundProtocol';
import { InboundRefusal } from './inboundRefusal';

export interface MailAuthentication {
  authVerdict: AuthVerdict;
  /** DMARC passed, by one mechanism or both. */
  isAuthenticated: boolean;
  /** DMARC failed and the domain's policy is `reject`. */
  isRejectedByPolicy: boolean;
}

const NO_POLICY: MailAuthentication = {
  authVerdict: 'none',
  isAuthenticated: false,
  isRejectedByPolicy: false,
};

const FAILED: MailAuthentication = { ...NO_POLICY, authVerdict: 'fail' };

/** Checks SPF, DKIM and DMARC itself; an Authentication-Results header in the message is ignored. */
export async function authenticateMail(
  { dnsResolver, config }: Pick<ServerServices, 'dnsResolver' | 'config'>,
  raw: Buffer,
  envelope: InboundEnvelope,
  displayedAddress: string,
): Promise<MailAuthentication> {
  const { dmarc, spf, dkim } = await authenticate(raw, {
    ip: envelope.clientIp,
    helo: envelope.helo,
    sender: envelope.sender || `postmaster@${envelope.helo}`,
    mta: config.mailHost,
    resolver: ((hostname, recordType) => dnsResolver.resolve(hostname, recordType)) as DNSResolver,
    disableArc: true,
    disableBimi: true,
  });
  // The message has no From address, or several.
  if (!dmarc) return FAILED;

  const result = dmarc.status.result;
  const hasLookupFailed = [spf, ...dkim.results].some(
    (check) => check && check.status.result === 'temperror',
  );
  // A DNS timeout of SPF or DKIM looks like a DMARC failure.
  if (result === 'temperror' || (result === 'fail' && hasLookupFailed)) {
    throw new InboundRefusal(503, 'A DNS lookup failed temporarily');
  }
  if (result === 'fail') return { ...FAILED, isRejectedByPolicy: dmarc.policy === 'reject' };

  // A crafted From header could make the two parsers read different senders.
  const checkedDomain = domainToASCII(String(dmarc.status.header?.from));
  if (checkedDomain !== domainToASCII(getAddressDomain(displayedAddress))) return FAILED;
  if (result !== 'pass') return NO_POLICY;

  const isSpfAligned = Boolean(dmarc.alignment?.spf.result);
  // A signature with an `l=` tag stays valid when someone else appends text to the body.
  const isDkimAligned = Boolean(dmarc.alignment?.dkim.result && !dmarc.alignment.dkim.underSized);
  return {
    authVerdict: isSpfAligned && isDkimAligned ? 'pass' : 'none',
    isAuthenticated: isSpfAligned || isDkimAligned,
    isRejectedByPolicy: false,
  };
}
