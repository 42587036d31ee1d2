import { t } from 'i18next';
import { InlineError } from '../components/InlineError';
import { OfflineBanner } from '../components/OfflineBanner';
import { AccountGroup } from '../components/settings/AccountGroup';
import { NotificationGroup } from '../components/settings/NotificationGroup';
import { TypeToConfirm } from '../components/settings/TypeToConfirm';
import { UnitGroup } from '../components/settings/UnitGroup';
import { Button } from '../components/ui/Button';
import { Note } from '../components/ui/Note';
import { Page } from '../components/ui/Page';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Spinner } from '../components/ui/Spinner';
import { useBusy } from '../hooks/useSubmit';
import { useOwnOutage } from '../hooks/useFreshness';
import { accountStore, deleteAccount, useAccount } from '../store/accountStore';
import { appVersion, signOut } from '../store/sessionStore';

export function AppSettingsScreen() {
  const { data: user, loading, failure } = useAccount();
  const editable = useOwnOutage() === null;
  const signingOut = useBusy(signOut);

  return (
    <Page header={<ScreenHeader title={t('settings.app.title')} />}>
      {user ? <OfflineBanner /> : <InlineError failure={failure} onRetry={accountStore.refresh} />}
      {loading && <Spinner />}
      {user && (
        <>
          <NotificationGroup user={user} editable={editable} />
          <UnitGroup user={user} editable={editable} />
          <AccountGroup user={user} editable={editable} />
        </>
      )}
      <Button kind="secondary" icon="log-out" label={t('settings.app.signOut')} {...signingOut} />
      {user && (
        <TypeToConfirm
          expected={user.email}
          words={t('settings.deleteAccount', { returnObjects: true })}
          disabled={!editable}
          onConfirm={deleteAccount}
        />
      )}
      <Note text={t('settings.app.safety')} />
      <Note text={t('settings.app.version', { version: appVersion })} />
    </Page>
  );
}
