import { MINUTE_MS } from '@boiler/shared/clock';
import { isSwitchedOff } from '@boiler/shared/schedule/target';
import { t } from 'i18next';
import { useNow } from '../../hooks/useNow';
import { useOverride } from '../../hooks/useOverride';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import { sendCommand } from '../../store/commandStore';
import { useStatus } from '../../store/statusStore';
import { setpointText } from '../../utils/format';
import { boilerTimeText, overrideName } from '../../utils/scheduleText';
import { ActionNotice } from './ActionNotice';

export function ActiveOverride({ editor }: { editor: WeekEditor }) {
  const { deviceId, circuit } = editor.key;
  const now = useNow(MINUTE_MS);
  const { data: status } = useStatus(deviceId);
  const { override, pending } = useOverride(editor.key);
  if (!status || !override) return null;

  const isIdle = !status.boilerOn || isSwitchedOff(circuit, status.controlMode);
  const end = {
    label: t('schedules.override.end'),
    busy: pending,
    onPress: () =>
      void sendCommand(deviceId, { type: 'override', payload: { circuit, cancel: true } }),
  };
  return (
    <ActionNotice
      tone={override.kind === 'boost' ? 'heat' : 'info'}
      title={t('schedules.override.active', {
        kind: overrideName(override),
        value: setpointText(override.setC, editor.scale.unit),
        time: boilerTimeText(override.until, now, editor.device.timeZone),
      })}
      detail={t(isIdle ? 'schedules.override.idleHint' : 'schedules.override.activeHint')}
      action={editor.readOnly ? undefined : end}
    />
  );
}
