import { hasErrorCode, type ErrorCode } from '@waxwing/core/errors';

import { writeDraft } from '../mail';
import type { EditContext } from './editContext';
import { fieldKinds, type FieldKindName } from './fieldKinds';

export const OUTSIDE_ADDRESS = 'ingrid@nordicfreight.example';

export type EditSubject = FieldKindName | 'note' | 'sentMail';

export interface Edit {
  subject: EditSubject;
  /** An edit that the subject does not allow right now becomes one that it does. */
  operation: 'create' | 'update' | 'remove';
}

/** An edit that was not acknowledged may or may not have taken effect. */
interface Attempt {
  context: EditContext;
  isAcknowledged: boolean;
}

export interface FieldAttempt extends Attempt {
  kindName: FieldKindName;
  id: string;
  /** What the device showed before the edit. Null for a creation. */
  shownValue: string | null;
  /** Null for a removal. */
  value: string | null;
}

/** What the devices' users did in one sequence. */
export interface History {
  fields: FieldAttempt[];
  noteSaves: (Attempt & { words: string[] })[];
  /** The words of each note as it was shown when its user deleted it. */
  deletedNoteWords: string[];
  sentMails: (Attempt & { subject: string })[];
}

export function createHistory(): History {
  return { fields: [], noteSaves: [], deletedNoteWords: [], sentMails: [] };
}

/** Aliases are not queued, so they need an admin and a connection. */
const REFUSAL_CODES: Partial<Record<EditSubject, ErrorCode[]>> = { alias: ['offline', 'no-access'] };

/** Resolves with null when the edit was refused in a way that its screen reports. */
async function attemptEdit<Result>(
  edit: Promise<Result> | undefined,
  refusalCodes: ErrorCode[] = [],
): Promise<{ result: Result | undefined } | null> {
  try {
    return { result: await edit };
  } catch (error) {
    if (hasErrorCode(error, 'device-storage-failed', ...refusalCodes)) return null;
    throw error;
  }
}

/** Every device prefers the same item, so that their edits conflict. */
function chooseItem<Item extends { updatedAt: number }>(items: Item[]): Item | undefined {
  return items.sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

async function editField(
  context: EditContext,
  history: History,
  { subject: kindName, operation }: Edit & { subject: FieldKindName },
  uniqueValue: string,
): Promise<void> {
  const kind = fieldKinds[kindName];
  const field = chooseItem(kind.getFields(context));
  const isRemoval = operation === 'remove' && kind.remove !== undefined;
  const isCreation = operation === 'create' ? kind.create !== undefined : !isRemoval && !kind.update;
  if (field === undefined || isCreation) {
    const id = (await attemptEdit(kind.create?.(context, uniqueValue), REFUSAL_CODES[kindName]))?.result;
    if (id)
      history.fields.push({
        context,
        kindName,
        id,
        shownValue: null,
        value: uniqueValue,
        isAcknowledged: true,
      });
    return;
  }
  const { id, value: shownValue } = field;
  const value = kind.values?.[(kind.values.indexOf(shownValue) + 1) % kind.values.length] ?? uniqueValue;
  const outcome = await attemptEdit(
    isRemoval ? kind.remove?.(context, id) : kind.update?.(context, id, value),
    REFUSAL_CODES[kindName],
  );
  const isAcknowledged = outcome !== null;
  history.fields.push({ context, kindName, id, shownValue, value: isRemoval ? null : value, isAcknowledged });
}

async function editNote(
  context: EditContext,
  history: History,
  operation: Edit['operation'],
  word: string,
): Promise<void> {
  const { notes, services } = context.device.session;
  const note = operation === 'create' ? undefined : chooseItem(notes.records.getAll());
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
  history.noteSaves.push({ context, words, isAcknowledged: outcome !== null });
}

async function sendMail(context: EditContext, history: History, subject: string): Promise<void> {
  const { device, peer } = context;
  const draft = await writeDraft(device, { to: [peer.email, OUTSIDE_ADDRESS], subject });
  const outcome = await attemptEdit(device.session.mail.outbox.send(draft, { sendAt: 0 }));
  history.sentMails.push({ context, subject, isAcknowledged: outcome !== null });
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
  return editField(context, history, { subject, operation }, value);
}
