import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';

export function Divider({ inset }: { inset?: boolean }) {
  return <View style={[styles.rule, inset && styles.inset]} />;
}

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: space.xl },
});
