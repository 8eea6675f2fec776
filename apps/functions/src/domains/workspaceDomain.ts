import type { DnsRecord, DomainStatus } from '@waxwing/core/admin/schema';
import { getAddressDomain } from '@waxwing/core/emailAddress';
import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry, type ActorContext } from '../admin/auditLog';
import { loadWorkspaceAccounts } from '../auth/accounts';
import { consumeRateLimit } from '../dispatch/rateLimit';
import type { OperationContext } from '../feature';
import type { ServerServices } from '../services/serverServices';
import { buildUpdate, iterateDocuments } from '../sync/documents';
import { loadWorkspace } from '../workspace/members';
import { moveAddressesToMailDomain } from './addresses';
import { checkRecord } from './checkRecord';
import { buildMailRecords, buildOwnershipRecord, loadExpectedDnsRecords } from './dnsRecords';
import {
  assertCustomDomainAllowed,
  createDomainClaim,
  getClaimReference,
  getDomainReference,
  loadMailDomain,
  type DomainClaim,
} from './mailDomains';

const CHANGE_LIMIT = { name: 'domainChanges', maxCount: 20, windowMs: DAY_MS };
const CHECK_LIMIT = { name: 'domainChecks', maxCount: 300, windowMs: HOUR_MS };

async function loadClaim({ services, caller }: OperationContext): Promise<DomainClaim | undefined> {
  return (await getClaimReference(services.firestore, caller.workspaceId).get()).data() as
    DomainClaim | undefined;
}

function writeMailDomain(
  { services, caller }: ActorContext,
  transaction: Transaction,
  mailDomain: string,
): void {
  const reference = services.firestore.doc(`workspaces/${caller.workspaceId}`);
  transaction.update(reference, buildUpdate({ mailDomain }, services.clock.now()));
}

/** One of the workspace's own domains takes effect at once and ends a claim. Any other becomes the claim. */
export async function setMailDomain(context: OperationContext, domain: string): Promise<void> {
  const { services, caller } = context;
  const { firestore } = services;
  const { workspaceId } = caller;
  await consumeRateLimit(services, CHANGE_LIMIT, workspaceId);
  if ((await loadClaim(context))?.domain === domain) return;
  const isOwnDomain = (await loadMailDomain(firestore, domain))?.workspaceId === workspaceId;
  if (!isOwnDomain) assertCustomDomainAllowed(services, domain);
  const claim = isOwnDomain ? null : await createDomainClaim(workspaceId, domain);

  await firestore.runTransaction(async (transaction) => {
    const claimReference = getClaimReference(firestore, workspaceId);
    if (claim) {
      transaction.set(claimReference, claim);
    } else {
      transaction.delete(claimReference);
      writeMailDomain(context, transaction, domain);
    }
    writeAuditEntry(context, transaction, claim ? 'domain-added' : 'domain-selected', domain);
  });
  await moveAddressesToMailDomain(services, workspaceId);
}

/** Removes a domain from a workspace that no longer controls it. The last step frees it, so a crash resumes. */
async function releaseDomain(services: ServerServices, { domain, workspaceId }: DomainClaim): Promise<void> {
  const { firestore } = services;
  const context = { services, caller: { workspaceId, memberId: null } };
  const { mailDomain, defaultMailDomain } = await loadWorkspace(firestore, workspaceId);
  if (mailDomain === domain) {
    await firestore.runTransaction(async (transaction) =>
      writeMailDomain(context, transaction, defaultMailDomain),
    );
  }
  await moveAddressesToMailDomain(services, workspaceId);
  const routes = firestore.collection('mailAddresses').where('workspaceId', '==', workspaceId);
  for await (const route of iterateDocuments(routes)) {
    if (getAddressDomain(route.get('address') as string) === domain) await route.ref.delete();
  }
  await firestore.runTransaction(async (transaction) => {
    const reference = getDomainReference(firestore, domain);
    if ((await transaction.get(reference)).get('workspaceId') !== workspaceId) return;
    transaction.delete(reference);
    writeAuditEntry(context, transaction, 'domain-lost', domain);
  });
}

async function proveClaim(context: OperationContext, claim: DomainClaim): Promise<DomainStatus['state']> {
  const { services } = context;
  const { firestore, dnsResolver } = services;
  const ownership = await checkRecord(dnsResolver, buildOwnershipRecord(claim));
  if (ownership.status !== 'verified') return 'unproven';

  const holder = await loadMailDomain(firestore, claim.domain);
  if (holder && holder.workspaceId !== claim.workspaceId && 'ownershipToken' in holder) {
    if (ownership.foundValues.includes(buildOwnershipRecord(holder).value)) return 'contested';
    await releaseDomain(services, holder);
  }
  return firestore.runTransaction(async (transaction) => {
    const reference = getDomainReference(firestore, claim.domain);
    const current = await transaction.get(reference);
    if (current.exists) return current.get('workspaceId') === claim.workspaceId ? 'proven' : 'contested';
    transaction.create(reference, claim);
    transaction.delete(getClaimReference(firestore, claim.workspaceId));
    writeMailDomain(context, transaction, claim.domain);
    writeAuditEntry(context, transaction, 'domain-proven', claim.domain);
    return 'proven';
  });
}

async function resolveDomainState(
  context: OperationContext,
): Promise<Pick<DomainStatus, 'domain' | 'state'> & { expectedRecords: DnsRecord[] }> {
  const { services, caller } = context;
  const claim = await loadClaim(context);
  const claimState = claim && (await proveClaim(context, claim));
  if (claim && claimState && claimState !== 'proven') {
    const sendingRecords = buildMailRecords(services, claim.domain, claim.dkimKey).filter(
      ({ type }) => type !== 'MX',
    );
    return {
      domain: claim.domain,
      state: claimState,
      expectedRecords: [buildOwnershipRecord(claim), ...sendingRecords],
    };
  }
  const { mailDomain, defaultMailDomain } = await loadWorkspace(services.firestore, caller.workspaceId);
  return {
    domain: mailDomain,
    state: mailDomain === defaultMailDomain ? 'default' : 'proven',
    expectedRecords: await loadExpectedDnsRecords(services, mailDomain),
  };
}

export async function checkMailDomain(context: OperationContext): Promise<DomainStatus> {
  const { services, caller } = context;
  await consumeRateLimit(services, CHECK_LIMIT, caller.workspaceId);
  const { domain, state, expectedRecords } = await resolveDomainState(context);
  // On every check, so that a move which a crash interrupted is completed.
  await moveAddressesToMailDomain(services, caller.workspaceId);
  const accounts = await loadWorkspaceAccounts(services.firestore, caller.workspaceId);
  return {
    domain,
    state,
    records: await Promise.all(expectedRecords.map((record) => checkRecord(services.dnsResolver, record))),
    memberIdsWithoutKeys: accounts
      .filter(({ passphraseLock }) => !passphraseLock)
      .map(({ memberId }) => memberId),
    memberIdsWithLoginOnDomain: accounts
      .filter(({ loginEmail }) => getAddressDomain(loginEmail) === domain)
      .map(({ memberId }) => memberId),
  };
}
