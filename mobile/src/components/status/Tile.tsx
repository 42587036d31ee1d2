import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors, space } from '../../theme';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { textInk } from './ink';
import { useRoomyColumn } from './useRoomyColumn';

interface Props {
  name: string;
  value: string;
  /** Small words after the value, which make the tile wider than its neighbours. */
  suffix?: string;
  spoken: string;
  grey: boolean;
  onChart?: () => void;
  children?: ReactNode;
}

export function Tile({ name, value, suffix, spoken, grey, onChart, children }: Props) {
  const { t } = useTranslation();
  const { largeText } = useLayout();
  const roomy = useRoomyColumn();
  const style = [styles.tile, suffix !== undefined && !largeText && styles.wider];
  const face = (
    <>
      <Text variant="hint" color={colors.secondary} style={styles.name}>
        {name}
      </Text>
      <Row gap={space.xs} style={styles.value}>
        <Text mono variant={roomy ? 'title' : 'lead'} weight="bold" color={textInk(grey)}>
          {value}
        </Text>
        {suffix !== undefined && (
          <Text variant="caption" weight="medium" color={colors.secondary}>
            {suffix}
          </Text>
        )}
      </Row>
      {children}
    </>
  );

  return onChart ? (
    <Touchable
      aria-label={spoken}
      accessibilityHint={t('status.chartIt')}
      onPress={onChart}
      style={style}
    >
      {face}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spoken} style={style}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 10, paddingHorizontal: 2 },
  wider: { flex: 1.45 },
  name: { textAlign: 'center' },
  value: { flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'center' },
});
