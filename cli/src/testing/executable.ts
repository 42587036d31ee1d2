import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

const MAIN = join(import.meta.dirname, '../main.ts');

/** Runs `boiler-monitor` from its sources, in a process of its own that ends with the test. */
export function launch(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], {
    env: { PATH: process.env.PATH, TZ: 'Europe/Warsaw', ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));

  const printed = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (printed.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (printed.stderr += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, ...printed }));
  const stop = (signal?: NodeJS.Signals) => (child.kill(signal), ended);
  return { stdin: child.stdin, printed, ended, stop };
}
