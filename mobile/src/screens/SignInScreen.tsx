import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ServerSheet } from '../components/ServerSheet';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Icon } from '../components/ui/Icon';
import { Page } from '../components/ui/Page';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useBusy } from '../hooks/useSubmit';
import { canChangeServer, signIn, useSessionStore } from '../store/sessionStore';
import { waitingInvitation } from '../store/shareStore';
import { colors, radius, size, space, tint } from '../theme';

export function SignInScreen() {
  const { failure, server } = useSessionStore();
  const attempt = useBusy(signIn);
  const [changingServer, setChangingServer] = useState(false);
  const { top } = useSafeAreaInsets();
  // A sign-in that ran out is no failed attempt, so there is nothing to retry.
  const retry =
    failure?.kind === 'unauthorized' ? undefined : { label: t('common.retry'), ...attempt };

  return (
    <Page style={{ marginTop: top }}>
      <View style={styles.welcome}>
        <View style={styles.emblem}>
          <Icon name="flame" size={size.button} color={colors.heat} />
        </View>
        <Text role="heading" variant="value" weight="bold" maxScale={1.3} style={styles.centred}>
          {t('signIn.title')}
        </Text>
        <Text variant="lead" color={colors.secondary} style={styles.centred}>
          {t(waitingInvitation() ? 'signIn.invited' : 'signIn.tagline')}
        </Text>
      </View>
      {failure && (
        <Banner tone="error" icon="alert-circle" title={failure.message} action={retry} />
      )}
      <Button label={t('signIn.continue')} {...attempt} />
      {canChangeServer && (
        <Touchable
          accessibilityHint={t('signIn.changeServer')}
          onPress={() => setChangingServer(true)}
          style={styles.server}
        >
          <Text variant="hint" color={colors.blue} style={styles.centred}>
            {t('signIn.server', { host: new URL(server).host })}
          </Text>
        </Touchable>
      )}
      {changingServer && <ServerSheet address={server} onClose={() => setChangingServer(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
  emblem: {
    padding: space.xxl,
    marginBottom: space.lg,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: tint(colors.heat, 'border'),
    backgroundColor: tint(colors.heat, 'fill'),
  },
  centred: { textAlign: 'center' },
  server: { minHeight: size.target, justifyContent: 'center' },
});
