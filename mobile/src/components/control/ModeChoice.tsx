import { controlModeSchema, type ControlMode } from '@boiler/shared/contract/status';
import { may } from '@boiler/shared/rules/permissions';
import { t } from 'i18next';
import { sendCommand, useRequested } from '../../store/commandStore';
import { refusalText } from '../../utils/refusalText';
import { ChoiceRow } from '../ui/ChoiceRow';
import type { IconName } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';
import type { ControlProps } from './control.types';
import { WaitingLine } from './WaitingLine';

const ICONS: Record<ControlMode, IconName> = { auto: 'calendar', manual: 'sliders', summer: 'sun' };

export function ModeChoice({ device, status, live }: ControlProps) {
  const { payload, pending } = useRequested(device.id, 'controlMode');
  const chosen = payload?.mode ?? status.controlMode;
  const permitted = may(device.role, 'controlMode');
  const { chSchedule, dhwSchedule } = device.capabilities.unsupported;
  const noSchedules = chSchedule && dhwSchedule && t('control.noSchedules');

  return (
    <>
      <RowGroup
        role="radiogroup"
        title={t('control.modeTitle')}
        note={permitted ? undefined : t('common.ownerOnly')}
      >
        {controlModeSchema.options.map((mode) => {
          const action = { type: 'controlMode', payload: { mode } } as const;
          const refusal =
            refusalText(device, action) ?? (mode === 'auto' ? noSchedules : undefined);
          return (
            <ChoiceRow
              key={mode}
              icon={ICONS[mode]}
              label={t(`control.mode.${mode}`)}
              hint={(permitted ? refusal : undefined) ?? t(`control.modeHint.${mode}`)}
              chosen={mode === chosen}
              disabled={!live || refusal !== undefined}
              onChoose={() => void sendCommand(device.id, action)}
            />
          );
        })}
      </RowGroup>
      {pending && (
        <WaitingLine action={t('control.sending', { value: t(`control.mode.${chosen}`) })} />
      )}
    </>
  );
}
