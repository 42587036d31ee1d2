import type { Mode } from '@boiler/shared/contract/status';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { alarmStore } from '../../store/alarmStore';
import { colors, space } from '../../theme';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { textInk } from './ink';
import type { PartProps } from './status.types';

const LOOKS = {
  none: { icon: 'check-circle', color: colors.good },
  unknown: { icon: 'help-circle', color: colors.secondary },
  seeDisplay: { icon: 'alert-triangle', color: colors.red },
} as const;

/** "No alarms" is said only on a fresh word from a boiler that is not itself in alarm. */
function stateWithoutAlarms(known: boolean, mode: Mode | undefined): keyof typeof LOOKS {
  if (!known || mode === undefined) return 'unknown';
  return mode === 'alarm' ? 'seeDisplay' : 'none';
}

/** One line that says whether all is well. */
export function AlarmState({ deviceId, stale, mode }: PartProps & { mode: Mode | undefined }) {
  const { data: alarms } = alarmStore.useEntry(deviceId);

  if (alarms?.[0]) {
    const count = alarms.length;
    const text = count > 1 ? t('status.alarm.count', { count }) : alarms[0].text;
    return (
      <Row gap={space.sm} style={styles.shrinking}>
        <CountBadge count={count} />
        <Text
          variant="hint"
          weight="bold"
          color={textInk(stale, colors.red)}
          style={styles.shrinking}
        >
          {text}
        </Text>
      </Row>
    );
  }

  const state = stateWithoutAlarms(alarms !== undefined && !stale, mode);
  return (
    <Row gap={space.sm} style={styles.shrinking}>
      <Icon name={LOOKS[state].icon} size={15} color={LOOKS[state].color} />
      <Text variant="hint" color={colors.secondary} style={styles.shrinking}>
        {t(`status.alarm.${state}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
