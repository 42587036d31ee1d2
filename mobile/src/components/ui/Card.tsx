import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, radius, size, space, tint } from '../../theme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** The colour of the left edge, which tells the state. */
  edge?: string;
  /** Tints the whole card, for what must not be missed. */
  wash?: string;
  /** Without padding, for rows that reach the card's sides. */
  flush?: boolean;
  onPress?: () => void;
}

const washed = (color: string): ViewStyle => ({
  backgroundColor: tint(color, 'fill'),
  borderColor: tint(color, 'border'),
});

export function Card({ edge, wash, flush, onPress, style, ...rest }: Props) {
  const look = [
    styles.card,
    flush && styles.flush,
    wash !== undefined && washed(wash),
    edge !== undefined && [styles.edged, { borderLeftColor: edge }],
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    gap: space.md,
  },
  flush: { paddingHorizontal: 0, paddingVertical: 0, gap: 0, overflow: 'hidden' },
  // The edge takes its width from the padding, so that text lines up from card to card.
  edged: { borderLeftWidth: size.edge, paddingLeft: space.xl - size.edge + 1 },
});
