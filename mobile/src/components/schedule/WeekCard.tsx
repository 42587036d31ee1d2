import { MINUTE_MS } from '@boiler/shared/clock';
import { wallClockAt } from '@boiler/shared/schedule/wallClock';
import { DAYS, intervalsOn, type Day } from '@boiler/shared/schedule/wallTime';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useNow } from '../../hooks/useNow';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import { colors, size, space } from '../../theme';
import { dayName, shortDayName } from '../../utils/scheduleText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DayBar } from './DayBar';
import { HourAxis } from './HourAxis';

const TALLEST_BLOCK = 34;
const NAME_WIDTH = 48;
const CHEVRON = 14;

const MARKS = {
  faulty: { word: 'schedules.faulty', color: colors.red },
  edited: { word: 'schedules.edited', color: colors.blue },
  today: { word: 'common.today', color: colors.text },
} as const;

export function WeekCard({ editor }: { editor: WeekEditor }) {
  const { day: today, minute } = wallClockAt(useNow(MINUTE_MS), editor.device.timeZone);
  const nameWidth = NAME_WIDTH * Math.min(useFontScale(), 2);
  return (
    <Card flush>
      <View style={[styles.axis, { marginLeft: space.lg + nameWidth + space.xs }]}>
        <HourAxis />
      </View>
      {DAYS.map((day) => (
        <DayRow
          key={day}
          {...{ editor, day, nameWidth }}
          now={day === today ? minute : undefined}
        />
      ))}
    </Card>
  );
}

interface RowProps {
  editor: WeekEditor;
  day: Day;
  nameWidth: number;
  /** Set on today's row alone. */
  now?: number;
}

function DayRow({ editor, day, nameWidth, now }: RowProps) {
  const navigation = useNavigation();
  const intervals = intervalsOn(editor.draft.days, day);
  const isToday = now !== undefined;
  const mark = [
    editor.faults.some((fault) => fault.day === day) && MARKS.faulty,
    editor.editedDays.includes(day) && MARKS.edited,
    isToday && MARKS.today,
  ].find((candidate) => candidate !== false);

  return (
    <Touchable
      onPress={() => navigation.navigate('DayEditor', { ...editor.key, day })}
      style={[styles.row, isToday && styles.today]}
    >
      {mark && mark !== MARKS.today && (
        <View style={[styles.edge, { backgroundColor: mark.color }]} />
      )}
      <View style={{ width: nameWidth }}>
        <Text aria-label={dayName(day)} weight="bold" color={isToday ? colors.text : colors.soft}>
          {shortDayName(day)}
        </Text>
        {mark && (
          <Text variant="caption" weight="bold" color={mark.color}>
            {t(mark.word)}
          </Text>
        )}
      </View>
      <View style={styles.bar}>
        <DayBar
          spoken
          intervals={intervals}
          scale={editor.scale}
          tallest={TALLEST_BLOCK}
          labels="caption"
          now={now}
        />
      </View>
      <Icon name="chevron-right" size={CHEVRON} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  axis: { marginTop: space.md, marginRight: space.xs + CHEVRON + space.sm },
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  today: { backgroundColor: colors.raised },
  edge: {
    position: 'absolute',
    left: 0,
    top: space.lg,
    bottom: space.lg,
    width: size.edge,
    borderTopRightRadius: size.edge,
    borderBottomRightRadius: size.edge,
  },
  bar: { flex: 1, alignSelf: 'flex-end', marginBottom: space.md },
});
