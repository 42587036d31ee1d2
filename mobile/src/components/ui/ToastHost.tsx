import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '../../hooks/useAnnouncement';
import { dismissToast, useToastStore, type ToastLane } from '../../store/toastStore';
import { colors, radius, size, space } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** Good news can go by unread; a failure stays long enough to be read twice. */
const TONES = {
  success: { icon: 'check-circle', color: colors.good, shownMs: 4000 },
  info: { icon: 'bell', color: colors.blue, shownMs: 8000 },
  error: { icon: 'alert-circle', color: colors.red, shownMs: 8000 },
} as const;

/** Keeps a toast above a screen's bottom buttons, and the line of text over them. */
const LIFT = size.button + 4 * space.xl;

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View aria-live="polite" style={[styles.host, { bottom: bottom + LIFT }]}>
      <ToastPill lane="news" />
      <ToastPill lane="result" />
    </View>
  );
}

function ToastPill({ lane }: { lane: ToastLane }) {
  const toast = useToastStore((toasts) => toasts[lane]);

  useEffect(() => {
    if (!toast) return;
    announce(toast.subject ? `${toast.subject}. ${toast.message}` : toast.message);
    const timer = setTimeout(() => dismissToast(lane), TONES[toast.tone].shownMs);
    return () => clearTimeout(timer);
  }, [lane, toast]);
  if (!toast) return null;

  const { tone, subject, message, action } = toast;
  const { icon, color } = TONES[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.pill, !action && styles.inert]}
    >
      <Icon name={icon} size={16} color={color} />
      <View style={styles.words}>
        {subject !== undefined && (
          <Text variant="hint" color={colors.soft}>
            {subject}
          </Text>
        )}
        <Text variant="hint" weight="bold">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          kind="quiet"
          label={action.label}
          onPress={() => {
            dismissToast(lane);
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    alignItems: 'center',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    backgroundColor: colors.raised,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  inert: { pointerEvents: 'none' },
  words: { flexShrink: 1, paddingVertical: space.lg },
});
