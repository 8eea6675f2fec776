import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { startBackgroundProcess } from '@waxwing/dev/support/childProcess';
import { repositoryRoot } from '@waxwing/dev/support/paths';
import { findFreePorts, LOOPBACK_HOST } from '@waxwing/dev/support/ports';
import { requireExecutable } from '@waxwing/dev/support/prerequisites';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';

export interface RspamdServer {
  url: string;
  /** Its only name server is a socket that counts queries. */
  getDnsQueryCount(): number;
  stop(): Promise<void>;
}

async function isResponding(url: string): Promise<boolean> {
  return fetch(`${url}/ping`).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Rspamd with the configuration in deploy/, on a free loopback port. */
export async function startRspamd(): Promise<RspamdServer> {
  const executable = requireExecutable('rspamd', 'Install the rspamd package.');
  const directory = await mkdtemp(path.join(os.tmpdir(), 'waxwing-rspamd-'));
  await chmod(directory, 0o777);
  const { port } = await findFreePorts(['port']);
  let dnsQueryCount = 0;
  const nameServer = createSocket('udp4', () => dnsQueryCount++);
  await once(nameServer.bind(0, LOOPBACK_HOST), 'listening');

  const config = await readFile(path.join(repositoryRoot, 'deploy/rspamd/rspamd.conf'), 'utf8');
  const configPath = path.join(directory, 'rspamd.conf');
  await writeFile(configPath, config.replace(':11333', `:${port}`).replace('"warning"', '"info"'));
  await mkdir(path.join(directory, 'local.d'));
  // Hyperscan would first compile every pattern, which takes a minute.
  await writeFile(
    path.join(directory, 'local.d/options.inc'),
    `disable_hyperscan = true;\ndns { nameserver = ["${LOOPBACK_HOST}:${nameServer.address().port}"]; }\n`,
  );

  const rspamd = await startBackgroundProcess(
    executable,
    [
      '--no-fork',
      '--user=nobody',
      '--group=nogroup',
      `--config=${configPath}`,
      ...['LOCAL_CONFDIR', 'RUNDIR', 'DBDIR', 'LOGDIR'].map((name) => `--var=${name}=${directory}`),
    ],
    { readyPattern: /starting normal process/ },
  );
  const url = `http://${LOOPBACK_HOST}:${port}`;
  await waitUntil(() => isResponding(url));

  return {
    url,
    getDnsQueryCount: () => dnsQueryCount,
    async stop() {
      await rspamd.stop();
      nameServer.close();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
