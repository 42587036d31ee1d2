import Svg, { G, Path } from 'react-native-svg';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { RING_SIZE } from './BurnerRing';
import { graphicInk } from './ink';
import { CHIP_HEIGHT } from './OutputChip';

export const CHIP_GAP = space.sm;
const REACH = 17;
export const PIPES_WIDTH = RING_SIZE + 2 * REACH;
const HEIGHT = 3 * CHIP_HEIGHT + 2 * CHIP_GAP;

/** The three pipes on the left, from each chip towards the ring. Those on the right mirror them. */
const PIPES = [1, 0, -1].map((bend, row) => {
  const y = CHIP_HEIGHT / 2 + row * (CHIP_HEIGHT + CHIP_GAP);
  return { y, line: bend ? `M0 ${y}h15q7 0 11 ${5 * bend}l4 ${5 * bend}` : `M0 ${y}h${REACH - 3}` };
});
const MIRRORED = `translate(${PIPES_WIDTH} 0) scale(-1 1)`;

interface Props {
  into: (boolean | undefined)[];
  outOf: (boolean | undefined)[];
  stale: boolean;
}

/** Joins the chips to the burner: an arrow where something flows, and dots where nothing does. */
export function Pipes({ into, outOf, stale }: Props) {
  const side = (flows: Props['into'], arrowAt: (y: number) => string) =>
    PIPES.map(({ y, line }, row) =>
      flows[row] ? (
        <Path key={y} d={line + arrowAt(y)} stroke={graphicInk(stale, colors.heat)} />
      ) : (
        <Path key={y} d={line} stroke={colors.outline} strokeDasharray={[1, 4]} />
      ),
    );
  return (
    <Svg aria-hidden width={PIPES_WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
      <G fill="none" strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        {side(into, (y) => `M7 ${y - 4}l4 4l-4 4`)}
        <G transform={MIRRORED}>{side(outOf, (y) => `M9 ${y - 4}l-4 4l4 4`)}</G>
      </G>
    </Svg>
  );
}
