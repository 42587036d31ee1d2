import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** The first screen has nothing to go back to. */
  root?: boolean;
  /** Where Back stays within the screen. */
  onBack?: () => void;
  /** Sits at the right. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, root, onBack, children }: Props) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <Row gap={space.xs} style={[styles.header, { marginTop: top }, root && styles.root]}>
      {!root && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.titles}>
        <Text role="heading" variant="title" weight="bold" maxScale={1.3} numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="hint" color={colors.secondary} maxScale={1.3} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.button, paddingHorizontal: space.xs },
  root: { paddingLeft: space.xl },
  titles: { flex: 1, paddingVertical: space.sm },
});
