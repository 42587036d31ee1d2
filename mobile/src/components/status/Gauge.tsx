import { clamp } from '@boiler/shared/rules/ranges';
import { fractionOf, gaugeScale } from '@boiler/shared/status/gauge';
import { t } from 'i18next';
import { memo, useId } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTempUnit } from '../../store/accountStore';
import { colors, waterColor } from '../../theme';
import { setpointText } from '../../utils/format';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { graphicInk, textInk } from './ink';

/** The ticks are drawn at a phone's width, and stretched to the card's. */
const DRAWN_WIDTH = 324;
const TICK_WIDTH = 3.5;
/** The water's colours change course only at multiples of five degrees. */
const TICKS_A_COLOUR = 5;
const HEIGHTS = { unreached: 8, reached: 16, target: 28 };
/** Room for "185°" at the largest size that the ends may grow to. */
const END_LABEL_WIDTH = 44;

/** Both sides give way by the same amount, which centres the label between them under its mark. */
const sideTaking = (share: number): ViewStyle => ({
  flexBasis: `${share * 100}%`,
  flexShrink: (1 - share) * 100,
  minWidth: END_LABEL_WIDTH,
});

interface Props {
  /** In whole degrees, so that a change in the decimal redraws nothing. */
  reachedC: number | null;
  targetC: number | null;
  stale: boolean;
}

/** A tick for each degree, lit up to the reading, and a tall mark at the target. */
export const Gauge = memo(function Gauge({ reachedC, targetC, stale }: Props) {
  const unit = useTempUnit();
  const scale = gaugeScale(reachedC, targetC);
  const share = targetC === null ? 0.5 : clamp(fractionOf(targetC, scale), { min: 0.1, max: 0.9 });

  const ramp = useId();

  const xOf = (celsius: number) =>
    TICK_WIDTH / 2 + fractionOf(celsius, scale) * (DRAWN_WIDTH - TICK_WIDTH);
  // One path for many ticks, since a component for each would delay the screen's first frame.
  const ticks = (temperatures: number[], height: number, stroke: string) => {
    const length = height - TICK_WIDTH;
    const top = (HEIGHTS.target - length) / 2;
    const d = temperatures.map((celsius) => `M${xOf(celsius)} ${top}v${length}`).join('');
    return <Path d={d} stroke={stroke} strokeWidth={TICK_WIDTH} strokeLinecap="round" />;
  };
  const reached = scale.ticksC.filter((celsius) => reachedC !== null && celsius <= reachedC);
  const stops = scale.ticksC.filter((_, index) => index % TICKS_A_COLOUR === 0);
  const end = (celsius: number, style: ViewStyle) => (
    <View style={style}>
      <Text mono variant="caption" color={colors.tertiary} maxScale={1.4}>
        {setpointText(celsius, unit)}
      </Text>
    </View>
  );

  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHTS.target}
        viewBox={`0 0 ${DRAWN_WIDTH} ${HEIGHTS.target}`}
        preserveAspectRatio="none"
        style={styles.ticks}
      >
        <Defs>
          <LinearGradient id={ramp} gradientUnits="userSpaceOnUse" x1={0} x2={DRAWN_WIDTH}>
            {stops.map((celsius) => (
              <Stop
                key={celsius}
                offset={fractionOf(celsius, scale)}
                stopColor={waterColor(celsius)}
              />
            ))}
          </LinearGradient>
        </Defs>
        {ticks(scale.ticksC.slice(reached.length), HEIGHTS.unreached, colors.border)}
        {ticks(reached, HEIGHTS.reached, graphicInk(stale, `url(#${ramp})`))}
        {targetC !== null && ticks([targetC], HEIGHTS.target, textInk(stale))}
      </Svg>
      <Row gap={0}>
        {end(scale.min, sideTaking(share))}
        <Text
          variant="hint"
          weight="bold"
          color={textInk(stale || targetC === null)}
          maxScale={1.8}
          style={styles.target}
        >
          {targetC === null
            ? t('status.noTarget')
            : t('status.target', { value: setpointText(targetC, unit) })}
        </Text>
        {end(scale.max, { ...sideTaking(1 - share), alignItems: 'flex-end' })}
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  ticks: { marginBottom: 2 },
  target: { flexShrink: 0 },
});
