import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { useTabs } from '../../hooks/useTabs';
import { alarmStore } from '../../store/alarmStore';
import { colors, size, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AlarmCard } from './AlarmCard';
import type { PartProps } from './status.types';

/** Takes the top of the Status tab. Clearing is left to the Alarms tab. */
export function ActiveAlarms(part: PartProps) {
  const tabs = useTabs();
  const { data: alarms = [] } = alarmStore.useEntry(part.deviceId);
  const label = t('status.alarm.see', { count: alarms.length });
  return (
    <AlarmCard alarms={alarms} {...part}>
      <Touchable aria-label={label} onPress={() => tabs.open('Alarms')} style={styles.link}>
        <Text variant="hint" weight="bold" color={colors.blue}>
          {label}
        </Text>
        <Icon name="chevron-right" size={16} color={colors.blue} />
      </Touchable>
    </AlarmCard>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.target,
    paddingVertical: space.lg,
    marginVertical: -space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
