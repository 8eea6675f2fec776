import { execFile } from 'node:child_process';
import { chmod, copyFile, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { bundleMta } from '@waxwing/dev/build/bundleMta';
import { repositoryRoot } from '@waxwing/dev/support/paths';
import { findFreePorts, LOOPBACK_HOST } from '@waxwing/dev/support/ports';
import { requireExecutable } from '@waxwing/dev/support/prerequisites';
import { SetupError } from '@waxwing/dev/support/setupError';

const runFile = promisify(execFile);

export interface PostfixServer {
  port: number;
  /** Replaces mta.env. A lookup program that is running keeps its settings. */
  writeSettings(settings: Record<string, string>): Promise<void>;
  removeSettings(): Promise<void>;
  readLog(): Promise<string>;
  getQueueLength(): Promise<number>;
  stop(): Promise<void>;
}

/** What differs from production: the directories, short retry delays, and no network but loopback. Bounces are discarded. */
function getTestParameters(directory: string): string {
  return `
queue_directory = ${directory}/queue
data_directory = ${directory}/data
maillog_file = ${directory}/postfix.log
maillog_file_prefixes = ${directory}
inet_interfaces = ${LOOPBACK_HOST}
inet_protocols = ipv4
smtpd_peername_lookup = no
smtp_dns_support_level = disabled
default_transport = discard
relay_transport = discard
in_flow_delay = 0
minimal_backoff_time = 3s
maximal_backoff_time = 3s
queue_run_delay = 1s
smtpd_error_sleep_time = 0
`;
}

async function writeConfiguration(directory: string, port: number): Promise<void> {
  const readConfig = async (fileName: string): Promise<string> =>
    (await readFile(path.join(repositoryRoot, 'deploy/postfix', fileName), 'utf8'))
      .replaceAll(/\/etc\/waxwing(\/tls)?|\/opt\/waxwing/g, directory)
      .replaceAll('/usr/bin/node', path.join(directory, 'node'))
      .replaceAll('user=waxwing', 'user=nobody')
      .replace(/^smtp +inet/m, `${LOOPBACK_HOST}:${port} inet`);
  await mkdir(path.join(directory, 'config'));
  await mkdir(path.join(directory, 'queue'));
  await writeFile(path.join(directory, 'config/master.cf'), await readConfig('master.cf'));
  await writeFile(
    path.join(directory, 'config/main.cf'),
    (await readConfig('main.cf')) + getTestParameters(directory),
  );
  // The user nobody cannot run a Node.js that is installed in a home directory.
  await copyFile(process.execPath, path.join(directory, 'node'));
  await bundleMta(directory);
  const certificateRequest = 'req -x509 -nodes -newkey rsa:2048 -subj /CN=mx.waxwing.example';
  await runFile('openssl', `${certificateRequest} -keyout privkey.pem -out fullchain.pem`.split(' '), {
    cwd: directory,
  });
}

/** Postfix with the configuration and programs in deploy/, on a free loopback port. */
export async function startPostfix(): Promise<PostfixServer> {
  const postfixPath = requireExecutable('postfix', 'Install the postfix package, and add /usr/sbin to PATH.');
  if (process.getuid?.() !== 0) throw new SetupError('Postfix starts only as root. Run this test with sudo.');
  const directory = await mkdtemp(path.join(os.tmpdir(), 'waxwing-postfix-'));
  await chmod(directory, 0o755);
  const { port } = await findFreePorts(['port']);
  await writeConfiguration(directory, port);

  const settingsPath = path.join(directory, 'mta.env');
  const runPostfixCommand = async (command: string, argument: string): Promise<string> =>
    (await runFile(command, ['-c', path.join(directory, 'config'), argument])).stdout;
  await runPostfixCommand(postfixPath, 'start');

  return {
    port,
    writeSettings: (settings) =>
      writeFile(
        settingsPath,
        Object.entries(settings).map(([name, value]) => `${name}=${value}\n`),
      ),
    removeSettings: () => rm(settingsPath),
    readLog: () => readFile(path.join(directory, 'postfix.log'), 'utf8'),
    getQueueLength: async () => (await runPostfixCommand('postqueue', '-j')).split('\n').length - 1,
    async stop() {
      await runPostfixCommand(postfixPath, 'stop');
      await rm(directory, { recursive: true, force: true });
    },
  };
}
