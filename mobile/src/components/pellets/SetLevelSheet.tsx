import type { Device } from '@boiler/shared/contract/device';
import { t } from 'i18next';
import { v4 as uuid } from 'uuid';
import { logRefill } from '../../store/pelletStore';
import { showToast } from '../../store/toastStore';
import { kgText } from '../../utils/format';
import { EditSheet } from '../EditSheet';
import { amountSchema } from './refillSchemas';

export function SetLevelSheet({ device, onClose }: { device: Device; onClose: () => void }) {
  async function setLevel(kg: number) {
    await logRefill(device.id, { id: uuid(), kg, setsLevel: true });
    showToast({ tone: 'success', message: t('pellets.refills.levelSet', { kg: kgText(kg) }) });
  }

  return (
    <EditSheet
      title={t('pellets.hopper.setLevel')}
      label={t('pellets.hopper.level')}
      hint={t('pellets.hopper.setLevelHint', { capacity: kgText(device.hopperCapacityKg) })}
      inputMode="decimal"
      schema={amountSchema(device, true)}
      onSave={setLevel}
      onClose={onClose}
    />
  );
}
