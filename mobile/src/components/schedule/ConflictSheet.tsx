import { merged, type Conflict } from '@boiler/shared/schedule/draft';
import { intervalsOn, type Day } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import { changeDraft, saveDraft } from '../../store/draftStore';
import { colors, radius, space } from '../../theme';
import { conflictText, dayName, dayNames, spansText } from '../../utils/scheduleText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DayBar } from './DayBar';

type Side = 'yours' | 'theirs';
const SIDES: Side[] = ['yours', 'theirs'];

interface Props {
  editor: WeekEditor;
  conflict: Conflict;
  onClose: () => void;
}

/** Keeps the days that only one side changed, and asks about each day that both did. */
export function ConflictSheet({ editor, conflict, onClose }: Props) {
  const [choices, setChoices] = useState<Partial<Record<Day, Side>>>({});
  const { key, saved, editedDays, readOnly } = editor;
  const { theirDays, contested } = conflict;
  const { title, detail } = conflictText(saved, conflict);
  const kept = {
    yours: editedDays.filter((day) => !contested.includes(day)),
    theirs: theirDays.filter((day) => !contested.includes(day)),
  };

  function combine() {
    const yielded = contested.filter((day) => choices[day] === 'theirs');
    changeDraft(key, (draft) => merged(draft, saved, yielded));
    void saveDraft(key);
    onClose();
  }

  const isUndecided = contested.some((day) => !choices[day]);
  const footer = (
    <Button
      label={t('schedules.conflict.confirm')}
      disabled={readOnly || isUndecided}
      onPress={combine}
    />
  );

  return (
    <Sheet title={title} subtitle={detail} onClose={onClose} footer={footer}>
      {SIDES.filter((side) => kept[side].length > 0).map((side) => (
        <Note
          key={side}
          icon="check"
          text={t(`schedules.conflict.kept.${side}`, { days: dayNames(kept[side]) })}
        />
      ))}
      {contested.map((day) => (
        <DayChoice
          key={day}
          editor={editor}
          day={day}
          chosen={choices[day]}
          onChoose={(side) => setChoices({ ...choices, [day]: side })}
        />
      ))}
    </Sheet>
  );
}

interface ChoiceProps {
  editor: WeekEditor;
  day: Day;
  chosen?: Side;
  onChoose: (side: Side) => void;
}

function DayChoice({ editor, day, chosen, onChoose }: ChoiceProps) {
  const { draft, saved, scale } = editor;
  const question = t('schedules.conflict.bothChanged', { day: dayName(day) });

  return (
    <View role="radiogroup" aria-label={question} style={styles.group}>
      <Text weight="bold">{question}</Text>
      {SIDES.map((side) => {
        const intervals = intervalsOn(side === 'yours' ? draft.days : saved.days, day);
        const name = t(`schedules.conflict.${side}`);
        const isChosen = side === chosen;
        const color = isChosen ? colors.blue : colors.outline;
        return (
          <Touchable
            key={side}
            role="radio"
            aria-checked={isChosen}

            onPress={() => onChoose(side)}
            style={[styles.side, { borderColor: color }]}
          >
            <Row spread>
              <Row>
                <Icon name={isChosen ? 'check-circle' : 'circle'} color={color} />
                <Text weight="medium">{name}</Text>
              </Row>
              <Text aria-hidden mono variant="caption" color={colors.soft} style={styles.times}>
                {spansText(intervals)}
              </Text>
            </Row>
            <DayBar spoken intervals={intervals} scale={scale} tallest={28} labels="caption" />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
  side: { padding: space.lg, borderWidth: 1, borderRadius: radius.control },
  times: { flexShrink: 1 },
});
