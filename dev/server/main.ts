import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { getExpoEnvironment } from '../support/expo';
import { repositoryRoot } from '../support/paths';
import { LOOPBACK_HOST } from '../support/ports';
import { requireEmulatorPrerequisites } from '../support/prerequisites';
import { runScript } from '../support/runScript';
import { startDevBackend, type AddCleanup } from './devBackend';
import { buildExpoCommand } from './expoCommand';
import { selectLanAddress } from './lanAddress';
import { parseDevOptions, requireFreePorts, type DevOptions } from './options';
import type { SavedState } from './savedState';

/** The preview's address is always loopback: on another HTTP origin a browser withholds Web Crypto. */
function printSummary({ ports }: DevOptions, host: string, testLogins: SavedState['testLogins']): void {
  console.log(`
Waxwing is running. Ctrl-C saves its data and stops it.

  App in the browser                         http://${LOOPBACK_HOST}:${ports.app}
  Server for a development build             http://${host}:${ports.app}
  Login codes and sent mail                  http://${LOOPBACK_HOST}:${ports.console}
  Send a test message in                     http://${LOOPBACK_HOST}:${ports.console}/inbound
  Inbound SMTP                               ${LOOPBACK_HOST}:${ports.inboundSmtp}
  Emulators on ${host}: Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}
`);
  if (testLogins.length > 0) {
    console.log('Test logins (the login code appears here and on the sent mail page):');
    console.table(testLogins, ['displayName', 'loginEmail', 'passphrase', 'email']);
  }
}

/** Expo gets the terminal, for its QR code and shortcuts. Resolves when it exits. */
async function runExpo(options: DevOptions, host: string, addCleanup: AddCleanup): Promise<void> {
  const { nodeArguments, environment } = buildExpoCommand(options, host);
  const expo = spawn(process.execPath, nodeArguments, {
    cwd: path.join(repositoryRoot, 'dev'),
    env: { ...getExpoEnvironment(), ...environment },
    stdio: 'inherit',
  });
  const exited = once(expo, 'exit');
  addCleanup(async () => {
    expo.kill('SIGINT');
    await exited;
  });
  await exited;
  if (expo.exitCode) throw new Error(`Expo exited with code ${expo.exitCode}`);
}

async function runUntilExit(options: DevOptions, addCleanup: AddCleanup): Promise<void> {
  const host = options.isLan
    ? selectLanAddress(networkInterfaces(), options.requestedLanAddress)
    : LOOPBACK_HOST;
  const { emulators, testLogins } = await startDevBackend(options, addCleanup);
  printSummary(options, host, testLogins);
  await Promise.race([
    runExpo(options, host, addCleanup),
    emulators.exited.then(() => {
      throw new Error(`The Firebase emulators exited:\n${emulators.getOutput()}`);
    }),
  ]);
}

/** The handlers stay installed: npm forwards a Ctrl-C, so the signal arrives twice. */
function waitForTerminationSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}

runScript(async () => {
  const options = parseDevOptions(process.argv.slice(2));
  requireEmulatorPrerequisites();
  await requireFreePorts(options.ports);

  const cleanups: (() => Promise<void>)[] = [];
  try {
    await Promise.race([
      waitForTerminationSignal(),
      runUntilExit(options, (cleanup) => cleanups.unshift(cleanup)),
    ]);
  } finally {
    console.log('Saving data and stopping...');
    for (const cleanup of cleanups) await cleanup();
  }
});
