import type { TempUnit } from '@boiler/shared/contract/user';
import { shownReading } from '@boiler/shared/rules/units';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useBoilerCalendar } from '../../hooks/useBoilerCalendar';
import { useLayout } from '../../hooks/useLayout';
import { statusStore } from '../../store/statusStore';
import { colors, space } from '../../theme';
import { DASH, setpointText, spokenSetpoint } from '../../utils/format';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ChartButton } from './ChartButton';
import { Gauge } from './Gauge';
import { textInk } from './ink';
import type { ChartingProps } from './status.types';
import { TrendLabel } from './TrendLabel';
import { useTemperature } from './useTemperature';

/** The numerals are large already. */
const NUMERAL_SCALE = 1.3;

function Numerals({
  celsius,
  unit,
  color,
}: {
  celsius: number | null;
  unit: TempUnit;
  color: string;
}) {
  const [whole, tenths] =
    celsius === null ? [DASH] : shownReading(celsius, unit).toFixed(1).split('.');
  const lettering = { mono: true, weight: 'bold', color, maxScale: NUMERAL_SCALE } as const;
  return (
    <Row gap={0} style={styles.numerals}>
      <Text variant="hero" style={styles.whole} {...lettering}>
        {whole}
      </Text>
      {tenths !== undefined && (
        <View>
          <Text
            variant="title"
            weight="medium"
            color={colors.secondary}
            maxScale={NUMERAL_SCALE}
            style={styles.unit}
          >
            {`°${unit}`}
          </Text>
          <Text variant="value" style={styles.tenths} {...lettering}>
            {`.${tenths}`}
          </Text>
        </View>
      )}
    </Row>
  );
}

/** The screen's leading number: the boiler's water against its target. */
export function BoilerReading({ onChart, ...part }: ChartingProps) {
  const { largeText } = useLayout();
  const { name, celsius, targetC, trend, unit, spoken } = useTemperature(part, 'boiler');
  const { momentOf } = useBoilerCalendar(part.deviceId);
  const { setC, readAt } = statusStore.useSelected([part.deviceId], (snapshot) => ({
    setC: snapshot?.boilerSetC ?? null,
    readAt: part.stale ? snapshot?.at : undefined,
  }));
  const aside = (text: string) => (
    <Text variant="hint" color={colors.secondary}>
      {text}
    </Text>
  );

  return (
    <ChartButton
      spoken={`${spoken}, ${t('status.setpoint', { value: spokenSetpoint(setC, unit) })}`}
      onPress={() => onChart('boiler')}
      style={styles.reading}
    >
      <Row spread>
        <Numerals celsius={celsius} unit={unit} color={textInk(part.stale || celsius === null)} />
        <View style={!largeText && styles.beside}>
          {aside(name)}
          {trend && <TrendLabel leading trend={trend} />}
          {readAt && aside(t('status.at', { moment: momentOf(readAt) }))}
          {aside(t('status.setpoint', { value: setpointText(setC, unit) }))}
        </View>
      </Row>
      <Gauge reachedC={celsius && Math.floor(celsius)} targetC={targetC} stale={part.stale} />
    </ChartButton>
  );
}

const styles = StyleSheet.create({
  reading: { gap: 2 },
  numerals: { alignItems: 'flex-end' },
  whole: { letterSpacing: -2 },
  unit: { marginLeft: space.md, marginBottom: -space.md },
  tenths: { letterSpacing: -3, marginBottom: 1 },
  beside: { alignItems: 'flex-end' },
});
