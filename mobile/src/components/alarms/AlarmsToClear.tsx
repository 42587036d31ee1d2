import type { Device } from '@boiler/shared/contract/device';
import { t } from 'i18next';
import { useFreshness } from '../../hooks/useFreshness';
import { alarmStore, useActiveAlarms } from '../../store/alarmStore';
import { colors } from '../../theme';
import { LoadFailure } from '../LoadFailure';
import { AlarmCard } from '../status/AlarmCard';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ClearButton } from './ClearButton';

export function AlarmsToClear({ device }: { device: Device }) {
  const { live } = useFreshness(device.id);
  const { data: alarms, failure } = useActiveAlarms(device.id);

  if (!alarms)
    return <LoadFailure failure={failure} onRetry={() => alarmStore.refresh(device.id)} />;
  // Only a controller that is reporting can vouch for "none".
  if (alarms.length === 0 && live) {
    return (
      <Card flush>
        <ListRow icon="check-circle" iconColor={colors.good} label={t('alarms.none')} />
      </Card>
    );
  }
  return alarms.map((alarm) => (
    <AlarmCard key={alarm.id} deviceId={device.id} stale={!live} alarms={[alarm]}>
      <ClearButton device={device} alarm={alarm} />
    </AlarmCard>
  ));
}
