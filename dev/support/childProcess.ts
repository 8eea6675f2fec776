import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';

const RETAINED_OUTPUT_LENGTH = 20_000;

export interface BackgroundProcess {
  /** The most recent part of stdout and stderr. */
  getOutput(): string;
  /** Resolves to the exit code, or to null when a signal ended the process. */
  exited: Promise<number | null>;
  /** Sends SIGINT and waits for the exit. */
  stop(): Promise<void>;
}

interface BackgroundProcessOptions extends Pick<SpawnOptions, 'cwd' | 'env'> {
  /** Output that shows the process is ready. */
  readyPattern: RegExp;
  onOutput?: (text: string) => void;
}

/** Starts a server process. Rejects with its output if it exits before it is ready. */
export async function startBackgroundProcess(
  command: string,
  commandArguments: string[],
  { readyPattern, onOutput, ...spawnOptions }: BackgroundProcessOptions,
): Promise<BackgroundProcess> {
  // Detached: a Ctrl-C must arrive once, from this process. The Firebase CLI skips its export
  // and leaves the Java process running on a second signal.
  const child = spawn(command, commandArguments, { ...spawnOptions, detached: true });
  const interruptProcess = (): void => {
    // The whole process group, as a terminal signals it: npm's shell does not forward signals.
    const isRunning = child.exitCode === null && child.signalCode === null;
    if (isRunning && child.pid !== undefined) process.kill(-child.pid, 'SIGINT');
  };
  process.once('exit', interruptProcess);
  const exited = once(child, 'close').then(() => {
    process.off('exit', interruptProcess);
    return child.exitCode;
  });

  let output = '';
  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output = (output + stripVTControlCharacters(text)).slice(-RETAINED_OUTPUT_LENGTH);
        onOutput?.(text);
        if (readyPattern.test(output)) resolve();
      });
    }
    exited.then((exitCode) => {
      reject(new Error(`${command} exited with code ${exitCode} before it was ready:\n${output}`));
    }, reject);
  });

  return {
    getOutput: () => output,
    exited,
    async stop() {
      interruptProcess();
      await exited;
    },
  };
}

/** Runs a command on this process's terminal, and ends it if this process exits. Rejects unless it exits with code 0. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  options: Pick<SpawnOptions, 'cwd' | 'env'> = {},
): Promise<void> {
  const child = spawn(command, commandArguments, { ...options, stdio: 'inherit' });
  const terminateChild = (): void => void child.kill();
  process.once('exit', terminateChild);
  await once(child, 'close');
  process.off('exit', terminateChild);
  if (child.exitCode !== 0) {
    const status = child.signalCode ?? `code ${child.exitCode}`;
    throw new Error(`${[command, ...commandArguments].join(' ')} exited with ${status}`);
  }
}
