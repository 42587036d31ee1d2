import { t } from 'i18next';
import { RefreshControl } from 'react-native';
import { InlineError } from '../components/InlineError';
import { NotificationInvite } from '../components/NotificationInvite';
import { OfflineBanner } from '../components/OfflineBanner';
import { DeviceCard } from '../components/status/DeviceCard';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { Page } from '../components/ui/Page';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Spinner } from '../components/ui/Spinner';
import { useBusy } from '../hooks/useSubmit';
import { refetching } from '../store/storeSignals';
import { deviceStore, useDevices } from '../store/deviceStore';
import { colors } from '../theme';
import type { ScreenProps } from '../types/navigation.types';

function refreshAll() {
  refetching.emit('all');
  return deviceStore.refresh();
}

export function DeviceListScreen({ navigation }: ScreenProps<'DeviceList'>) {
  const { data: devices, loading, failure } = useDevices();
  const pull = useBusy(refreshAll);

  return (
    <Page
      header={
        <ScreenHeader root title={t('devices.title')}>
          <IconButton
            icon="user"
            label={t('devices.appSettings')}
            onPress={() => navigation.navigate('AppSettings')}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          icon="plus"
          label={t('devices.add')}
          onPress={() => navigation.navigate('Pairing')}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={pull.busy}
          onRefresh={pull.onPress}
          tintColor={colors.secondary}
        />
      }
    >
      {devices ? <OfflineBanner /> : <InlineError failure={failure} onRetry={refreshAll} />}
      {loading && <Spinner />}
      {devices?.length === 0 && (
        <EmptyState icon="flame" title={t('devices.empty')} hint={t('devices.emptyHint')}>
          <Button
            kind="quiet"
            label={t('sharing.join.title')}
            onPress={() => navigation.navigate('Invitation')}
          />
        </EmptyState>
      )}
      {devices?.map(({ id }) => (
        <DeviceCard
          key={id}
          deviceId={id}
          onPress={() => navigation.navigate('Device', { deviceId: id, screen: 'Status' })}
        />
      ))}
      {devices && devices.length > 0 && <NotificationInvite />}
    </Page>
  );
}
