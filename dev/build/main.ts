import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runCommand } from '../support/childProcess';
import { expoCliPath, getExpoEnvironment } from '../support/expo';
import { repositoryRoot } from '../support/paths';
import { runScript } from '../support/runScript';
import { SetupError } from '../support/setupError';
import { bundleFunctions } from './bundleFunctions';
import { bundleMta } from './bundleMta';
import { findDevModules } from './devModules';

const distDirectory = path.join(repositoryRoot, 'dist');
const mobileDirectory = path.join(repositoryRoot, 'apps/mobile');

function assertProductionBundle(name: string, entryPath: string, modulePaths: string[]): void {
  // Without the entry, the paths have another base directory and the next check proves nothing.
  if (!modulePaths.some((modulePath) => modulePath.replace(/^\//, '') === entryPath)) {
    throw new Error(`The ${name} bundle does not list its entry ${entryPath}`);
  }
  const devModules = findDevModules(modulePaths);
  if (devModules.length > 0) {
    throw new Error(`The ${name} bundle contains modules from dev/:\n${devModules.join('\n')}`);
  }
  console.log(`${name}: ${modulePaths.length} modules, none from dev/`);
}

async function readAppModulePaths(platform: string): Promise<string[]> {
  const bundleDirectory = path.join(mobileDirectory, 'dist/_expo/static/js', platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  if (sourceMapName === undefined) throw new Error(`${bundleDirectory} has no source map`);
  const sourceMap = await readFile(path.join(bundleDirectory, sourceMapName), 'utf8');
  return (JSON.parse(sourceMap) as { sources: string[] }).sources;
}

async function buildApp(): Promise<void> {
  const platforms = ['ios', 'android'];
  // The Hermes compiler ships no binary for Linux on Arm.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  await runCommand(
    process.execPath,
    [
      expoCliPath,
      'export',
      ...platforms.flatMap((platform) => ['--platform', platform]),
      ...(canCompileBytecode ? [] : ['--no-bytecode']),
      '--source-maps',
    ],
    { cwd: mobileDirectory, env: getExpoEnvironment() },
  );
  for (const platform of platforms) {
    assertProductionBundle(platform, 'apps/mobile/index.ts', await readAppModulePaths(platform));
  }
}

async function buildFunctions(): Promise<void> {
  const entryPath = 'apps/functions/index.ts';
  const outputDirectory = path.join(repositoryRoot, 'apps/functions/dist');
  assertProductionBundle('functions', entryPath, await bundleFunctions(entryPath, outputDirectory));
}

async function buildMta(): Promise<void> {
  await bundleMta(path.join(distDirectory, 'mta'));
  console.log('mta: dist/mta/');
}

const buildsByTarget = new Map([
  ['functions', buildFunctions],
  ['mta', buildMta],
  ['app', buildApp],
]);

runScript(async () => {
  const allTargets = [...buildsByTarget.keys()];
  for (const target of process.argv.length > 2 ? process.argv.slice(2) : allTargets) {
    const build = buildsByTarget.get(target);
    if (build === undefined) throw new SetupError(`Target ${target} is not one of ${allTargets.join(', ')}`);
    await build();
  }
});
