import type { Circuit } from '@boiler/shared/contract/common';
import { clamp, SETPOINT_LIMITS_C, setpointRange } from '@boiler/shared/rules/ranges';
import { shownSetpoint } from '@boiler/shared/rules/units';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useTempUnit } from '../../store/accountStore';
import { sendCommand, useRequested } from '../../store/commandStore';
import { colors } from '../../theme';
import { setpointText, spokenSetpoint } from '../../utils/format';
import { refusalText } from '../../utils/refusalText';
import { TargetLine } from '../schedule/TargetLine';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import type { ControlProps } from './control.types';
import { WaitingLine } from './WaitingLine';

/** Longer than the gap between taps, so that 65 to 70 is one command and one write to the boiler. */
const SETTLE_MS = 600;
/** The name wraps down to this width before the stepper moves to a line of its own. */
const NAME_WIDTH = 88;

const COMMAND_TYPES = { ch: 'boilerSet', dhw: 'dhwSet' } as const;

export function SetpointCard({
  device,
  status,
  live,
  circuit,
}: ControlProps & { circuit: Circuit }) {
  const unit = useTempUnit();
  const fontScale = useFontScale();
  const type = COMMAND_TYPES[circuit];
  const { payload, pending } = useRequested(device.id, type);
  const setC = payload?.setC ?? status[`${type}C`];
  const range = setpointRange(device.capabilities, circuit) ?? SETPOINT_LIMITS_C[circuit];
  const refusal = refusalText(device, { type, payload: { setC: range.min } });
  const name = t(`control.setpoint.${circuit}`);
  const text = setpointText(setC, unit);
  // The boiler's own panel may have set a value outside the limits. The first step brings it in.
  const from = Math.round(setC ?? range.min);

  function step(direction: number) {
    const action = { type, payload: { setC: clamp(from + direction, range) } };
    void sendCommand(device.id, action, { waitMs: SETTLE_MS });
  }

  return (
    <Card role="group" aria-label={name}>
      <Row spread>
        <View style={[styles.name, { flexBasis: NAME_WIDTH * fontScale }]}>
          <Text weight="bold" color={live ? colors.text : colors.secondary}>
            {name}
          </Text>
          <Text mono variant="hint" color={colors.secondary}>
            {t('control.range', {
              min: shownSetpoint(range.min, unit),
              max: shownSetpoint(range.max, unit),
            })}
          </Text>
        </View>
        <Stepper
          name={name}
          text={text}
          spoken={spokenSetpoint(setC, unit)}
          value={from}
          {...range}
          disabled={!live || refusal !== undefined}
          onStep={step}
        />
      </Row>
      {live && <TargetLine deviceId={device.id} circuit={circuit} />}
      {(pending || refusal) && <Divider />}
      {pending && <WaitingLine action={t('control.sending', { value: text })} />}
      {refusal && <Note icon="lock" text={refusal} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1 },
});
