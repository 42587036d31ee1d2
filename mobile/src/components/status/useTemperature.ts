import { targetIn, valueIn, type TemperatureSeries } from '@boiler/shared/status/series';
import { t } from 'i18next';
import { useTempUnit } from '../../store/accountStore';
import { useTrend } from '../../store/historyStore';
import { statusStore } from '../../store/statusStore';
import { spokenReading, spokenSetpoint } from '../../utils/format';
import type { PartProps } from './status.types';
import { spokenFacts } from './wording';

/** One temperature with its target and its trend, and all three as a screen reader says them. */
export function useTemperature({ deviceId, stale }: PartProps, series: TemperatureSeries) {
  const unit = useTempUnit();
  const { celsius, targetC } = statusStore.useSelected([deviceId], (snapshot) => ({
    celsius: snapshot ? valueIn(snapshot, series) : null,
    targetC: snapshot ? targetIn(snapshot, series) : null,
  }));
  const lastTrend = useTrend(deviceId, series);
  const trend = stale || celsius === null ? null : lastTrend;

  const name = t(`status.series.${series}`);
  const spoken = spokenFacts(
    name,
    celsius === null ? t('status.noSensor') : spokenReading(celsius, unit),
    targetC !== null && t('status.target', { value: spokenSetpoint(targetC, unit) }),
    trend && t(`status.trend.${trend}`),
    stale && t('status.old'),
  );
  return { name, celsius, targetC, trend, unit, spoken };
}
