import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { NoticeWords } from './NoticeWords';
import { Row } from './Row';

const TONE_COLORS = { info: colors.blue, warning: colors.warning, error: colors.red };

interface Props {
  tone: keyof typeof TONE_COLORS;
  icon: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

export function Banner({ tone, icon, title, detail, action }: Props) {
  const color = TONE_COLORS[tone];
  return (
    <Card edge={color}>
      <Row
        accessible
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        gap={space.lg}
      >
        <Icon name={icon} size={20} color={color} />
        <View style={styles.words}>
          <NoticeWords title={title} detail={detail} />
        </View>
      </Row>
      {action && <Button kind="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
