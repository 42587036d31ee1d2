import { MINUTE_MS, SECOND_MS, type Clock } from '@boiler/shared/clock';
import { BoilerError } from '../boilerError.ts';
import type { EconetClient } from './econet.client.ts';

/** Some modules never answer an endpoint that they lack, and status waits meanwhile. */
export const OPTIONAL_WITHIN_MS = 5 * SECOND_MS;
/** By the number of failures in a row: once is bad luck, and often is a missing endpoint. */
const RETRY_AFTER_MS = [0, 30 * SECOND_MS, 2 * MINUTE_MS];
const LONGEST_RETRY_MS = 10 * MINUTE_MS;

/** An endpoint that a module may lack. Its failure is a missing feature, never a dead boiler. */
export class OptionalDocument {
  /** The `data` of the last good reply. */
  data: unknown = null;
  private failures = 0;
  private dueAt = -Infinity;

  constructor(
    private readonly endpoint: string,
    private readonly keepForMs: number,
    private readonly client: EconetClient,
    private readonly clock: Clock,
  ) {}

  get isDue(): boolean {
    return this.clock.monotonic() >= this.dueAt;
  }

  /** Whether `data` was read just now. */
  async refresh(): Promise<boolean> {
    const data = await this.fetch();
    if (data === null) {
      this.dueAt = this.clock.monotonic() + (RETRY_AFTER_MS[this.failures++] ?? LONGEST_RETRY_MS);
      return false;
    }
    this.data = data;
    this.failures = 0;
    this.dueAt = this.clock.monotonic() + this.keepForMs;
    return true;
  }

  private async fetch(): Promise<unknown> {
    try {
      return (await this.client.call(this.endpoint, OPTIONAL_WITHIN_MS)).data ?? null;
    } catch (error) {
      if (error instanceof BoilerError) return null;
      throw error;
    }
  }
}
