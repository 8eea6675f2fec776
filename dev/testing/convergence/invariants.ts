import { isDeepStrictEqual } from 'node:util';

import type { SyncedRecord } from '@waxwing/core/sync/document';

import type { TestBackend } from '../testBackend';
import type { MemberDevice, TestAccount } from '../testDevice';
import { OUTSIDE_ADDRESS, type History, type RecordAttempt } from './edits';
import { getCollections, recordKinds } from './recordKinds';

export interface Outcome {
  backend: TestBackend;
  devices: MemberDevice[];
  history: History;
}

function getDevicesOf({ devices }: Outcome, { memberId }: TestAccount): MemberDevice[] {
  return devices.filter(({ account }) => account.memberId === memberId);
}

function findQueuedMutations({ devices }: Outcome): string[] {
  return devices.flatMap(({ session: { sync } }) =>
    sync.queue.store
      .getState()
      .mutations.map(
        ({ id, description }) =>
          `${description} is queued: ${JSON.stringify(sync.replayer.store.getState().failures[id])}`,
      ),
  );
}

/** Each device holds exactly the documents that it can read, and all hold the same record of each. */
async function findDisagreements({ backend, devices }: Outcome, collectionName: string): Promise<string[]> {
  const { docs } = await backend.firestore
    .collection(collectionName)
    .where('workspaceId', '==', devices[0]?.account.workspaceId)
    .select('readerIds', 'deletedAt', 'updatedAt')
    .get();
  const firstCopies = new Map<string, SyncedRecord>();
  return devices.flatMap(({ session, account }, deviceIndex) => {
    const records = getCollections(session)[collectionName]?.getAll() ?? [];
    const storedVersions = docs
      .filter(
        (document) => !document.get('deletedAt') && document.get('readerIds').includes(account.memberId),
      )
      .map((document) => `${document.id}@${document.get('updatedAt')}`);
    const heldVersions = records.map(({ id, updatedAt }) => `${id}@${updatedAt}`);
    for (const record of records) if (!firstCopies.has(record.id)) firstCopies.set(record.id, record);
    return [
      ...storedVersions
        .filter((version) => !heldVersions.includes(version))
        .map((version) => `lacks ${version}`),
      ...heldVersions
        .filter((version) => !storedVersions.includes(version))
        .map((version) => `holds ${version}`),
      ...records
        .filter((record) => !isDeepStrictEqual(record, firstCopies.get(record.id)))
        .map(
          (record) => `holds ${JSON.stringify(record)}, not ${JSON.stringify(firstCopies.get(record.id))}`,
        ),
    ].map((problem) => `deviceIndex ${deviceIndex} in ${collectionName} ${problem}`);
  });
}

/** An acknowledged edit gives way to a removal or to another edit, never to the value that it replaced. */
function isEditLost(outcome: Outcome, attempt: RecordAttempt): boolean {
  const kind = recordKinds[attempt.kindName];
  const rivals = outcome.history.records.filter((other) => other !== attempt && other.id === attempt.id);
  return getDevicesOf(outcome, attempt.account).some(({ session }) => {
    const record = kind.getCollection(session).get(attempt.id);
    const finalValue = record ? kind.getValue(record) : null;
    if (finalValue === attempt.value) return false;
    const isReplaced = outcome.history.records.some(
      ({ isAcknowledged, shownValue }) => isAcknowledged && finalValue !== null && shownValue === finalValue,
    );
    // A removal that loses to a concurrent edit brings back the value of that edit, which it may have shown.
    return !rivals.some(({ value }) => value === finalValue) || (isReplaced && attempt.value !== null);
  });
}

function findLostEdits(outcome: Outcome): string[] {
  return outcome.history.records
    .filter((attempt) => attempt.isAcknowledged && isEditLost(outcome, attempt))
    .map(
      ({ kindName, id, shownValue, value }) =>
        `The edit of ${kindName} ${id} from ${shownValue} to ${value} is lost`,
    );
}

function findLostNoteText(outcome: Outcome): string[] {
  const { noteSaves, deletedNoteWords } = outcome.history;
  return noteSaves
    .filter(({ isAcknowledged }) => isAcknowledged)
    .flatMap(({ account, words }) =>
      getDevicesOf(outcome, account).flatMap(({ session }) => {
        const keptWords = session.notes.records.getAll().flatMap(({ bodyHtml }) => bodyHtml.split(' '));
        return words.filter((word) => !keptWords.includes(word) && !deletedNoteWords.includes(word));
      }),
    )
    .map((word) => `No note holds the word ${word}`);
}

function findMiscountedMail({ backend, devices, history }: Outcome): string[] {
  return history.sentMails.flatMap(({ subject, isAcknowledged }) => {
    const copyCounts = [
      backend.smtpSink.getMessagesTo(OUTSIDE_ADDRESS).map(({ parsed }) => parsed),
      ...devices.map(({ session }) => session.mail.messages.getAll()),
    ].map((messages) => messages.filter((message) => message.subject === subject).length);
    const isCorrect = copyCounts.every((count) => (isAcknowledged ? count === 1 : count <= 1));
    return isCorrect ? [] : [`The mail ${subject} has copyCounts ${copyCounts.join()}`];
  });
}

function findDuplicatedChatMessages({ devices }: Outcome): string[] {
  return devices
    .flatMap(({ session }) => {
      const texts = session.chat.messages.getAll().map(({ content }) => content?.text);
      return texts.filter((text, textIndex) => text === undefined || texts.indexOf(text) !== textIndex);
    })
    .map((text) => `The chat message ${text} is duplicated or unreadable`);
}

/** Describes each guarantee that does not hold yet. It queries the server only once the others hold. */
export async function findViolations(outcome: Outcome): Promise<string[]> {
  const findLocalViolations = (): string[] =>
    [
      findQueuedMutations,
      findLostEdits,
      findLostNoteText,
      findMiscountedMail,
      findDuplicatedChatMessages,
    ].flatMap((findProblems) => findProblems(outcome));
  const [firstDevice] = outcome.devices;
  if (!firstDevice || findLocalViolations().length > 0) return findLocalViolations();
  const disagreements = await Promise.all(
    Object.keys(getCollections(firstDevice.session)).map((name) => findDisagreements(outcome, name)),
  );
  return [...disagreements.flat(), ...findLocalViolations()];
}
