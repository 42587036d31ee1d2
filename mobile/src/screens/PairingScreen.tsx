import type { Device } from '@boiler/shared/contract/device';
import type { PairingRequest } from '@boiler/shared/contract/pairing';
import { t } from 'i18next';
import { useState } from 'react';
import { IdentifyStep } from '../components/pairing/IdentifyStep';
import { WaitStep } from '../components/pairing/WaitStep';
import { WifiStep } from '../components/pairing/WifiStep';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { showToast } from '../store/toastStore';
import type { ScreenProps } from '../types/navigation.types';
import type { Failure } from '../utils/failure';

type Progress =
  | { step: 1; request?: PairingRequest; refusal?: Failure }
  | { step: 2 | 3; request: PairingRequest };

export function PairingScreen({ route, navigation }: ScreenProps<'Pairing'>) {
  const [progress, setProgress] = useState<Progress>({ step: 1 });
  // A mistyped serial looks like a controller that is not online yet, and shows only later.
  const backToSerial =
    progress.step === 1 ? undefined : () => setProgress({ step: 1, request: progress.request });
  useHardwareBack(backToSerial);
  const header = (
    <ScreenHeader
      title={t('pairing.title')}
      subtitle={t('pairing.step', { step: progress.step })}
      onBack={backToSerial}
    />
  );

  function open({ id, name }: Device) {
    showToast({ tone: 'success', message: t('pairing.online', { name }) });
    navigation.replace('Device', { deviceId: id, screen: 'Status' });
  }

  if (progress.step === 1) {
    return (
      <IdentifyStep
        header={header}
        typed={progress.request ?? { serial: '', code: '', ...route.params }}
        refusal={progress.refusal}
        // A controller that the server knows already has a network.
        onClaimed={(request, device) => setProgress({ step: device ? 3 : 2, request })}
      />
    );
  }

  const { request } = progress;
  return progress.step === 2 ? (
    <WifiStep
      header={header}
      serial={request.serial}
      code={request.code}
      onSent={(code) => setProgress({ step: 3, request: { ...request, code } })}
      onSkip={() => setProgress({ step: 3, request })}
    />
  ) : (
    <WaitStep
      header={header}
      request={request}
      since={0}
      onOnline={open}
      onRefused={(refusal) => setProgress({ step: 1, request, refusal })}
      onSetUpWifi={() => setProgress({ step: 2, request })}
      onLater={() => navigation.goBack()}
    />
  );
}
