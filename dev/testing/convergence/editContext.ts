import { createTestGroup, getChatId, sendText } from '../chatBuilders';
import { sendMail } from '../mail';
import type { TestBackend } from '../testBackend';
import type { MemberDevice, TestAccount } from '../testDevice';
import { addDevice, createTestWorkspace } from '../testWorkspace';
import { waitUntil } from '../waitUntil';

export const RECEIVED_SUBJECT = 'Launch plan';

/** One device, the other member who has devices, and what the two share. */
export interface EditContext {
  device: MemberDevice;
  peer: TestAccount;
  /** A member without a running device, whom the others add to `groupId` and remove from it. */
  absentMemberId: string;
  conversationId: string;
  groupId: string;
  listId: string;
}

/** Maya's phone and tablet, and Dana's phone. */
export async function createEditContexts(backend: TestBackend): Promise<EditContext[]> {
  const workspace = await createTestWorkspace(backend, {
    members: ['Maya Okafor', 'Dana Whitfield', 'Leo Brandt'],
  });
  const [maya, dana, leo] = workspace.devices;
  await leo.stop();
  const conversationId = getChatId(maya, dana);
  await sendText(maya, conversationId, 'Hello Dana');
  await sendText(dana, conversationId, 'Hello Maya');
  await sendMail(dana, { to: [maya.account.email], subject: RECEIVED_SUBJECT });
  const groupId = await createTestGroup(maya, [dana]);
  const listId = await maya.session.tasks.createList('Launch');
  await maya.session.tasks.shareList(listId, [dana.account.memberId]);
  await maya.waitUntilReplayed();

  const devices = [maya, await addDevice(maya), dana];
  await waitUntil(() =>
    devices.every(
      ({ session: { tasks, chat } }) =>
        tasks.lists.getConfirmed(listId) && chat.membership.conversations.getConfirmed(groupId),
    ),
  );
  return devices.map((device) => ({
    device,
    peer: (device === dana ? maya : dana).account,
    absentMemberId: leo.account.memberId,
    conversationId,
    groupId,
    listId,
  }));
}
