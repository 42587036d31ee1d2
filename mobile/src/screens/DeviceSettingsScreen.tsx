import { may } from '@boiler/shared/rules/permissions';
import { t } from 'i18next';
import { MissingDevice } from '../components/MissingDevice';
import { OfflineBanner } from '../components/OfflineBanner';
import { ControllerGroup } from '../components/settings/ControllerGroup';
import { LeaveButton } from '../components/settings/LeaveButton';
import { PelletGroup } from '../components/settings/PelletGroup';
import { SharingGroup } from '../components/settings/SharingGroup';
import { TypeToConfirm } from '../components/settings/TypeToConfirm';
import { Note } from '../components/ui/Note';
import { Page } from '../components/ui/Page';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useRefusal } from '../hooks/useRefusal';
import { removeDevice, useDevice } from '../store/deviceStore';
import type { ScreenProps } from '../types/navigation.types';

export function DeviceSettingsScreen({ route, navigation }: ScreenProps<'DeviceSettings'>) {
  const device = useDevice(route.params.deviceId);
  const editable = useRefusal(route.params.deviceId, 'settings') === undefined;
  if (!device) return <MissingDevice />;

  const { role, name } = device;
  const toList = () => navigation.popToTop();
  return (
    <Page header={<ScreenHeader title={t('settings.device.title')} />}>
      <OfflineBanner />
      {!may(role, 'settings') && <Note icon="lock" text={t('settings.readOnly')} />}
      <ControllerGroup device={device} editable={editable} />
      <PelletGroup device={device} editable={editable} />
      {may(role, 'share') && <SharingGroup device={device} editable={editable} />}
      {may(role, 'remove') && (
        <TypeToConfirm
          expected={name}
          words={t('settings.remove', { name, returnObjects: true })}
          disabled={!editable}
          onConfirm={() => removeDevice(device.id).then(toList)}
        />
      )}
      {may(role, 'leave') && <LeaveButton device={device} onLeft={toList} />}
    </Page>
  );
}
