import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { radius, size, space, tint } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props extends ViewProps {
  text: string;
  color: string;
  icon?: IconName;
  /** Drawn in the icon's place, such as a dot. */
  mark?: ReactNode;
  /** Small and monospaced, for a machine's state. */
  mono?: boolean;
  maxScale?: number;
}

export function Pill({ text, color, icon, mark, mono, maxScale, style, ...rest }: Props) {
  const tinted = { backgroundColor: tint(color, 'fill'), borderColor: tint(color, 'border') };
  return (
    <Row gap={space.sm} style={[styles.pill, tinted, style]} {...rest}>
      {icon ? <Icon name={icon} size={14} color={color} /> : mark}
      <Text
        mono={mono}
        variant={mono ? 'caption' : 'hint'}
        weight="bold"
        color={color}
        maxScale={maxScale}
        style={styles.text}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.pill,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  text: { flexShrink: 1 },
});
