import { clamp } from '@boiler/shared/rules/ranges';
import { describeSpan, type Span } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius } from '../../theme';
import { boxOf } from '../../utils/barLayout';
import { usePillMetrics } from './TimePills';

interface Props {
  /** The time that two intervals share, up to the lower one's height. */
  overlaps: { span: Span; height: number }[];
  barWidth: number;
}

/** Fills in each overlap, and names the first. The cards below name them all. */
export function OverlapMarks({ overlaps, barWidth }: Props) {
  const { lettering, height, widthFor } = usePillMetrics();
  const [first] = overlaps;
  if (!first) return null;

  const text = t('dayEditor.overlapMark', { span: describeSpan(first.span) });
  const width = widthFor(text);
  const marked = boxOf(first.span, first.height, barWidth);
  const left = clamp(marked.left + (marked.width - width) / 2, { min: 0, max: barWidth - width });

  return (
    <>
      {overlaps.map((overlap, place) => (
        <View key={place} style={[styles.shared, boxOf(overlap.span, overlap.height, barWidth)]} />
      ))}
      <View style={[styles.pill, { left, width, height }]}>
        <Text allowFontScaling={false} style={lettering}>
          {text}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shared: { position: 'absolute', minWidth: 2, backgroundColor: colors.red },
  pill: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.redFill,
    borderRadius: radius.pill,
  },
});
