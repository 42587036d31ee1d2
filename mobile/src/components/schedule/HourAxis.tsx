import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useWidth } from '../../hooks/useWidth';
import { colors, typeScale } from '../../theme';
import { monoWidth, placeLabels, xOf } from '../../utils/barLayout';
import { Text } from '../ui/Text';
import { DRAWN_TEXT_SCALE } from './DayBar';

const HOURS = ['00', '06', '12', '18', '24'];

/** The hours along a `DayBar` of the same width. "Now" takes the place of an hour that it meets. */
export function HourAxis({ now }: { now?: number }) {
  const { width, onLayout } = useWidth();
  const textScale = Math.min(useFontScale(), DRAWN_TEXT_SCALE);
  const height = typeScale.caption.lineHeight * textScale;

  const marks = [
    ...(now === undefined ? [] : [{ minute: now, text: t('schedules.now'), color: colors.text }]),
    ...HOURS.map((text) => ({ minute: Number(text) * 60, text, color: colors.secondary })),
  ].map((mark) => {
    const size = { width: monoWidth(mark.text, typeScale.caption.fontSize * textScale), height };
    const left = xOf(mark.minute, width) - size.width / 2;
    return { ...mark, ...size, over: { left, bottom: 0, width: size.width, height: 0 } };
  });

  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      {placeLabels(width > 0 ? marks : [], [], width).map(({ text, color, box }) => (
        <Text
          key={text}
          mono
          variant="caption"
          color={color}
          maxScale={DRAWN_TEXT_SCALE}
          style={[styles.mark, { left: box.left }]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute' },
});
