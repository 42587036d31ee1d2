import { offsetAt } from '@boiler/shared/schedule/wallClock';
import { CHART_SPANS_MS, type ChartSpan } from '@boiler/shared/status/chartAxes';
import { valueIn, type Series } from '@boiler/shared/status/series';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoilerCalendar } from '../../hooks/useBoilerCalendar';
import { useLayout } from '../../hooks/useLayout';
import { historyStore } from '../../store/historyStore';
import { LoadFailure } from '../LoadFailure';
import type { ChartingProps, PartProps } from '../status/status.types';
import { Card } from '../ui/Card';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { Segmented } from '../ui/Segmented';
import { Spinner } from '../ui/Spinner';
import { Chart } from './Chart';
import { SeriesPicker } from './SeriesPicker';

const SPANS = Object.keys(CHART_SPANS_MS) as ChartSpan[];
/** About a chart's height, so that the page does not jump when one arrives. */
const BODY_HEIGHT = 284;

function Body({ span, series, ...part }: PartProps & { span: ChartSpan; series: Series }) {
  const { data: history, failure } = historyStore.useEntry(part.deviceId, span);
  const [first, ...later] = history?.points.filter((each) => valueIn(each, series) !== null) ?? [];
  if (history && first) {
    return (
      <Chart history={history} points={[first, ...later]} span={span} series={series} {...part} />
    );
  }

  function whyNoChart() {
    if (history) return <Note text={t('status.chart.empty')} />;
    if (!failure) return <Spinner />;
    return (
      <LoadFailure failure={failure} onRetry={() => historyStore.refresh(part.deviceId, span)} />
    );
  }
  return <View style={styles.blank}>{whyNoChart()}</View>;
}

export function HistoryCard({ series, onChart, ...part }: ChartingProps & { series: Series }) {
  const { largeText } = useLayout();
  const { timeZone, today } = useBoilerCalendar(part.deviceId);
  const [span, setSpan] = useState<ChartSpan>('day');
  const isElsewhere = offsetAt(today, timeZone) !== -new Date(today).getTimezoneOffset();

  return (
    <Card>
      <Row spread gap={0}>
        <SeriesPicker deviceId={part.deviceId} series={series} onChoose={onChart} />
        <Segmented
          label={t('status.chart.spanLabel')}
          segments={SPANS.map((value) => ({
            value,
            label: t(`status.chart.span.${value}`),
            spoken: t(`status.chart.spokenSpan.${value}`),
          }))}
          value={span}
          onChange={setSpan}
          style={largeText && styles.ownLine}
        />
      </Row>
      <Body key={span} span={span} series={series} {...part} />
      {isElsewhere && <Note icon="globe" text={t('status.chart.zone', { zone: timeZone })} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  blank: { minHeight: BODY_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  ownLine: { width: '100%' },
});
