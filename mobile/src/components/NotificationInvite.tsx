import { t } from 'i18next';
import { useBusy } from '../hooks/useSubmit';
import { accountStore } from '../store/accountStore';
import { allowNotifications, useNotificationStore } from '../store/notificationStore';
import { Banner } from './ui/Banner';

/** A system asks only once, so the app waits for a tap by someone who has read what it is for. */
export function NotificationInvite() {
  const wanted = accountStore.useSelected([], (user) => user?.notifyAlarms);
  const undecided = useNotificationStore(({ permission }) => permission === 'undecided');
  const allow = useBusy(allowNotifications);
  if (!wanted || !undecided) return null;

  return (
    <Banner
      tone="info"
      icon="bell"
      title={t('notifications.invite')}
      detail={t('notifications.inviteHint')}
      action={{ label: t('notifications.allow'), ...allow }}
    />
  );
}
