import type { FileEntry } from '@waxwing/client/files/fileTree';
import type { SearchKind } from '@waxwing/client/search/searchDocument';
import { getDay } from '@waxwing/core/calendar/days';
import { getRelevantOccurrence } from '@waxwing/core/calendar/occurrences';
import { getMessageTime } from '@waxwing/core/chat/message';
import type { ChatMessage } from '@waxwing/core/chat/schema';
import type { CalendarEvent } from '@waxwing/core/calendar/schema';
import { getContactName, type Contact } from '@waxwing/core/contacts/schema';
import { hasSenderWarning, type MailMessage } from '@waxwing/core/mail/schema';
import { getNoteTitle, type Note } from '@waxwing/core/notes/schema';
import { getDueInstant, isPastDue } from '@waxwing/core/tasks/dueDate';
import type { Task } from '@waxwing/core/tasks/schema';
import type { Session } from '@waxwing/client/session';
import type { RecordSource } from '@waxwing/client/sync/recordMap';
import type { Phrase } from '@waxwing/core/search/query';
import { Avatar, IconTile, Row, Tag } from '@waxwing/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeTimes, getEventTitle } from '../calendar/eventText.model';
import { ConversationAvatar } from '../chat/ConversationAvatar';
import { useConversation } from '../chat/useConversation';
import { useMemberNames } from '../chat/useMemberNames';
import { FileIcon } from '../files/FileIcon';
import { FOLDERS } from '../mail/folders';
import { LabelTags } from '../mail/labels/LabelMarks';
import { useLabels } from '../mail/labels/useLabels';
import { getSenderName, getSubjectText, SENDER_WARNING_TITLE } from '../mail/message.model';
import { SenderAvatar } from '../mail/SenderAvatar';
import { HitRow } from './HitRow';

interface ResultRowProps {
  id: string;
  text: string;
  phrases: readonly Phrase[];
}

type RecordRowProps<Item> = Omit<ResultRowProps, 'id'> & { record: Item };

function MailRow({ record, ...match }: RecordRowProps<MailMessage>): ReactElement {
  const navigation = useAppNavigation();
  const { id, threadId, folder, status, fromAddr, to, cc, bcc } = record;
  const isDraft = status === 'draft';
  const senderName = isDraft ? 'Draft' : getSenderName(record);
  const hasWarning = hasSenderWarning(record);
  const labels = useLabels(record.labelIds);
  const isSpamOrTrash = folder === 'spam' || folder === 'trash';
  return (
    <HitRow
      {...match}
      title={getSubjectText(record)}
      description={record.snippet ? `${senderName}: ${record.snippet}` : senderName}
      people={[fromAddr, ...to, ...cc, ...bcc]}
      meta={useFormatters().formatListTime(record.receivedAt)}
      leading={
        isDraft ? (
          <IconTile icon={FOLDERS.drafts.icon} />
        ) : (
          <SenderAvatar name={senderName} hasWarning={hasWarning} />
        )
      }
      onPress={() =>
        isDraft
          ? navigation.navigate('Compose', { draftId: id })
          : navigation.navigate('MailThread', { threadId, messageId: id, folder })
      }
    >
      {(hasWarning || isSpamOrTrash || labels.length > 0) && (
        <Row gap="xs" wrap>
          {hasWarning && <Tag label={SENDER_WARNING_TITLE} tone="danger" />}
          {isSpamOrTrash && <Tag label={FOLDERS[folder].label} icon={FOLDERS[folder].icon} />}
          <LabelTags labels={labels} />
        </Row>
      )}
    </HitRow>
  );
}

function ChatRow({ record, ...match }: RecordRowProps<ChatMessage>): ReactElement {
  const navigation = useAppNavigation();
  const { id, conversationId, senderId } = record;
  const { peerId, title } = useConversation(conversationId);
  const { getFirstName } = useMemberNames();
  return (
    <HitRow
      {...match}
      title={title}
      author={senderId === peerId ? undefined : getFirstName(senderId)}
      meta={useFormatters().formatListTime(getMessageTime(record))}
      leading={<ConversationAvatar peerId={peerId} title={title} />}
      onPress={() => navigation.navigate('Conversation', { conversationId, messageId: id })}
    />
  );
}

