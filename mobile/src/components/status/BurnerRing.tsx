import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useFontScale } from '../../hooks/useFontScale';
import { statusStore } from '../../store/statusStore';
import { colors } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ChartButton } from './ChartButton';
import { graphicInk, textInk } from './ink';
import type { ChartingProps } from './status.types';
import { percentText, spokenFacts, spokenPercent } from './wording';

export const RING_SIZE = 82;
const STROKE = 5;
const CENTRE = RING_SIZE / 2;
const RADIUS = (RING_SIZE - STROKE) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const BREATHING: CSSAnimationProperties = {
  animationName: { from: { transform: [{ scale: 0.92 }] }, to: { transform: [{ scale: 1.1 }] } },
  animationDuration: '1400ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** The burner's power. Its flame moves only while the fire is known to burn. */
export function BurnerRing({ deviceId, stale, onChart }: ChartingProps) {
  const still = useReducedMotion();
  const diameter = RING_SIZE * Math.min(useFontScale(), 2);
  const power = statusStore.useSelected([deviceId], (snapshot) => snapshot?.powerPct ?? null);
  const isBurning = !stale && Boolean(power);
  const circle = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE };

  return (
    <ChartButton
      spoken={spokenFacts(t('status.series.power'), spokenPercent(power), stale && t('status.old'))}
      onPress={() => onChart('power')}
      place={styles.place}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`} style={StyleSheet.absoluteFill}>
        <Circle {...circle} fill={colors.page} stroke={colors.border} />
        {power !== null && power > 0 && (
          <Circle
            {...circle}
            fill="none"
            stroke={graphicInk(stale, colors.heat)}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * power) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
          />
        )}
      </Svg>
      <Animated.View style={isBurning && !still && BREATHING}>
        <Icon name="flame" size={16} color={textInk(!isBurning, colors.heat)} />
      </Animated.View>
      <Text
        mono
        variant="title"
        weight="bold"
        color={textInk(stale || power === null)}
        style={styles.value}
      >
        {percentText(power)}
      </Text>
      <Text variant="caption" color={colors.secondary}>
        {t('status.path.burner')}
      </Text>
    </ChartButton>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  place: { alignSelf: 'center' },
  value: { marginTop: -2, marginBottom: -4 },
});
