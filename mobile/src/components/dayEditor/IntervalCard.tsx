import type { Interval } from '@boiler/shared/contract/schedule';
import { clamp, isWithin } from '@boiler/shared/rules/ranges';
import { canScald, SCALDING_ABOVE_C } from '@boiler/shared/schedule/hotWater';
import { faultyEdges } from '@boiler/shared/schedule/validate';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayEditor } from '../../hooks/useDayEditor';
import type { Reveal } from '../../hooks/useReveal';
import { colors, radius, space } from '../../theme';
import { setpointText } from '../../utils/format';
import { timesText } from '../../utils/scheduleText';
import { Note } from '../ui/Note';
import { IntervalForm } from './IntervalForm';
import { IntervalSummary } from './IntervalSummary';

export interface IntervalProps {
  editor: DayEditor;
  interval: Interval;
  index: number;
}

/** One interval: a row to tap, or its fields once it is selected. */
export function IntervalCard({ reveal, ...props }: IntervalProps & { reveal: Reveal }) {
  const { editor, interval, index } = props;
  const isOpen = editor.selected === index;
  const faulty = faultyEdges(editor.faults, index);
  const borderColor = faulty.length > 0 ? colors.red : colors.blue;

  const card = useRef<View>(null);
  // The timeline must not scroll away from a finger that is working on it.
  const onOpen = useEffectEvent(() => {
    if (card.current && !editor.isOnTimeline) reveal(card.current);
  });
  useEffect(() => {
    if (isOpen) onOpen();
  }, [isOpen]);

  return (
    <View
      ref={card}
      role="group"
      aria-label={timesText(interval)}
      style={[styles.card, (isOpen || faulty.length > 0) && [styles.marked, { borderColor }]]}
    >
      {isOpen ? (
        <IntervalForm {...props} faulty={faulty} />
      ) : (
        <IntervalSummary {...props} faulty={faulty} />
      )}
      <Advice {...props} />
    </View>
  );
}

function Advice({ editor, interval: { setC } }: IntervalProps) {
  const { range, unit } = editor.week.scale;
  const shown = (celsius: number) => setpointText(celsius, unit);
  const isClamped = !isWithin(setC, range);
  const scalds = editor.week.key.circuit === 'dhw' && canScald(setC, range);
  if (!isClamped && !scalds) return null;

  const runsAt = t('dayEditor.runsAt', {
    value: shown(setC),
    limit: shown(clamp(setC, range)),
    min: shown(range.min),
    max: shown(range.max),
  });
  return (
    <View aria-live="polite" style={styles.advice}>
      {isClamped && <Note icon="info" text={runsAt} />}
      {scalds && (
        <Note tone="warning" text={t('dayEditor.scalding', { value: shown(SCALDING_ABOVE_C) })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 1,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  // The thicker border takes the padding's place, so nothing inside it moves.
  marked: { padding: 0, borderWidth: 2 },
  advice: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
