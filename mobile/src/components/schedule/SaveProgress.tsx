import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import type { SaveState } from '../../store/draftStore';
import { colors, space } from '../../theme';
import { dayNames } from '../../utils/scheduleText';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const STATE_COLORS: Record<SaveState, string> = {
  sending: colors.text,
  waiting: colors.warning,
  confirmed: colors.good,
  refused: colors.red,
  unanswered: colors.red,
};

function useProgress({ save, editedDays, faults }: WeekEditor) {
  // Days edited while a save was under way are news, and that the save went well is not.
  const state = save === 'confirmed' && editedDays.length > 0 ? undefined : save;
  if (state) {
    const [title, detail] = [
      t(`schedules.save.${state}.title`),
      t(`schedules.save.${state}.detail`),
    ];
    return { title, detail, color: STATE_COLORS[state] };
  }

  const days = dayNames([...new Set(faults.map(({ day }) => day))]);
  return {
    title: t('schedules.save.daysEdited', { count: editedDays.length }),
    detail: days ? t('schedules.save.fixFirst', { days }) : t('schedules.save.unsent'),
    color: colors.text,
  };
}

/** Where the week stands between the first edit and the controller's answer. */
export function SaveProgress({ editor, stacked }: { editor: WeekEditor; stacked?: boolean }) {
  const { title, detail, color } = useProgress(editor);
  return (
    <Row accessible role="status" aria-live="polite" style={stacked ? styles.stacked : styles.line}>
      <Text variant={stacked ? 'body' : 'hint'} weight="bold" color={color} maxScale={1.5}>
        {title}
      </Text>
      <Text
        variant="hint"
        color={editor.faults.length > 0 ? colors.red : colors.secondary}
        maxScale={1.5}
      >
        {detail}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  stacked: { flex: 1, flexDirection: 'column', alignItems: 'flex-start' },
  line: { flexWrap: 'wrap', marginVertical: -space.xs },
});
