import { hasErrorCode } from '@waxwing/core/errors';
import type { BlobsFeature } from '../../blobs/blobsFeature';
import type { CalendarFeature } from '../../calendar/calendarFeature';
import type { ChatFeature } from '../../chat/chatFeature';
import type { ContactsFeature } from '../../contacts/contactsFeature';
import type { MailFeature } from '../../mail/mailFeature';
import type { NotesFeature } from '../../notes/notesFeature';
import type { SessionContext } from '../../sessionContext';
import type { TasksFeature } from '../../tasks/tasksFeature';
import type { OutputFile } from './outputFile';

export interface ExportContext extends SessionContext {
  blobs: BlobsFeature;
  mail: MailFeature;
  chat: ChatFeature;
  calendar: CalendarFeature;
  contacts: ContactsFeature;
  notes: NotesFeature;
  tasks: TasksFeature;
}

/** What the exporter of one kind of data writes to. */
export interface ExportOutput {
  signal: AbortSignal | undefined;
  /** A repeated `name` is numbered. */
  createFile(name: string, mime: string): OutputFile;
  /** Reports the progress within this kind, and lets the screen update. Throws `cancelled`. */
  reportProgress(progress: number): Promise<void>;
  /** Counts an item that could not be read. */
  reportOmission(): void;
}

export type Exporter = (context: ExportContext, output: ExportOutput) => Promise<void>;

/** Resolves with null for an item that no retry could read, so that it does not block the rest. */
export async function readOrOmit<Item>(
  output: Pick<ExportOutput, 'reportOmission'>,
  reading: Promise<Item>,
): Promise<Item | null> {
  try {
    return await reading;
  } catch (error) {
    if (!hasErrorCode(error, 'decryption-failed', 'chunk-missing', 'not-found', 'no-access')) throw error;
    output.reportOmission();
    return null;
  }
}

export function getMemberName({ members }: ExportContext, memberId: string): string {
  return members.get(memberId)?.displayName ?? 'Former member';
}
