import { isDeepStrictEqual } from 'node:util';

import type { SyncedRecord } from '@waxwing/core/sync/document';

import type { TestBackend } from '../testBackend';
import type { MemberDevice } from '../testDevice';
import type { EditContext } from './editContext';
import { OUTSIDE_ADDRESS, type FieldAttempt, type History } from './edits';
import { fieldKinds } from './fieldKinds';

export interface Outcome {
  backend: TestBackend;
  contexts: EditContext[];
  history: History;
}

function getDevices({ contexts }: Outcome): MemberDevice[] {
  return contexts.map(({ device }) => device);
}

function getContextsOfMember({ contexts }: Outcome, { device: { account } }: EditContext): EditContext[] {
  return contexts.filter(({ device }) => device.account.memberId === account.memberId);
}

export function isReader({ account }: MemberDevice, readerIds: string[]): boolean {
  return readerIds.includes(account.memberId) || readerIds.includes(account.workspaceId);
}

function findQueuedMutations(outcome: Outcome): string[] {
  return getDevices(outcome).flatMap(({ session: { sync } }) =>
    sync.queue.store
      .getState()
      .mutations.map(
        ({ id, description }) =>
          `${description} is queued: ${JSON.stringify(sync.replayer.store.getState().failures[id])}`,
      ),
  );
}

function findUnsyncedDevices(outcome: Outcome): string[] {
  return getDevices(outcome).flatMap(({ session: { connection, sync } }, deviceIndex) => {
    const unsyncedNames = [...sync.getCollections()].flatMap(([name, { status }]) =>
      status.getState().isCurrent ? [] : name,
    );
    if (unsyncedNames.length === 0) return [];
    return `deviceIndex ${deviceIndex} is ${connection.store.getState().status}, and not current in ${unsyncedNames.join()}`;
  });
}

/** Every reader of a record holds it, and all hold the same. */
function findDifferingCopies(outcome: Outcome): string[] {
  const deviceCollections = getDevices(outcome).map((device) => ({
    device,
    collections: device.session.sync.getCollections(),
  }));
  const describeCopies = (name: string, record: SyncedRecord): string[] =>
    deviceCollections.flatMap(({ device, collections }, deviceIndex) => {
      const copy = collections.get(name)?.get(record.id);
      return !isReader(device, record.readerIds) || isDeepStrictEqual(copy, record)
        ? []
        : `deviceIndex ${deviceIndex} in ${name} holds ${JSON.stringify(copy)}, not ${JSON.stringify(record)}`;
    });
  return deviceCollections.flatMap(({ collections }) =>
    [...collections].flatMap(([name, records]) =>
      records.getAll().flatMap((record) => describeCopies(name, record)),
    ),
  );
}

/** Each device holds exactly the documents that it can read, in the server's version. */
async function findDifferencesFromServer(outcome: Outcome, collectionName: string): Promise<string[]> {
  const { docs } = await outcome.backend.firestore
    .collection(collectionName)
    .where('deletedAt', '==', null)
    .select('readerIds', 'updatedAt')
    .get();
  return getDevices(outcome).flatMap((device, deviceIndex) => {
    const records = device.session.sync.getCollections().get(collectionName)?.getAll() ?? [];
    const storedVersions = docs
      .filter((document) => isReader(device, document.get('readerIds')))
      .map((document) => `${document.id}@${document.get('updatedAt')}`);
    const heldVersions = records.map(({ id, updatedAt }) => `${id}@${updatedAt}`);
    return [
      ...storedVersions
        .filter((version) => !heldVersions.includes(version))
        .map((version) => `lacks ${version}`),
      ...heldVersions
        .filter((version) => !storedVersions.includes(version))
        .map((version) => `holds ${version}`),
    ].map((problem) => `deviceIndex ${deviceIndex} in ${collectionName} ${problem}`);
  });
}

/** Whether a later acknowledged edit was made on the result of `attempt`, and so has to win against it. */
function isReplaced(attempt: FieldAttempt, attemptsOnField: FieldAttempt[]): boolean {
  const hasUniqueValue = fieldKinds[attempt.kindName].values === undefined;
  return attemptsOnField
    .slice(attemptsOnField.indexOf(attempt) + 1)
    .filter(({ isAcknowledged, value }) => isAcknowledged && value !== null)
    .some(
      ({ context, shownValue }) =>
        context === attempt.context || (hasUniqueValue && shownValue === attempt.value),
    );
}

