import { STEP_MINUTES } from './edit.ts';
import { MINUTES_A_DAY, type Edge, type Span } from './wallTime.ts';

// These run on the app's UI thread, for each movement of the finger.

/** What the finger holds. `index` is the interval's place in the day's list. */
export interface Grip {
  part: Edge | 'body' | 'new';
  index: number;
  span: Span;
}

function snapped(minute: number, earliest: number, latest: number): number {
  'worklet';
  return Math.min(latest, Math.max(earliest, Math.round(minute / STEP_MINUTES) * STEP_MINUTES));
}

/** The interval under a finger, or else the nearest within `reach` minutes; −1 if there is none. */
export function intervalNear(spans: Span[], minute: number, reach: number): number {
  'worklet';
  let nearest = { index: -1, distance: reach };
  spans.forEach(({ start, end }, index) => {
    const distance = Math.max(0, start - minute, minute - end);
    if (start < end && distance <= nearest.distance) nearest = { index, distance };
  });
  return nearest.index;
}

/**
 * The selected interval's handles reach `reach` minutes outwards, but only over the outer quarters
 * of its body, so that a short one can still be moved. Free time starts a new interval.
 */
export function gripAt(
  spans: Span[],
  selected: number | null,
  minute: number,
  reach: number,
): Grip {
  'worklet';
  const held = selected === null ? undefined : spans[selected];
  if (selected !== null && held && held.start < held.end) {
    const inwards = Math.min(reach, (held.end - held.start) / 4);
    const outwards = 2 * reach - inwards;
    if (minute >= held.start - outwards && minute <= held.end + outwards) {
      const nearEnd = minute >= held.end - inwards ? 'end' : 'body';
      const part = minute <= held.start + inwards ? 'start' : nearEnd;
      return { part, index: selected, span: held };
    }
  }

  const index = intervalNear(spans, minute, 0);
  const touched = spans[index];
  if (touched) return { part: 'body', index, span: touched };
  const anchor = snapped(minute, 0, MINUTES_A_DAY);
  return { part: 'new', index: spans.length, span: { start: anchor, end: anchor } };
}

/** Where the held interval lies once the finger has moved. It stays within the day. */
export function draggedSpan({ part, span }: Grip, movedMinutes: number): Span {
  'worklet';
  const { start, end } = span;
  const shortest = Math.min(STEP_MINUTES, end - start);
  switch (part) {
    case 'start':
      return { start: snapped(start + movedMinutes, 0, end - shortest), end };
    case 'end':
      return { start, end: snapped(end + movedMinutes, start + shortest, MINUTES_A_DAY) };
    case 'body': {
      const movedStart = snapped(start + movedMinutes, 0, MINUTES_A_DAY - (end - start));
      return { start: movedStart, end: movedStart + end - start };
    }
    case 'new': {
      const reached = snapped(start + movedMinutes, 0, MINUTES_A_DAY);
      return { start: Math.min(start, reached), end: Math.max(start, reached) };
    }
  }
}
