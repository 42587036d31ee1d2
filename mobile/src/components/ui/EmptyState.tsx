import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={44} color={colors.outline} />
      <Text variant="lead" weight="bold" style={styles.centred}>
        {title}
      </Text>
      <Text color={colors.secondary} style={styles.centred}>
        {hint}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: 2 * space.xxl,
  },
  centred: { textAlign: 'center' },
});
