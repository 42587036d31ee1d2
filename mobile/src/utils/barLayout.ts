import type { Range } from '@boiler/shared/contract/limits';
import { clamp } from '@boiler/shared/rules/ranges';
import { MINUTES_A_DAY, type Span } from '@boiler/shared/schedule/wallTime';

const LOWEST_BLOCK = 4;
/** Every glyph of JetBrains Mono is this share of the font size wide. */
const MONO_ADVANCE = 0.6;
const LABEL_CLEARANCE = 2;

/** In dp, from the bar's lower left corner. */
export interface Box {
  left: number;
  bottom: number;
  width: number;
  height: number;
}

export const monoWidth = (text: string, fontSize: number) =>
  Math.ceil(text.length * fontSize * MONO_ADVANCE);

export function xOf(minute: number, barWidth: number): number {
  'worklet';
  return (minute / MINUTES_A_DAY) * barWidth;
}

/** A block is as tall as the value that will run, which may not be the one that was typed. */
export function blockHeight(setC: number, range: Range, tallest: number): number {
  const share = (clamp(setC, range) - range.min) / Math.max(1, range.max - range.min);
  return Math.round(LOWEST_BLOCK + share * (tallest - LOWEST_BLOCK));
}

export function boxOf({ start, end }: Span, height: number, barWidth: number): Box {
  return { left: xOf(start, barWidth), width: xOf(end - start, barWidth), bottom: 0, height };
}

const collide = (a: Box, b: Box) =>
  a.left < b.left + b.width + LABEL_CLEARANCE &&
  b.left < a.left + a.width + LABEL_CLEARANCE &&
  a.bottom < b.bottom + b.height &&
  b.bottom < a.bottom + a.height;

interface Label {
  /** What it stands on. */
  over: Box;
  width: number;
  height: number;
}

/**
 * Stands each label on its box, as near the middle as is free. Earlier labels choose first, and one
 * with no room is left out: the interval's row and its spoken label still give the value.
 */
export function placeLabels<Wanted extends Label>(
  wanted: Wanted[],
  obstacles: Box[],
  barWidth: number,
): (Wanted & { box: Box })[] {
  const taken = [...obstacles];
  return wanted.flatMap((label) => {
    const box = placesFor(label, barWidth).find(
      (place) => !taken.some((other) => collide(place, other)),
    );
    if (!box) return [];
    taken.push(box);
    return [{ ...label, box }];
  });
}

function placesFor({ over, width, height }: Label, barWidth: number): Box[] {
  const centred = over.left + (over.width - width) / 2;
  // At its furthest, a label still lines up with one of the box's sides.
  const furthest = Math.abs(over.width - width) / 2;
  const shifts = Array.from({ length: Math.floor(furthest) + 1 }, (_, shift) => [shift, -shift]);
  return shifts.flat().map((shift) => ({
    left: clamp(centred + shift, { min: 0, max: barWidth - width }),
    bottom: over.height,
    width,
    height,
  }));
}
