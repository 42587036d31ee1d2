import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { fill: colors.blueFill, edge: colors.blueFill, ink: colors.text },
  secondary: { fill: 'transparent', edge: colors.outline, ink: colors.blue },
  danger: { fill: 'transparent', edge: colors.red, ink: colors.red },
  quiet: { fill: 'transparent', edge: 'transparent', ink: colors.blue },
};
const DISABLED = { fill: colors.raised, edge: colors.raised, ink: colors.tertiary };

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows a spinner and takes no second press. */
  busy?: boolean;
}

export function Button({ label, kind = 'primary', icon, busy, disabled, style, ...rest }: Props) {
  const { fill, edge, ink } = disabled ? DISABLED : LOOKS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }, style]}
      {...rest}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <Text weight="bold" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
