import { getAddressDomain } from '@waxwing/core/emailAddress';
import { dkimSign } from 'mailauth';
import { loadDkimKey } from '../../domains/mailDomains';
import type { ServerServices } from '../../services/serverServices';

export async function signMime(services: ServerServices, fromAddr: string, raw: Buffer): Promise<Buffer> {
  const { signingDomain, selector, privateKey } = await loadDkimKey(services, getAddressDomain(fromAddr));
  const { signatures, errors } = await dkimSign(raw, {
    signatureData: [{ signingDomain, selector, privateKey }],
  });
  if (errors.length > 0)
    throw new Error(`DKIM signing for signingDomain ${signingDomain} failed`, { cause: errors });
  return Buffer.concat([Buffer.from(signatures), raw]);
}
