import { isDeepStrictEqual } from 'node:util';
import { removeDuplicates } from '@waxwing/core/arrays';
import { isRescheduled } from '@waxwing/core/calendar/event';
import { eventFieldsSchema, SCHEDULE_FIELDS, type EventFields } from '@waxwing/core/calendar/schema';
import { emailAddressSchema } from '@waxwing/core/emailAddress';
import { AppError } from '@waxwing/core/errors';
import type { Caller } from '../feature';
import { sendMailAsMember } from '../mail/outbound/sendAsMember';
import type { ServerServices } from '../services/serverServices';
import { updateReaders } from '../sync/documents';
import { loadAddressRoute } from '../workspace/members';
import { buildCalendarMail, type CalendarMailKind } from './calendarMail';
import {
  getDeliveryReference,
  getEventReference,
  loadDelivery,
  loadEvent,
  type CalendarMail,
  type EventDelivery,
} from './eventDocuments';

const PUBLISHED_FIELDS = ['title', 'location', 'description', 'attendees', ...SCHEDULE_FIELDS] as const;

type EventOwner = Omit<Caller, 'deviceId'>;

interface Audience {
  /** The attendee address of each invited member. */
  memberAddresses: Map<string, string>;
  outsideAddresses: string[];
}

async function resolveAudience(
  { firestore }: ServerServices,
  owner: EventOwner,
  event: EventFields | null,
): Promise<Audience> {
  const addresses = removeDuplicates(
    (event?.attendees ?? []).flatMap(({ email }) => emailAddressSchema.safeParse(email).data ?? []),
  );
  const routes = await Promise.all(addresses.map((address) => loadAddressRoute(firestore, address)));
  const audience: Audience = { memberAddresses: new Map(), outsideAddresses: [] };
  addresses.forEach((address, index) => {
    const route = routes[index];
    const memberIds = route?.workspaceId === owner.workspaceId ? route.memberIds : [];
    if (memberIds.length === 0) audience.outsideAddresses.push(address);
    for (const memberId of memberIds.filter((id) => id !== owner.memberId)) {
      audience.memberAddresses.set(memberId, address);
    }
  });
  return audience;
}

/** An answer stays while its attendee stays and the time is the same. A member who left stays out until then. */
function computeAttendance(
  event: EventFields,
  previous: EventFields | null,
  audience: Audience,
): Pick<EventFields, 'responses' | 'invitees'> {
  const keepsResponses = previous !== null && !isRescheduled(previous, event);
  const responses = Object.fromEntries(
    Object.entries(event.responses).filter(
      ([email]) => keepsResponses && event.attendees.some((attendee) => attendee.email === email),
    ),
  );
  const invitees = [...audience.memberAddresses]
    .filter(([memberId, email]) => memberId in event.invitees || responses[email] !== 'declined')
    .map(
      ([memberId, email]) =>
        [memberId, { email, reminderMin: (event.invitees[memberId] ?? event).reminderMin }] as const,
    );
  return { responses, invitees: Object.fromEntries(invitees) };
}

function buildMails(
  owner: EventOwner,
  eventId: string,
  previous: EventDelivery | null,
  next: EventDelivery,
  sequence: number,
  now: number,
): CalendarMail[] {
  const organizer = { email: owner.member.email, name: owner.member.displayName };
  const earlierAddresses = previous?.outsideAddresses ?? [];
  const removedAddresses = earlierAddresses.filter((address) => !next.outsideAddresses.includes(address));

  function buildMail(
    kind: CalendarMailKind,
    event: EventFields | null | undefined,
    to: string[],
  ): CalendarMail[] {
    if (!event || to.length === 0) return [];
    // A CANCEL lists the attendees whom it concerns.
    const attendees = event.attendees.filter(({ email }) => kind !== 'cancellation' || to.includes(email));
    const id = `${eventId}-${kind}-${sequence}-${now}`;
    return [
      buildCalendarMail({
        id,
        kind,
        senderName: organizer.name,
        to,
        event: { ...event, organizer, attendees, sequence },
        now,
      }),
    ];
  }

  return [
    ...buildMail(
      'invitation',
      next.publishedEvent,
      next.outsideAddresses.filter((address) => !earlierAddresses.includes(address)),
    ),
    ...buildMail(
      'update',
      next.publishedEvent,
      next.outsideAddresses.filter((address) => earlierAddresses.includes(address)),
    ),
    ...buildMail('cancellation', previous?.publishedEvent, removedAddresses),
  ];
}

