import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { freshFolder } from '@boiler/server/testing/testDatabase';
import { onTestFinished, vi } from 'vitest';
import { Program } from './program.ts';

const NOBODY = 65_534;
/** PostgreSQL refuses to run as root. */
const USER = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;

const outputOf = (command: string, ...args: string[]) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();
const binary = (name: string) => join(outputOf('pg_config', '--bindir'), name);

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL of the harness's own, in a temporary folder, so that killing it harms nobody. */
export class PostgresProgram extends Program {
  private readonly folder = freshFolder();

  private constructor(private readonly port: number) {
    super();
  }

  static async create(): Promise<PostgresProgram> {
    const postgres = new PostgresProgram(await freePort());
    const cwd = postgres.folder;
    if (USER) chownSync(cwd, USER.uid, USER.gid);
    const settings = ['--username=boiler', '--auth=trust', '--encoding=UTF8', '--no-locale'];
    execFileSync(binary('initdb'), [cwd, '--no-sync', ...settings], { cwd, ...USER });
    await postgres.start();
    // Its quickest orderly end, which frees its shared memory.
    onTestFinished(() => postgres.kill('SIGQUIT'));
    return postgres;
  }

  get url(): string {
    return `postgres://boiler@127.0.0.1:${this.port}/postgres`;
  }

  async start(): Promise<void> {
    const { folder: cwd, port } = this;
    const args = ['-D', cwd, '-h', '127.0.0.1', '-p', String(port), '-k', cwd];
    const launch = { command: binary('postgres'), args, ready: /ready to accept/, cwd, ...USER };
    // It does not start until the last of its killed workers has gone.
    await vi.waitFor(() => this.launch(launch), { timeout: 60_000 });
  }

  /** SIGKILL takes its workers too, in the middle of whatever they write. */
  override async kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    if (signal === 'SIGKILL') this.signalWorkers(signal);
    await super.kill(signal);
  }

  /** Its connections stay open and new ones are taken, and nothing answers. */
  async whileFrozen(task: () => Promise<unknown>): Promise<void> {
    this.signalWorkers('SIGSTOP');
    await task().finally(() => {
      this.signalWorkers('SIGCONT');
      this.child.kill('SIGCONT');
    });
  }

  private signalWorkers(signal: NodeJS.Signals): void {
    // Stopped, it neither starts a worker nor reaps one, so the list stays true.
    this.child.kill('SIGSTOP');
    const workers = outputOf('pgrep', '-P', String(this.child.pid)).split('\n');
    for (const pid of workers) process.kill(Number(pid), signal);
  }
}
