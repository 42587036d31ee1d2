import { t } from 'i18next';
import { ModeChoice } from '../components/control/ModeChoice';
import { PowerCard } from '../components/control/PowerCard';
import { SetpointCard } from '../components/control/SetpointCard';
import { LoadFailure } from '../components/LoadFailure';
import { OfflineBanner } from '../components/OfflineBanner';
import { EmptyState } from '../components/ui/EmptyState';
import { Page } from '../components/ui/Page';
import { Spinner } from '../components/ui/Spinner';
import { useFreshness } from '../hooks/useFreshness';
import { useDevice } from '../store/deviceStore';
import { statusStore, useStatus } from '../store/statusStore';
import type { TabProps } from '../types/navigation.types';

export function ControlScreen({ deviceId }: TabProps) {
  const device = useDevice(deviceId);
  const { data: status, loading, failure } = useStatus(deviceId);
  const { live } = useFreshness(deviceId);
  const controls = device && status && { device, status, live };

  return (
    <Page>
      <OfflineBanner deviceId={deviceId} />
      {loading && <Spinner />}
      {!status && <LoadFailure failure={failure} onRetry={() => statusStore.refresh(deviceId)} />}
      {status === null && (
        <EmptyState icon="clock" title={t('control.noReading')} hint={t('control.noReadingHint')} />
      )}
      {controls && (
        <>
          <PowerCard {...controls} />
          <SetpointCard {...controls} circuit="ch" />
          <SetpointCard {...controls} circuit="dhw" />
          <ModeChoice {...controls} />
        </>
      )}
    </Page>
  );
}
