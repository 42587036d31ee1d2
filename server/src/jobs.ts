import type { Cancel, Clock } from '@boiler/shared/clock';
import type { Logger } from 'pino';

/** Work that no request waits for. Its failures are logged, and shutdown waits for it. */
export class Jobs {
  private readonly running = new Set<Promise<void>>();
  private readonly timers: Cancel[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {}

  run(name: string, task: () => Promise<unknown>): void {
    const job: Promise<void> = task()
      .catch((err: unknown) => this.log.error({ err, job: name }, 'A job failed'))
      .then(() => void this.running.delete(job));
    this.running.add(job);
  }

  /**
   * Runs the task every period, and whenever the returned function is called. Runs never overlap:
   * calls during one lead to a single further run.
   */
  repeat(name: string, periodMs: number, task: () => Promise<unknown>): () => void {
    let busy = false;
    let askedAgain = false;
    const wake = () => {
      askedAgain = busy;
      if (busy) return;
      busy = true;
      this.run(name, async () => {
        try {
          await task();
        } finally {
          busy = false;
          if (askedAgain) wake();
        }
      });
    };
    this.timers.push(this.clock.every(periodMs, wake));
    return wake;
  }

  /** Resolves once nothing is running. */
  async settled(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }

  async stop(): Promise<void> {
    for (const cancel of this.timers) cancel();
    await this.settled();
  }
}
