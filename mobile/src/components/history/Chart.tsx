import type { History, HistoryPoint } from '@boiler/shared/contract/history';
import { CHART_SPANS_MS, type ChartSpan } from '@boiler/shared/status/chartAxes';
import { valueIn, type Series } from '@boiler/shared/status/series';
import { silences } from '@boiler/shared/status/timeline';
import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useBoilerCalendar } from '../../hooks/useBoilerCalendar';
import { useTempUnit } from '../../store/accountStore';
import { space } from '../../theme';
import type { PartProps } from '../status/status.types';
import { adjustableProps } from '../ui/adjustable';
import { OutageLabels, TimeLabels, useLabelSize, ValueLabels } from './AxisLabels';
import { Cursor } from './Cursor';
import { Drawing } from './Drawing';
import { Legend } from './Legend';
import { describeMoment, nearestIndex } from './moment';
import { BAND_BOTTOM, plotOf } from './plot';
import { Extremes, Readout } from './Readout';
import { useScrub } from './useScrub';

/** How many presses of an arrow key, or swipes of a screen reader, cross the chart. */
const STEPS = 48;
/** Room for a label such as "-10°" and a gap. */
const GUTTER_LETTERS = 5;

interface Props extends PartProps {
  history: History & { until: number };
  span: ChartSpan;
  series: Series;
  /** The points that have a value for this series. */
  points: [HistoryPoint, ...HistoryPoint[]];
}

export function Chart({ deviceId, stale, history, span, series, points }: Props) {
  const unit = useTempUnit();
  const { timeZone, momentOf } = useBoilerCalendar(deviceId);
  const gutter = useLabelSize().letter * GUTTER_LETTERS;
  const [width, setWidth] = useState(0);
  const [cursorAt, setCursorAt] = useState<number | null>(null);

  const stepMs = CHART_SPANS_MS[span] / STEPS;
  const { period, plot, outages } = useMemo(() => {
    const period = { from: history.until - CHART_SPANS_MS[span], to: history.until };
    return {
      period,
      plot: plotOf({ history, series, unit, period, width }),
      outages: silences(history, period, 2 * stepMs),
    };
  }, [history, span, series, unit, width, stepMs]);
  const scrub = useScrub((x) => setCursorAt(plot.timeAt(x)));

  const index = nearestIndex(points, cursorAt ?? period.to);
  const point = points[index] ?? points[0];
  const moment = describeMoment({ history, point, series, unit, reachMs: stepMs / 2 });
  const slider = adjustableProps({
    name: t('status.chart.history', { name: t(`status.series.${series}`) }),
    value: index,
    min: 0,
    max: points.length - 1,
    spoken: `${momentOf(point.at)}, ${moment.spoken}`,
    onStep(direction) {
      const aStepAway = nearestIndex(points, Date.parse(point.at) + direction * stepMs);
      const next = points[aStepAway === index ? index + direction : aStepAway];
      if (next) setCursorAt(Date.parse(next.at));
    },
  });
  const value = valueIn(point, series);

  return (
    <>
      {cursorAt === null ? (
        <Extremes points={points} series={series} stale={stale} />
      ) : (
        <Readout time={momentOf(point.at)} {...moment} onClose={() => setCursorAt(null)} />
      )}
      <View style={styles.chart} {...slider}>
        <View aria-hidden style={{ width: gutter }}>
          {width > 0 && <ValueLabels plot={plot} sign={series === 'power' ? '%' : '°'} />}
        </View>
        <GestureDetector gesture={scrub} touchAction="pan-y">
          <View
            aria-hidden
            testID="history-plot"
            collapsable={false}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.plot}
          >
            {width > 0 && (
              <>
                <Drawing history={history} plot={plot} outages={outages} stale={stale} />
                <OutageLabels plot={plot} outages={outages} />
                <TimeLabels
                  plot={plot}
                  span={span}
                  period={period}
                  timeZone={timeZone}
                  endText={stale ? momentOf(period.to) : t('status.chart.now')}
                />
                {cursorAt !== null && value !== null && (
                  <Cursor {...plot.place({ at: Date.parse(point.at), value })} />
                )}
              </>
            )}
          </View>
        </GestureDetector>
      </View>
      <Legend
        history={history}
        hasTarget={plot.targets.length > 0}
        hasOutage={outages.length > 0}
        stale={stale}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  plot: { flex: 1, minHeight: BAND_BOTTOM, gap: space.xs },
});
