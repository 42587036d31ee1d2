import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { colors, space } from '../../theme';
import { adjustableProps, type Adjustable } from '../ui/adjustable';
import { Row } from '../ui/Row';
import { StepButton } from '../ui/StepButton';
import { Text } from '../ui/Text';

/** Holds "Wed 30 Dec", so that the buttons stay put as the value changes. */
const VALUE_WIDTH = 116;
const VALUE_SCALE = 1.7;

export function StepperRow({ text, ...adjustable }: Adjustable & { text: string }) {
  const { name, value, min, max, onStep } = adjustable;
  const width = VALUE_WIDTH * Math.min(useFontScale(), VALUE_SCALE);
  const button = { name: name.toLowerCase(), onStep };
  return (
    <Row spread>
      <Text aria-hidden weight="medium" color={colors.soft}>
        {name}
      </Text>
      <Row gap={space.xs}>
        <StepButton {...button} direction={-1} disabled={value <= min} />
        <View style={[styles.value, { width }]} {...adjustableProps(adjustable)}>
          <Text mono variant="lead" weight="medium" maxScale={VALUE_SCALE}>
            {text}
          </Text>
        </View>
        <StepButton {...button} direction={1} disabled={value >= max} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { alignItems: 'center' },
});
