import type { History, HistoryPoint } from '@boiler/shared/contract/history';
import type { TempUnit } from '@boiler/shared/contract/user';
import { targetIn, valueIn, type Series } from '@boiler/shared/status/series';
import { t } from 'i18next';
import { setpointText, spokenSetpoint } from '../../utils/format';
import { seriesText, spokenSeries } from '../status/wording';

/** The place in `points` of the one nearest to a time. */
export function nearestIndex(points: HistoryPoint[], at: number): number {
  const distances = points.map((point) => Math.abs(Date.parse(point.at) - at));
  return distances.indexOf(Math.min(...distances));
}

interface Facts {
  history: History;
  point: HistoryPoint;
  series: Series;
  unit: TempUnit;
  /** An alarm this close to the point is told with it, since no finger can land on its very minute. */
  reachMs: number;
}

/** One moment of the chart in words, for the eye and for the ear. */
export function describeMoment({ history, point, series, unit, reachMs }: Facts) {
  const [value, targetC] = [valueIn(point, series), targetIn(point, series)];
  const alarm = history.alarms.find(
    ({ at }) => Math.abs(Date.parse(at) - Date.parse(point.at)) <= reachMs,
  );
  const state = alarm ? t('status.chart.alarm', alarm) : t(`common.mode.${point.mode}`);
  const details = (say: typeof setpointText) =>
    targetC === null ? [state] : [t('status.target', { value: say(targetC, unit) }), state];
  return {
    value: seriesText(series, value, unit),
    detail: details(setpointText).join(' · '),
    spoken: [spokenSeries(series, value, unit), ...details(spokenSetpoint)].join(', '),
  };
}
