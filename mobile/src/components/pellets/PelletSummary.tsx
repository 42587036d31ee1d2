import { t } from 'i18next';
import { pelletStore } from '../../store/pelletStore';
import { Note } from '../ui/Note';
import { supplyText } from './pelletWords';

function usePelletSummary(deviceId: string) {
  return pelletStore.useSelected([deviceId], (pellets) => {
    if (!pellets || pellets.levelPct === null) return undefined;
    const supply = supplyText(pellets);
    const saysDays = pellets.daysLeft !== null && !pellets.low;
    const text = saysDays
      ? supply
      : t('pellets.line.withPercent', { supply, percent: pellets.levelPct });
    return { text, low: pellets.low };
  });
}

/** The pellet supply in a few words, for a card of the device list. */
export function PelletSummary({ deviceId }: { deviceId: string }) {
  const summary = usePelletSummary(deviceId);
  if (!summary) return null;
  return <Note icon="database" tone={summary.low ? 'warning' : 'plain'} text={summary.text} />;
}
