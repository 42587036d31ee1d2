import { pelletSettingsSchema } from '@boiler/shared/contract/device';
import { t } from 'i18next';
import { useSubmit } from '../../hooks/useSubmit';
import { changeDevice } from '../../store/deviceStore';
import { statusStore } from '../../store/statusStore';
import { colors } from '../../theme';
import { typedNumberSchema } from '../../utils/typedSchemas';
import { EditSheet } from '../EditSheet';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { EditableRow } from './EditableRow';
import type { SettingsProps } from './settings.types';

const AMOUNTS = [
  { field: 'hopperCapacityKg', icon: 'database', unit: 'kg' },
  { field: 'bagSizeKg', icon: 'package', unit: 'kg' },
  { field: 'lowPelletPct', icon: 'bell', unit: '%' },
  { field: 'feederRateGps', icon: 'chevrons-right', unit: 'g/s' },
] as const;

export function PelletGroup({ device, editable }: SettingsProps) {
  const hasSensor = statusStore.useSelected(
    [device.id],
    (status) => typeof status?.pelletLevelPct === 'number',
  );
  const ignoring = useSubmit((ignoreLevelSensor: boolean) =>
    changeDevice(device.id, { ignoreLevelSensor }),
  );

  return (
    <RowGroup title={t('settings.pellets.title')} error={ignoring.error}>
      {AMOUNTS.map(({ field, icon, unit }) => {
        const label = t(`settings.pellets.${field}.label`);
        const uncalibrated = field === 'feederRateGps' && !device.feederCalibrated;
        return (
          <EditableRow
            key={field}
            icon={icon}
            label={label}
            hint={uncalibrated ? t('settings.pellets.notCalibrated') : undefined}
            hintColor={colors.warning}
            value={[device[field], unit].join(unit === '%' ? '' : ' ')}
            editable={editable}
            sheet={(close) => (
              <EditSheet
                title={t('settings.pellets.title')}
                label={t('settings.pellets.inUnit', { label, unit })}
                hint={t(`settings.pellets.${field}.hint`)}
                inputMode="decimal"
                initialText={String(device[field])}
                schema={typedNumberSchema(unit).pipe(pelletSettingsSchema.shape[field])}
                onSave={(amount) => changeDevice(device.id, { [field]: amount })}
                onClose={close}
              />
            )}
          />
        );
      })}
      {(hasSensor || device.ignoreLevelSensor) && (
        <SwitchRow
          icon="eye-off"
          label={t('settings.pellets.ignoreSensor')}
          hint={t('settings.pellets.ignoreSensorHint')}
          on={device.ignoreLevelSensor}
          disabled={!editable || ignoring.busy}
          onChange={(on) => void ignoring.submit(on)}
        />
      )}
    </RowGroup>
  );
}
