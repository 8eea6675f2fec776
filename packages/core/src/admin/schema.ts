import { z } from 'zod';
import { displayNameSchema, localPartSchema, mailDomainSchema } from '../auth/forms';
import { emailAddressSchema } from '../emailAddress';
import { memberSchema } from '../workspace/schema';

export const invitationFormSchema = z.object({
  displayName: displayNameSchema,
  localPart: localPartSchema,
  loginEmail: emailAddressSchema,
  role: memberSchema.shape.role,
});

export const auditEventSchema = z.object({
  kind: z.enum([
    'member-invited',
    'invitation-resent',
    'invitation-cancelled',
    'member-joined',
    'member-promoted',
    'member-demoted',
    'member-removed',
    'member-data-erased',
    'account-deleted',
    'device-revoked',
    'key-reset-requested',
    'key-reset-approved',
    'key-reset-cancelled',
    'keys-reset',
    'domain-added',
    'domain-proven',
    'domain-selected',
    'domain-lost',
    'address-added',
    'address-changed',
    'address-deleted',
  ]),
  /** Null when nobody in the workspace acted. */
  actorId: z.string().nullable(),
  /** A member id. For the `domain-` and `address-` kinds, the domain or the address. */
  subject: z.string(),
});

export const dnsRecordSchema = z.object({
  purpose: z.enum(['ownership', 'mx', 'spf', 'dkim', 'dmarc']),
  type: z.enum(['TXT', 'MX']),
  hostname: z.string(),
  /** For MX, the priority and the host: `10 mx.waxwing.example`. */
  value: z.string(),
});

export const auditEntrySchema = auditEventSchema.extend({ id: z.string(), createdAt: z.number() });

const checkedRecordSchema = dnsRecordSchema.extend({
  /** `unknown` means that DNS did not answer. */
  status: z.enum(['verified', 'missing', 'mismatch', 'unknown']),
  foundValues: z.array(z.string()),
});

export const domainStatusSchema = z.object({
  domain: z.string(),
  /** `contested`: another workspace has proven the domain, and its ownership record is still published. */
  state: z.enum(['default', 'unproven', 'contested', 'proven']),
  /** Without MX until the domain is proven. */
  records: z.array(checkedRecordSchema),
  /** Their mail waits at the mail server until they finish Key Setup. */
  memberIdsWithoutKeys: z.array(z.string()),
  /** Their login codes would go to a mailbox that only opens after signing in. */
  memberIdsWithLoginOnDomain: z.array(z.string()),
});

export const domainFormSchema = z.object({ domain: mailDomainSchema });

export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type CheckedRecord = z.infer<typeof checkedRecordSchema>;
export type DomainStatus = z.infer<typeof domainStatusSchema>;
export type InvitationForm = z.infer<typeof invitationFormSchema>;
export type AuditEvent = z.infer<typeof auditEventSchema>;
export type DnsRecord = z.infer<typeof dnsRecordSchema>;
