import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Text } from './Text';

/** Decoration: the label of whatever carries it says the count. */
export function CountBadge({ count }: { count: number }) {
  return (
    <View aria-hidden style={styles.badge}>
      <Text mono variant="caption" weight="bold" maxScale={1.3}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.redFill,
  },
});
