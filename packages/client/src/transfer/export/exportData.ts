import { encodeUtf8 } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import type { SyncedRecord } from '@waxwing/core/sync/document';
import { serializeTasksCsv } from '@waxwing/core/transfer/tasksCsv';
import { assertNotCancelled, waitForMacrotask, waitForState, type ProgressOptions } from '../../async';
import type { LocalFile } from '../../services';
import type { Collection } from '../../sync/collection';
import { exportChats } from './exportChats';
import { getMemberName, type ExportContext, type Exporter, type ExportOutput } from './exporter';
import { exportMail } from './exportMail';
import { exportNotes } from './exportNotes';
import { createFileNameGenerator } from './fileNames';
import { createOutputFile, type OutputFile } from './outputFile';

export const EXPORT_KINDS = ['mail', 'chats', 'calendar', 'contacts', 'notes', 'tasks'] as const;
const YIELD_INTERVAL_MS = 50;

export type ExportKind = (typeof EXPORT_KINDS)[number];

export interface DataExport {
  files: LocalFile[];
  /** Messages and attachments that could not be read. */
  omittedCount: number;
  /** Call it once the share sheet has closed. What remains is deleted at the next start. */
  remove(): Promise<void>;
}

type SourceCollection = Pick<Collection<SyncedRecord>, 'status' | 'waitUntilLoaded' | 'getAll'>;

function createTextExporter(
  name: string,
  mime: string,
  getText: (context: ExportContext) => Promise<string> | string,
): Exporter {
  return async (context, output) => output.createFile(name, mime).write(encodeUtf8(await getText(context)));
}

function serializeTasks(context: ExportContext): string {
  const { tasks } = context;
  return serializeTasksCsv(
    tasks.records.getAll().map((task) => ({
      ...task,
      listName: tasks.getList(task.listId)?.name ?? '',
      assigneeName: task.assigneeId === null ? '' : getMemberName(context, task.assigneeId),
    })),
  );
}

const EXPORTERS: Record<ExportKind, Exporter> = {
  mail: exportMail,
  chats: exportChats,
  calendar: createTextExporter('Calendar.ics', 'text/calendar', ({ calendar }) => calendar.exportText()),
  contacts: createTextExporter('Contacts.vcf', 'text/vcard', ({ contacts }) => contacts.exportText()),
  notes: exportNotes,
  tasks: createTextExporter('Tasks.csv', 'text/csv', serializeTasks),
};

/** The first collection holds the kind's records, and the others what they refer to. */
function getCollections(context: ExportContext, kind: ExportKind): [SourceCollection, ...SourceCollection[]] {
  const { mail, chat, calendar, contacts, notes, tasks, members } = context;
  switch (kind) {
    case 'mail':
      return [mail.messages, mail.labels];
    case 'chats':
      return [chat.messages, chat.reactions, chat.membership.conversations, members];
    case 'calendar':
      return [calendar.events];
    case 'contacts':
      return [contacts.records];
    case 'notes':
      return [notes.records];
    case 'tasks':
      return [tasks.records, tasks.lists, members];
  }
}

/** An export from a device that is still on its first sync would silently lack records. */
async function waitUntilComplete(
  { connection }: ExportContext,
  { status, waitUntilLoaded }: SourceCollection,
): Promise<void> {
  await waitUntilLoaded();
  await Promise.race([
    waitForState(status, ({ isComplete }) => isComplete),
    waitForState(connection.store, (state) => state.status === 'offline'),
  ]);
  if (!status.getState().isComplete) throw new AppError('offline', 'The first sync has not finished');
}

export async function exportData(
  context: ExportContext,
  kinds: readonly ExportKind[],
  { signal, onProgress }: ProgressOptions,
): Promise<DataExport> {
  const { fileSystem, crypto, clock } = context.services;
  const directory = [context.identity.memberId, crypto.createId()];
  const remove = (): Promise<void> => fileSystem.remove(fileSystem.getUri('temporary', ...directory));
  const collectionsByKind = kinds.map((kind) => getCollections(context, kind));
  for (const collection of collectionsByKind.flat()) await waitUntilComplete(context, collection);

  const recordCounts = collectionsByKind.map(([records]) => records.getAll().length);
  const totalCount = recordCounts.reduce((sum, count) => sum + count, 0);
  const nameFile = createFileNameGenerator();
  const outputFiles: OutputFile[] = [];
  let omittedCount = 0;
  let yieldAt = 0;

  const createOutput = (exportedCount: number, recordCount: number): ExportOutput => ({
    signal,
    createFile(requestedName, mime) {
      const name = nameFile(requestedName);
      const file = createOutputFile(fileSystem, {
        uri: fileSystem.getUri('temporary', ...directory, name),
        name,
        mime,
      });
      outputFiles.push(file);
      return file;
    },
    async reportProgress(progress) {
      assertNotCancelled(signal);
      if (clock.now() < yieldAt) return;
      onProgress?.((exportedCount + progress * recordCount) / totalCount);
      await waitForMacrotask();
      yieldAt = clock.now() + YIELD_INTERVAL_MS;
    },
    reportOmission() {
      omittedCount++;
    },
  });

  try {
    let exportedCount = 0;
    for (const [index, kind] of kinds.entries()) {
      const recordCount = recordCounts[index] ?? 0;
      if (recordCount > 0) await EXPORTERS[kind](context, createOutput(exportedCount, recordCount));
      exportedCount += recordCount;
    }
    const files: LocalFile[] = [];
    for (const file of outputFiles) files.push(await file.close());
    assertNotCancelled(signal);
    return { files, omittedCount, remove };
  } catch (error) {
    await remove();
    throw error;
  }
}
