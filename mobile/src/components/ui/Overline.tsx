import { StyleSheet, type TextProps } from 'react-native';
import { colors } from '../../theme';
import { Text } from './Text';

/** The small upper-case label above a group or a column. */
export function Overline({ style, ...rest }: TextProps) {
  return (
    <Text mono variant="caption" color={colors.secondary} style={[styles.text, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  text: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
