import { execFileSync } from 'node:child_process';
import { chmod, chown, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { FAKE_IMAP_ACCOUNT } from '../fakes/imapServer';
import { startBackgroundProcess } from '../support/childProcess';
import { findFreePorts, LOOPBACK_HOST } from '../support/ports';
import { requireExecutable } from '../support/prerequisites';

export interface Dovecot {
  ports: { tls: number; starttls: number };
  /** Self-signed for `FAKE_IMAP_ACCOUNT.host`, in PEM. */
  certificate: string;
  stop(): Promise<void>;
}

function runProgram(name: string, programArguments: string[]): string {
  return execFileSync(name, programArguments, { encoding: 'utf8', stdio: 'pipe' }).trim();
}

/** Dovecot refuses to read mail as root. */
function getMailUser(): { name: string; group: string; uid: number; gid: number } {
  const name = os.userInfo().uid === 0 ? 'nobody' : os.userInfo().username;
  const readId = (flag: string): string => runProgram('id', [flag, name]);
  return { name, group: readId('-gn'), uid: Number(readId('-u')), gid: Number(readId('-g')) };
}

function createCertificate(directory: string): void {
  const { host } = FAKE_IMAP_ACCOUNT;
  runProgram(requireExecutable('openssl', 'Install OpenSSL.'), [
    ...'req -x509 -newkey rsa:2048 -nodes -days 1'.split(' '),
    ...['-subj', `/CN=${host}`, '-addext', `subjectAltName=DNS:${host}`],
    ...['-keyout', path.join(directory, 'key.pem'), '-out', path.join(directory, 'certificate.pem')],
  ]);
}

function buildConfig(
  directory: string,
  ports: Dovecot['ports'],
  user: ReturnType<typeof getMailUser>,
  hasTls: boolean,
): string {
  return `
base_dir = ${directory}/run
state_dir = ${directory}/state
log_path = /dev/stderr
protocols = imap
listen = ${LOOPBACK_HOST}
ssl = ${hasTls ? 'required' : 'no'}
ssl_cert = <${directory}/certificate.pem
ssl_key = <${directory}/key.pem
auth_failure_delay = 0
default_login_user = ${user.name}
default_internal_user = ${user.name}
default_internal_group = ${user.group}
first_valid_uid = 1
mail_location = maildir:${directory}/mail
passdb {
  driver = passwd-file
  args = ${directory}/users
}
userdb {
  driver = static
  args = uid=${user.uid} gid=${user.gid} home=${directory}/mail
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${ports.starttls}
  }
  inet_listener imaps {
    port = ${hasTls ? ports.tls : 0}
  }
}
`;
}

/** Dovecot 2.3 on loopback, with `FAKE_IMAP_ACCOUNT` as its one user. */
export async function startDovecot({ hasTls } = { hasTls: true }): Promise<Dovecot> {
  const executable = requireExecutable('dovecot', 'Install dovecot-imapd.');
  const directory = await mkdtemp(path.join(os.tmpdir(), 'waxwing-dovecot-'));
  const user = getMailUser();
  const ports = await findFreePorts(['tls', 'starttls']);
  const configPath = path.join(directory, 'dovecot.conf');
  createCertificate(directory);
  await chmod(directory, 0o755);
  await mkdir(path.join(directory, 'mail'));
  await chown(path.join(directory, 'mail'), user.uid, user.gid);
  await writeFile(
    path.join(directory, 'users'),
    `${FAKE_IMAP_ACCOUNT.user}:{PLAIN}${FAKE_IMAP_ACCOUNT.password}\n`,
  );
  await writeFile(configPath, buildConfig(directory, ports, user, hasTls));
  const server = await startBackgroundProcess(executable, ['-F', '-c', configPath], {
    readyPattern: /starting up/,
  });

  return {
    ports,
    certificate: await readFile(path.join(directory, 'certificate.pem'), 'utf8'),
    async stop() {
      await server.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
