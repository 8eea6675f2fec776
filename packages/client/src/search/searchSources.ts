import { getMessageTime } from '@waxwing/core/chat/message';
import type { ChatMessage } from '@waxwing/core/chat/schema';
import type { CalendarEvent } from '@waxwing/core/calendar/schema';
import { getPhoneDigits } from '@waxwing/core/contacts/matching';
import { getContactName, type Contact } from '@waxwing/core/contacts/schema';
import { getHtmlText } from '@waxwing/core/mail/mailHtml';
import type { MailBody, MailMessage } from '@waxwing/core/mail/schema';
import { getNoteText } from '@waxwing/core/notes/noteHtml';
import type { Note } from '@waxwing/core/notes/schema';
import type { CalendarFeature } from '../calendar/calendarFeature';
import type { ChatFeature } from '../chat/chatFeature';
import type { ContactsFeature } from '../contacts/contactsFeature';
import type { FilesFeature } from '../files/filesFeature';
import type { MailFeature } from '../mail/mailFeature';
import type { NotesFeature } from '../notes/notesFeature';
import type { RecordSource } from '../sync/recordMap';
import type { TasksFeature } from '../tasks/tasksFeature';
import type { IndexEntry } from './indexTables';
import {
  ATTACHMENT_TAG,
  getAuthorTag,
  getLabelTag,
  type SearchDocument,
  type SearchKind,
} from './searchDocument';

export interface SearchedFeatures {
  mail: MailFeature;
  chat: ChatFeature;
  contacts: ContactsFeature;
  files: FilesFeature;
  calendar: CalendarFeature;
  tasks: TasksFeature;
  notes: NotesFeature;
}

/** The items of one kind, as the indexer sees them. */
export interface SearchSource {
  waitUntilLoaded(): Promise<void>;
  getIds(): string[];
  /** Null for an item that is gone or is not searchable. */
  getVersion(id: string): string | null;
  readEntry(id: string): Promise<IndexEntry | null>;
  /** Reports the items whose entry is outdated. */
  subscribe(listener: (ids: string[]) => void): void;
}

interface SourceDefinition<Item> {
  records: RecordSource<Item>;
  waitUntilLoaded(): Promise<void>;
  isSearchable?(record: Item): boolean;
  /** For large or numerous records. The default is the JSON of the document. */
  getVersion?(record: Item): string;
  buildDocument(record: Item): SearchDocument | Promise<SearchDocument>;
}

function createSource<Item>(definition: SourceDefinition<Item>): SearchSource {
  const { records, waitUntilLoaded, isSearchable = () => true, buildDocument } = definition;

  function getRecordVersion(record: Item | undefined): string | null {
    if (record === undefined || !isSearchable(record)) return null;
    return definition.getVersion?.(record) ?? JSON.stringify(buildDocument(record));
  }

  return {
    waitUntilLoaded,
    getIds: () => [...records.store.getState().records.keys()],
    getVersion: (id) => getRecordVersion(records.get(id)),
    async readEntry(id) {
      const record = records.get(id);
      const version = getRecordVersion(record);
      if (record === undefined || version === null) return null;
      const document = await buildDocument(record);
      // No record has the empty version, so the next start reads a partial document again.
      return { id, version: document.isPartial ? '' : version, document };
    },
    subscribe: (listener) =>
      records.subscribe((changes) =>
        listener(
          changes
            .filter(({ previous, current }) => getRecordVersion(previous) !== getRecordVersion(current))
            .map(({ id }) => id),
        ),
      ),
  };
}

function joinTexts(texts: readonly (string | null | undefined)[]): string {
  return texts.filter(Boolean).join(' · ');
}

function buildMailDocument(message: MailMessage, body: MailBody | null): SearchDocument {
  const { subject, fromName, fromAddr, to, cc, bcc, authorId, attachmentCount, labelIds } = message;
  const parts = body
    ? [getHtmlText(body.bodyHtml), ...body.attachments.map(({ name }) => name)]
    : [message.snippet, message.firstAttachmentName];
  return {
    time: message.receivedAt,
    title: subject,
    text: joinTexts(parts),
    sender: `${fromName} ${fromAddr}`,
    recipients: [...to, ...cc, ...bcc].join(' '),
    tags: [
      getAuthorTag(authorId),
      ...labelIds.map(getLabelTag),
      ...(attachmentCount > 0 ? [ATTACHMENT_TAG] : []),
    ],
    isPartial: body === null,
  };
}

