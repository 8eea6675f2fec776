import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import functionsManifest from '../../apps/functions/package.json';
import { repositoryRoot } from '../support/paths';

/**
 * Writes a deployable directory: one CommonJS file and a manifest with the Firebase SDKs, which
 * the runtime must share with the bundle. Resolves to the bundled files, relative to the root.
 */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<string[]> {
  const dependencies = {
    'firebase-admin': functionsManifest.dependencies['firebase-admin'],
    'firebase-functions': functionsManifest.dependencies['firebase-functions'],
  };
  const { metafile } = await build({
    absWorkingDir: repositoryRoot,
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(dependencies),
    sourcemap: true,
    metafile: true,
    logLevel: 'warning',
  });
  const manifest = {
    name: 'waxwing-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  return Object.keys(metafile.inputs);
}
