import { MINUTES_A_DAY, toWallTime } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { calendarText } from '../../utils/format';
import { Segmented } from '../ui/Segmented';
import { StepperRow } from './StepperRow';

const USUAL_DAYS_AWAY = [1, 3, 7, 14];
const MAX_DAYS_AWAY = 180;
const STEP_MINUTES = 30;

interface Homecoming {
  inDays: number;
  minute: number;
}

interface Props {
  /** The boiler's date, in days since 1970. */
  today: number;
  value: Homecoming;
  onChange: (value: Homecoming) => void;
}

/** The date and time, on the boiler's clock, at which an Away ends. */
export function HomecomingPicker({ today, value, onChange }: Props) {
  const { inDays, minute } = value;
  return (
    <>
      <Segmented
        label={t('schedules.override.awayLength')}
        segments={USUAL_DAYS_AWAY.map((count) => ({
          value: count,
          label: t('schedules.override.days', { count }),
        }))}
        value={inDays}
        onChange={(days) => onChange({ minute, inDays: days })}
      />
      <StepperRow
        name={t('schedules.override.endDate')}
        text={calendarText(today + inDays, 'EEE d MMM')}
        spoken={calendarText(today + inDays, 'EEEE d MMMM')}
        value={inDays}
        min={0}
        max={MAX_DAYS_AWAY}
        onStep={(direction) => onChange({ minute, inDays: inDays + direction })}
      />
      <StepperRow
        name={t('schedules.override.endTime')}
        text={toWallTime(minute)}
        spoken={toWallTime(minute)}
        value={minute}
        min={0}
        max={MINUTES_A_DAY - STEP_MINUTES}
        onStep={(direction) => onChange({ inDays, minute: minute + direction * STEP_MINUTES })}
      />
    </>
  );
}
