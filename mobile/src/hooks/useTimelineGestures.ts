import { draggedSpan, gripAt, intervalNear, type Grip } from '@boiler/shared/schedule/drag';
import { hasRoom } from '@boiler/shared/schedule/edit';
import { MINUTES_A_DAY, spanOf, type Span } from '@boiler/shared/schedule/wallTime';
import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { size } from '../theme';
import { haptics } from '../utils/haptics';
import type { DayEditor } from './useDayEditor';

/** A finger that moves this far sideways drags; one that first moves up or down scrolls. */
const DRAG_SLOP = 6;
const SCROLL_SLOP = 14;

/** Where the interval under the finger lies at this moment. */
export interface Dragged extends Span {
  index: number;
}

/**
 * Tapping and dragging on the timeline. A drag lives in shared values on the UI thread: React hears
 * of it when it starts and when it ends, and the draft changes once.
 */
export function useTimelineGestures(editor: DayEditor, bar: { left: number; width: number }) {
  const { intervals, selected, week, pick } = editor;
  /** The place, in the day's list, of what is being dragged. */
  const [held, setHeld] = useState<number | null>(null);
  const dragged = useSharedValue<Dragged | null>(null);
  const grip = useSharedValue<Grip | null>(null);
  const touchedAt = useSharedValue(0);

  // The block stays where it was dropped until React has drawn it there.
  useEffect(() => {
    if (held === null && !grip.get()) dragged.set(null);
  });

  const spans = intervals.map(spanOf);
  const canAdd = hasRoom(intervals);
  const minutesPerDp = MINUTES_A_DAY / Math.max(1, bar.width);
  const reach = (size.target / 2) * minutesPerDp;
  const { left } = bar;
  const { tick } = haptics;

  function minuteAt(x: number) {
    'worklet';
    return (x - left) * minutesPerDp;
  }

  function release(dropped: Dragged | null) {
    if (dropped && dropped.start < dropped.end) editor.drop(dropped.index, dropped);
    setHeld(null);
  }

  const pan = Gesture.Pan()
    .withTestId('timeline-drag')
    .enabled(!week.readOnly)
    .maxPointers(1)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
    .onBegin(({ x }) => {
      'worklet';
      touchedAt.set(minuteAt(x));
    })
    .onStart(() => {
      'worklet';
      const taken = gripAt(spans, selected, touchedAt.get(), reach);
      if (taken.part === 'new' && !canAdd) return;
      grip.set(taken);
      dragged.set({ ...taken.span, index: taken.index });
      scheduleOnRN(setHeld, taken.index);
    })
    .onUpdate(({ x }) => {
      'worklet';
      const [taken, before] = [grip.get(), dragged.get()];
      if (!taken) return;
      const span = draggedSpan(taken, minuteAt(x) - touchedAt.get());
      if (span.start === before?.start && span.end === before.end) return;
      dragged.set({ ...span, index: taken.index });
      scheduleOnRN(tick);
    })
    .onEnd((_, finished) => {
      'worklet';
      if (!grip.get()) return;
      grip.set(null);
      scheduleOnRN(release, finished ? dragged.get() : null);
    });

  const tap = Gesture.Tap()
    .enabled(!week.readOnly)
    .maxDistance(DRAG_SLOP)
    .onEnd(({ x }, finished) => {
      'worklet';
      const index = intervalNear(spans, minuteAt(x), reach);
      if (finished) scheduleOnRN(pick, index < 0 ? null : index);
    });

  return { gesture: Gesture.Race(pan, tap), held, dragged };
}
