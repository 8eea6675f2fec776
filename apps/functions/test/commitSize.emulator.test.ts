import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { WriteBatch } from 'firebase-admin/firestore';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import type { Caller } from '../src/feature';
import { mailHandlers } from '../src/mail/handlers';
import { buildDocument, eraseDocuments } from '../src/sync/documents';

/** Production refuses a commit that deletes more than 10 MiB, which 15 of the largest mail bodies are. */
const MAX_BODIES_PER_COMMIT = 14;

const backend = await startTestBackend();
const { firestore, services } = backend;
const messageIds = Array.from({ length: 30 }, (_, index) => `maya_${index}`);

afterEach(() => vi.restoreAllMocks());
afterAll(() => backend.stop());

async function seedMessages(): Promise<void> {
  const document = buildDocument({ workspaceId: 'alder', ownerId: 'maya', readerIds: ['maya'] }, {}, 0);
  const paths = messageIds.flatMap((id) => [`mailMessages/${id}`, `mailBodies/${id}`]);
  await Promise.all(paths.map((path) => firestore.doc(path).set(document)));
}

describe.each([
  ['eraseDocuments', () => eraseDocuments(firestore.collection('mailBodies'))],
  [
    'deleteMail',
    () => mailHandlers.deleteMail({ services, caller: { memberId: 'maya' } as Caller }, { messageIds }),
  ],
])('%s', (_name, deleteBodies) => {
  it('deletes every body in commits that production accepts', async () => {
    await seedMessages();
    const batches = vi.spyOn(WriteBatch.prototype, 'delete').mock.contexts;

    await deleteBodies();

    const deleteCounts = batches.map((batch) => batches.filter((other) => other === batch).length);
    expect(deleteCounts).toHaveLength(messageIds.length);
    expect(Math.max(...deleteCounts)).toBeLessThanOrEqual(MAX_BODIES_PER_COMMIT);
  });
});
