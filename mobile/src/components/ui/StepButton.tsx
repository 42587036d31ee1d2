import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '../../theme';
import { haptics } from '../../utils/haptics';
import { IconButton } from './IconButton';

/** While held: quick enough to cross a range, slow enough to stop on a value. */
const REPEAT_MS = 120;

export type Direction = -1 | 1;

interface Props {
  /** What it changes, as in "Raise boiler setpoint". */
  name: string;
  direction: Direction;
  onStep: (direction: Direction) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StepButton({ name, direction, onStep, disabled, style }: Props) {
  const [held, setHeld] = useState(false);
  // A button that reaches its limit under the finger never hears of the release.
  if (held && disabled) setHeld(false);

  function step() {
    haptics.tick();
    onStep(direction);
  }

  const repeat = useEffectEvent(step);
  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  return (
    <IconButton
      icon={direction > 0 ? 'plus' : 'minus'}
      label={t(direction > 0 ? 'common.raise' : 'common.lower', { name })}
      color={colors.text}
      disabled={disabled}
      onPress={step}
      onLongPress={() => {
        step();
        setHeld(true);
      }}
      onPressOut={() => setHeld(false)}
      style={[styles.button, disabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: colors.border, borderRadius: radius.control },
  disabled: { backgroundColor: colors.raised },
});
