import { buildEventForm } from './calendar';
import { createTestGroup, sendText } from './chatBuilders';
import type { MemberDevice } from './testDevice';
import { waitUntil } from './waitUntil';

export interface SharedContent {
  fileId: string;
  blobId: string;
  listId: string;
  taskId: string;
  groupId: string;
  chatMessageId: string;
  eventId: string;
}

/** One item of each kind that members share, owned by `owner`. The task is assigned to the owner. */
export async function createSharedContent(owner: MemberDevice, reader: MemberDevice): Promise<SharedContent> {
  const { files, tasks, calendar } = owner.session;
  const { memberId: readerId, displayName, email } = reader.account;

  const fileId = await files.uploadFile(await owner.createLocalFile('Plan.txt', 'The launch plan'));
  const listId = await tasks.createList('Launch');
  await tasks.shareList(listId, [readerId]);
  const taskId = await tasks.createTask({
    listId,
    title: 'Book the venue',
    assigneeId: owner.account.memberId,
  });
  const eventId = await calendar.createEvent(buildEventForm({ attendees: [{ name: displayName, email }] }));
  await owner.waitUntilReplayed();
  await files.share(fileId, [readerId]);
  const groupId = await createTestGroup(owner, [reader]);
  const chatMessageId = await sendText(owner, groupId, 'Welcome');
  await owner.waitUntilReplayed();

  const blobId = await waitUntil(() => reader.session.files.records.get(fileId)?.blob?.blobId);
  await waitUntil(
    () => reader.session.tasks.records.get(taskId) && reader.session.calendar.events.get(eventId),
  );
  return { fileId, blobId, listId, taskId, groupId, chatMessageId, eventId };
}
