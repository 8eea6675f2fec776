import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { runCommand } from '../support/childProcess';
import { expoCliPath, getExpoEnvironment } from '../support/expo';
import { repositoryRoot } from '../support/paths';

const SOURCE_DIRECTORIES = ['apps/mobile', 'packages', 'dev'];
const UNBUNDLED_PATH_PATTERN =
  /\/(node_modules|dist|ios|android|test|\.expo)$|\.test\.tsx?$|^dev\/(build|samples|seed|server|smtp|testing)$/;

function listSourceFiles(directory: string): string[] {
  return readdirSync(path.join(repositoryRoot, directory), { withFileTypes: true }).flatMap((entry) => {
    const entryPath = `${directory}/${entry.name}`;
    if (UNBUNDLED_PATH_PATTERN.test(entryPath)) return [];
    return entry.isDirectory() ? listSourceFiles(entryPath) : [entryPath];
  });
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const filePath of ['package-lock.json', ...SOURCE_DIRECTORIES.flatMap(listSourceFiles)]) {
    hash.update(filePath).update(readFileSync(path.join(repositoryRoot, filePath)));
  }
  return hash.digest('hex');
}

/**
 * Every page parses the bundle anew, so its size counts. Metro's minifier would take longer than
 * that saves. Identifiers stay, for stack traces.
 */
async function compactScripts(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [path.join(outputDirectory, '_expo/static/js/web/*.js')],
    outbase: outputDirectory,
    outdir: outputDirectory,
    allowOverwrite: true,
    minifyWhitespace: true,
    legalComments: 'none',
    tsconfigRaw: {},
    logLevel: 'error',
  });
}

/** Exports the browser preview, unless its sources are unchanged. Resolves to the directory. */
export async function exportPreview(): Promise<string> {
  const outputDirectory = path.join(repositoryRoot, 'dev/dist');
  const hashPath = path.join(outputDirectory, 'sources.sha256');
  const sourceHash = hashSources();
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) return outputDirectory;

  const exportArguments = ['export', '--platform=web', '--no-minify', '--max-workers=2'];
  await runCommand(process.execPath, [expoCliPath, ...exportArguments], {
    cwd: path.join(repositoryRoot, 'dev'),
    env: getExpoEnvironment(),
  });
  await compactScripts(outputDirectory);
  writeFileSync(hashPath, sourceHash);
  return outputDirectory;
}
