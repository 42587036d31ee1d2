import { MINUTE_MS } from '@boiler/shared/clock';
import { INTERVAL_RANGE_C } from '@boiler/shared/contract/limits';
import { lengthOf } from '@boiler/shared/schedule/edit';
import { spanOf, type Edge } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { PARTS } from '../../hooks/useTypedEntry';
import { colors, size, space } from '../../theme';
import { setpointText, spanText } from '../../utils/format';
import { timesText } from '../../utils/scheduleText';
import { Icon } from '../ui/Icon';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { IntervalProps } from './IntervalCard';
import { PartField } from './PartField';

export function IntervalForm({ faulty, ...props }: IntervalProps & { faulty: Edge[] }) {
  const { editor, interval, index } = props;
  const { unit } = editor.week.scale;
  const minutes = lengthOf(spanOf(interval));
  const steps = t(`dayEditor.steps.${unit}`);
  const limits = {
    min: setpointText(INTERVAL_RANGE_C.min, unit),
    max: setpointText(INTERVAL_RANGE_C.max, unit),
  };

  return (
    <View style={styles.form}>
      <Row>
        {PARTS.map((part) => (
          <PartField
            key={part}
            {...props}
            part={part}
            faulty={faulty.some((edge) => edge === part)}
          />
        ))}
      </Row>
      {PARTS.map((part) => {
        const problem = editor.typing.fields[part]?.problem;
        if (!problem) return null;
        const text = t('dayEditor.problem', {
          name: t(`dayEditor.part.${part}`),
          problem: t(`common.typed.${problem}`, limits),
        });
        return (
          <View key={part} style={styles.problem}>
            <Note tone="error" text={text} />
          </View>
        );
      })}
      <Row gap={0}>
        <Text variant="hint" color={colors.secondary} maxScale={1.5} style={styles.length}>
          {minutes > 0 ? `${spanText(minutes * MINUTE_MS)} · ${steps}` : steps}
        </Text>
        <Touchable
          aria-label={t('dayEditor.removeNamed', { span: timesText(interval) })}
          onPress={() => editor.remove(index)}
          style={styles.remove}
        >
          <Icon name="trash-2" size={16} color={colors.red} />
          <Text variant="hint" weight="bold" color={colors.red} maxScale={1.5}>
            {t('dayEditor.remove')}
          </Text>
        </Touchable>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: space.md, paddingTop: space.md },
  problem: { paddingTop: space.md, paddingHorizontal: space.xs },
  length: { flex: 1, paddingLeft: space.xs, paddingVertical: space.xs },
  remove: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
});
