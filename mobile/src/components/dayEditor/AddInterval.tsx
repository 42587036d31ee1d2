import { MAX_INTERVALS_A_DAY } from '@boiler/shared/contract/limits';
import { hasRoom } from '@boiler/shared/schedule/edit';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import type { DayEditor } from '../../hooks/useDayEditor';
import { colors, radius, size, space } from '../../theme';
import { setpointText } from '../../utils/format';
import { haptics } from '../../utils/haptics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function hintFor({ intervals, proposed }: DayEditor) {
  if (!proposed) return hasRoom(intervals) ? 'noFreeTime' : 'full';
  return intervals.length === 0 ? 'empty' : 'usual';
}

export function AddInterval({ editor }: { editor: DayEditor }) {
  const { intervals, proposed } = editor;
  const { gapC, unit } = editor.week.scale;
  const max = MAX_INTERVALS_A_DAY;
  const color = proposed ? colors.blue : colors.tertiary;

  function add() {
    if (!proposed) return;
    haptics.tap();
    editor.add(proposed);
  }

  return (
    <>
      <Touchable disabled={!proposed} onPress={add} style={styles.button}>
        <Icon name="plus" color={color} />
        <Text weight="bold" color={color}>
          {t('dayEditor.add')}
        </Text>
        <Text mono variant="hint" color={colors.secondary}>
          {t('dayEditor.count', { used: intervals.length, max })}
        </Text>
      </Touchable>
      <Text variant="hint" color={colors.secondary} style={styles.hint}>
        {t(`dayEditor.hint.${hintFor(editor)}`, { max, value: setpointText(gapC, unit) })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.md,
    padding: space.sm,
    borderColor: colors.outline,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
  hint: { textAlign: 'center' },
});
