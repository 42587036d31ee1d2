import { overlaps, type Span } from '@boiler/shared/schedule/wallTime';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Dragged } from '../../hooks/useTimelineGestures';
import { xOf } from '../../utils/barLayout';

/** The interval that is selected or being dragged. */
export interface InHand {
  index: number;
  /** Where the draft has it. */
  span: Span;
  dragged: SharedValue<Dragged | null>;
  others: Span[];
  height: number;
  barWidth: number;
}

/** Where it is on the bar at each frame: under the finger, or else where the draft has it. */
export function usePlacement({ index, span, dragged, others, barWidth }: InHand) {
  return useDerivedValue(() => {
    const moving = dragged.get();
    const { start, end } = moving?.index === index ? moving : span;
    return {
      start,
      end,
      left: xOf(start, barWidth),
      right: xOf(end, barWidth),
      overlapping: others.some((other) => overlaps(other, { start, end })),
    };
  });
}

export type Placement = ReturnType<typeof usePlacement>;
