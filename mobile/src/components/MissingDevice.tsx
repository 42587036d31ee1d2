import { t } from 'i18next';
import { deviceStore, useDevices } from '../store/deviceStore';
import { InlineError } from './InlineError';
import { EmptyState } from './ui/EmptyState';
import { Page } from './ui/Page';
import { ScreenHeader } from './ui/ScreenHeader';
import { Spinner } from './ui/Spinner';

/** Takes the place of a boiler's screen while the list loads, and once the boiler has left it. */
export function MissingDevice() {
  const { loading, failure } = useDevices();
  return (
    <Page header={<ScreenHeader title={t('devices.missingTitle')} />}>
      {loading && <Spinner />}
      <InlineError failure={failure} onRetry={deviceStore.refresh} />
      {!loading && !failure && (
        <EmptyState icon="slash" title={t('devices.missing')} hint={t('devices.missingHint')} />
      )}
    </Page>
  );
}
