import type { HistoryPoint } from '@boiler/shared/contract/history';
import { valueIn, type Series } from '@boiler/shared/status/series';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useTempUnit } from '../../store/accountStore';
import { colors, size, space } from '../../theme';
import { textInk } from '../status/ink';
import { seriesText, spokenSeries } from '../status/wording';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

// Both take the same two lines above the chart, where no finger covers them.

interface ExtremesProps {
  points: HistoryPoint[];
  series: Series;
  stale: boolean;
}

export function Extremes({ points, series, stale }: ExtremesProps) {
  const unit = useTempUnit();
  const values = points.flatMap((point) => valueIn(point, series) ?? []);
  const said = (say: typeof seriesText) =>
    t('status.chart.extremes', {
      low: say(series, Math.min(...values), unit),
      high: say(series, Math.max(...values), unit),
    });
  return (
    <View accessible role="group" aria-label={said(spokenSeries)} style={styles.lines}>
      <Text weight="medium" color={textInk(stale, colors.soft)} maxScale={1.6}>
        {said(seriesText)}
      </Text>
      <Text variant="hint" color={colors.tertiary} maxScale={1.6}>
        {t('status.chart.touch')}
      </Text>
    </View>
  );
}

interface ReadoutProps {
  time: string;
  value: string;
  detail: string;
  onClose: () => void;
}

export function Readout({ time, value, detail, onClose }: ReadoutProps) {
  return (
    <Row>
      <View accessible style={[styles.lines, styles.besideButton]}>
        <Text weight="bold" maxScale={1.6}>
          {`${value} ${t('status.at', { moment: time })}`}
        </Text>
        <Text variant="hint" color={colors.soft} maxScale={1.6}>
          {detail}
        </Text>
      </View>
      <IconButton icon="x" label={t('common.close')} onPress={onClose} style={styles.close} />
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: { minHeight: size.target, justifyContent: 'center', gap: 2 },
  besideButton: { flex: 1 },
  close: { marginRight: -space.lg },
});
