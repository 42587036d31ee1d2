import { DAY_MS, HOUR_MS, MINUTE_MS } from '@boiler/shared/clock';
import { MAX_HISTORY_POINTS } from '@boiler/shared/contract/limits';
import type { Period } from '@boiler/shared/status/timeline';

/** Every reading is kept this long, in rows of this width. */
export const DETAIL = { widthMs: 10 * MINUTE_MS, keptMs: 48 * HOUR_MS };

/** Each width is a multiple of the one before, and few enough that a chart reads a few thousand rows. */
export const TIERS = [
  { widthMs: 6 * MINUTE_MS, keptMs: 90 * DAY_MS },
  { widthMs: HOUR_MS, keptMs: Infinity },
  { widthMs: 12 * HOUR_MS, keptMs: Infinity },
];

/** A slot gives two points, and a period may begin and end in the middle of one. */
export const CHART_SLOTS = MAX_HISTORY_POINTS / 2 - 2;

/** The coarsest buckets that still fill a chart of the period; null where it takes every reading. */
export function bucketWidthFor({ from, to }: Period, now: number): number | null {
  const kept = TIERS.filter(({ keptMs }) => from >= now - keptMs);
  const fitting = kept.findLast(({ widthMs }) => widthMs <= (to - from) / CHART_SLOTS);
  if (!fitting && from >= now - DETAIL.keptMs) return null;
  return (fitting ?? kept[0])?.widthMs ?? null;
}
