import { followsSchedule } from '@boiler/shared/schedule/target';
import { useTranslation } from 'react-i18next';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import { sendCommand, useRequested } from '../../store/commandStore';
import { useStatus } from '../../store/statusStore';
import { Banner } from '../ui/Banner';
import { ActionNotice } from './ActionNotice';

/** Whatever keeps this schedule from running as it is drawn. */
export function CircuitNotices({ editor }: { editor: WeekEditor }) {
  const { t } = useTranslation();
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
