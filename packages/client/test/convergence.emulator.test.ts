import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@waxwing/core/limits';
import { getChatId, sendText } from '@waxwing/dev/testing/chatBuilders';
import {
  applyEdit,
  createHistory,
  operationArbitrary,
  subjectArbitrary,
} from '@waxwing/dev/testing/convergence/edits';
import { endFaults, faultArbitrary, runWithFault } from '@waxwing/dev/testing/convergence/faults';
import { findViolations } from '@waxwing/dev/testing/convergence/invariants';
import type { EditContext } from '@waxwing/dev/testing/convergence/recordKinds';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { addDevice, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';

const SEQUENCE_COUNT = Number(process.env.WAXWING_SEQUENCE_COUNT ?? 6);
const SEED = Number(process.env.WAXWING_SEQUENCE_SEED ?? 1);
/** Signing up is slow, and so is comparing a large account, so a workspace serves this many sequences. */
const SEQUENCES_PER_WORKSPACE = 25;

const backend = await startTestBackend();
afterAll(() => backend.stop());

/** A sequence edits only three subjects, so that its devices meet on the same records. */
const sequenceArbitrary = fc.array(subjectArbitrary, { minLength: 3, maxLength: 3 }).chain((subjects) =>
  fc.array(
    fc.record({
      deviceIndex: fc.constantFrom(0, 1, 0, 1, 2),
      edit: fc.record({ subject: fc.constantFrom(...subjects), operation: operationArbitrary }),
      fault: faultArbitrary,
      waitsForReplay: fc.boolean(),
    }),
    { minLength: 8, maxLength: 16 },
  ),
);

type Sequence = typeof sequenceArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Maya's phone and tablet, and Dana's phone. */
async function replaceWorkspace(): Promise<EditContext[]> {
  await Promise.all([...backend.devices].map((device) => device.stop()));
  const workspace = await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] });
  const [maya, dana] = workspace.devices;
  const devices = [maya, await addDevice(maya), dana];
  const conversationId = getChatId(maya, dana);
  await sendText(maya, conversationId, 'Hello');
  const listId = await maya.session.tasks.createList('Launch');
  await maya.session.tasks.shareList(listId, [dana.account.memberId]);
  await waitUntil(() => devices.every(({ session }) => session.tasks.lists.getConfirmed(listId)));
  return devices.map((device) => ({
    device,
    peer: (device === dana ? maya : dana).account,
    conversationId,
    listId,
  }));
}

async function runSequence(contexts: EditContext[], sequence: Sequence): Promise<void> {
  const history = createHistory();
  for (const { deviceIndex, edit, fault, waitsForReplay } of sequence) {
    const context = contexts[deviceIndex] as EditContext;
    const value = `v${randomUUID().slice(0, 8)}`;
    await runWithFault(context.device, fault, () => applyEdit(context, history, edit, value));
    if (waitsForReplay) await context.device.session.sync.replayer.waitUntilIdle();
  }

  const devices = contexts.map(({ device }) => device);
  devices.forEach(endFaults);

  await expect
    .poll(() => findViolations({ backend, devices, history }), { timeout: MINUTE_MS, interval: 100 })
    .toEqual([]);
}

it(
  `loses and duplicates nothing in ${SEQUENCE_COUNT} sequences of edits and faults on three devices`,
  { timeout: (SEQUENCE_COUNT + 2) * MINUTE_MS },
  async () => {
    let contexts: EditContext[] = [];
    let sequenceIndex = 0;

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (sequence) => {
        if (sequenceIndex++ % SEQUENCES_PER_WORKSPACE === 0) contexts = await replaceWorkspace();
        await runSequence(contexts, sequence);
      }),
      // A failure leaves the devices in an unknown state, so it cannot be shrunk.
      { seed: SEED, numRuns: SEQUENCE_COUNT, endOnFailure: true, unbiased: true },
    );
  },
);
