import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useFreshness } from '../../hooks/useFreshness';
import { useLayout } from '../../hooks/useLayout';
import { useTempUnit } from '../../store/accountStore';
import { alarmStore } from '../../store/alarmStore';
import { useDevice } from '../../store/deviceStore';
import { useStatus } from '../../store/statusStore';
import { colors, space } from '../../theme';
import { readingText, spokenReading } from '../../utils/format';
import { LivePill } from '../LivePill';
import { PelletSummary } from '../pellets/PelletSummary';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { AlarmState } from './AlarmState';
import { Gauge } from './Gauge';
import { graphicInk, textInk } from './ink';
import { ModePill } from './ModePill';
import { spokenFacts } from './wording';

/** A boiler in the list. It has no label of its own, so that a screen reader says all that it shows. */
export function DeviceCard({ deviceId, onPress }: { deviceId: string; onPress: () => void }) {
  const { largeText } = useLayout();
  const unit = useTempUnit();
  const stale = !useFreshness(deviceId).live;
  const device = useDevice(deviceId);
  const { data: snapshot, failure } = useStatus(deviceId);
  const hasAlarms = alarmStore.useSelected([deviceId], (alarms) => Boolean(alarms?.length));

  const isWell = !hasAlarms && snapshot?.mode !== 'alarm';
  const celsius = snapshot?.boilerTempC ?? null;
  const water = t('status.series.boiler');

  return (
    <Card onPress={onPress} edge={graphicInk(stale, isWell ? colors.good : colors.red)}>
      <Row spread>
        <Text
          variant="title"
          weight="bold"
          maxScale={1.5}
          style={largeText ? styles.ownLine : styles.name}
        >
          {device?.name}
        </Text>
        <Row gap={space.sm}>
          <LivePill deviceId={deviceId} />
          <Icon name="chevron-right" />
        </Row>
      </Row>
      {snapshot ? (
        <View>
          <Row spread>
            <Row
              role="group"
              aria-label={spokenFacts(water, spokenReading(celsius, unit))}
              style={styles.reading}
            >
              <Text mono variant="value" weight="bold" color={textInk(stale)} maxScale={1.5}>
                {readingText(celsius, unit)}
              </Text>
              <Text variant="hint" color={colors.secondary}>
                {water}
              </Text>
            </Row>
            <ModePill mode={snapshot.mode} stale={stale} />
          </Row>
          <Gauge
            reachedC={celsius && Math.floor(celsius)}
            targetC={snapshot.activeSetC}
            stale={stale}
          />
        </View>
      ) : (
        <Note
          text={
            failure?.message ?? t(snapshot === null ? 'status.waiting.title' : 'common.loading')
          }
        />
      )}
      <Divider />
      <Row spread>
        <AlarmState deviceId={deviceId} stale={stale} mode={snapshot?.mode} />
        <PelletSummary deviceId={deviceId} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  ownLine: { width: '100%' },
  reading: { flexShrink: 1, flexWrap: 'wrap', alignItems: 'baseline' },
});
