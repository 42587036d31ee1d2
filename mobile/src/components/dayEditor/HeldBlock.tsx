import { EDGES, type Edge, type Span } from '@boiler/shared/schedule/wallTime';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radius, tint } from '../../theme';
import { xOf, type Box } from '../../utils/barLayout';
import { usePlacement, type InHand, type Placement } from './inHand';

const HANDLE = { width: 14, height: 30 };
/** Handles part this far, so that a block of 15 minutes still shows between them. */
const LEAST_HANDLE_DISTANCE = 22;
const OVERLAPPING_FILL = tint(colors.red, 'invalid');

function handleLeft(edge: Edge, left: number, right: number): number {
  'worklet';
  const parting = Math.max(0, LEAST_HANDLE_DISTANCE - (right - left)) / 2;
  return (edge === 'start' ? left - parting : right + parting) - HANDLE.width / 2;
}

const handleBottom = (blockHeight: number) => Math.max(0, (blockHeight - HANDLE.height) / 2);

export const handleBoxes = ({ start, end }: Span, blockHeight: number, barWidth: number): Box[] =>
  EDGES.map((edge) => ({
    ...HANDLE,
    left: handleLeft(edge, xOf(start, barWidth), xOf(end, barWidth)),
    bottom: handleBottom(blockHeight),
  }));

interface Props extends InHand {
  color: string;
  /** While it rests, the bar below draws the block and this adds only the outline and handles. */
  filled: boolean;
}

export function HeldBlock({ color, filled, ...inHand }: Props) {
  const placement = usePlacement(inHand);
  const { height } = inHand;

  // Apart from the look, so that moving a block sets nothing but its position.
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: placement.get().left }] }));
  const look = useAnimatedStyle(() => {
    const { left, right, overlapping } = placement.get();
    const fill = overlapping ? OVERLAPPING_FILL : color;
    return {
      width: Math.round(right - left),
      backgroundColor: filled ? fill : 'transparent',
      borderColor: overlapping ? colors.red : colors.text,
    };
  });

  return (
    <>
      <Animated.View style={[styles.block, { height }, look, position]} />
      {EDGES.map((edge) => (
        <Handle key={edge} edge={edge} placement={placement} bottom={handleBottom(height)} />
      ))}
    </>
  );
}

function Handle({ edge, placement, bottom }: { edge: Edge; placement: Placement; bottom: number }) {
  const position = useAnimatedStyle(() => {
    const { left, right } = placement.get();
    return { transform: [{ translateX: handleLeft(edge, left, right) }] };
  });
  return (
    <Animated.View style={[styles.handle, { bottom }, position]}>
      <View style={styles.grooves} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    borderWidth: 2,
    borderTopLeftRadius: radius.block,
    borderTopRightRadius: radius.block,
  },
  handle: {
    ...HANDLE,
    position: 'absolute',
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
    borderColor: colors.page,
    borderWidth: 1,
    borderRadius: HANDLE.width / 2,
  },
  grooves: {
    width: 4,
    height: 12,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.page,
  },
});
