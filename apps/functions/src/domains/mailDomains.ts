import { generateKeyPair, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { AppError } from '@waxwing/core/errors';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { ServerServices } from '../services/serverServices';

export interface DkimKey {
  /** The `d=` of the signature, under which the public key is published. */
  signingDomain: string;
  selector: string;
  /** PKCS #8 PEM. */
  privateKey: string;
  /** Base64 SPKI, as the DNS record holds it. */
  publicKey: string;
}

/** `domainClaims/{workspaceId}`: a custom domain awaiting proof. It blocks nobody else. */
export interface DomainClaim {
  domain: string;
  workspaceId: string;
  ownershipToken: string;
  dkimKey: DkimKey;
}

/** `mailDomains/{domain}`: a proven custom domain, or a default subdomain, which has no token or key. */
export type MailDomain = DomainClaim | Pick<DomainClaim, 'domain' | 'workspaceId'>;

export function getDomainReference(firestore: Firestore, domain: string): DocumentReference {
  return firestore.collection('mailDomains').doc(domain);
}

export function getClaimReference(firestore: Firestore, workspaceId: string): DocumentReference {
  return firestore.collection('domainClaims').doc(workspaceId);
}

export async function loadMailDomain(firestore: Firestore, domain: string): Promise<MailDomain | null> {
  return ((await getDomainReference(firestore, domain).get()).data() as MailDomain | undefined) ?? null;
}

function isWithinServiceDomain({ config }: ServerServices, domain: string): boolean {
  return domain === config.serviceDomain || domain.endsWith(`.${config.serviceDomain}`);
}

export async function isHostedDomain(services: ServerServices, domain: string): Promise<boolean> {
  return (
    isWithinServiceDomain(services, domain) || (await loadMailDomain(services.firestore, domain)) !== null
  );
}

async function generateDkimKey(signingDomain: string): Promise<DkimKey> {
  const { privateKey, publicKey } = await promisify(generateKeyPair)('rsa', {
    modulusLength: 2048,
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'der' },
  });
  return { signingDomain, selector: 'waxwing', privateKey, publicKey: publicKey.toString('base64') };
}

export function assertCustomDomainAllowed(services: ServerServices, domain: string): void {
  if (isWithinServiceDomain(services, domain)) {
    throw new AppError('domain-not-allowed', `domain ${domain} is within the service domain`);
  }
}

export async function createDomainClaim(workspaceId: string, domain: string): Promise<DomainClaim> {
  const ownershipToken = randomBytes(16).toString('hex');
  return { domain, workspaceId, ownershipToken, dkimKey: await generateDkimKey(domain) };
}

async function loadServiceDkimKey({ firestore, config }: ServerServices): Promise<DkimKey> {
  const reference = firestore.collection('dkimKeys').doc(config.serviceDomain);
  const existing = await reference.get();
  if (existing.exists) return existing.data() as DkimKey;
  const candidate = await generateDkimKey(config.serviceDomain);
  return firestore.runTransaction(async (transaction) => {
    const current = await transaction.get(reference);
    if (current.exists) return current.data() as DkimKey;
    transaction.create(reference, candidate);
    return candidate;
  });
}

/**
 * Returns the key that signs mail from `domain`. Default subdomains share the service domain's key,
 * which DMARC's relaxed alignment accepts, so the operator publishes one record for all of them.
 */
export async function loadDkimKey(services: ServerServices, domain: string): Promise<DkimKey> {
  if (isWithinServiceDomain(services, domain)) return loadServiceDkimKey(services);
  const mailDomain = await loadMailDomain(services.firestore, domain);
  if (mailDomain && 'dkimKey' in mailDomain) return mailDomain.dkimKey;
  throw new AppError('no-access', `domain ${domain} is not a proven mail domain`);
}
