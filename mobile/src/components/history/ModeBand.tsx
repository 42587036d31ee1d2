import type { History } from '@boiler/shared/contract/history';
import type { Mode } from '@boiler/shared/contract/status';
import { toPeriod } from '@boiler/shared/status/timeline';
import { Path } from 'react-native-svg';
import { MODE_LOOK } from '../../constants/modes';
import { graphicInk } from '../status/ink';
import { BAND_BOTTOM, type Plot } from './plot';

/** Height tells the modes apart as well as colour. They are drawn in this order, the rarest on top. */
export const BAND_HEIGHTS: Record<Mode, number> = {
  off: 1,
  standby: 2,
  other: 3,
  supervision: 5,
  extinguishing: 7,
  work: 10,
  cleaning: 12,
  ignition: 14,
  alarm: 17,
};

export const modesIn = ({ modes }: History) =>
  (Object.keys(BAND_HEIGHTS) as Mode[]).filter((mode) => modes.some((each) => each.mode === mode));

/** A minute's ignition stays visible in a week, without crowding out the rest. */
const LEAST_WIDTH = 0.5;

export function ModeBand({
  history,
  plot,
  stale,
}: {
  history: History;
  plot: Plot;
  stale: boolean;
}) {
  const blocksOf = (mode: Mode) =>
    history.modes
      .filter((each) => each.mode === mode)
      .map(toPeriod)
      .map(({ from, to }) => {
        const left = plot.xOf(from);
        const right = Math.max(plot.xOf(to), left + LEAST_WIDTH);
        return `M${left} ${BAND_BOTTOM}v${-BAND_HEIGHTS[mode]}H${right}V${BAND_BOTTOM}Z`;
      })
      .join('');

  return modesIn(history).map((mode) => (
    <Path key={mode} d={blocksOf(mode)} fill={graphicInk(stale, MODE_LOOK[mode].color)} />
  ));
}
