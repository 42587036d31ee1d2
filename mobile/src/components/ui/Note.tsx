import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const TONES = {
  plain: { color: colors.secondary, icon: undefined },
  warning: { color: colors.warning, icon: 'alert-triangle' },
  error: { color: colors.red, icon: 'alert-circle' },
} as const;

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

/** One small line: a hint, a reason or an error. An error is announced when it appears. */
export function Note({ text, tone = 'plain', icon = TONES[tone].icon }: Props) {
  const { color } = TONES[tone];
  useAnnouncement(tone === 'error' ? text : undefined);
  const announced = tone === 'error' && ({ role: 'alert', 'aria-live': 'assertive' } as const);
  return (
    <Row accessible style={styles.note} {...announced}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="hint" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { maxWidth: '100%' },
  text: { flexShrink: 1 },
});
