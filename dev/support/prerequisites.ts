import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from './setupError';

function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((candidate) => existsSync(candidate));
}

export function requireExecutable(name: string, installHint: string): string {
  const executablePath = findExecutable(name);
  if (executablePath === undefined) {
    throw new SetupError(`"${name}" was not found on PATH. ${installHint}`);
  }
  return executablePath;
}

export function requireEmulatorPrerequisites(): void {
  requireExecutable('java', 'Install Java 17 or later; the Firestore emulator runs on it.');
  requireExecutable('firebase', 'Install the Firebase CLI: npm install -g firebase-tools@14');
}

export function getChromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ??
    // The headless shell has no browser UI to load for each page.
    findExecutable('chromium-headless-shell') ??
    requireExecutable('chromium', 'Install Chromium, or set CHROMIUM_PATH to its executable.')
  );
}
