import type { Device } from '@boiler/shared/contract/device';
import { t } from 'i18next';
import { useState } from 'react';
import { useRefusal } from '../../hooks/useRefusal';
import { useAccount } from '../../store/accountStore';
import { leaveDevice } from '../../store/shareStore';
import { ConfirmSheet } from '../ConfirmSheet';
import { Button } from '../ui/Button';

export function LeaveButton({ device, onLeft }: { device: Device; onLeft: () => void }) {
  const email = useAccount().data?.email;
  const refusal = useRefusal(device.id, 'leave');
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Button
        kind="danger"
        icon="log-out"
        label={t('sharing.leave')}
        disabled={!email || refusal !== undefined}
        onPress={() => setAsking(true)}
      />
      {asking && email && (
        <ConfirmSheet
          title={t('sharing.leaveTitle', { name: device.name })}
          consequence={t('sharing.leaveConsequence')}
          confirmLabel={t('sharing.leaveConfirm')}
          onConfirm={() => leaveDevice(device.id, email).then(onLeft)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
