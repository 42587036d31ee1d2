import { t } from 'i18next';
import { memo } from 'react';
import { useFreshness } from '../../hooks/useFreshness';
import { useTabs } from '../../hooks/useTabs';
import { pelletStore } from '../../store/pelletStore';
import { colors } from '../../theme';
import { kgText } from '../../utils/format';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { supplyText } from './pelletWords';

/** One line on Status, which leads to the Pellets tab. */
export const PelletLine = memo(function PelletLine({ deviceId }: { deviceId: string }) {
  const tabs = useTabs();
  const { live } = useFreshness(deviceId);
  const { data: pellets } = pelletStore.useEntry(deviceId);

  const { stockKg = null, levelPct = null, low = false } = pellets ?? {};
  const liveColor = low ? colors.warning : colors.text;
  return (
    <Card flush>
      <ListRow
        icon="database"
        label={pellets ? supplyText(pellets) : t('pellets.line.known')}
        labelColor={live ? liveColor : colors.secondary}
        value={
          stockKg === null || levelPct === null
            ? undefined
            : t('pellets.line.level', { kg: kgText(Math.round(stockKg)), percent: levelPct })
        }
        onPress={() => tabs.open('Pellets')}
      />
    </Card>
  );
});
