import type { Clock } from '@boiler/shared/clock';
import { clamp } from '@boiler/shared/rules/ranges';

/**
 * The time of day as the controller knows it. A small computer has no clock battery and can start
 * years off, so until the server or the system confirms it, `now` is only a guess.
 */
export class TrustedTime {
  private readonly startedAt: number;
  /** Epoch ms at uptime 0. Counting from it keeps a jump of the system's clock out. */
  private origin: number;
  private source: 'guess' | 'system' | 'server' = 'guess';

  constructor(private readonly clock: Clock) {
    this.startedAt = clock.monotonic();
    this.origin = clock.now();
  }

  get isConfirmed(): boolean {
    return this.source !== 'guess';
  }

  uptimeMs(): number {
    return this.clock.monotonic() - this.startedAt;
  }

  at(uptimeMs: number): number {
    return Math.floor(this.origin + uptimeMs);
  }

  now(): number {
    return this.at(this.uptimeMs());
  }

  confirmBySystem(): void {
    if (this.isConfirmed) return;
    this.origin = this.clock.now() - this.uptimeMs();
    this.source = 'system';
  }

  /**
   * The server read its clock somewhere between our question and its answer. Time that already lies
   * in that span stays as it is, so that an answer held up on the way cannot turn it back.
   */
  confirmByServer(serverNow: number, askedAtUptimeMs: number): void {
    const span = { min: serverNow - this.uptimeMs(), max: serverNow - askedAtUptimeMs };
    this.origin = this.source === 'server' ? clamp(this.origin, span) : span.min;
    this.source = 'server';
  }
}
