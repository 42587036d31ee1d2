import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { sendCommand, useRequested } from '../../store/commandStore';
import { colors, space } from '../../theme';
import { refusalText } from '../../utils/refusalText';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import type { ControlProps } from './control.types';
import { WaitingLine } from './WaitingLine';

export function PowerCard({ device, status, live }: ControlProps) {
  const { payload, pending } = useRequested(device.id, 'power');
  const on = payload?.on ?? status.boilerOn;
  const flip = { type: 'power', payload: { on: !on } } as const;
  const refusal = refusalText(device, flip);
  // The switch moves at once, but the words claim nothing that the controller has not confirmed.
  const state = (pending ? status.boilerOn : on) ? 'on' : 'off';
  const color = live && state === 'on' ? colors.heat : colors.outline;

  return (
    <Card flush edge={color} style={styles.card}>
      <SwitchRow
        aria-label={t('control.power.name')}
        icon="power"
        iconColor={color}
        label={t(`control.power.${state}`)}
        hint={refusal ?? t(`control.power.${state}Hint`)}
        on={on}
        disabled={!live || refusal !== undefined}
        onChange={() => void sendCommand(device.id, flip)}
      />
      {pending && (
        <View style={styles.waiting}>
          <WaitingLine action={t(on ? 'control.power.turningOn' : 'control.power.turningOff')} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: 0, paddingVertical: space.sm },
  waiting: { paddingHorizontal: space.xl, paddingBottom: space.sm },
});
