import { hasErrorCode } from '@waxwing/core/errors';
import type { SyncedRecord } from '@waxwing/core/sync/document';
import fc from 'fast-check';

import { writeDraft } from '../mail';
import type { TestAccount } from '../testDevice';
import { recordKinds, type EditContext, type RecordKindName } from './recordKinds';

export const OUTSIDE_ADDRESS = 'ingrid@nordicfreight.example';

export type EditSubject = RecordKindName | 'note' | 'sentMail';

export interface Edit {
  subject: EditSubject;
  /** Without a record to update or remove, the edit creates one. */
  operation: 'create' | 'update' | 'remove';
}

/** An edit that was not acknowledged may or may not have taken effect. */
interface Attempt {
  account: TestAccount;
  isAcknowledged: boolean;
}

export interface RecordAttempt extends Attempt {
  kindName: RecordKindName;
  id: string;
  /** What the device showed before the edit. Null for a creation. */
  shownValue: string | null;
  /** Null for a removal. */
  value: string | null;
}

/** What the devices' users did in one sequence. */
export interface History {
  records: RecordAttempt[];
  noteSaves: (Attempt & { words: string[] })[];
  /** The words of each note as it was shown when its user deleted it. */
  deletedNoteWords: string[];
  sentMails: (Attempt & { subject: string })[];
}

export const subjectArbitrary = fc.constantFrom<EditSubject>(
  ...(Object.keys(recordKinds) as RecordKindName[]),
  'note',
  'note',
  'sentMail',
);
export const operationArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constant('update') },
  { weight: 1, arbitrary: fc.constant('create') },
  { weight: 1, arbitrary: fc.constant('remove') },
);

export function createHistory(): History {
  return { records: [], noteSaves: [], deletedNoteWords: [], sentMails: [] };
}

/** Resolves with null when the device refused to store the edit, and rejects for any other error. */
async function attemptEdit<Result>(edit: Promise<Result>): Promise<{ result: Result } | null> {
  try {
    return { result: await edit };
  } catch (error) {
    if (hasErrorCode(error, 'device-storage-failed')) return null;
    throw error;
  }
}

/** Every device prefers the same record, so that their edits conflict. */
function chooseRecord<Item extends SyncedRecord>(records: Item[]): Item | undefined {
  return records.sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

async function editRecord(
  context: EditContext,
  history: History,
  { kindName, operation, value }: { kindName: RecordKindName; operation: Edit['operation']; value: string },
): Promise<void> {
  const { session, account } = context.device;
  const kind = recordKinds[kindName];
  const record = chooseRecord(
    kind
      .getCollection(session)
      .getAll()
      .filter((item) => kind.isEditable?.(item, session) ?? item.ownerId === account.memberId),
  );
  if (record === undefined || operation === 'create') {
    const id = (await attemptEdit(kind.create(context, value)))?.result;
    if (id) history.records.push({ account, kindName, id, shownValue: null, value, isAcknowledged: true });
    return;
  }
  const remove = operation === 'remove' ? kind.remove : undefined;
  const outcome = await attemptEdit(remove ? remove(context, record) : kind.update(context, record, value));
  history.records.push({
    account,
    kindName,
    id: record.id,
    shownValue: kind.getValue(record),
    value: remove ? null : value,
    isAcknowledged: outcome !== null,
  });
}

async function editNote(
  { device }: EditContext,
  history: History,
  operation: Edit['operation'],
  word: string,
): Promise<void> {
  const { notes, services } = device.session;
  const note = operation === 'create' ? undefined : chooseRecord(notes.records.getAll());
  const shownWords = note?.bodyHtml.split(' ') ?? [];
  if (note && operation === 'remove') {
    history.deletedNoteWords.push(...shownWords);
    await attemptEdit(notes.deletePermanently([note]));
    return;
  }
  const words = [...shownWords, word];
  const content = { title: 'Minutes', bodyHtml: words.join(' ') };
  const outcome = await attemptEdit(
    notes.saveText(note?.id ?? services.crypto.createId(), content, note?.textVersion ?? {}),
  );
  history.noteSaves.push({ account: device.account, words, isAcknowledged: outcome !== null });
}

async function sendMail({ device, peer }: EditContext, history: History, subject: string): Promise<void> {
  const draft = await writeDraft(device, { to: [peer.email, OUTSIDE_ADDRESS], subject });
  const outcome = await attemptEdit(device.session.mail.outbox.send(draft, { sendAt: 0 }));
  history.sentMails.push({ account: device.account, subject, isAcknowledged: outcome !== null });
}

/** Makes the edit as a screen would, with `value` unique to it, and records it in `history`. */
export function applyEdit(
  context: EditContext,
  history: History,
  { subject, operation }: Edit,
  value: string,
): Promise<void> {
  if (subject === 'note') return editNote(context, history, operation, value);
  if (subject === 'sentMail') return sendMail(context, history, value);
  return editRecord(context, history, { kindName: subject, operation, value });
}
