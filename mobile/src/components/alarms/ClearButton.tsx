import type { Alarm } from '@boiler/shared/contract/alarm';
import type { Device } from '@boiler/shared/contract/device';
import { t } from 'i18next';
import { useFreshness } from '../../hooks/useFreshness';
import { sendCommand, useRequested } from '../../store/commandStore';
import { refusalText } from '../../utils/refusalText';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';

export function ClearButton({ device, alarm }: { device: Device; alarm: Alarm }) {
  const { live } = useFreshness(device.id);
  const { pending } = useRequested(device.id, 'clearAlarm', alarm.id);

  const action = { type: 'clearAlarm', payload: { alarmId: alarm.id } } as const;
  const refusal = alarm.resettable
    ? refusalText(device, action)
    : t('common.unsupported.clearAtBoiler');

  return (
    <>
      <Button
        kind="danger"
        label={t('alarms.clear')}
        aria-label={t('alarms.clearNamed', { text: alarm.text })}
        busy={pending}
        disabled={!live || refusal !== undefined}
        onPress={() => void sendCommand(device.id, action)}
      />
      {refusal !== undefined && <Note text={refusal} />}
    </>
  );
}
