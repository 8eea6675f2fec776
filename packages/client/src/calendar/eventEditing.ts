import { deriveEventId, sendsInvitations } from '@waxwing/core/calendar/event';
import type { EventForm } from '@waxwing/core/calendar/eventForm';
import type { Occurrence } from '@waxwing/core/calendar/occurrences';
import { eventFieldsSchema, type CalendarEvent, type EventFields } from '@waxwing/core/calendar/schema';
import {
  createEventFromForm,
  deleteOccurrence,
  editOccurrence,
  type EditScope,
} from '@waxwing/core/calendar/seriesEdits';
import type { MessageSource } from '@waxwing/core/messageSource';
import { z } from 'zod';
import type { SessionContext } from '../sessionContext';
import { toActionOptions } from '../sync/actionOptions';
import type { Collection } from '../sync/collection';
import type { Change } from '../sync/mutation';

export interface EventEditing {
  /** Resolves with the event's id. */
  createEvent(form: EventForm, source?: MessageSource | null): Promise<string>;
  /** Resolves with the id of the event that now holds the occurrence, which is a new one after a split. */
  editEvent(occurrence: Occurrence, form: EventForm, scope: EditScope): Promise<string>;
  deleteEvent(occurrence: Occurrence, scope: EditScope): Promise<void>;
  /** Undoes `deleteEvent`, given the record from before it. Not for an event whose attendees got a cancellation. */
  restoreEvent(event: CalendarEvent): Promise<void>;
}

function getChangedFields(previous: EventFields, next: EventFields): Partial<EventFields> {
  const entries = Object.entries(eventFieldsSchema.parse(next));
  return Object.fromEntries(
    entries.filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(previous[name as keyof EventFields]),
    ),
  );
}

/** The cancellation went out with the next SEQUENCE, and the invitations have to follow it. */
function resetInvitations(event: EventFields): EventFields {
  return { ...event, responses: {}, invitees: {}, sequence: event.sequence + 2 };
}

export function createEventEditing(
  { services, identity, sync, api }: SessionContext,
  events: Collection<CalendarEvent>,
): EventEditing {
  // One mutation holds the write and the invitations, so that a crash cannot keep one and lose the other.
  const enqueuePublication = sync.defineAction(
    'calendar.saveAndPublish',
    z.null(),
    async (_payload, changes) => {
      await sync.writeChanges(changes);
      for (const { id } of changes) await api.callOperation('publishEvent', { eventId: id });
    },
  );

  async function commitChanges(changes: Change[], versions: EventFields[]): Promise<void> {
    const [first, ...others] = changes;
    if (first === undefined) return;
    if (versions.some(sendsInvitations)) await enqueuePublication(null, toActionOptions(first, ...others));
    else await sync.commit(changes);
  }

  async function buildCreation(fields: EventFields): Promise<Change> {
    return events.buildCreate(fields, {
      id: await deriveEventId(services.crypto, identity.memberId, fields.uid),
    });
  }

  function buildEdit(event: CalendarEvent, next: EventFields): Change[] {
    const fields = getChangedFields(event, next);
    return Object.keys(fields).length === 0 ? [] : [events.buildUpdate(event.id, fields)];
  }

  return {
    async createEvent(form, source = null) {
      const fields = createEventFromForm(form, { uid: services.crypto.createId(), source });
      const change = await buildCreation(fields);
      await commitChanges([change], [fields]);
      return change.id;
    },
    async editEvent(occurrence, form, scope) {
      const { event } = occurrence;
      const { updated, created } = editOccurrence(occurrence, form, scope, services.crypto.createId());
      const current = events.get(event.id);
      // Another device deleted the event while the editor was open. Saving brings it back, so the edit is not lost.
      const edits = current ? buildEdit(event, updated) : [await buildCreation(resetInvitations(updated))];
      const creations = created ? [await buildCreation(created)] : [];
      await commitChanges([...edits, ...creations], [current ?? event, created ?? updated]);
      return (creations[0] ?? edits[0] ?? event).id;
    },
    async deleteEvent(occurrence, scope) {
      const { event } = occurrence;
      const remainder = deleteOccurrence(occurrence, scope);
      await commitChanges(remainder ? buildEdit(event, remainder) : [events.buildDelete(event.id)], [event]);
    },
    async restoreEvent(event) {
      const current = events.get(event.id);
      const fields = eventFieldsSchema.parse(event);
      await commitChanges(current ? buildEdit(current, fields) : [await buildCreation(fields)], [event]);
    },
  };
}
