import type { AuditEvent } from '@waxwing/core/admin/schema';

type SentenceBuilder = (actor: string, subject: string) => string;

const sentencesByKind: Record<AuditEvent['kind'], SentenceBuilder> = {
  'member-invited': (actor, subject) => `${actor} invited ${subject}`,
  'invitation-resent': (actor, subject) => `${actor} resent the invitation to ${subject}`,
  'invitation-cancelled': (actor, subject) => `${actor} cancelled the invitation to ${subject}`,
  'member-joined': (actor) => `${actor} joined`,
  'member-promoted': (actor, subject) => `${actor} made ${subject} an admin`,
  'member-demoted': (actor, subject) => `${actor} made ${subject} a regular member`,
  'member-removed': (actor, subject) => `${actor} removed ${subject}`,
  'member-data-erased': (actor, subject) => `${actor} erased the data of ${subject}`,
  'account-deleted': () => 'A member deleted their account',
  'device-revoked': (actor, subject) => `${actor} revoked a device of ${subject}`,
  'key-reset-requested': (_actor, subject) => `A key reset was requested for ${subject}`,
  'key-reset-approved': (actor, subject) => `${actor} approved the key reset for ${subject}`,
  'key-reset-cancelled': (actor, subject) => `${actor} cancelled the key reset for ${subject}`,
  'keys-reset': (_actor, subject) => `The keys of ${subject} were reset`,
  'domain-added': (actor, subject) => `${actor} added the domain ${subject}`,
  'domain-proven': (actor, subject) => `${actor} verified the domain ${subject}`,
  'domain-selected': (actor, subject) => `${actor} set the mail domain to ${subject}`,
  'domain-lost': (_actor, subject) => `Another workspace proved that it owns ${subject}`,
  'address-added': (actor, subject) => `${actor} added the address ${subject}`,
  'address-changed': (actor, subject) => `${actor} changed the address ${subject}`,
  'address-deleted': (actor, subject) => `${actor} deleted the address ${subject}`,
};

export function describeAuditEvent(
  { kind, actorId, subject }: AuditEvent,
  getMemberName: (memberId: string) => string | undefined,
): string {
  const subjectName = /^(domain|address)-/.test(kind) ? subject : (getMemberName(subject) ?? 'a member');
  return sentencesByKind[kind](getMemberName(actorId ?? '') ?? 'Someone', subjectName);
}
