import { t } from 'i18next';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { Touchable } from '../ui/Touchable';

interface Props extends Pick<ViewProps, 'children' | 'style'> {
  /** The reading with its name and unit, in place of the figures and signs that are drawn. */
  spoken: string;
  onPress: () => void;
  /** The button's place among its neighbours. `style` lays out what is in it. */
  place?: StyleProp<ViewStyle>;
}

/** A reading that a tap puts in the chart. The button takes its name from the reading. */
export function ChartButton({ spoken, onPress, place, ...face }: Props) {
  return (
    <Touchable accessibilityHint={t('status.chartIt')} onPress={onPress} style={place}>
      <View role="img" aria-label={spoken} {...face} />
    </Touchable>
  );
}
