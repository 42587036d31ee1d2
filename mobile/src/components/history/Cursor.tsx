import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { BAND_BOTTOM, type Point } from './plot';

const DOT = 12;

/** Marks the moment that is being read. */
export function Cursor({ x, y }: Point) {
  return (
    <View style={[styles.line, { left: x - 0.5 }]}>
      <View style={[styles.dot, { top: y - DOT / 2 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    width: 1,
    height: BAND_BOTTOM,
    alignItems: 'center',
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
});
