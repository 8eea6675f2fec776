import { randomUUID } from 'node:crypto';
import type { WorkspaceForm } from '@waxwing/core/auth/forms';
import type { NewDevice, SignInResult } from '@waxwing/core/auth/operations';
import { AppError } from '@waxwing/core/errors';
import { limits } from '@waxwing/core/limits';
import { writeAuditEntry } from '../admin/auditLog';
import { writeAddressRoute } from '../domains/addresses';
import {
  assertCustomDomainAllowed,
  createDomainClaim,
  getClaimReference,
  getDomainReference,
  type MailDomain,
} from '../domains/mailDomains';
import type { ServerServices } from '../services/serverServices';
import { buildDocument } from '../sync/documents';
import {
  assertLoginAddressNotHosted,
  assertLoginAddressUnclaimed,
  getLoginAddressReference,
  writeNewMember,
} from './accounts';
import { writePendingDevice } from './devices';
import { redeemCode, sendCode } from './loginCodes';
import { createSignInResult } from './signIn';

/** Names that the operator may need, or whose mail would look like the service's own. */
const RESERVED_SUBDOMAIN_PATTERN =
  /^(abuse|accounts?|admin|api|app|autoconfig|autodiscover|billing|help|imap|login|mail|mta-sts|mx\d*|no-?reply|ns\d+|postmaster|relay|security|smtp|status|support|www|waxwing)$/;

function getDefaultDomain({ config }: ServerServices, subdomain: string): string {
  return `${subdomain}.${config.serviceDomain}`;
}

function createSubdomainTakenError(subdomain: string): AppError {
  return new AppError('subdomain-taken', `subdomain ${subdomain} is reserved or belongs to a workspace`);
}

async function validateForm(services: ServerServices, form: WorkspaceForm): Promise<void> {
  const isMailHost = getDefaultDomain(services, form.subdomain) === services.config.mailHost;
  if (isMailHost || RESERVED_SUBDOMAIN_PATTERN.test(form.subdomain)) {
    throw createSubdomainTakenError(form.subdomain);
  }
  assertCustomDomainAllowed(services, form.customDomain);
  await assertLoginAddressNotHosted(services, form.loginEmail);
}

export async function requestWorkspaceCode(services: ServerServices, form: WorkspaceForm): Promise<void> {
  await validateForm(services, form);
  const domain = await getDomainReference(
    services.firestore,
    getDefaultDomain(services, form.subdomain),
  ).get();
  if (domain.exists) throw createSubdomainTakenError(form.subdomain);
  await sendCode(services, { purpose: 'create-workspace', loginEmail: form.loginEmail });
}

export async function createWorkspace(
  services: ServerServices,
  { code, device, ...form }: WorkspaceForm & { code: string; device: NewDevice },
): Promise<SignInResult> {
  await validateForm(services, form);
  const { firestore, clock } = services;
  const { name, subdomain, customDomain, displayName, localPart, loginEmail } = form;
  const member = { memberId: randomUUID(), workspaceId: randomUUID() };
  const { memberId, workspaceId } = member;
  const domain = getDefaultDomain(services, subdomain);
  const email = `${localPart}@${domain}`;

  const attempt = { purpose: 'create-workspace', loginEmail, code, requestId: device.id } as const;
  await redeemCode(services, attempt, async (transaction) => {
    await assertLoginAddressUnclaimed(firestore, transaction, loginEmail);
    const domainReference = getDomainReference(firestore, domain);
    if ((await transaction.get(domainReference)).exists) throw createSubdomainTakenError(subdomain);
    await writePendingDevice(services, transaction, member, device);

    const now = clock.now();
    const workspace = {
      name,
      mailDomain: domain,
      defaultMailDomain: domain,
      createdAt: now,
      storageQuotaBytes: limits.defaultQuotaBytes,
    };
    const ownership = { workspaceId, ownerId: workspaceId, readerIds: [workspaceId] };
    transaction.create(firestore.doc(`workspaces/${workspaceId}`), buildDocument(ownership, workspace, now));
    transaction.create(domainReference, { domain, workspaceId } satisfies MailDomain);
    transaction.create(getLoginAddressReference(firestore, loginEmail), { memberId });
    writeNewMember(services, transaction, {
      ...member,
      loginEmail,
      email,
      displayName,
      role: 'admin',
      status: 'active',
    });
    writeAddressRoute(firestore, transaction, email, member);
    if (customDomain === '') return;
    transaction.create(
      getClaimReference(firestore, workspaceId),
      await createDomainClaim(workspaceId, customDomain),
    );
    writeAuditEntry({ services, caller: member }, transaction, 'domain-added', customDomain);
  });
  return createSignInResult(services, device.id);
}