function createMailSource({ messages, bodies }: MailFeature): SearchSource {
  const source = createSource<MailMessage>({
    records: messages,
    waitUntilLoaded: messages.waitUntilLoaded,
    // Only a draft's content changes, so reading, starring and moving index nothing again.
    getVersion: ({ receivedAt, draft, updatedAt, labelIds }) =>
      `${receivedAt}/${draft ? updatedAt : ''}/${labelIds.join()}`,
    buildDocument: async (message) => buildMailDocument(message, await bodies.readStored(message.id)),
  });
  return {
    ...source,
    subscribe(listener) {
      source.subscribe(listener);
      bodies.subscribe((messageId) => listener([messageId]));
    },
  };
}

function buildChatDocument(message: ChatMessage): SearchDocument {
  const attachmentNames = message.content?.attachments.map(({ name }) => name) ?? [];
  return {
    time: getMessageTime(message),
    title: '',
    text: joinTexts([message.content?.text, ...attachmentNames]),
    tags: [getAuthorTag(message.senderId), ...(attachmentNames.length > 0 ? [ATTACHMENT_TAG] : [])],
  };
}

function buildContactDocument(contact: Contact): SearchDocument {
  const { company, emails, phones, notes } = contact;
  return {
    time: contact.updatedAt,
    title: getContactName(contact),
    text: joinTexts([company, ...emails, ...phones, notes]),
    keywords: phones.map(getPhoneDigits).join(' '),
  };
}

function buildEventDocument(event: CalendarEvent): SearchDocument {
  const { location, description, overrides, attendees, organizer } = event;
  const overriddenTexts = overrides.flatMap((override) => [
    override.title,
    override.location,
    override.description,
  ]);
  return {
    time: event.startAt,
    title: event.title,
    text: joinTexts([location, description, ...overriddenTexts]),
    sender: joinTexts([organizer?.name, organizer?.email]),
    recipients: joinTexts(attendees.flatMap(({ name, email }) => [name, email])),
    tags: organizer ? [] : [getAuthorTag(event.ownerId)],
  };
}

function buildNoteDocument({ editedAt, title, bodyHtml }: Note): SearchDocument {
  return { time: editedAt, title, text: getNoteText(bodyHtml) };
}

export function createSearchSources(features: SearchedFeatures): Record<SearchKind, SearchSource> {
  const { mail, chat, contacts, files, calendar, tasks, notes } = features;
  return {
    mail: createMailSource(mail),
    chat: createSource({
      records: chat.messages,
      waitUntilLoaded: chat.messages.waitUntilLoaded,
      isSearchable: ({ content }) => content !== null && !content.isDeleted,
      getVersion: (message) => `${getMessageTime(message)}/${message.content?.editedAt}`,
      buildDocument: buildChatDocument,
    }),
    contacts: createSource({
      records: contacts.records,
      waitUntilLoaded: contacts.records.waitUntilLoaded,
      buildDocument: buildContactDocument,
    }),
    files: createSource({
      records: files.entries,
      waitUntilLoaded: files.records.waitUntilLoaded,
      isSearchable: ({ isInTrash }) => !isInTrash,
      buildDocument: ({ modifiedAt, name, ownerId }) => ({
        time: modifiedAt,
        title: name,
        text: '',
        tags: [getAuthorTag(ownerId)],
      }),
    }),
    events: createSource({
      records: calendar.events,
      waitUntilLoaded: calendar.events.waitUntilLoaded,
      isSearchable: ({ isCancelled }) => !isCancelled,
      buildDocument: buildEventDocument,
    }),
    tasks: createSource({
      records: tasks.records,
      waitUntilLoaded: tasks.records.waitUntilLoaded,
      buildDocument: ({ dueAt, createdAt, title }) => ({ time: dueAt ?? createdAt, title, text: '' }),
    }),
    notes: createSource({
      records: notes.records,
      waitUntilLoaded: notes.records.waitUntilLoaded,
      isSearchable: ({ trashedAt }) => trashedAt === null,
      getVersion: ({ textId, title }) => `${textId}/${title}`,
      buildDocument: buildNoteDocument,
    }),
  };
}
