import type { History } from '@boiler/shared/contract/history';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { MODE_LOOK } from '../../constants/modes';
import { colors, space } from '../../theme';
import { graphicInk } from '../status/ink';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { alarmMarkAt, TARGET_DASHES } from './Drawing';
import { BAND_HEIGHTS, modesIn } from './ModeBand';

const SWATCH = { width: 10, height: 18 };

function Key({ name, ...swatch }: PathProps & { name: string }) {
  return (
    <Row gap={space.xs}>
      <Svg {...SWATCH}>
        <Path {...swatch} />
      </Svg>
      <Text variant="caption" color={colors.secondary}>
        {name}
      </Text>
    </Row>
  );
}

const blockOf = (height: number) => `M0 ${(SWATCH.height - height) / 2}h10v${height}H0Z`;

interface Props {
  history: History;
  hasTarget: boolean;
  hasOutage: boolean;
  stale: boolean;
}

/** Names only what the chart now holds. */
export const Legend = memo(function Legend({ history, hasTarget, hasOutage, stale }: Props) {
  return (
    <Row aria-hidden gap={space.lg} style={styles.legend}>
      {hasTarget && (
        <Key
          name={t('status.chart.target')}
          d="M0 9h10"
          stroke={graphicInk(stale, colors.soft)}
          strokeDasharray={TARGET_DASHES}
        />
      )}
      {modesIn(history)
        .reverse()
        .map((mode) => (
          <Key
            key={mode}
            name={t(`common.mode.${mode}`)}
            d={blockOf(BAND_HEIGHTS[mode])}
            fill={graphicInk(stale, MODE_LOOK[mode].color)}
          />
        ))}
      {history.alarms.length > 0 && (
        <Key
          name={t('status.chart.alarmMark')}
          d={alarmMarkAt(5)}
          transform="translate(0 5)"
          fill={graphicInk(stale, colors.red)}
        />
      )}
      {hasOutage && (
        <Key
          name={t('status.chart.noData')}
          d={blockOf(10)}
          fill={colors.raised}
          stroke={colors.outline}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', rowGap: 2 },
});
