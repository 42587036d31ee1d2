import { HOUR_MS, MINUTE_MS } from '@boiler/shared/clock';
import { roundTo } from '@boiler/shared/rules/units';

/** Past this, nobody knows what the burner did between two readings, so nothing is added. */
const LONGEST_GAP_MS = 5 * MINUTE_MS;

/** Adds a burn rate up into a counter that starts again at midnight and at each start. */
export class BurnMeter {
  private kg = 0;
  private previous: { rateKgH: number; uptimeMs: number; date: string } | null = null;

  add(rateKgH: number, uptimeMs: number, date: string): number {
    const { previous } = this;
    if (previous?.date !== date) this.kg = 0;
    if (previous && uptimeMs - previous.uptimeMs <= LONGEST_GAP_MS) {
      this.kg += (((previous.rateKgH + rateKgH) / 2) * (uptimeMs - previous.uptimeMs)) / HOUR_MS;
    }
    this.previous = { rateKgH, uptimeMs, date };
    return roundTo(this.kg, 3);
  }
}
