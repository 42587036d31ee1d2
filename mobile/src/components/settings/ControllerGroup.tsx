import { timeZoneSchema } from '@boiler/shared/contract/common';
import { nameSchema } from '@boiler/shared/contract/user';
import { useNavigation } from '@react-navigation/native';
import { getCalendars } from 'expo-localization';
import { t } from 'i18next';
import { sendCommand, useRequested } from '../../store/commandStore';
import { changeDevice } from '../../store/deviceStore';
import { EditSheet } from '../EditSheet';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Spinner } from '../ui/Spinner';
import { EditableRow } from './EditableRow';
import type { SettingsProps } from './settings.types';

export function ControllerGroup({ device, editable }: SettingsProps) {
  const navigation = useNavigation();
  const cloudSummary = device.cloudEnabled
    ? t('settings.device.cloudSummary', { seconds: device.reportIntervalS })
    : t('settings.device.cloudOff');

  return (
    <RowGroup title={t('settings.device.controller')}>
      <EditableRow
        icon="tag"
        label={t('settings.device.name')}
        value={device.name}
        editable={editable}
        sheet={(close) => (
          <EditSheet
            title={t('settings.device.controller')}
            label={t('settings.device.name')}
            initialText={device.name}
            schema={nameSchema}
            onSave={(name) => changeDevice(device.id, { name })}
            onClose={close}
          />
        )}
      />
      <TimeZoneRow device={device} editable={editable} />
      <ListRow
        icon="cloud"
        label={t('settings.cloud.title')}
        value={cloudSummary}
        onPress={() => navigation.navigate('CloudSettings', { deviceId: device.id })}
      />
    </RowGroup>
  );
}

function TimeZoneRow({ device, editable }: SettingsProps) {
  const { payload, pending } = useRequested(device.id, 'settings');
  const requested = pending ? payload?.timeZone : undefined;
  const phoneZone = getCalendars()[0].timeZone;
  const send = (timeZone: string) =>
    void sendCommand(device.id, { type: 'settings', payload: { timeZone } });

  return (
    <EditableRow
      icon="globe"
      label={t('settings.device.timeZone')}
      value={requested ?? device.timeZone}
      trailing={requested && <Spinner />}
      editable={editable}
      sheet={(close) => (
        <EditSheet
          title={t('settings.device.controller')}
          label={t('settings.device.timeZone')}
          hint={t('settings.device.timeZoneHint')}
          initialText={device.timeZone}
          schema={timeZoneSchema}
          onSave={send}
          onClose={close}
        >
          {phoneZone && phoneZone !== device.timeZone && (
            <Button
              kind="secondary"
              label={t('settings.device.usePhoneZone', { zone: phoneZone })}
              onPress={() => {
                send(phoneZone);
                close();
              }}
            />
          )}
        </EditSheet>
      )}
    />
  );
}
