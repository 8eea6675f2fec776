import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runScript } from '../support/runScript';
import { SetupError } from '../support/setupError';
import { checkCalendarSample } from './calendar';
import { checkContactsSample } from './contacts';
import { checkMailSample } from './mail';
import type { Sample } from './sample';

/** Each throws when the result differs from the sample's `expected`. */
const checkersByKind = {
  mail: checkMailSample,
  calendar: checkCalendarSample,
  contacts: checkContactsSample,
} satisfies Record<string, (sample: Sample) => void | Promise<void>>;
type SampleKind = keyof typeof checkersByKind;

const SAMPLE_KINDS = Object.keys(checkersByKind) as SampleKind[];
const USAGE = `Usage: npm run test:samples -- <directory> [${SAMPLE_KINDS.join(' | ')}]`;

/** Resolves to one pass or fail value for each file that expected.json names. */
async function checkSamples(kind: SampleKind, directory: string): Promise<boolean[]> {
  const expectedByFileName = JSON.parse(
    await readFile(path.join(directory, 'expected.json'), 'utf8'),
  ) as Record<string, unknown>;

  const outcomes: boolean[] = [];
  for (const [fileName, expected] of Object.entries(expectedByFileName)) {
    try {
      const bytes = new Uint8Array(await readFile(path.join(directory, fileName)));
      await checkersByKind[kind]({ fileName, bytes, expected });
      console.log(`pass ${kind}/${fileName}`);
      outcomes.push(true);
    } catch (error) {
      console.log(`FAIL ${kind}/${fileName}\n${String(error)}`);
      outcomes.push(false);
    }
  }
  return outcomes;
}

runScript(async () => {
  const [samplesDirectory, requestedKind] = process.argv.slice(2);
  if (samplesDirectory === undefined) throw new SetupError(USAGE);
  const kinds = SAMPLE_KINDS.filter(
    (kind) =>
      kind === (requestedKind ?? kind) && existsSync(path.join(samplesDirectory, kind, 'expected.json')),
  );
  if (kinds.length === 0) {
    throw new SetupError(`${samplesDirectory} has no <kind>/expected.json. ${USAGE}`);
  }

  const outcomes: boolean[] = [];
  for (const kind of kinds) {
    outcomes.push(...(await checkSamples(kind, path.join(samplesDirectory, kind))));
  }
  const passedCount = outcomes.filter(Boolean).length;
  console.log(`${passedCount} passed, ${outcomes.length - passedCount} failed`);
  process.exitCode = passedCount === outcomes.length ? 0 : 1;
});
