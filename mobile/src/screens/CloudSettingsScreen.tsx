import { reportIntervalSchema, type ControllerSettings } from '@boiler/shared/contract/device';
import { may } from '@boiler/shared/rules/permissions';
import { t } from 'i18next';
import { MissingDevice } from '../components/MissingDevice';
import { OfflineBanner } from '../components/OfflineBanner';
import { ChoiceRow } from '../components/ui/ChoiceRow';
import { ListRow } from '../components/ui/ListRow';
import { Note } from '../components/ui/Note';
import { Page } from '../components/ui/Page';
import { RowGroup } from '../components/ui/RowGroup';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SwitchRow } from '../components/ui/SwitchRow';
import { WaitingLine } from '../components/control/WaitingLine';
import { useFreshness } from '../hooks/useFreshness';
import { useRefusal } from '../hooks/useRefusal';
import { sendCommand, useRequested } from '../store/commandStore';
import { useDevice } from '../store/deviceStore';
import type { ScreenProps } from '../types/navigation.types';
import { DASH } from '../utils/format';

export function CloudSettingsScreen({ route, navigation }: ScreenProps<'CloudSettings'>) {
  const { deviceId } = route.params;
  const device = useDevice(deviceId);
  const refusal = useRefusal(deviceId, 'settings');
  const { state } = useFreshness(deviceId);
  const { payload, pending } = useRequested(deviceId, 'settings');
  if (!device) return <MissingDevice />;

  const { cloudEnabled, reportIntervalS } = { ...device, ...(pending && payload) };
  // One change at a time: a second would replace the first in the queue.
  const disabled = refusal !== undefined || state === 'controllerOffline' || pending;
  const send = (changes: Partial<ControllerSettings>) =>
    void sendCommand(deviceId, { type: 'settings', payload: changes });
  const isOwner = may(device.role, 'settings');
  const noWifiSetup = device.capabilities.unsupported.wifiSetup;

  return (
    <Page header={<ScreenHeader title={t('settings.cloud.title')} />}>
      {state !== 'cloudOff' && <OfflineBanner deviceId={deviceId} />}
      {!isOwner && <Note icon="lock" text={t('settings.readOnly')} />}
      <RowGroup note={t(cloudEnabled ? 'settings.cloud.linkOn' : 'settings.cloud.linkOff')}>
        <SwitchRow
          icon="cloud"
          label={t('settings.cloud.link')}
          on={cloudEnabled}
          disabled={disabled}
          onChange={(on) => send({ cloudEnabled: on })}
        />
      </RowGroup>
      <RowGroup
        role="radiogroup"
        title={t('settings.cloud.interval')}
        note={t('settings.cloud.intervalHint')}
      >
        {[...reportIntervalSchema.values].map((seconds) => (
          <ChoiceRow
            key={seconds}
            label={t('settings.cloud.every', { seconds })}
            chosen={seconds === reportIntervalS}
            disabled={disabled}
            onChoose={() => send({ reportIntervalS: seconds })}
          />
        ))}
      </RowGroup>
      {pending && <WaitingLine action={t('settings.cloud.sending')} />}
      <RowGroup title={t('settings.cloud.about')}>
        <ListRow icon="box" label={t('settings.cloud.model')} value={device.model || DASH} />
        <ListRow icon="hash" label={t('settings.cloud.serial')} value={device.serial} />
        <ListRow icon="cpu" label={t('settings.cloud.firmware')} value={device.firmware || DASH} />
        {isOwner && (
          <ListRow
            icon="wifi"
            label={t('settings.cloud.wifi')}
            hint={noWifiSetup && t(`common.unsupported.${noWifiSetup}`)}
            disabled={noWifiSetup !== undefined}
            onPress={() => navigation.navigate('WifiSetup', { deviceId })}
          />
        )}
      </RowGroup>
    </Page>
  );
}
