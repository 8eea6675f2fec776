import { build } from 'esbuild';

import { repositoryRoot } from '../support/paths';

/** Writes the two programs that Postfix runs. They need Node.js and no package. */
export async function bundleMta(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: repositoryRoot,
    entryPoints: ['deploy/mta/deliverMail.ts', 'deploy/mta/lookupRecipient.ts'],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    logLevel: 'warning',
  });
}