/** Only a removal or a concurrent edit may override an acknowledged edit, never a value that was replaced. */
function isEditLost(outcome: Outcome, attempt: FieldAttempt): boolean {
  const attemptsOnRecord = outcome.history.fields.filter(({ id }) => id === attempt.id);
  const attemptsOnField = attemptsOnRecord.filter(({ kindName }) => kindName === attempt.kindName);
  return getContextsOfMember(outcome, attempt.context).some((context) => {
    const field = fieldKinds[attempt.kindName].getFields(context).find(({ id }) => id === attempt.id);
    if (field === undefined) return !attemptsOnRecord.some(({ value }) => value === null);
    const isRemovalUndone = attempt.value === null && !fieldKinds[attempt.kindName].isRestoredByEdit;
    return (
      isRemovalUndone ||
      !attemptsOnField.some(
        (candidate) => candidate.value === field.value && !isReplaced(candidate, attemptsOnField),
      )
    );
  });
}

function findLostEdits(outcome: Outcome): string[] {
  return outcome.history.fields
    .filter((attempt) => attempt.isAcknowledged && isEditLost(outcome, attempt))
    .map(({ context, kindName, id, shownValue, value }) => {
      const field = fieldKinds[kindName].getFields(context).find((other) => other.id === id);
      const deviceIndex = outcome.contexts.indexOf(context);
      return `deviceIndex ${deviceIndex} changed ${kindName} ${id} from ${shownValue} to ${value}, and shows ${field?.value}`;
    });
}

function findLostNoteText(outcome: Outcome): string[] {
  const { noteSaves, deletedNoteWords } = outcome.history;
  return noteSaves
    .filter(({ isAcknowledged }) => isAcknowledged)
    .flatMap(({ context, words }) =>
      getContextsOfMember(outcome, context).flatMap(({ device: { session } }) => {
        const keptWords = session.notes.records.getAll().flatMap(({ bodyHtml }) => bodyHtml.split(' '));
        return words.filter((word) => !keptWords.includes(word) && !deletedNoteWords.includes(word));
      }),
    )
    .map((word) => `No note holds the word ${word}`);
}

function findMiscountedMail({ backend, contexts, history }: Outcome): string[] {
  return history.sentMails.flatMap(({ subject, isAcknowledged }) => {
    const copyCounts = [
      backend.smtpSink.getMessagesTo(OUTSIDE_ADDRESS).map(({ parsed }) => parsed),
      ...contexts.map(({ device }) => device.session.mail.messages.getAll()),
    ].map((messages) => messages.filter((message) => message.subject === subject).length);
    const isCorrect = copyCounts.every((count) => (isAcknowledged ? count === 1 : count <= 1));
    return isCorrect ? [] : [`The mail ${subject} has copyCounts ${copyCounts.join()}`];
  });
}

function findDuplicatedChatMessages(outcome: Outcome): string[] {
  return getDevices(outcome)
    .flatMap(({ session }) => {
      const texts = session.chat.messages
        .getAll()
        .filter(({ content }) => !content?.isDeleted)
        .map(({ content }) => content?.text);
      return texts.filter((text, textIndex) => text === undefined || texts.indexOf(text) !== textIndex);
    })
    .map((text) => `The chat message ${text} is duplicated or unreadable`);
}

function findLocalViolations(outcome: Outcome): string[] {
  const pendingWork = [...findQueuedMutations(outcome), ...findUnsyncedDevices(outcome)];
  if (pendingWork.length > 0) return pendingWork;
  return [
    findLostEdits,
    findLostNoteText,
    findMiscountedMail,
    findDuplicatedChatMessages,
    findDifferingCopies,
  ].flatMap((findProblems) => findProblems(outcome));
}

/** Describes each guarantee that does not hold yet. It queries the server only once the others hold. */
export async function findViolations(outcome: Outcome): Promise<string[]> {
  const localViolations = findLocalViolations(outcome);
  if (localViolations.length > 0) return localViolations;
  const collectionNames = [...(getDevices(outcome)[0]?.session.sync.getCollections().keys() ?? [])];
  const differences = await Promise.all(
    collectionNames.map((name) => findDifferencesFromServer(outcome, name)),
  );
  return [...differences.flat(), ...findLocalViolations(outcome)];
}
