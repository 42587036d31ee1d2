import { MINUTE_MS } from '@boiler/shared/clock';
import type { Device } from '@boiler/shared/contract/device';
import type { Pellets } from '@boiler/shared/contract/pellets';
import { dateIn } from '@boiler/shared/rules/calendar';
import { t } from 'i18next';
import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { consumptionStore } from '../../store/pelletStore';
import { colors, space } from '../../theme';
import { kgText } from '../../utils/format';
import { Card } from '../ui/Card';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { Segmented } from '../ui/Segmented';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { consumptionBars, type Bar, type Period } from './consumptionBars';

function ChartUnavailable() {
  return <Note text={t('pellets.use.chartUnavailable')} />;
}

// In a browser the chart's code is a download of its own, whose failure must not take the app down.
const BarChart = lazy(() => import('./BarChart').catch(() => ({ default: ChartUnavailable })));

const CHART_HEIGHT = 140;

export function ConsumptionCard({ device, pellets }: { device: Device; pellets: Pellets }) {
  const [period, setPeriod] = useState<Period>('daily');
  const { data: days = [], loading } = consumptionStore.useEntry(device.id);
  const today = dateIn(device.timeZone, useNow(MINUTE_MS));
  const { consumedTodayKg, averageDailyKg } = pellets;

  // Today's figure arrives live, so the days need not be fetched again as it grows.
  const earlier = days.filter(({ date }) => date !== today);
  const upToNow =
    consumedTodayKg === null ? days : [...earlier, { date: today, kg: consumedTodayKg }];

  return (
    <Card>
      <Row spread>
        <View style={styles.figures}>
          <Text role="heading" aria-level={2} weight="bold">
            {consumedTodayKg === null
              ? t('pellets.use.todayUnknown')
              : t('pellets.use.today', { kg: kgText(consumedTodayKg) })}
          </Text>
          {averageDailyKg !== null && (
            <Note text={t('pellets.use.average', { kg: kgText(Math.round(averageDailyKg)) })} />
          )}
        </View>
        <Segmented
          label={t('pellets.use.period')}
          segments={[
            { value: 'daily', label: t('pellets.use.daily') },
            { value: 'monthly', label: t('pellets.use.monthly') },
          ]}
          value={period}
          onChange={setPeriod}
        />
      </Row>
      {loading && <Spinner />}
      {!loading && upToNow.length === 0 && <Note text={t('pellets.use.none')} />}
      {!loading && upToNow.length > 0 && <Bars bars={consumptionBars(upToNow, period, today)} />}
    </Card>
  );
}

function Bars({ bars }: { bars: Bar[] }) {
  const [width, setWidth] = useState(0);
  const spoken = bars.flatMap(({ name, kg }) => (kg === null ? [] : `${name} ${kgText(kg)}`));

  return (
    <View accessible role="img" aria-label={t('pellets.use.chart', { bars: spoken.join(', ') })}>
      <View
        aria-hidden
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Suspense>
          {width > 0 && <BarChart bars={bars} width={width} height={CHART_HEIGHT} />}
        </Suspense>
      </View>
      <Row gap={0} style={styles.axis}>
        {bars.map(({ name, label }) => (
          <Text
            key={name}
            variant="caption"
            color={colors.secondary}
            maxScale={1.3}
            style={styles.label}
          >
            {label}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexShrink: 1 },
  plot: { height: CHART_HEIGHT, pointerEvents: 'none' },
  axis: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
  label: { flex: 1, textAlign: 'center' },
});
