import type { Clock } from '@boiler/shared/clock';
import type { BootTime } from '@boiler/shared/contract/link';

/**
 * The controller's monotonic clock, as last heard. A heartbeat takes time to arrive, so the guess
 * is always behind the truth: a deadline stated in it may come early, and never late.
 */
export class ControllerClock {
  private readonly bootId: string;
  private aheadByMs = 0;

  constructor(
    private readonly clock: Clock,
    first: BootTime,
  ) {
    this.bootId = first.bootId;
    this.hear(first);
  }

  hear({ uptimeMs }: BootTime): void {
    this.aheadByMs = uptimeMs - this.clock.monotonic();
  }

  /** What it will read when the server's monotonic clock reads this. */
  at(monotonic: number): BootTime {
    const uptimeMs = monotonic + this.aheadByMs;
    return { bootId: this.bootId, uptimeMs: Math.max(0, Math.floor(uptimeMs)) };
  }
}
