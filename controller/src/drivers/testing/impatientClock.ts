import { SECOND_MS } from '@boiler/shared/clock';
import { ManualClock } from '@boiler/shared/testing/manualClock';

/** A driver's pauses are no longer than this, and its time-outs are. */
const LONGEST_PAUSE_MS = 3 * SECOND_MS;

/** Skips a driver's pauses. Its time-outs pass only when a test says so, however slow the machine. */
export class ImpatientClock extends ManualClock {
  private timeoutAt = 0;

  override after(delayMs: number, task: () => void) {
    const cancel = super.after(delayMs, task);
    if (delayMs <= LONGEST_PAUSE_MS) setImmediate(() => void this.advance(delayMs));
    else this.timeoutAt = this.monotonic() + delayMs;
    return cancel;
  }

  /** Lets the time of the request in flight run out. */
  runOut(): void {
    void this.advance(this.timeoutAt - this.monotonic());
  }
}
