import { t } from 'i18next';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Holds typed text, which a stray tap on the scrim must not throw away. */
  dirty?: boolean;
  children?: ReactNode;
  /** The buttons, which stay in view while the content scrolls. */
  footer?: ReactNode;
}

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, subtitle, onClose, dirty, children, footer }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const still = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dirty ? undefined : onClose}
          style={[styles.outside, { minHeight: top + size.target }]}
        />
        <View style={[styles.sheet, { paddingBottom: bottom + space.xl }]}>
          <Row style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" aria-level={2} variant="title" weight="bold" maxScale={1.5}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="hint" color={colors.secondary}>
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  // A browser puts the focus here as the sheet opens, and would draw a ring round the page.
  outside: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
  },
  header: { paddingTop: space.lg, paddingLeft: space.xl, paddingRight: space.xs },
  titles: { flex: 1, gap: 2 },
  content: { paddingHorizontal: space.xl, paddingTop: space.lg, gap: space.lg },
});
