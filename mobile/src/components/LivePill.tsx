import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useFreshness, useLastReadingAt } from '../hooks/useFreshness';
import { useClockStore } from '../store/clockStore';
import { colors, radius } from '../theme';
import { spanText } from '../utils/format';
import { Pill } from './ui/Pill';

/** Whether the readings are live, and their age. It ticks by itself, so nothing around it has to. */
export function LivePill({ deviceId }: { deviceId: string }) {
  const freshness = useFreshness(deviceId);
  const readAt = useLastReadingAt(deviceId);
  const age = useClockStore(({ now }) => (readAt === null ? null : spanText(now - readAt)));
  const state = t(`freshness.pill.${freshness.state}`);

  return (
    <Pill
      accessible
      role="timer"
      aria-label={age ? t('freshness.spoken', { state, age }) : state}
      mono
      maxScale={1.2}
      color={freshness.live ? colors.good : colors.secondary}
      mark={<View style={[styles.dot, freshness.live && styles.lit]} />}
      text={age ? t('freshness.withAge', { state, age }) : state}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 8,
    height: 8,
    borderWidth: 1.5,
    borderRadius: radius.pill,
    borderColor: colors.secondary,
  },
  lit: { borderColor: colors.good, backgroundColor: colors.good },
});
