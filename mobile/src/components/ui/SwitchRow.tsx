import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { haptics } from '../../utils/haptics';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Omit<ListRowProps, 'onPress' | 'trailing' | 'value'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The row is the switch, so the thumb is only drawn: two nested controls would be read twice. */
export function SwitchRow({ on, onChange, ...row }: Props) {
  return (
    <ListRow
      role="switch"
      aria-label={row.label}
      accessibilityHint={row.hint}
      aria-checked={on}
      onPress={() => {
        haptics.tap();
        onChange(!on);
      }}
      trailing={
        <View style={[styles.track, on && styles.atEnd, on && !row.disabled && styles.lit]}>
          <View style={[styles.thumb, row.disabled && styles.greyed]} />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: space.xs - 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.border,
  },
  atEnd: { alignItems: 'flex-end' },
  lit: { backgroundColor: colors.blueFill, borderColor: colors.blueFill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.text },
  greyed: { backgroundColor: colors.secondary },
});
