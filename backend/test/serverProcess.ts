import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const BACKEND = join(__dirname, '..');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Everything that it has printed or logged. */
  output: () => string;
  /** Resolves with the exit code, or null if the signal ended it. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs a script until it prints its address. It inherits no setting, so it can reach no real database. */
export function startProcess(script: string, settings: Record<string, string> = {}): Promise<ServerProcess> {
  const child = spawn(process.execPath, [script], {
    env: { NODE_PATH: join(BACKEND, '../node_modules'), PORT: '0', ...settings },
  });
  const exited = once(child, 'close') as Promise<[number | null]>;
  let output = '';

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return (await exited)[0];
  }

  return new Promise((resolve, reject) => {
    child.stderr.on('data', (chunk: Buffer) => (output += chunk.toString()));
    child.stdout.on('data', (chunk: Buffer) => {
      output += chunk.toString();
      const url = /(http:\S+)\n/.exec(output)?.[1];
      if (url) resolve({ url, child, output: () => output, stop });
    });
    exited.then(([code]) => reject(new Error(`Exited with ${code}: ${output}`)), reject);
  });
}