function ContactRow({ record, ...match }: RecordRowProps<Contact>): ReactElement {
  const navigation = useAppNavigation();
  const name = getContactName(record);
  return (
    <HitRow
      {...match}
      title={name}
      leading={<Avatar name={name} />}
      onPress={() => navigation.navigate('ContactDetail', { contactId: record.id })}
    />
  );
}

function FileRow({ record, phrases }: RecordRowProps<FileEntry>): ReactElement {
  const navigation = useAppNavigation();
  const { files, identity } = useSession();
  const { formatListTime, formatSize } = useFormatters();
  const rootName = record.ownerId === identity.memberId ? 'My files' : 'Shared with me';
  const folderName = useRecord(files.entries, record.parentId)?.name ?? rootName;
  const isFolder = record.kind === 'folder';
  return (
    <HitRow
      phrases={phrases}
      title={record.name}
      description={isFolder ? folderName : `${folderName}, ${formatSize(record.sizeBytes)}`}
      meta={formatListTime(record.modifiedAt)}
      leading={<FileIcon file={record} />}
      onPress={() =>
        isFolder
          ? navigation.navigate('FileFolder', { folderId: record.id })
          : navigation.navigate('FileViewer', { fileId: record.id })
      }
    />
  );
}

function EventRow({ record, ...match }: RecordRowProps<CalendarEvent>): ReactElement {
  const navigation = useAppNavigation();
  const { connection } = useSession();
  const formatters = useFormatters();
  const { timeZone } = formatters.locale;
  const occurrence = getRelevantOccurrence(record, getDay(connection.getServerTime(), timeZone), timeZone);
  const people = record.organizer ? [record.organizer, ...record.attendees] : record.attendees;
  return (
    <HitRow
      {...match}
      title={getEventTitle(record)}
      description={describeTimes(occurrence, formatters)[1]}
      people={people.map(({ name, email }) => `${name} ${email}`.trim())}
      meta={formatters.formatDate(getDueInstant(occurrence.startAt, !occurrence.allDay, timeZone))}
      leading={<IconTile icon={Calendar} />}
      onPress={() => navigation.navigate('EventDetail', { eventId: record.id })}
    />
  );
}

function TaskRow({ record, phrases }: RecordRowProps<Task>): ReactElement {
  const navigation = useAppNavigation();
  const { tasks, connection } = useSession();
  const { formatDate, locale } = useFormatters();
  const { dueAt, hasDueTime, status } = record;
  const isOverdue = status !== 'done' && isPastDue(record, connection.getServerTime(), locale.timeZone);
  const descriptionParts = [
    tasks.getList(record.listId)?.name,
    status === 'done' && 'done',
    isOverdue && 'overdue',
  ];
  return (
    <HitRow
      phrases={phrases}
      title={record.title}
      description={descriptionParts.filter(Boolean).join(', ')}
      meta={dueAt === null ? undefined : formatDate(getDueInstant(dueAt, hasDueTime, locale.timeZone))}
      leading={<IconTile icon={ListChecks} />}
      onPress={() => navigation.navigate('TaskEditor', { taskId: record.id })}
    />
  );
}

function NoteRow({ record, ...match }: RecordRowProps<Note>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <HitRow
      {...match}
      title={getNoteTitle(record)}
      meta={useFormatters().formatListTime(record.editedAt)}
      leading={<IconTile icon={NotebookPen} />}
      onPress={() => navigation.navigate('NoteEditor', { noteId: record.id })}
    />
  );
}

/** The row follows its own record, and is empty from the moment that the record is gone. */
function createResultRow<Item>(
  getRecords: (session: Session) => RecordSource<Item>,
  RecordRow: ComponentType<RecordRowProps<Item>>,
): ComponentType<ResultRowProps> {
  return memo(function ResultRow({ id, ...match }: ResultRowProps) {
    const record = useRecord(getRecords(useSession()), id);
    return record ? <RecordRow record={record} {...match} /> : null;
  });
}

export const RESULT_ROWS: Record<SearchKind, ComponentType<ResultRowProps>> = {
  mail: createResultRow(({ mail }) => mail.messages, MailRow),
  chat: createResultRow(({ chat }) => chat.messages, ChatRow),
  contacts: createResultRow(({ contacts }) => contacts.records, ContactRow),
  files: createResultRow(({ files }) => files.entries, FileRow),
  events: createResultRow(({ calendar }) => calendar.events, EventRow),
  tasks: createResultRow(({ tasks }) => tasks.records, TaskRow),
  notes: createResultRow(({ notes }) => notes.records, NoteRow),
};
