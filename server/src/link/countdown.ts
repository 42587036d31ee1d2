/** Counts tasks under way, for one waiter at a time and with no promise for each task. */
export class Countdown {
  private count = 0;
  private wake: (() => void) | undefined;

  up(): void {
    this.count++;
  }

  down(): void {
    if (--this.count === 0) this.wake?.();
  }

  async reachZero(): Promise<void> {
    if (this.count > 0) await new Promise<void>((resolve) => (this.wake = resolve));
    this.wake = undefined;
  }
}
