import { gapTargetC, type Plan } from '@boiler/shared/schedule/target';
import { wallClockAt } from '@boiler/shared/schedule/wallClock';
import { intervalsOn } from '@boiler/shared/schedule/wallTime';
import { StyleSheet, View } from 'react-native';
import { useFreshness } from '../../hooks/useFreshness';
import { useTabs } from '../../hooks/useTabs';
import { useTargetFacts } from '../../hooks/useTargetFacts';
import { useDevice } from '../../store/deviceStore';
import { useSchedule } from '../../store/scheduleStore';
import { colors, space } from '../../theme';
import { targetHeadline, targetSequel, type TargetFacts } from '../../utils/targetText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { DayBar } from './DayBar';
import { HourAxis } from './HourAxis';

const TALLEST_BLOCK = 28;

/** Why heating has the target that it has, and what comes next. */
export function TargetCard({ deviceId }: { deviceId: string }) {
  const tabs = useTabs();
  const facts = useTargetFacts(deviceId);
  const { live } = useFreshness(deviceId);
  const capabilities = useDevice(deviceId)?.capabilities;
  const days = useSchedule(deviceId, 'ch').data?.days;
  if (!facts) return null;

  const { boilerSetC: baseC, controlMode, overrides, activeSource } = facts.status;
  const { timeZone } = facts;
  const range = capabilities?.ranges.ch;
  const plan: Plan | null =
    days && range && baseC !== null
      ? { circuit: 'ch', days, baseC, range, controlMode, override: overrides.ch, timeZone }
      : null;
  // A boiler that takes no setpoint reports its own target in that place.
  const sequel = live && !capabilities?.unsupported.boilerSet ? targetSequel(facts, plan) : null;
  const isScheduled = activeSource === 'schedule' || activeSource === 'gap';
  const tab = isScheduled || activeSource === 'override' ? 'Schedules' : 'Control';
  const today = live && isScheduled && plan;

  return (
    <Card onPress={() => tabs.open(tab)} style={styles.card}>
      <Row gap={space.lg}>
        {!today && <Icon name={tab === 'Schedules' ? 'calendar' : 'sliders'} />}
        <View style={styles.words}>
          <Text weight="bold" color={live ? colors.text : colors.secondary}>
            {targetHeadline(facts)}
          </Text>
          {sequel !== null && (
            <Text variant="hint" color={colors.secondary}>
              {sequel}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" size={16} />
      </Row>
      {today && <Today plan={today} facts={facts} />}
    </Card>
  );
}

function Today({ plan, facts }: { plan: Plan; facts: TargetFacts }) {
  const { day, minute } = wallClockAt(facts.now, plan.timeZone);
  const scale = { range: plan.range, gapC: gapTargetC(plan.baseC, plan.range), unit: facts.unit };
  return (
    <>
      <DayBar
        intervals={intervalsOn(plan.days, day)}
        scale={scale}
        tallest={TALLEST_BLOCK}
        labels="caption"
        now={minute}
      />
      <HourAxis now={minute} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  words: { flex: 1 },
});
