import { clamp } from '@boiler/shared/rules/ranges';
import { EDGES, type Edge } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { colors, size, space, waterColor } from '../../theme';
import { setpointText, spokenSetpoint } from '../../utils/format';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { IntervalProps } from './IntervalCard';

/** The most at which three values still share a line on the narrowest phone. */
export const VALUE_TEXT_SCALE = 1.5;

const VALUE = { mono: true, variant: 'lead', maxScale: VALUE_TEXT_SCALE } as const;

export function IntervalSummary({
  editor,
  interval,
  index,
  faulty,
}: IntervalProps & { faulty: Edge[] }) {
  const { scale, readOnly } = editor.week;
  const swatch = { backgroundColor: waterColor(clamp(interval.setC, scale.range)) };

  return (
    <Touchable disabled={readOnly} onPress={() => editor.select(index)} style={styles.summary}>
      {EDGES.map((edge) => (
        <Row key={edge} gap={space.xs} style={[styles.cell, styles.ruled]}>
          {faulty.includes(edge) && <Icon name="alert-circle" size={14} color={colors.red} />}
          <Text
            {...VALUE}
            aria-label={t(`dayEditor.spoken.${edge}`, { value: interval[edge] })}
            color={faulty.includes(edge) ? colors.red : colors.text}
          >
            {interval[edge]}
          </Text>
        </Row>
      ))}
      <Row style={styles.cell}>
        <View style={[styles.swatch, swatch]} />
        <Text
          {...VALUE}
          aria-label={t('dayEditor.spoken.setC', {
            value: spokenSetpoint(interval.setC, scale.unit),
          })}
        >
          {setpointText(interval.setC, scale.unit)}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: size.row - 4,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  cell: { flex: 1, justifyContent: 'center' },
  ruled: { borderRightWidth: 1, borderRightColor: colors.border },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
