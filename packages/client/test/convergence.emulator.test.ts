import { randomUUID } from 'node:crypto';

import { splitIntoBatches } from '@waxwing/core/arrays';
import { MINUTE_MS, SECOND_MS } from '@waxwing/core/limits';
import { createEditContexts, type EditContext } from '@waxwing/dev/testing/convergence/editContext';
import { applyEdit, createHistory } from '@waxwing/dev/testing/convergence/edits';
import { endFaults, runWithFault } from '@waxwing/dev/testing/convergence/faults';
import { findViolations } from '@waxwing/dev/testing/convergence/invariants';
import {
  createSequenceArbitrary,
  SUBJECT_GROUPS,
  type Step,
} from '@waxwing/dev/testing/convergence/sequences';
import { resendUndeliveredWrites } from '@waxwing/dev/testing/convergence/undeliveredWrites';
import { startTestBackend, type TestBackend } from '@waxwing/dev/testing/testBackend';
import fc from 'fast-check';
import { afterAll, describe, it, type ExpectStatic } from 'vitest';

const SEQUENCE_COUNT = Number(process.env.WAXWING_SEQUENCE_COUNT ?? SUBJECT_GROUPS.length);
const FIRST_SEED = Number(process.env.WAXWING_SEQUENCE_SEED ?? 1);
/** Signing up is slow, and so is comparing a large account, so a workspace serves this many sequences. */
const SEQUENCES_PER_WORKSPACE = 100;
/** The SDK's backoff reaches a minute, and a dropped transaction holds its locks in the emulator. */
const CONVERGENCE_TIMEOUT_MS = 4 * MINUTE_MS;
const RESEND_DELAY_MS = 30 * SECOND_MS;

const seeds = Array.from({ length: SEQUENCE_COUNT }, (_, sequenceIndex) => FIRST_SEED + sequenceIndex);

interface Workspace {
  backend: TestBackend;
  contexts: EditContext[];
}

/** Each has a Firestore project of its own, because the emulator's queries scan a whole collection. */
async function startWorkspace(): Promise<Workspace> {
  const backend = await startTestBackend();
  return { backend, contexts: await createEditContexts(backend) };
}

async function runSequence(
  { backend, contexts }: Workspace,
  steps: Step[],
  expect: ExpectStatic,
): Promise<void> {
  const history = createHistory();
  const startedAt = new Date();
  for (const { deviceIndex, edit, fault, waitsForReplay } of steps) {
    const context = contexts[deviceIndex] as EditContext;
    const value = `v${randomUUID().slice(0, 8)}`;
    await runWithFault(context.device, fault, () => applyEdit(context, history, edit, value));
    if (waitsForReplay) await context.device.session.sync.replayer.waitUntilIdle();
  }

  const devices = contexts.map(({ device }) => device);
  devices.forEach(endFaults);

  let resendAt = Date.now() + RESEND_DELAY_MS;
  async function pollViolations(): Promise<string[]> {
    if (Date.now() > resendAt) {
      resendAt = Date.now() + RESEND_DELAY_MS;
      await resendUndeliveredWrites(backend, devices, startedAt);
    }
    return findViolations({ backend, contexts, history });
  }

  await expect.poll(pollViolations, { timeout: CONVERGENCE_TIMEOUT_MS, interval: 200 }).toEqual([]);
}

// A sequence mostly waits for backoff timers, so workspaces run side by side.
describe.concurrent.each(splitIntoBatches(seeds, SEQUENCES_PER_WORKSPACE).map((batch) => ({ batch })))(
  'three devices in workspace %$',
  ({ batch }) => {
    let workspace: Workspace | undefined;
    afterAll(() => workspace?.backend.stop());

    it.for(batch)(
      'lose and duplicate nothing in the sequence of edits and faults with seed %i',
      { concurrent: false, timeout: 4 * CONVERGENCE_TIMEOUT_MS },
      async (seed, { expect, onTestFailed }) => {
        const current = (workspace ??= await startWorkspace());
        // A failure leaves the devices in an unknown state, so it can neither be shrunk nor be built on.
        onTestFailed(() => {
          workspace = undefined;
          return current.backend.stop();
        });

        await fc.assert(
          fc.asyncProperty(createSequenceArbitrary(seed), (steps) => runSequence(current, steps, expect)),
          { seed, numRuns: 1, endOnFailure: true, unbiased: true },
        );
      },
    );
  },
);
