import type { Session } from '@waxwing/client/session';
import type { Collection } from '@waxwing/client/sync/collection';
import { createEventForm } from '@waxwing/core/calendar/eventForm';
import { getOccurrence } from '@waxwing/core/calendar/occurrences';
import type { SyncedRecord } from '@waxwing/core/sync/document';

import { buildEventForm } from '../calendar';
import { buildContactFields } from '../contacts';
import { writeDraft } from '../mail';
import type { MemberDevice, TestAccount } from '../testDevice';

/** One device, the workspace's other member, and what the two share. */
export interface EditContext {
  device: MemberDevice;
  peer: TestAccount;
  conversationId: string;
  listId: string;
}

/** A kind of record, seen as one text value that devices write concurrently. */
export interface RecordKind<Item extends SyncedRecord = SyncedRecord> {
  getCollection(session: Session): Collection<Item>;
  getValue(record: Item): string;
  /** The default is that the member owns it. */
  isEditable?(record: Item, session: Session): boolean;
  /** Resolves with the record's id. */
  create(context: EditContext, value: string): Promise<string>;
  update(context: EditContext, record: Item, value: string): Promise<unknown>;
  remove?(context: EditContext, record: Item): Promise<unknown>;
}

const defineKind = <Item extends SyncedRecord>(kind: RecordKind<Item>): RecordKind =>
  kind as unknown as RecordKind;

export const recordKinds = {
  contact: defineKind({
    getCollection: ({ contacts }) => contacts.records,
    getValue: ({ name }) => name,
    create: ({ device }, name) => device.session.contacts.records.create(buildContactFields({ name })),
    update: ({ device }, { id }, name) => device.session.contacts.records.update(id, { name }),
    remove: ({ device }, { id }) => device.session.contacts.records.remove(id),
  }),

  task: defineKind({
    getCollection: ({ tasks }) => tasks.records,
    getValue: ({ title }) => title,
    isEditable: () => true,
    create: ({ device, listId }, title) => device.session.tasks.createTask({ listId, title }),
    update: ({ device }, { id }, title) => device.session.tasks.updateTask(id, { title }),
    remove: ({ device }, { id }) => device.session.tasks.deleteTask(id),
  }),

  taskList: defineKind({
    getCollection: ({ tasks }) => tasks.lists,
    getValue: ({ name }) => name,
    create: ({ device }, name) => device.session.tasks.createList(name),
    update: ({ device }, { id }, name) => device.session.tasks.renameList(id, name),
  }),

  event: defineKind({
    getCollection: ({ calendar }) => calendar.events,
    getValue: ({ title }) => title,
    create: ({ device, peer }, title) =>
      device.session.calendar.createEvent(
        buildEventForm({ title, attendees: [{ name: peer.displayName, email: peer.email }] }),
      ),
    update({ device }, event, title) {
      const occurrence = getOccurrence(event, event.startAt);
      return device.session.calendar.editEvent(
        occurrence,
        { ...createEventForm(occurrence, 'UTC'), title },
        'all',
      );
    },
    remove: ({ device }, event) =>
      device.session.calendar.deleteEvent(getOccurrence(event, event.startAt), 'all'),
  }),

  file: defineKind({
    getCollection: ({ files }) => files.records,
    getValue: ({ name }) => name,
    async create({ device, peer }, name) {
      const fileId = await device.session.files.uploadFile(await device.createLocalFile(name, name));
      await device.session.files.share(fileId, [peer.memberId]);
      return fileId;
    },
    update: ({ device }, { id }, name) => device.session.files.rename(id, name),
  }),

  draft: defineKind({
    getCollection: ({ mail }) => mail.messages,
    getValue: ({ subject }) => subject,
    // The draft of an interrupted send has recipients, and is left alone.
    isEditable: ({ status, to }) => status === 'draft' && to.length === 0,
    async create({ device }, subject) {
      const draft = await writeDraft(device, { subject });
      await device.session.mail.drafts.save(draft);
      return draft.id;
    },
    async update({ device }, { id }, subject) {
      const { drafts } = device.session.mail;
      await drafts.save({ ...(await drafts.open(id)), subject });
    },
    remove: ({ device }, { id }) => device.session.mail.deleteMessages([id]),
  }),

  chatMessage: defineKind({
    getCollection: ({ chat }) => chat.messages,
    getValue: ({ content }) => content?.text ?? '',
    create: ({ device, conversationId }, text) => device.session.chat.sendMessage(conversationId, { text }),
    update: ({ device }, { id }, text) => device.session.chat.editMessage(id, text),
  }),
};

export type RecordKindName = keyof typeof recordKinds;

/** By Firestore collection: every one that an edit above, a note or a sent mail changes. */
export function getCollections(
  session: Session,
): Record<string, Pick<Collection<SyncedRecord>, 'getAll' | 'waitUntilLoaded'>> {
  return {
    contacts: session.contacts.records,
    tasks: session.tasks.records,
    taskLists: session.tasks.lists,
    events: session.calendar.events,
    files: session.files.records,
    notes: session.notes.records,
    mailMessages: session.mail.messages,
    conversations: session.chat.membership.conversations,
    chatMessages: session.chat.messages,
    chatReceipts: session.chat.receipts,
    keyPins: session.keyring.pins.records,
  };
}
