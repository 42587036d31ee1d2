import { t } from 'i18next';
import { useState } from 'react';
import { LoadFailure } from '../components/LoadFailure';
import { OfflineBanner } from '../components/OfflineBanner';
import { ConsumptionCard } from '../components/pellets/ConsumptionCard';
import { HopperCard } from '../components/pellets/HopperCard';
import { RefillForm } from '../components/pellets/RefillForm';
import { RefillList } from '../components/pellets/RefillList';
import { SetLevelSheet } from '../components/pellets/SetLevelSheet';
import { Button } from '../components/ui/Button';
import { Page } from '../components/ui/Page';
import { Spinner } from '../components/ui/Spinner';
import { useRefusal } from '../hooks/useRefusal';
import { useDevice } from '../store/deviceStore';
import { consumptionStore, pelletStore, refillStore, refreshPellets } from '../store/pelletStore';
import type { TabProps } from '../types/navigation.types';

export function PelletsScreen({ deviceId }: TabProps) {
  const device = useDevice(deviceId);
  const refusal = useRefusal(deviceId, 'refill');
  const level = pelletStore.useEntry(deviceId);
  const parts = [level, refillStore.useEntry(deviceId), consumptionStore.useEntry(deviceId)];
  const [settingLevel, setSettingLevel] = useState(false);
  if (!device) return null;

  const pellets = level.data;
  return (
    <Page>
      <OfflineBanner deviceId={deviceId} />
      <LoadFailure
        failure={parts.find(({ data, failure }) => !data && failure)?.failure}
        onRetry={() => refreshPellets(deviceId)}
      />
      {level.loading && <Spinner />}
      {pellets && (
        <>
          <HopperCard
            device={device}
            pellets={pellets}
            action={
              pellets.source !== 'sensor' && (
                <Button
                  kind="secondary"
                  label={t('pellets.hopper.setLevel')}
                  disabled={refusal !== undefined}
                  onPress={() => setSettingLevel(true)}
                />
              )
            }
          />
          <RefillForm
            device={device}
            refusal={refusal}
            levelIsSensed={pellets.source === 'sensor'}
          />
          <ConsumptionCard device={device} pellets={pellets} />
          <RefillList device={device} editable={refusal === undefined} />
        </>
      )}
      {settingLevel && <SetLevelSheet device={device} onClose={() => setSettingLevel(false)} />}
    </Page>
  );
}
