import { z } from 'zod';
import { displayNameSchema, localPartSchema } from '../auth/forms';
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
    'account-deleted',
    'device-revoked',
    'key-reset-requested',
    'key-reset-approved',
    'key-reset-cancelled',
    'keys-reset',
    'domain-added',
    'domain-proven',
    'domain-removed',
    'domain-lost',
  ]),
  /** Null when nobody in the workspace acted. */
  actorId: z.string().nullable(),
  /** A member id, or a domain for the `domain-` kinds. */
  subject: z.string(),
});

export const dnsRecordSchema = z.object({
  purpose: z.enum(['ownership', 'mx', 'spf', 'dkim', 'dmarc']),
  type: z.enum(['TXT', 'MX']),
  hostname: z.string(),
  /** For MX, the priority and the host: `10 mx.waxwing.example`. */
  value: z.string(),
});

export type InvitationForm = z.infer<typeof invitationFormSchema>;
export type AuditEvent = z.infer<typeof auditEventSchema>;
export type DnsRecord = z.infer<typeof dnsRecordSchema>;
