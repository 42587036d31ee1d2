import { STARTERS, starterWeek } from '@boiler/shared/schedule/starters';
import { intervalsOn } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import { editWeek } from '../../store/draftStore';
import { haptics } from '../../utils/haptics';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { DayBar } from './DayBar';

/** Whole weeks to begin from. Choosing one fills the draft and sends nothing. */
export function Starters({ editor }: { editor: WeekEditor }) {
  const { largeText } = useLayout();
  const { key, startingC, scale } = editor;

  return (
    <RowGroup title={t('schedules.starters.title')} note={t('schedules.starters.note')}>
      {STARTERS.map((starter) => {
        const week = starterWeek(starter, startingC, scale.range);
        const preview = (
          <View style={styles.preview}>
            <DayBar intervals={intervalsOn(week, 0)} scale={scale} tallest={28} />
          </View>
        );
        return (
          <ListRow
            key={starter}
            label={t(`schedules.starters.${starter}.name`)}
            hint={t(`schedules.starters.${starter}.hint`)}
            trailing={largeText ? undefined : preview}
            onPress={() => {
              haptics.tap();
              editWeek(key, () => week);
            }}
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  preview: { width: 88 },
});
