import { MINUTE_MS, toInstant } from '@boiler/shared/clock';
import type { History, HistoryPoint } from '@boiler/shared/contract/history';
import { MAX_HISTORY_POINTS } from '@boiler/shared/contract/limits';
import type { Mode } from '@boiler/shared/contract/status';
import { clamp } from '@boiler/shared/rules/ranges';
import type { Period } from '@boiler/shared/status/timeline';
import { coarsen, GAP_MS, type Bucket } from './bucket.ts';
import { measurementsOf } from './sample.ts';
import { CHART_SLOTS } from './tiers.ts';

/** Nearly every wider slot holds an ignition, so showing each would paint the band in one colour. */
const IGNITIONS_SHOW_UP_TO_MS = 15 * MINUTE_MS;

const pointCountOf = ({ from, to, early, late }: Bucket) =>
  from === to && early.every((value, series) => value === late[series]) ? 1 : 2;

/** Merges whole stored buckets until the points are within the limit. */
function thinned(buckets: Bucket[], widthMs: number): { slots: Bucket[]; slotMs: number } {
  const pointCount = buckets.reduce((count, bucket) => count + pointCountOf(bucket), 0);
  if (pointCount <= MAX_HISTORY_POINTS) return { slots: buckets, slotMs: widthMs };

  const extentMs = (buckets.at(-1)?.from ?? 0) - (buckets[0]?.from ?? 0) + 1;
  const slotMs = Math.ceil(extentMs / CHART_SLOTS / widthMs) * widthMs;
  return { slots: coarsen(buckets, slotMs), slotMs };
}

/** The mode that lasted longest, unless a brief one matters more. */
function modeOf({ secondsIn }: Bucket, slotMs: number): Mode {
  if ('alarm' in secondsIn) return 'alarm';
  if ('ignition' in secondsIn && slotMs <= IGNITIONS_SHOW_UP_TO_MS) return 'ignition';
  const [longest] = Object.entries(secondsIn).sort(([, a], [, b]) => b - a);
  return longest?.[0] as Mode;
}

/** Draws buckets, oldest first, that were stored at that width. A single reading is 1 ms wide. */
export function chartOf(
  stored: Bucket[],
  storedWidthMs: number,
  period: Period,
): Omit<History, 'alarms'> {
  const { slots, slotMs } = thinned(stored, storedWidthMs);
  const instant = (at: number) => toInstant(clamp(at, { min: period.from, max: period.to }));

  const points: HistoryPoint[] = [];
  const gaps: History['gaps'] = [];
  const modes: History['modes'] = [];
  slots.forEach((slot, index) => {
    const [from, to, mode] = [instant(slot.from), instant(slot.to), modeOf(slot, slotMs)];
    points.push({ at: from, ...measurementsOf(slot.early), mode });
    if (pointCountOf(slot) === 2) points.push({ at: to, ...measurementsOf(slot.late), mode });

    const nextAt = slots[index + 1]?.from ?? slot.to;
    const endsInGap = nextAt - slot.to > GAP_MS;
    if (endsInGap) gaps.push({ from: to, to: instant(nextAt) });

    const modeUntil = endsInGap ? to : instant(nextAt);
    const previous = modes.at(-1);
    if (previous?.mode === mode && previous.to === from) previous.to = modeUntil;
    else modes.push({ from, to: modeUntil, mode });
  });
  return { points, gaps, modes };
}
