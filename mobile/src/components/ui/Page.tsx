import type { ReactNode, Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '../../theme';

interface Props extends ScrollViewProps {
  header?: ReactNode;
  /** The main action, which stays in reach while the content scrolls. */
  footer?: ReactNode;
  /** Uses the whole width of a tablet, for content that lays out its own columns. */
  fullWidth?: boolean;
  ref?: Ref<ScrollView>;
}

/** A screen's or a tab's scrolling column of cards, clear of the keyboard and the home bar. */
export function Page({ header, footer, fullWidth, contentContainerStyle, ...scroll }: Props) {
  const clearOfHomeBar = { paddingBottom: useSafeAreaInsets().bottom + space.xl };
  const column = [styles.column, !fullWidth && styles.narrow];

  return (
    <View style={styles.page}>
      {header}
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        // A page of plain text must still scroll by keyboard.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={[
          column,
          styles.content,
          !footer && clearOfHomeBar,
          contentContainerStyle,
        ]}
        {...scroll}
      />
      {footer && (
        <View style={styles.footer}>
          <View style={[column, clearOfHomeBar]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    gap: space.lg,
  },
  narrow: { maxWidth: size.column },
  content: { flexGrow: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
});
