import { clamp } from '@boiler/shared/rules/ranges';
import { fractionOf, gaugeScale } from '@boiler/shared/status/gauge';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTempUnit } from '../../store/accountStore';
import { colors, waterColor } from '../../theme';
import { setpointText } from '../../utils/format';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { graphicInk, textInk } from './ink';

const TICK_WIDTH = 3.5;
/** Leaves room for the last tick's own width. */
const LAST_TICK_AT_PCT = 98.7;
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
  const { t } = useTranslation();
  const unit = useTempUnit();
  const scale = gaugeScale(reachedC, targetC);
  const share = targetC === null ? 0.5 : clamp(fractionOf(targetC, scale), { min: 0.1, max: 0.9 });

  const tick = (celsius: number, height: number, fill: string) => (
    <Rect
      key={celsius}
      x={`${fractionOf(celsius, scale) * LAST_TICK_AT_PCT}%`}
      y={(HEIGHTS.target - height) / 2}
      width={TICK_WIDTH}
      height={height}
      rx={TICK_WIDTH / 2}
      fill={fill}
    />
  );
  const end = (celsius: number, style: ViewStyle) => (
    <View style={style}>
      <Text mono variant="caption" color={colors.tertiary} maxScale={1.4}>
        {setpointText(celsius, unit)}
      </Text>
    </View>
  );

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHTS.target} style={styles.ticks}>
        {scale.ticksC.map((celsius) =>
          reachedC !== null && celsius <= reachedC
            ? tick(celsius, HEIGHTS.reached, graphicInk(stale, waterColor(celsius)))
            : tick(celsius, HEIGHTS.unreached, colors.border),
        )}
        {targetC !== null && tick(targetC, HEIGHTS.target, textInk(stale))}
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
