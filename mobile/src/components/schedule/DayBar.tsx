import type { Range } from '@boiler/shared/contract/limits';
import type { Interval } from '@boiler/shared/contract/schedule';
import type { TempUnit } from '@boiler/shared/contract/user';
import { clamp } from '@boiler/shared/rules/ranges';
import { gapsOf } from '@boiler/shared/schedule/edit';
import { faultsOfDay, faultyEdges } from '@boiler/shared/schedule/validate';
import { MINUTES_A_DAY, spanOf, type Span } from '@boiler/shared/schedule/wallTime';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useWidth } from '../../hooks/useWidth';
import { colors, radius, tint, typeScale, waterColor } from '../../theme';
import { blockHeight, boxOf, monoWidth, placeLabels, xOf, type Box } from '../../utils/barLayout';
import { setpointText } from '../../utils/format';
import { spokenIntervals } from '../../utils/scheduleText';
import { Text } from '../ui/Text';

/** Text in a drawing grows only this far. Rows and spoken labels give the same values in full. */
export const DRAWN_TEXT_SCALE = 1.3;

const NOW_DOT = 7;

/** How one circuit's temperatures are drawn. */
export interface BarScale {
  range: Range;
  /** Null where the setpoint is unknown. */
  gapC: number | null;
  unit: TempUnit;
}

interface Props {
  intervals: Interval[];
  scale: BarScale;
  /** The height of a block at the top of the range. */
  tallest: number;
  /** The size of the temperatures written over the blocks. Without it there are none. */
  labels?: 'caption' | 'hint';
  /** Grey, for what is stale or about to be replaced. */
  muted?: boolean;
  /** Reads its intervals out. Without it, screen readers pass over the bar. */
  spoken?: boolean;
  /** The minute at which to mark the present. */
  now?: number;
  /** Where something else is drawn over the bar, so that labels keep clear of it. */
  reserved?: Box[];
}

/** An interval that crosses midnight is drawn as far as midnight. */
const drawnSpan = ({ start, end }: Span) => ({ start, end: end < start ? MINUTES_A_DAY : end });

/** One day, with each interval and gap as tall and as warm in colour as the water it holds. */
export function DayBar(props: Props) {
  const { intervals, scale, tallest, labels, muted, spoken, now, reserved = [] } = props;
  const { width, onLayout } = useWidth();
  const textScale = Math.min(useFontScale(), DRAWN_TEXT_SCALE);
  const { range, gapC, unit } = scale;
  const faults = faultsOfDay(intervals);

  const shapeOf = (span: Span, setC: number) => ({
    box: boxOf(span, blockHeight(setC, range, tallest), width),
    color: muted ? colors.outline : waterColor(clamp(setC, range)),
    text: setpointText(clamp(setC, range), unit),
  });
  const blocks = intervals
    .map((interval, index) => ({
      ...shapeOf(drawnSpan(spanOf(interval)), interval.setC),
      faulty: faultyEdges(faults, index).length > 0,
    }))
    .sort((a, b) => b.box.height - a.box.height);

  const gaps = gapC === null ? [] : gapsOf(intervals).map((span) => shapeOf(span, gapC));
  const nowBox = now !== undefined && {
    left: xOf(now, width) - NOW_DOT / 2,
    width: NOW_DOT,
    bottom: 0,
    height: tallest + NOW_DOT,
  };

  const { fontSize, lineHeight } = labels ? typeScale[labels] : { fontSize: 0, lineHeight: 0 };
  const labelOf = ({ box, text }: { box: Box; text: string }, color: string) => ({
    over: box,
    width: monoWidth(text, fontSize * textScale),
    height: lineHeight * textScale,
    text,
    color: muted ? colors.secondary : color,
  });
  const wanted = [
    ...blocks.map((block) => labelOf(block, colors.text)),
    // All gaps hold one value, so the first that is wide enough speaks for them.
    ...gaps
      .map((gap) => labelOf(gap, colors.secondary))
      .filter((label) => label.width < label.over.width)
      .slice(0, 1),
  ];
  const shapes = [...blocks, ...gaps].map(({ box }) => box);
  const obstacles = [...shapes, ...reserved, ...(nowBox ? [nowBox] : [])];
  const placed = labels && width > 0 ? placeLabels(wanted, obstacles, width) : [];

  return (
    <View
      {...(spoken
        ? { role: 'img', 'aria-label': spokenIntervals(intervals, unit) }
        : { 'aria-hidden': true })}
      onLayout={onLayout}
      style={{ height: tallest + lineHeight * textScale }}
    >
      {gaps.map(({ box, color }, place) => (
        <View key={place} style={[styles.gap, box, gapLook(color)]} />
      ))}
      {blocks.map(({ box, color, faulty }, place) => (
        <View
          key={place}
          style={[styles.block, box, faulty ? styles.faulty : { backgroundColor: color }]}
        />
      ))}
      {placed.map(({ box, text, color }, place) => (
        <Text
          key={place}
          mono
          weight="medium"
          variant={labels}
          color={color}
          maxScale={DRAWN_TEXT_SCALE}
          style={[
            styles.label,
            labels === 'hint' && styles.overGuides,
            { left: box.left, bottom: box.bottom },
          ]}
        >
          {text}
        </Text>
      ))}
      {nowBox && (
        <View style={[styles.now, nowBox]}>
          <View style={styles.nowDot} />
          <View style={styles.nowLine} />
        </View>
      )}
    </View>
  );
}

const gapLook = (color: string): ViewStyle => ({
  backgroundColor: tint(color, 'gap'),
  borderTopColor: color,
});

const styles = StyleSheet.create({
  gap: { position: 'absolute', borderTopWidth: 1 },
  block: {
    position: 'absolute',
    minWidth: 2,
    borderTopLeftRadius: radius.block,
    borderTopRightRadius: radius.block,
    // A hairline of the card's colour parts intervals that touch.
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.card,
  },
  faulty: {
    backgroundColor: tint(colors.red, 'invalid'),
    borderColor: colors.red,
    borderWidth: 1.5,
    outlineWidth: 0,
  },
  label: { position: 'absolute' },
  overGuides: { backgroundColor: colors.card },
  now: { position: 'absolute', alignItems: 'center' },
  nowDot: { width: NOW_DOT, height: NOW_DOT, borderRadius: NOW_DOT, backgroundColor: colors.text },
  nowLine: { flex: 1, width: 2, backgroundColor: colors.text },
});
