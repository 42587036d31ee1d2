import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors, space } from '../../theme';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ChartButton } from './ChartButton';
import { textInk } from './ink';
import { useRoomyColumn } from './useRoomyColumn';

interface Props {
  name: string;
  value: string;
  /** Small words after the value. */
  suffix?: string;
  /** As wide as its value needs, where equal shares of a row would be too tight. */
  snug?: boolean;
  spoken: string;
  grey: boolean;
  onChart?: () => void;
  children?: ReactNode;
}

export function Tile({ name, value, suffix, snug, spoken, grey, onChart, children }: Props) {
  const { largeText } = useLayout();
  const roomy = useRoomyColumn();
  const place = snug && !largeText ? styles.snug : styles.even;
  const face = (
    <>
      <Text variant="hint" color={colors.secondary} style={styles.name}>
        {name}
      </Text>
      <Row gap={space.xs} style={styles.value}>
        <Text
          mono
          variant={roomy ? 'title' : 'lead'}
          weight="bold"
          color={textInk(grey)}
          style={styles.digits}
        >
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
    <ChartButton spoken={spoken} onPress={onChart} place={place} style={styles.tile}>
      {face}
    </ChartButton>
  ) : (
    <View accessible role="group" aria-label={spoken} style={[styles.tile, place]}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 2, paddingVertical: 10, paddingHorizontal: 2 },
  even: { flex: 1 },
  snug: { flexGrow: 1, flexShrink: 1 },
  digits: { letterSpacing: -0.5 },
  name: { textAlign: 'center' },
  value: { flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'center' },
});
