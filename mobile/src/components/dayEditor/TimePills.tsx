import { toWallTime, type Edge } from '@boiler/shared/schedule/wallTime';
import { StyleSheet, TextInput } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { useFontScale } from '../../hooks/useFontScale';
import { colors, radius, space, typeScale } from '../../theme';
import { monoWidth } from '../../utils/barLayout';
import { DRAWN_TEXT_SCALE } from '../schedule/DayBar';
import { useLettering } from '../ui/Text';
import { usePlacement, type InHand, type Placement } from './inHand';

// A text input is the one view whose words can be changed from the UI thread.
const LiveText = Animated.createAnimatedComponent(TextInput);

export function usePillMetrics() {
  const scale = Math.min(useFontScale(), DRAWN_TEXT_SCALE);
  const { fontSize, lineHeight } = typeScale.caption;
  const lettering = useLettering({
    mono: true,
    variant: 'caption',
    weight: 'bold',
    maxScale: DRAWN_TEXT_SCALE,
  });
  return {
    lettering,
    height: lineHeight * scale + space.sm,
    widthFor: (text: string) => monoWidth(text, fontSize * scale) + 2 * space.md,
  };
}

/** The start and end of the interval in hand, above the finger that hides its edges. */
export function TimePills(inHand: InHand) {
  const shared = { ...inHand, placement: usePlacement(inHand) };
  return (
    <>
      <TimePill edge="start" {...shared} />
      <TimePill edge="end" {...shared} />
    </>
  );
}

interface Props extends InHand {
  edge: Edge;
  placement: Placement;
}

function TimePill({ edge, placement, barWidth, height: blockHeight }: Props) {
  const { lettering, height, widthFor } = usePillMetrics();
  const width = widthFor(toWallTime(0));

  const pillStyle = useAnimatedStyle(() => {
    const { left, right, overlapping } = placement.get();
    // Over a short interval the two stand side by side, and neither leaves the bar.
    const apart = width + space.xs;
    const middle = (left + right) / 2;
    const centre =
      edge === 'start' ? Math.min(left, middle - apart / 2) : Math.max(right, middle + apart / 2);
    const [earliest, latest] = edge === 'start' ? [0, barWidth - apart] : [apart, barWidth];
    return {
      transform: [{ translateX: Math.max(earliest, Math.min(latest - width, centre - width / 2)) }],
      backgroundColor: overlapping ? colors.redFill : colors.blueFill,
    };
  });
  const guideStyle = useAnimatedStyle(() => {
    const { left, right } = placement.get();
    return { transform: [{ translateX: edge === 'start' ? left : right - 1 }] };
  });
  const words = useAnimatedProps(() => {
    const text = toWallTime(placement.get()[edge]);
    // A browser is given `text` only when it changes, and one edge of a new interval never does.
    return { text, defaultValue: text };
  });

  return (
    <>
      <Animated.View style={[styles.guide, { top: height, bottom: blockHeight }, guideStyle]} />
      <Animated.View aria-hidden style={[styles.pill, { width, height }, pillStyle]}>
        <LiveText
          readOnly
          tabIndex={-1}
          allowFontScaling={false}
          animatedProps={words}
          style={[styles.words, lettering, { width, height }]}
        />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', left: 0, width: 1, backgroundColor: colors.blueFill },
  pill: { position: 'absolute', left: 0, top: 0, borderRadius: radius.pill },
  words: { padding: 0, textAlign: 'center' },
});