function hasChanged(previous: EventFields | null, event: EventFields | null): boolean {
  if (previous === null || event === null) return previous !== event;
  return PUBLISHED_FIELDS.some((name) => !isDeepStrictEqual(previous[name], event[name]));
}

/** Updates the invited members' access and records the mails for the others. Resolves with the unsent mails. */
function recordPublication(
  services: ServerServices,
  owner: EventOwner,
  eventId: string,
): Promise<CalendarMail[]> {
  const { firestore, clock } = services;
  return firestore.runTransaction(async (transaction) => {
    const { snapshot, event: record } = await loadEvent(transaction, getEventReference(firestore, eventId));
    const delivery = await loadDelivery(transaction, getDeliveryReference(firestore, eventId));
    // A removed member's event is published as deleted.
    const isOrganized = record?.organizer === null && owner.member.status !== 'removed';
    const event = isOrganized ? eventFieldsSchema.parse(record) : null;
    const previous = delivery?.publishedEvent ?? null;
    if (!hasChanged(previous, event)) return delivery?.unsentMails ?? [];

    const now = clock.now();
    const audience = await resolveAudience(services, owner, event);
    const sequence = previous ? previous.sequence + 1 : (event?.sequence ?? 0);
    const serverFields = event && {
      ...computeAttendance(event, previous, audience),
      sequence,
      stampedAt: now,
    };
    if (serverFields) {
      const readerIds = [owner.memberId, ...Object.keys(serverFields.invitees)];
      updateReaders(transaction, snapshot, { ...serverFields, readerIds }, now);
    }

    const keepsReplies = delivery && previous && event && !isRescheduled(previous, event);
    const next: EventDelivery = {
      ownerId: owner.memberId,
      publishedEvent: event && { ...event, ...serverFields },
      outsideAddresses: audience.outsideAddresses,
      minReplySequence: keepsReplies ? delivery.minReplySequence : sequence,
      replyStamps: keepsReplies ? delivery.replyStamps : {},
      unsentMails: delivery?.unsentMails ?? [],
    };
    const unsentMails = [...next.unsentMails, ...buildMails(owner, eventId, delivery, next, sequence, now)];
    transaction.set(getDeliveryReference(firestore, eventId), { ...next, unsentMails });
    return unsentMails;
  });
}

function removeSentMails(
  { firestore }: ServerServices,
  eventId: string,
  sentMails: CalendarMail[],
): Promise<void> {
  const reference = getDeliveryReference(firestore, eventId);
  return firestore.runTransaction(async (transaction) => {
    const delivery = await loadDelivery(transaction, reference);
    if (delivery === null) return;
    const unsentMails = delivery.unsentMails.filter(({ id }) => !sentMails.some((mail) => mail.id === id));
    if (delivery.publishedEvent === null && unsentMails.length === 0) transaction.delete(reference);
    else transaction.update(reference, { unsentMails });
  });
}

export async function publishEvent(
  services: ServerServices,
  owner: EventOwner,
  eventId: string,
): Promise<void> {
  // The rules make an id start with its owner's, so this also covers a document that no longer exists.
  if (!eventId.startsWith(`${owner.memberId}_`)) {
    throw new AppError('no-access', `memberId ${owner.memberId} does not own eventId ${eventId}`);
  }
  const mails = await recordPublication(services, owner, eventId);
  for (const mail of mails) {
    await sendMailAsMember(services, { ...mail, workspaceId: owner.workspaceId, member: owner.member });
  }
  await removeSentMails(services, eventId, mails);
}
