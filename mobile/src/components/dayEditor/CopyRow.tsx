import { intervalsOn, type Day } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { DayEditor } from '../../hooks/useDayEditor';
import { useFontScale } from '../../hooks/useFontScale';
import { colors, radius, size, space } from '../../theme';
import { dayName, shortDayName } from '../../utils/scheduleText';
import { DayBar, DRAWN_TEXT_SCALE } from '../schedule/DayBar';
import { Icon } from '../ui/Icon';
import { Overline } from '../ui/Overline';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const BOX = 22;
const TALLEST_BLOCK = 28;
const NAME_WIDTH = 40;

const useDayColumn = () => ({ width: BOX + space.lg + NAME_WIDTH * Math.min(useFontScale(), 2) });

export function CopyHeads() {
  return (
    <Row aria-hidden gap={space.sm} style={styles.heads}>
      <View style={useDayColumn()} />
      <Overline style={styles.side}>{t('dayEditor.copy.before')}</Overline>
      <View style={styles.arrow} />
      <Overline style={styles.side}>{t('dayEditor.copy.after')}</Overline>
    </Row>
  );
}

interface Props {
  editor: DayEditor;
  day: Day;
  checked: boolean;
  onToggle: () => void;
}

/** One day of the copy's preview: what it holds, and what it would hold. */
export function CopyRow({ editor, day, checked, onToggle }: Props) {
  const { draft, scale } = editor.week;
  const intervals = intervalsOn(draft.days, day);
  const isSource = day === editor.day;

  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}

      disabled={isSource}
      onPress={onToggle}
      style={styles.row}
    >
      <Row gap={space.lg} style={useDayColumn()}>
        <View style={[styles.box, checked && styles.checked, isSource && styles.source]}>
          {checked && <Icon name="check" size={16} color={colors.text} />}
          {isSource && <Icon name="copy" size={16} />}
        </View>
        <Text
          aria-label={dayName(day)}
          weight="bold"
          color={checked ? colors.text : colors.secondary}
        >
          {shortDayName(day)}
        </Text>
      </Row>
      <View style={styles.side}>
        <DayBar
          spoken
          intervals={intervals}
          scale={scale}
          tallest={TALLEST_BLOCK}
          muted={checked}
        />
      </View>
      <View style={styles.arrow}>{checked && <Icon name="arrow-right" size={14} />}</View>
      <View style={styles.side}>
        {checked ? (
          <DayBar intervals={editor.intervals} scale={scale} tallest={TALLEST_BLOCK} />
        ) : (
          <Text variant="hint" color={colors.secondary} maxScale={DRAWN_TEXT_SCALE}>
            {t(isSource ? 'dayEditor.copy.copying' : 'dayEditor.copy.stays')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heads: { paddingBottom: space.sm },
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
  box: {
    width: BOX,
    height: BOX,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.outline,
    borderWidth: 1.5,
    borderRadius: radius.block + 2,
  },
  checked: { backgroundColor: colors.blueFill, borderColor: colors.blueFill },
  source: { borderWidth: 0 },
  side: { flex: 1 },
  arrow: { width: 14 },
});
