import { SECOND_MS } from '@boiler/shared/clock';
import type { Device } from '@boiler/shared/contract/device';
import type { PairingRequest } from '@boiler/shared/contract/pairing';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { awaitOnline, ONLINE_WAIT_MS } from '../../store/pairingStore';
import { colors } from '../../theme';
import { asFailure, type Failure } from '../../utils/failure';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

interface Props {
  header: ReactNode;
  request: PairingRequest;
  /** Readings from before this moment do not count as coming online. */
  since: number;
  onOnline: (device: Device) => void;
  onRefused: (failure: Failure) => void;
  onSetUpWifi: () => void;
  onLater: () => void;
}

export function WaitStep({ header, request, since, ...on }: Props) {
  const [waiting, setWaiting] = useState(true);

  const wait = useEffectEvent((signal: AbortSignal) =>
    awaitOnline(request, since, signal).then(
      (device) => {
        if (signal.aborted) return;
        if (device) on.onOnline(device);
        else setWaiting(false);
      },
      (error: unknown) => !signal.aborted && on.onRefused(asFailure(error)),
    ),
  );
  useEffect(() => {
    if (!waiting) return;
    const leaving = new AbortController();
    void wait(leaving.signal);
    return () => leaving.abort();
  }, [waiting]);

  if (waiting) {
    return (
      <Page header={header}>
        <EmptyState icon="cloud" title={t('pairing.wait.heading')} hint={t('pairing.wait.hint')}>
          <Spinner label={t('pairing.wait.heading')} />
          <Countdown />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page header={header}>
      <EmptyState
        icon="cloud-off"
        title={t('pairing.wait.timedOut')}
        hint={t('pairing.wait.timedOutHint')}
      />
      <Button label={t('common.retry')} onPress={() => setWaiting(true)} />
      <Button kind="secondary" label={t('pairing.wait.wifiAgain')} onPress={on.onSetUpWifi} />
      <Button kind="quiet" label={t('pairing.wait.later')} onPress={on.onLater} />
    </Page>
  );
}

function Countdown() {
  const now = useNow();
  const [endsAt] = useState(now + ONLINE_WAIT_MS);
  return (
    <Text mono role="timer" variant="hint" color={colors.secondary}>
      {t('pairing.wait.left', { seconds: Math.max(0, (endsAt - now) / SECOND_MS) })}
    </Text>
  );
}
