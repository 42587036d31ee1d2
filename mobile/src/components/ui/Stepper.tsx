import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { adjustableProps, type Adjustable } from './adjustable';
import { Row } from './Row';
import { StepButton } from './StepButton';
import { Text } from './Text';

interface Props extends Adjustable {
  /** The value as it is shown. */
  text: string;
}

export function Stepper({ text, ...adjustable }: Props) {
  const { name, value, min, max, disabled, onStep } = adjustable;
  const button = { name: name.toLowerCase(), onStep };
  return (
    <Row gap={space.xs}>
      <StepButton {...button} direction={-1} disabled={disabled || value <= min} />
      <View style={styles.value} {...adjustableProps(adjustable)}>
        <Text mono variant="value" maxScale={1.3} color={disabled ? colors.secondary : colors.text}>
          {text}
        </Text>
      </View>
      <StepButton {...button} direction={1} disabled={disabled || value >= max} />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 72, alignItems: 'center' },
});
