import { HOUR_MS, MINUTE_MS, toInstant } from '@boiler/shared/clock';
import type { Range } from '@boiler/shared/contract/limits';
import { proposedOverrideC, type OverrideKind } from '@boiler/shared/schedule/override';
import { instantOf, wallClockAt } from '@boiler/shared/schedule/wallClock';
import { t } from 'i18next';
import { useState } from 'react';
import { useBusy } from '../../hooks/useSubmit';
import { useNow } from '../../hooks/useNow';
import { useOverride } from '../../hooks/useOverride';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import { sendCommand } from '../../store/commandStore';
import { statusStore } from '../../store/statusStore';
import { outcomeText } from '../../utils/commandOutcome';
import { momentText, setpointText, spokenSetpoint } from '../../utils/format';
import { overrideName } from '../../utils/scheduleText';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { Segmented } from '../ui/Segmented';
import { Sheet } from '../ui/Sheet';
import { HomecomingPicker } from './HomecomingPicker';
import { StepperRow } from './StepperRow';
import { ZoneNote } from './WeekNotes';

const BOOST_HOURS = [1, 2, 3];
const USUAL_HOMECOMING = { inDays: 3, minute: 16 * 60 };

interface Props {
  editor: WeekEditor;
  kind: OverrideKind;
  limits: Range;
  onClose: () => void;
}

/** Sets up a Boost or an Away. It stays open, with its values, until the controller accepts. */
export function OverrideSheet({ editor, kind, limits, onClose }: Props) {
  const { deviceId, circuit } = editor.key;
  const { timeZone } = editor.device;
  const { unit } = editor.scale;
  const now = useNow(MINUTE_MS);
  const today = wallClockAt(now, timeZone).date;
  const boilerOn = statusStore.useSelected([deviceId], (status) => status?.boilerOn);
  const { override: running } = useOverride(editor.key);

  const [setC, setSetC] = useState(proposedOverrideC(kind, editor.startingC, limits));
  const [hours, setHours] = useState(1);
  const [homecoming, setHomecoming] = useState(USUAL_HOMECOMING);
  const [failure, setFailure] = useState<string | null>(null);
  const until =
    kind === 'boost'
      ? now + hours * HOUR_MS
      : instantOf(today + homecoming.inDays, homecoming.minute, timeZone);
  const hasPassed = until <= now;
  const value = setpointText(setC, unit);

  const start = useBusy(async () => {
    setFailure(null);
    const payload = { circuit, setC, until: toInstant(until), kind };
    const action = { type: 'override', payload } as const;
    const outcome = await sendCommand(deviceId, action);
    // The sheet lies over the toast, so a failure is repeated here.
    if (outcome.state === 'accepted') onClose();
    else setFailure(outcomeText(action, outcome, unit));
  });

  return (
    <Sheet
      title={t(`schedules.override.title.${kind}.${circuit}`)}
      subtitle={t('schedules.override.about')}
      onClose={onClose}
      footer={
        <Button
          label={t('schedules.override.start', { value, time: momentText(until, now, timeZone) })}
          disabled={editor.readOnly || hasPassed}
          {...start}
        />
      }
    >
      <StepperRow
        name={t('schedules.override.temperature')}
        text={value}
        spoken={spokenSetpoint(setC, unit)}
        value={setC}
        {...limits}
        onStep={(direction) => setSetC(setC + direction)}
      />
      {kind === 'boost' ? (
        <Segmented
          label={t('schedules.override.boostLength')}
          segments={BOOST_HOURS.map((count) => ({
            value: count,
            label: t('schedules.override.hours', { count }),
          }))}
          value={hours}
          onChange={setHours}
        />
      ) : (
        <HomecomingPicker today={today} value={homecoming} onChange={setHomecoming} />
      )}
      <ZoneNote timeZone={timeZone} />
      {running && (
        <Note
          tone="warning"
          text={t('schedules.override.replaces', {
            kind: overrideName(running),
            time: momentText(running.until, now, timeZone),
          })}
        />
      )}
      {boilerOn === false && <Note tone="warning" text={t('schedules.override.boilerOff')} />}
      {hasPassed && <Note tone="error" text={t('schedules.override.inThePast')} />}
      {failure !== null && <Note tone="error" text={failure} />}
    </Sheet>
  );
}
