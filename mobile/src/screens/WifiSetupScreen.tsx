import { SECOND_MS } from '@boiler/shared/clock';
import { may } from '@boiler/shared/rules/permissions';
import { t } from 'i18next';
import { useState } from 'react';
import { MissingDevice } from '../components/MissingDevice';
import { WaitStep } from '../components/pairing/WaitStep';
import { WifiStep } from '../components/pairing/WifiStep';
import { Note } from '../components/ui/Note';
import { Page } from '../components/ui/Page';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { serverNow } from '../store/clockStore';
import { useDevice } from '../store/deviceStore';
import { showToast } from '../store/toastStore';
import type { ScreenProps } from '../types/navigation.types';

/** A quick controller reports over its new network before its answer has reached the phone. */
const JOINING_MS = 5 * SECOND_MS;

/** Pairing's last two steps, for a controller that is paired already. It may well be offline. */
export function WifiSetupScreen({ route, navigation }: ScreenProps<'WifiSetup'>) {
  const device = useDevice(route.params.deviceId);
  const [sent, setSent] = useState<{ code: string; at: number }>();
  if (!device) return <MissingDevice />;

  const { serial, name } = device;
  const header = <ScreenHeader title={t('pairing.wifiTitle')} subtitle={name} />;
  if (!may(device.role, 'settings')) {
    return (
      <Page header={header}>
        <Note icon="lock" text={t('common.ownerOnly')} />
      </Page>
    );
  }

  function finish(tone: 'success' | 'error', message: string) {
    showToast({ tone, message });
    navigation.goBack();
  }

  return sent ? (
    <WaitStep
      header={header}
      request={{ serial, code: sent.code }}
      since={sent.at}
      onOnline={() => finish('success', t('pairing.online', { name }))}
      onRefused={({ message }) => finish('error', message)}
      onSetUpWifi={() => setSent(undefined)}
      onLater={() => navigation.goBack()}
    />
  ) : (
    <WifiStep
      header={header}
      serial={serial}
      code=""
      onSent={(code) => setSent({ code, at: serverNow() - JOINING_MS })}
    />
  );
}
