import type { Device } from '@boiler/shared/contract/device';
import type { Pellets } from '@boiler/shared/contract/pellets';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { kgText } from '../../utils/format';
import { Card } from '../ui/Card';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props {
  device: Device;
  pellets: Pellets;
  action: ReactNode;
}

export function HopperCard({ device, pellets, action }: Props) {
  const { stockKg, levelPct: percent, daysLeft, source, low } = pellets;

  if (stockKg === null || percent === null) {
    return (
      <Card edge={colors.outline}>
        <Text variant="lead" weight="bold">
          {t('pellets.hopper.unknown')}
        </Text>
        <Note text={t('pellets.hopper.unknownHint')} />
        {action}
      </Card>
    );
  }

  const kg = kgText(stockKg);
  const capacity = kgText(device.hopperCapacityKg);
  return (
    <Card edge={low ? colors.warning : colors.good}>
      <Text variant="lead" weight="bold">
        {daysLeft === null
          ? t('pellets.hopper.daysUnknown')
          : t('pellets.hopper.daysLeft', { count: daysLeft })}
      </Text>
      <Row spread>
        <Text mono variant="value" weight="bold" maxScale={1.5}>
          {kg}
        </Text>
        <Text mono variant="title" weight="bold" maxScale={1.5}>
          {t('pellets.hopper.percent', { percent })}
        </Text>
      </Row>
      <View
        accessible
        role="meter"
        aria-label={t('pellets.hopper.name')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={t('pellets.hopper.spoken', { percent, kg })}
        style={styles.track}
      >
        <View style={[styles.fill, low && styles.lowFill, { width: `${percent}%` }]} />
        <View style={[styles.threshold, { left: `${device.lowPelletPct}%` }]} />
      </View>
      <Row spread>
        <Note text={t('pellets.hopper.warnsAt', { percent: device.lowPelletPct })} />
        <Note text={t(`pellets.hopper.${source ?? 'estimate'}`, { capacity })} />
      </Row>
      {low && <Note tone="warning" text={t('pellets.hopper.low')} />}
      {daysLeft === null && <Note text={t('pellets.hopper.daysUnknownHint')} />}
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 16, borderRadius: radius.block, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.block, backgroundColor: colors.heat },
  lowFill: { backgroundColor: colors.warning },
  threshold: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 4,
    marginLeft: -2,
    backgroundColor: colors.text,
    borderColor: colors.card,
    borderWidth: 1,
  },
});
