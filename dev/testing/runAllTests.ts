import { execFile } from 'node:child_process';

import { exportPreview } from '../build/exportPreview';
import { ensureTestEmulators } from '../emulators/testEmulators';
import { runCommand } from '../support/childProcess';
import { runScript } from '../support/runScript';

const SIGINT_EXIT_CODE = 130;
/**
 * With the optimizing compiler, which repays its cost over the whole suite but not over one stage.
 * Less inlining lowers that cost.
 */
const JAVA_TOOL_OPTIONS = [
  '-Xmx3g -Xmn512m -XX:+UseParallelGC',
  '-XX:MaxInlineLevel=2 -XX:MaxRecursiveInlineLevel=0 -XX:FreqInlineSize=50',
].join(' ');

/** Vitest and Playwright share one start of the emulators. */
async function runEmulatorStages(previewExport: Promise<unknown>): Promise<void> {
  const stopEmulators = await ensureTestEmulators({ JAVA_TOOL_OPTIONS });
  try {
    await runCommand('vitest', ['run', '--project=devStack', '--project=emulator', '--project=unit']);
    await previewExport;
    await runCommand('npm', ['run', 'test:e2e']);
  } finally {
    await stopEmulators();
  }
}

/** Collects the report, which would otherwise interleave with those of the other stages. */
function runScreenTests(): Promise<{ hasPassed: boolean; report: string }> {
  const npmArguments = ['run', 'test:screens', '--', '--maxWorkers=50%'];
  return new Promise((resolve) => {
    execFile('npm', npmArguments, { maxBuffer: Infinity }, (error, stdout, stderr) =>
      resolve({ hasPassed: error === null, report: stdout + stderr }),
    );
  });
}

runScript(async () => {
  // The emulators are detached from the terminal, and stop on this process's exit event.
  process.once('SIGINT', () => process.exit(SIGINT_EXIT_CODE));
  // Tests that wait for the emulators leave a quarter of the processor time to the export and to Jest.
  const previewExport = exportPreview();
  // A failed export is reported by the stage that needs it, and does not skip Jest.
  const screenTests = Promise.allSettled([previewExport]).then(runScreenTests);
  try {
    await runEmulatorStages(previewExport);
  } finally {
    const { report } = await screenTests;
    // `process.exit` discards the output that a full pipe has not accepted yet.
    await new Promise((resolve) => process.stdout.write(report, resolve));
  }
  if (!(await screenTests).hasPassed) throw new Error('npm run test:screens failed');
});
