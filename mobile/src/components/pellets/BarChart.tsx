import { colors, radius, typefaces, typeScale } from '../../theme';
import { DASH } from '../../utils/format';
import type { Bar } from './consumptionBars';
import { VictoryBar } from './victory';

interface Props {
  bars: Bar[];
  width: number;
  height: number;
}

/** Room above the tallest bar for its figure. */
const HEADROOM = 22;

/** Tonnes from a thousand up, since twelve four-digit figures do not fit across a phone. */
function figureOf(kg: number | null) {
  if (kg === null) return DASH;
  return kg < 1000 ? String(Math.round(kg)) : `${(kg / 1000).toFixed(1)}t`;
}

/** The only user of Victory, which the web app fetches when a chart is first shown. */
export default function BarChart({ bars, width, height }: Props) {
  const slot = width / bars.length;
  const tallest = Math.max(1, ...bars.map(({ kg }) => kg ?? 0));
  return (
    <VictoryBar
      width={width}
      height={height}
      padding={{ top: HEADROOM, bottom: 0, left: 0, right: 0 }}
      domain={{ x: [-0.5, bars.length - 0.5], y: [0, tallest] }}
      data={bars.map(({ kg }, x) => ({ x, y: kg ?? 0 }))}
      labels={bars.map(({ kg }) => figureOf(kg))}
      barWidth={Math.min(28, slot * 0.6)}
      cornerRadius={{ top: radius.block }}
      style={{
        data: { fill: ({ index }) => (index === bars.length - 1 ? colors.heat : colors.outline) },
        labels: {
          fill: colors.soft,
          fontFamily: typefaces.values.regular,
          fontSize: typeScale.caption.fontSize,
          padding: 4,
        },
      }}
    />
  );
}
