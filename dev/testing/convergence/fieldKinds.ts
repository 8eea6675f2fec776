import { createEventForm } from '@waxwing/core/calendar/eventForm';
import { getOccurrence, type Occurrence } from '@waxwing/core/calendar/occurrences';
import { DELETING_TRASHED_AT } from '@waxwing/core/files/schema';

import { buildEventForm } from '../calendar';
import { buildContactFields } from '../contacts';
import { chatFieldKinds } from './chatFields';
import type { EditContext } from './editContext';
import { BOOLEAN_VALUES, mapMember, mapOwnRecords, mapRecords, type FieldKind } from './fieldKind';
import { mailFieldKinds } from './mailFields';

function getFirstOccurrence({ device }: EditContext, eventId: string): Occurrence {
  const event = device.session.calendar.events.get(eventId);
  if (!event) throw new Error(`eventId ${eventId} is not on the device`);
  return getOccurrence(event, event.startAt);
}

const kinds = {
  ...mailFieldKinds,
  ...chatFieldKinds,

  contact: {
    getFields: mapOwnRecords(
      ({ contacts }) => contacts.records,
      ({ name }) => name,
    ),
    create: ({ device }, name) => device.session.contacts.records.create(buildContactFields({ name })),
    update: ({ device }, id, name) => device.session.contacts.records.update(id, { name }),
    remove: ({ device }, id) => device.session.contacts.records.remove(id),
  },

  task: {
    getFields: mapRecords(
      ({ tasks }) => tasks.records,
      ({ title }) => title,
    ),
    create: ({ device, listId }, title) => device.session.tasks.createTask({ listId, title }),
    update: ({ device }, id, title) => device.session.tasks.updateTask(id, { title }),
    remove: ({ device }, id) => device.session.tasks.deleteTask(id),
  },

  taskList: {
    getFields: mapOwnRecords(
      ({ tasks }) => tasks.lists,
      ({ name }) => name,
    ),
    create: ({ device }, name) => device.session.tasks.createList(name),
    update: ({ device }, id, name) => device.session.tasks.renameList(id, name),
  },

  event: {
    getFields: mapOwnRecords(
      ({ calendar }) => calendar.events,
      ({ title }) => title,
    ),
    create: ({ device, peer }, title) =>
      device.session.calendar.createEvent(
        buildEventForm({ title, attendees: [{ name: peer.displayName, email: peer.email }] }),
      ),
    update(context, id, title) {
      const occurrence = getFirstOccurrence(context, id);
      const form = { ...createEventForm(occurrence, 'UTC'), title };
      return context.device.session.calendar.editEvent(occurrence, form, 'all');
    },
    remove: (context, id) =>
      context.device.session.calendar.deleteEvent(getFirstOccurrence(context, id), 'all'),
  },

  eventResponse: {
    values: ['accepted', 'declined'],
    getFields: mapRecords(
      ({ calendar }) => calendar.events,
      ({ invitees, responses, isCancelled }, { device: { account } }) =>
        invitees[account.memberId] && !isCancelled ? (responses[account.email] ?? 'pending') : null,
    ),
    update: ({ device }, id, value) =>
      device.session.calendar.respond(id, value === 'accepted' ? 'accepted' : 'declined'),
  },

  file: {
    getFields: mapOwnRecords(
      ({ files }) => files.records,
      ({ name, trashedAt }) => (trashedAt === DELETING_TRASHED_AT ? null : name),
    ),
    async create({ device, peer }, name) {
      const fileId = await device.session.files.uploadFile(await device.createLocalFile(name, name));
      await device.session.files.share(fileId, [peer.memberId]);
      return fileId;
    },
    update: ({ device }, id, name) => device.session.files.rename(id, name),
    async remove({ device }, id) {
      await device.session.files.trash([id]);
      await device.session.files.deletePermanently([id]);
    },
  },

  fileShare: {
    values: BOOLEAN_VALUES,
    getFields: mapOwnRecords(
      ({ files }) => files.records,
      ({ sharedWith, trashedAt }, { peer }) =>
        trashedAt === DELETING_TRASHED_AT ? null : String(sharedWith.includes(peer.memberId)),
    ),
    update: ({ device: { session }, peer }, id, value) =>
      value === 'true' ? session.files.share(id, [peer.memberId]) : session.files.unshare(id, peer.memberId),
  },

  signature: {
    getFields: mapMember(({ device }) => device.session.settings.store.getState().signature),
    update: ({ device }, _id, signature) => device.session.settings.update({ signature }),
  },

  displayName: {
    getFields: mapMember(
      ({ device }) => device.session.members.get(device.account.memberId)?.displayName ?? '',
    ),
    update: ({ device }, _id, displayName) => device.session.settings.setDisplayName(displayName),
  },
} satisfies Record<string, FieldKind>;

export type FieldKindName = keyof typeof kinds;

export const fieldKinds: Record<FieldKindName, FieldKind> = kinds;
