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

/** The stages run one at a time, because tests have timeouts. They share one start of the emulators. */
async function runStages(previewExport: Promise<unknown>): Promise<void> {
  const stopEmulators = await ensureTestEmulators({ JAVA_TOOL_OPTIONS });
  try {
    await runCommand('vitest', ['run', '--project=devStack', '--project=emulator', '--project=unit']);
    await runCommand('npm', ['run', 'test:screens']);
    await previewExport;
    await runCommand('npm', ['run', 'test:e2e']);
  } finally {
    await stopEmulators();
  }
}

runScript(async () => {
  // The emulators are detached from the terminal, and stop on this process's exit event.
  process.once('SIGINT', () => process.exit(SIGINT_EXIT_CODE));
  const previewExport = exportPreview({ isBackground: true });
  await Promise.all([previewExport, runStages(previewExport)]);
});
