import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface Props extends ViewProps {
  gap?: number;
  /** Pushes the children apart, and onto further lines where large text needs them. */
  spread?: boolean;
}

export function Row({ gap = space.md, spread, style, ...rest }: Props) {
  return (
    <View style={[styles.row, { columnGap: gap }, spread && styles.spread, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: space.xs },
});
