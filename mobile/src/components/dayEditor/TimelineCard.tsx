import { dayAfter } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import type { DayEditor } from '../../hooks/useDayEditor';
import { useLayout } from '../../hooks/useLayout';
import { colors, size, space } from '../../theme';
import { shortDayName } from '../../utils/scheduleText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Timeline } from './Timeline';

export function TimelineCard({ editor }: { editor: DayEditor }) {
  const { largeText } = useLayout();
  return (
    <Card flush>
      <Timeline editor={editor} />
      <Divider />
      <Row gap={0} style={styles.days}>
        <NeighbourDay editor={editor} side="previous" />
        {!largeText && !editor.week.readOnly && (
          <Text aria-hidden variant="hint" color={colors.secondary} style={styles.hint}>
            {t('dayEditor.dragHint')}
          </Text>
        )}
        <NeighbourDay editor={editor} side="next" />
      </Row>
    </Card>
  );
}

function NeighbourDay({ editor, side }: { editor: DayEditor; side: 'previous' | 'next' }) {
  const isNext = side === 'next';
  const day = dayAfter(editor.day, isNext ? 1 : -1);
  return (
    <Touchable
      aria-label={t(`dayEditor.${side}`, { day: shortDayName(day) })}
      onPress={() => editor.showDay(day)}
      style={[styles.neighbour, isNext && styles.next]}
    >
      <Icon name={isNext ? 'chevron-right' : 'chevron-left'} size={16} color={colors.blue} />
      <Text variant="hint" weight="bold" color={colors.blue}>
        {shortDayName(day)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  days: { justifyContent: 'space-between' },
  hint: { flexShrink: 1, textAlign: 'center' },
  neighbour: {
    minWidth: 80,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
  },
  next: { flexDirection: 'row-reverse' },
});
