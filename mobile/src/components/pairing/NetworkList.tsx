import type { WifiNetwork } from '@boiler/shared/contract/wifiSetup';
import { t } from 'i18next';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Note } from '../ui/Note';
import { RowGroup } from '../ui/RowGroup';

const STRONG_DBM = -60;
const FAIR_DBM = -75;

function strengthOf({ signalDbm }: WifiNetwork) {
  if (signalDbm >= STRONG_DBM) return 'strong';
  return signalDbm >= FAIR_DBM ? 'fair' : 'weak';
}

interface Props {
  networks: WifiNetwork[];
  chosen: string;
  onChoose: (network: WifiNetwork) => void;
}

export function NetworkList({ networks, chosen, onChoose }: Props) {
  if (networks.length === 0) return <Note tone="warning" text={t('pairing.wifi.none')} />;

  return (
    <RowGroup role="radiogroup" title={t('pairing.wifi.networks')}>
      {networks.map((network) => {
        const signal = t(`pairing.wifi.signal.${strengthOf(network)}`);
        return (
          <ChoiceRow
            key={network.ssid}
            icon="wifi"
            label={network.ssid}
            hint={network.secured ? signal : t('pairing.wifi.open', { signal })}
            chosen={network.ssid === chosen}
            onChoose={() => onChoose(network)}
          />
        );
      })}
    </RowGroup>
  );
}
