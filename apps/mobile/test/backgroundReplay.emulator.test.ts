import { getChatId, getTexts } from '@waxwing/dev/testing/chatBuilders';
import { buildContactFields } from '@waxwing/dev/testing/contacts';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { afterAll, afterEach, expect, it } from 'vitest';
import { replayQueuedChanges } from '../root/replayQueuedChanges';

const backend = await startTestBackend();
afterAll(() => backend.stop());

const workspace = await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] });
const [phone, dana] = workspace.devices;

const getQueue = () => phone.session.sync.queue.store.getState().mutations;
const isStored = async (documentPath: string): Promise<unknown> =>
  (await backend.firestore.doc(documentPath).get()).exists;

afterEach(async () => {
  backend.blobStore.latencyMs = 0;
  phone.goOnline();
  await phone.waitUntilReplayed();
});

/** As the system does: it loads the entry module and runs the task, with no screen and no wait between them. */
async function runHeadless() {
  await phone.client.stop();
  phone.goOnline();
  await phone.restart();
  await replayQueuedChanges(phone.client);
}

it('sends the queued changes before a headless start ends', async () => {
  phone.goOffline();
  const id = await phone.session.contacts.records.create(buildContactFields());

  await runHeadless();

  expect(await isStored(`contacts/${id}`)).toBe(true);
});

it('stays running until a change that waits for an upload is sent', async () => {
  phone.goOffline();
  const id = await phone.session.files.uploadFile(await phone.createLocalFile('Plan.txt', 'The plan'));
  backend.blobStore.latencyMs = 300;

  await runHeadless();

  expect(await isStored(`files/${id}`)).toBe(true);
});

it('ends without a network and keeps the queue', async () => {
  phone.goOffline();
  await phone.session.contacts.records.create(buildContactFields());

  await replayQueuedChanges(phone.client);

  expect(getQueue()).toHaveLength(1);
});

it('starts the client again after a start that could not read the keychain', async () => {
  phone.goOffline();
  const id = await phone.session.contacts.records.create(buildContactFields());
  phone.secureStore.shouldFail = () => true;
  await phone.restart();
  phone.secureStore.shouldFail = () => false;
  phone.goOnline();

  await replayQueuedChanges(phone.client);

  expect(await isStored(`contacts/${id}`)).toBe(true);
});

it('sends each message once and in order beside a foreground replay', async () => {
  const conversationId = getChatId(phone, dana);
  phone.goOffline();
  for (const text of ['One', 'Two', 'Three']) await phone.session.chat.sendMessage(conversationId, { text });

  phone.goOnline();
  await Promise.all([replayQueuedChanges(phone.client), replayQueuedChanges(phone.client)]);

  await expect.poll(() => getTexts(dana, conversationId)).toEqual(['One', 'Two', 'Three']);
});
