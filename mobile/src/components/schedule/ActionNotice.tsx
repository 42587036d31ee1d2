import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { colors, space } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NoticeWords } from '../ui/NoticeWords';
import { Row } from '../ui/Row';

const TONE_COLORS = { heat: colors.heat, info: colors.blue, warning: colors.warning };
/** With less room than this for its words, the action drops to a line of its own. */
const LEAST_WORDS_WIDTH = 140;

interface Props {
  tone: keyof typeof TONE_COLORS;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

/** A notice with its action beside it, low enough to leave the week in view. */
export function ActionNotice({ tone, title, detail, action }: Props) {
  const flexBasis = LEAST_WORDS_WIDTH * useFontScale();
  return (
    <Card edge={TONE_COLORS[tone]} style={styles.card}>
      <Row spread gap={0}>
        <View accessible role="status" aria-live="polite" style={[styles.words, { flexBasis }]}>
          <NoticeWords title={title} detail={detail} />
        </View>
        {action && <Button kind="quiet" {...action} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, paddingRight: 0 },
  words: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: space.md, paddingRight: space.md },
});
