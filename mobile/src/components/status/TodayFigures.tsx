import { t } from 'i18next';
import { useBoilerCalendar } from '../../hooks/useBoilerCalendar';
import { todayStore } from '../../store/historyStore';
import { dayText } from '../../utils/format';
import type { PartProps } from './status.types';
import { Tile } from './Tile';
import { TileCard } from './TileCard';
import { percentText, spokenFacts, spokenPercent } from './wording';

/** Titled by the day that they were fetched on, since cached figures may be yesterday's. */
export function TodayFigures({ deviceId, stale }: PartProps) {
  const { today, timeZone } = useBoilerCalendar(deviceId);
  const { data } = todayStore.useEntry(deviceId);
  if (!data) return null;

  const hours = { value: data.burnerHours.toFixed(1) };
  const tile = (name: string, value: string, spoken: string) => (
    <Tile name={name} value={value} spoken={spokenFacts(name, spoken)} grey={stale} />
  );
  return (
    <TileCard title={dayText(data.until, today, timeZone)} columns={3}>
      {tile(
        t('status.today.burning'),
        t('status.today.hours', hours),
        t('status.today.spokenHours', hours),
      )}
      {tile(t('status.today.ignitions'), String(data.ignitions), String(data.ignitions))}
      {tile(
        t('status.today.averagePower'),
        percentText(data.averagePowerPct),
        spokenPercent(data.averagePowerPct),
      )}
    </TileCard>
  );
}
