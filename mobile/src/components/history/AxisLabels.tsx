import { timeTicks, type ChartSpan } from '@boiler/shared/status/chartAxes';
import type { Period } from '@boiler/shared/status/timeline';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { colors, typeScale } from '../../theme';
import { clockText, dateText } from '../../utils/format';
import { Text } from '../ui/Text';
import { CURVE_TOP, type Plot } from './plot';

/** The drawing does not grow with the text, so its labels can only grow a little. */
const MAX_SCALE = 1.3;
const LETTERING = {
  mono: true,
  variant: 'caption',
  color: colors.tertiary,
  maxScale: MAX_SCALE,
} as const;
/** Every letter of the monospaced face is this share of its size wide. */
const LETTER_WIDTH = 0.6;

export function useLabelSize() {
  const scale = Math.min(useFontScale(), MAX_SCALE);
  const { fontSize, lineHeight } = typeScale.caption;
  return { letter: fontSize * scale * LETTER_WIDTH, line: lineHeight * scale };
}

export const ValueLabels = memo(function ValueLabels({ plot, sign }: { plot: Plot; sign: string }) {
  const { line } = useLabelSize();
  return plot.levels.map(({ value, y }) => (
    <Text key={value} {...LETTERING} style={[styles.placed, { top: y - line / 2 }]}>
      {`${value}${sign}`}
    </Text>
  ));
});

const TICK_TEXTS: Record<ChartSpan, (at: number, timeZone: string) => string> = {
  hour: clockText,
  day: clockText,
  week: (at, timeZone) => dateText(at, timeZone, 'EEE'),
  month: (at, timeZone) => dateText(at, timeZone, 'd MMM'),
};

interface TimeProps {
  plot: Plot;
  span: ChartSpan;
  period: Period;
  timeZone: string;
  /** "Now", or the time at which a stale chart ends. */
  endText: string;
}

export const TimeLabels = memo(function TimeLabels({
  plot,
  span,
  period,
  timeZone,
  endText,
}: TimeProps) {
  const { letter, line } = useLabelSize();
  const lastFreeX = plot.right - (endText.length + 1) * letter;
  const labels: { text: string; left: number; right: number }[] = [];
  for (const at of timeTicks(span, period, timeZone)) {
    const text = TICK_TEXTS[span](at, timeZone);
    const half = (text.length * letter) / 2;
    const [left, right] = [plot.xOf(at) - half, plot.xOf(at) + half];
    const isClear = left > (labels.at(-1)?.right ?? -Infinity) + letter && right < lastFreeX;
    if (isClear) labels.push({ text, left, right });
  }

  return (
    <View aria-hidden style={{ height: line }}>
      {labels.map(({ text, left }) => (
        <Text key={left} {...LETTERING} style={[styles.placed, { left }]}>
          {text}
        </Text>
      ))}
      <Text {...LETTERING} weight="bold" color={colors.soft} style={styles.end}>
        {endText}
      </Text>
    </View>
  );
});

/** Names each outage that is wide enough to hold the words. The legend names the rest. */
export function OutageLabels({ plot, outages }: { plot: Plot; outages: Period[] }) {
  const { letter } = useLabelSize();
  const text = t('status.chart.noData');
  return outages
    .map(({ from, to }) => ({ left: plot.xOf(from), width: plot.xOf(to) - plot.xOf(from) }))
    .filter(({ width }) => width > (text.length + 1) * letter)
    .map((place) => (
      <Text key={place.left} {...LETTERING} color={colors.secondary} style={[styles.outage, place]}>
        {text}
      </Text>
    ));
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  end: { position: 'absolute', right: 0 },
  outage: { position: 'absolute', top: CURVE_TOP + 8, textAlign: 'center' },
});
