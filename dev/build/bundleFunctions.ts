import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { repositoryRoot } from '../support/paths';

/** The deployed functions then run the versions that the tests ran with. */
async function readInstalledVersion(packageName: string): Promise<string> {
  const manifestPath = path.join(repositoryRoot, 'node_modules', packageName, 'package.json');
  return (JSON.parse(await readFile(manifestPath, 'utf8')) as { version: string }).version;
}

/**
 * Writes a deployable directory: one CommonJS file and a manifest with the Firebase SDKs, which
 * the runtime must share with the bundle. Resolves to the bundled files, relative to the root.
 */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<string[]> {
  const dependencies = {
    'firebase-admin': await readInstalledVersion('firebase-admin'),
    'firebase-functions': await readInstalledVersion('firebase-functions'),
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
