import { sensorSchema } from '@boiler/shared/contract/status';
import type { TemperatureSeries } from '@boiler/shared/status/series';
import { t } from 'i18next';
import { useLayout } from '../../hooks/useLayout';
import { statusStore } from '../../store/statusStore';
import { colors } from '../../theme';
import { readingText, setpointText } from '../../utils/format';
import { Text } from '../ui/Text';
import type { ChartingProps } from './status.types';
import { Tile } from './Tile';
import { TileCard } from './TileCard';
import { TrendLabel } from './TrendLabel';
import { useTemperature } from './useTemperature';

const MAIN_SERIES: TemperatureSeries[] = ['dhw', 'flue', 'outdoor', 'room'];
/** On a narrower phone, four readings in a row run into each other. */
const FOUR_ACROSS_WIDTH = 360;

function TemperatureTile({
  series,
  snug,
  onChart,
  ...part
}: ChartingProps & { series: TemperatureSeries; snug?: boolean }) {
  const { name, celsius, targetC, trend, unit, spoken } = useTemperature(part, series);
  const isMissing = celsius === null;
  const target = t('status.ofTarget', { value: setpointText(targetC, unit) });
  return (
    <Tile
      name={name}
      value={readingText(celsius, unit)}
      suffix={isMissing || targetC === null ? undefined : target}
      snug={snug}
      spoken={spoken}
      grey={part.stale || isMissing}
      onChart={() => onChart(series)}
    >
      {trend && <TrendLabel trend={trend} />}
      {isMissing && (
        <Text variant="caption" weight="medium" color={colors.secondary}>
          {t('status.noSensor')}
        </Text>
      )}
    </Tile>
  );
}

/** The four that every screen has, with a dash for any that this boiler lacks. */
export function MainTemperatures(props: ChartingProps) {
  const isNarrow = useLayout().width < FOUR_ACROSS_WIDTH;
  return (
    <TileCard columns={isNarrow ? 2 : 4}>
      {MAIN_SERIES.map((series) => (
        <TemperatureTile key={series} series={series} snug={!isNarrow} {...props} />
      ))}
    </TileCard>
  );
}

/** Those that only some installations have. */
export function MoreTemperatures(props: ChartingProps) {
  const fitted = statusStore.useSelected([props.deviceId], (snapshot) =>
    sensorSchema.options.filter((sensor) => snapshot?.sensors[sensor] !== undefined),
  );
  if (fitted.length === 0) return null;
  return (
    <TileCard title={t('status.moreSensors')} columns={fitted.length === 4 ? 2 : 3}>
      {fitted.map((series) => (
        <TemperatureTile key={series} series={series} {...props} />
      ))}
    </TileCard>
  );
}
