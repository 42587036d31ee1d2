import { clamp } from '@boiler/shared/rules/ranges';
import { lengthOf } from '@boiler/shared/schedule/edit';
import { placesIn } from '@boiler/shared/schedule/validate';
import { spanOf } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DayEditor } from '../../hooks/useDayEditor';
import { useTimelineGestures } from '../../hooks/useTimelineGestures';
import { useWidth } from '../../hooks/useWidth';
import { colors, space, waterColor } from '../../theme';
import { blockHeight } from '../../utils/barLayout';
import { dayName } from '../../utils/scheduleText';
import { DayBar } from '../schedule/DayBar';
import { HourAxis } from '../schedule/HourAxis';
import { handleBoxes, HeldBlock } from './HeldBlock';
import { OverlapMarks } from './OverlapMarks';
import { TimePills, usePillMetrics } from './TimePills';

const TALLEST_BLOCK = 108;
const HOUR_TICKS = Array.from({ length: 25 }, (_, hour) => hour);

/** The day drawn large, for dragging. The rows below it can do all that it can. */
export function Timeline({ editor }: { editor: DayEditor }) {
  const { width, onLayout } = useWidth();
  const pill = usePillMetrics();
  const { gesture, held, dragged } = useTimelineGestures(editor, { left: space.xl, width });
  const { intervals, faults, week } = editor;
  const { range } = week.scale;

  const index = held ?? editor.selected;
  const interval = index === null ? undefined : intervals[index];
  const span = interval ? spanOf(interval) : { start: 0, end: 0 };
  const setC = interval?.setC ?? editor.newC;
  const heightOf = (celsius: number) => blockHeight(celsius, range, TALLEST_BLOCK);
  const height = heightOf(setC);
  const others = intervals.filter((_, place) => place !== index);
  const inHand = index !== null &&
    (held !== null || lengthOf(span) > 0) && {
      index,
      span,
      dragged,
      height,
      barWidth: width,
      others: others.map(spanOf),
    };
  const overlaps = (held === null ? faults : [])
    .filter((fault) => fault.kind === 'overlap')
    .map((fault) => {
      const values = intervals
        .filter((_, place) => placesIn(fault).includes(place))
        .map((each) => each.setC);
      return { span: fault.span, height: heightOf(Math.min(...values)) };
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t('dayEditor.timeline', { day: dayName(editor.day) })}
        style={styles.timeline}
      >
        <View onLayout={onLayout} style={[styles.stage, { paddingTop: pill.height + space.xs }]}>
          {inHand && overlaps.length === 0 && <TimePills {...inHand} />}
          <DayBar
            intervals={held === null ? intervals : others}
            scale={week.scale}
            tallest={TALLEST_BLOCK}
            labels="hint"
            reserved={inHand && held === null ? handleBoxes(span, height, width) : []}
          />
          <OverlapMarks overlaps={overlaps} barWidth={width} />
          {inHand && (
            <HeldBlock {...inHand} color={waterColor(clamp(setC, range))} filled={held !== null} />
          )}
        </View>
        <View style={styles.ticks}>
          {HOUR_TICKS.map((hour) => (
            <View key={hour} style={[styles.tick, hour % 6 === 0 && styles.majorTick]} />
          ))}
        </View>
        <HourAxis />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: space.xl, paddingTop: space.lg, paddingBottom: space.md },
  stage: { pointerEvents: 'none' },
  ticks: { flexDirection: 'row', justifyContent: 'space-between', marginVertical: 2 },
  tick: { width: 1, height: 3, backgroundColor: colors.border },
  majorTick: { height: 6, backgroundColor: colors.outline },
});
