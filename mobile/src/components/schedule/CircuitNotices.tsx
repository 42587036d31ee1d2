import { isEmptyWeek } from '@boiler/shared/schedule/edit';
import { followsSchedule } from '@boiler/shared/schedule/target';
import { t } from 'i18next';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import { sendCommand, useRequested } from '../../store/commandStore';
import { useStatus } from '../../store/statusStore';
import { setpointText } from '../../utils/format';
import { Banner } from '../ui/Banner';
import { ActionNotice } from './ActionNotice';

interface Props {
  editor: WeekEditor;
  /** The other circuit's week. */
  other: WeekEditor | null;
}

/** Auto applies to both circuits, and an empty week is one long gap, below the setpoint. */
function emptyWeekText({ key, saved, scale, refusal }: WeekEditor) {
  if (!isEmptyWeek(saved.days) || scale.gapC === null || refusal !== undefined) return undefined;
  const circuit = t(`common.circuit.${key.circuit}`);
  return t('schedules.idle.otherIsEmpty', { circuit, value: setpointText(scale.gapC, scale.unit) });
}

/** Whatever keeps this schedule from running as it is drawn. */
export function CircuitNotices({ editor, other }: Props) {
  const { deviceId, circuit } = editor.key;
  const { data: status } = useStatus(deviceId);
  const { payload, pending } = useRequested(deviceId, 'controlMode');
  if (!status) return null;

  const mode = payload && !pending ? payload.mode : status.controlMode;
  const toAuto = {
    label: t('schedules.idle.action'),
    busy: pending,
    onPress: () => void sendCommand(deviceId, { type: 'controlMode', payload: { mode: 'auto' } }),
  };

  return (
    <>
      {mode !== 'auto' && !followsSchedule(circuit, mode) && (
        <ActionNotice
          tone="warning"
          title={t(`schedules.idle.${mode}`)}
          detail={other ? emptyWeekText(other) : undefined}
          action={editor.readOnly ? undefined : toAuto}
        />
      )}
      {status.ownTimers.includes(circuit) && (
        <Banner
          tone="warning"
          icon="clock"
          title={t('schedules.ownTimer.title')}
          detail={t('schedules.ownTimer.detail')}
        />
      )}
    </>
  );
}
