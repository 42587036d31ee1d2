import { execFileSync, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const ROOM_BYTES = 100;

interface Launch extends SpawnOptions {
  command: string;
  args: string[];
  /** What it prints once it is ready. */
  ready: RegExp;
}

/** A process of the harness's own, which can be killed and started again. */
export abstract class Program {
  /** All that it has printed, in every life. */
  output = '';
  /** How often it ended without being told to. */
  crashes = 0;
  protected child!: ChildProcess;

  get isRunning(): boolean {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  get exitCode(): number | null {
    return this.child.exitCode;
  }

  abstract start(): Promise<void>;

  async kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    if (!this.isRunning) return;
    this.child.kill(signal);
    await once(this.child, 'exit');
  }

  async freeze(durationMs: number): Promise<void> {
    process.kill(this.child.pid!, 'SIGSTOP');
    await sleep(durationMs);
    process.kill(this.child.pid!, 'SIGCONT');
  }

  /** While it is true, a write to a file stops short or fails. Linux only. */
  fillDisk(isFull: boolean): void {
    const limit = `--fsize=${isFull ? ROOM_BYTES : 'unlimited'}:`;
    execFileSync('prlimit', ['--pid', String(this.child.pid), limit]);
  }

  protected launch({ command, args, ready, ...options }: Launch): Promise<RegExpExecArray> {
    const child = (this.child = spawn(command, args, options));
    const since = this.output.length;
    return new Promise((resolve, reject) => {
      let match: RegExpExecArray | null = null;
      const print = (text: Buffer) => {
        this.output += text.toString();
        match ??= ready.exec(this.output.slice(since));
        if (match) resolve(match);
      };
      child.stdout!.on('data', print);
      child.stderr!.on('data', print);
      child.on('error', reject).on('exit', () => {
        if (match && !child.killed) this.crashes++;
        reject(new Error(`${command} ended before it was ready:\n${this.output.slice(since)}`));
      });
    });
  }
}
