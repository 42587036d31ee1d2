import type { History } from '@boiler/shared/contract/history';
import type { Period } from '@boiler/shared/status/timeline';
import { memo, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../theme';
import { graphicInk } from '../status/ink';
import { ModeBand } from './ModeBand';
import {
  areaPath,
  BAND_BOTTOM,
  CURVE_BOTTOM,
  CURVE_TOP,
  linePath,
  stepPath,
  type Plot,
} from './plot';

export const TARGET_DASHES = [3, 3];
export const alarmMarkAt = (x: number) => `M${x - 4.5} 0h9l-4.5 8Z`;

/** A curve that turns more often than this would be a solid smear at the usual thickness. */
const DENSE_TURNS = 120;

function turnsIn({ curves }: Plot) {
  const ys = curves.flat().map(({ y }) => y);
  return ys.filter((y, at) => ((ys[at - 1] ?? y) - y) * ((ys[at + 1] ?? y) - y) > 4).length;
}

interface Props {
  history: History;
  plot: Plot;
  outages: Period[];
  stale: boolean;
}

/** All that stays still while a finger moves over the chart. */
export const Drawing = memo(function Drawing({ history, plot, outages, stale }: Props) {
  const fade = useId();
  const ink = graphicInk(stale, colors.heat);
  const alarmInk = graphicInk(stale, colors.red);
  const alarmXs = history.alarms.map(({ at }) => plot.xOf(Date.parse(at)));
  const end = plot.curves.at(-1)?.at(-1);
  const shade = ({ from, to }: Period) =>
    `M${plot.xOf(from)} ${CURVE_TOP}H${plot.xOf(to)}V${CURVE_BOTTOM}H${plot.xOf(from)}Z`;

  return (
    <Svg width="100%" height={BAND_BOTTOM}>
      <Defs>
        <LinearGradient id={fade} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={ink} stopOpacity={0.24} />
          <Stop offset={1} stopColor={ink} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={outages.map(shade).join('')} fill={colors.raised} />
      <Path
        d={plot.levels.map(({ y }) => `M0 ${y}H${plot.right}`).join('')}
        stroke={colors.border}
        strokeWidth={0.6}
      />
      <Path d={areaPath(plot.curves)} fill={`url(#${fade})`} />
      <Path
        d={stepPath(plot.targets)}
        fill="none"
        stroke={graphicInk(stale, colors.soft)}
        strokeDasharray={TARGET_DASHES}
      />
      <Path
        testID="history-curve"
        d={linePath(plot.curves)}
        fill="none"
        stroke={ink}
        strokeWidth={turnsIn(plot) > DENSE_TURNS ? 1 : 1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d={alarmXs.map((x) => `M${x} 0V${CURVE_BOTTOM}`).join('')}
        stroke={alarmInk}
        strokeWidth={0.6}
      />
      <Path d={alarmXs.map(alarmMarkAt).join('')} fill={alarmInk} />
      <ModeBand history={history} plot={plot} stale={stale} />
      {end && (
        <Circle cx={end.x} cy={end.y} r={4} fill={ink} stroke={colors.card} strokeWidth={1.5} />
      )}
    </Svg>
  );
});
