import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { haptics } from '../../utils/haptics';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  chosen: boolean;
  onChoose: () => void;
}

/** One option of a `RowGroup` whose role is `radiogroup`. */
export function ChoiceRow({ chosen, onChoose, ...row }: Props) {
  const color = chosen && !row.disabled ? colors.blue : colors.outline;
  return (
    <ListRow
      role="radio"
      aria-checked={chosen}
      iconColor={chosen ? colors.blue : undefined}
      onPress={() => {
        if (chosen) return;
        haptics.tick();
        onChoose();
      }}
      trailing={
        <View style={[styles.ring, { borderColor: color }]}>
          {chosen && <View style={[styles.dot, { backgroundColor: color }]} />}
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
});
