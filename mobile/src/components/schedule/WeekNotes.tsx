import { MINUTE_MS } from '@boiler/shared/clock';
import {
  canScald,
  LEGIONELLA_SAFE_C,
  SCALDING_ABOVE_C,
  staysLukewarm,
} from '@boiler/shared/schedule/hotWater';
import { t } from 'i18next';
import { useNow } from '../../hooks/useNow';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import { clockText, setpointText } from '../../utils/format';
import { distantPlace, gapReason } from '../../utils/scheduleText';
import { Note } from '../ui/Note';

/** What the bars mean, and advice that never stands in the way of saving. */
export function WeekNotes({ editor }: { editor: WeekEditor }) {
  const { key, baseC, draft } = editor;
  const { range, gapC, unit } = editor.scale;
  const isHotWater = key.circuit === 'dhw';

  const legend: string[] = [t(`schedules.water.${key.circuit}`)];
  if (baseC !== null) {
    const why = gapReason(baseC, range, unit);
    legend.push(t('schedules.betweenIntervals', { value: setpointText(gapC, unit), why }));
  }

  return (
    <>
      <Note icon="info" text={legend.join(' ')} />
      {isHotWater && draft.days.flat().some(({ setC }) => canScald(setC, range)) && (
        <Note
          tone="warning"
          text={t('dayEditor.scalding', { value: setpointText(SCALDING_ABOVE_C, unit) })}
        />
      )}
      {isHotWater && staysLukewarm(draft.days, range) && (
        <Note
          icon="shield"
          text={t('schedules.lukewarm', { value: setpointText(LEGIONELLA_SAFE_C, unit) })}
        />
      )}
      <ZoneNote timeZone={editor.device.timeZone} />
    </>
  );
}

/** Draws nothing while the phone's clock and the boiler's agree. */
export function ZoneNote({ timeZone }: { timeZone: string }) {
  const now = useNow(MINUTE_MS);
  const place = distantPlace(timeZone, now);
  if (place === null) return null;
  return (
    <Note icon="globe" text={t('schedules.zone', { place, time: clockText(now, timeZone) })} />
  );
}
