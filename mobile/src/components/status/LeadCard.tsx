import { MODE_LOOK } from '../../constants/modes';
import { useTempUnit } from '../../store/accountStore';
import { alarmStore } from '../../store/alarmStore';
import { statusStore } from '../../store/statusStore';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { AlarmState } from './AlarmState';
import { BoilerReading } from './BoilerReading';
import { graphicInk, textInk } from './ink';
import { ModeButton } from './ModeButton';
import type { ChartingProps, PartProps } from './status.types';
import { sentenceOf } from './wording';

function Sentence({ deviceId, stale }: PartProps) {
  const unit = useTempUnit();
  const sentence = statusStore.useSelected(
    [deviceId],
    (snapshot) => snapshot && sentenceOf(snapshot, unit, stale),
  );
  return (
    <Text role="heading" aria-level={2} variant="lead" weight="bold" color={textInk(stale)}>
      {sentence}
    </Text>
  );
}

/** Answers first whether all is well, then what the boiler is doing, then how far it has got. */
export function LeadCard({ onChart, ...part }: ChartingProps) {
  const { deviceId, stale } = part;
  const { mode, since } = statusStore.useSelected([deviceId], (snapshot) => ({
    mode: snapshot?.mode ?? 'other',
    since: snapshot?.modeSince ?? null,
  }));
  const hasAlarms = alarmStore.useSelected([deviceId], (alarms) => Boolean(alarms?.length));
  // The alarm card above has then said it all. A boiler that burns on through an alarm keeps its sentence.
  const isExplained = hasAlarms && mode === 'alarm';

  return (
    <Card edge={graphicInk(stale || isExplained, MODE_LOOK[mode].color)}>
      {!isExplained && (
        <>
          <Row spread>
            <ModeButton mode={mode} since={since} {...part} />
            {!hasAlarms && <AlarmState mode={mode} {...part} />}
          </Row>
          <Sentence {...part} />
        </>
      )}
      <BoilerReading onChart={onChart} {...part} />
    </Card>
  );
}
