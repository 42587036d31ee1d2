import { t } from 'i18next';
import { useSubmit } from '../../hooks/useSubmit';
import { changeAccount } from '../../store/accountStore';
import {
  allowNotifications,
  openNotificationSettings,
  sendTestNotification,
  useNotificationStore,
} from '../../store/notificationStore';
import { colors } from '../../theme';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Spinner } from '../ui/Spinner';
import { SwitchRow } from '../ui/SwitchRow';
import type { AccountProps } from './settings.types';

/** What to say about a closed app, where no push can wake it. */
function useClosedAppNote() {
  const { push, mail, backgroundCheck } = useNotificationStore();
  if (push) return undefined;
  if (mail) return t('settings.notifications.mailOnly');
  return t(backgroundCheck ? 'settings.notifications.slowPath' : 'settings.notifications.noPath');
}

export function NotificationGroup({ user: { notifyAlarms }, editable }: AccountProps) {
  const permission = useNotificationStore((state) => state.permission);
  const closedAppNote = useClosedAppNote();
  const test = useSubmit(sendTestNotification);
  const allow = useSubmit(allowNotifications);
  const toggle = useSubmit((on: boolean) =>
    // Both start at once, because a browser asks for permission only straight after a tap.
    Promise.all([on && allowNotifications(), changeAccount({ notifyAlarms: on })]),
  );

  const denied = permission === 'denied';
  return (
    <RowGroup
      title={t('settings.notifications.title')}
      note={notifyAlarms ? closedAppNote : undefined}
      error={toggle.error ?? allow.error ?? test.error}
    >
      <SwitchRow
        icon="bell"
        label={t('settings.notifications.alarms')}
        hint={t(denied ? 'settings.notifications.denied' : 'settings.notifications.alarmsHint')}
        hintColor={denied ? colors.warning : undefined}
        on={notifyAlarms}
        disabled={!editable}
        onChange={(on) => void toggle.submit(on)}
      />
      {notifyAlarms && permission === 'undecided' && (
        <ListRow
          icon="smartphone"
          iconColor={colors.blue}
          label={t('settings.notifications.allow')}
          labelColor={colors.blue}
          onPress={() => void allow.submit()}
        />
      )}
      {denied && openNotificationSettings && (
        <ListRow
          icon="external-link"
          label={t('settings.notifications.openSettings')}
          onPress={() => void openNotificationSettings?.()}
        />
      )}
      <ListRow
        icon="send"
        label={t('settings.notifications.test')}
        trailing={test.busy ? <Spinner /> : undefined}
        disabled={!editable || !notifyAlarms}
        onPress={() => void test.submit()}
      />
    </RowGroup>
  );
}
