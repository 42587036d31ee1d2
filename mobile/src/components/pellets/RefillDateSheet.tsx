import { MINUTE_MS } from '@boiler/shared/clock';
import type { Device } from '@boiler/shared/contract/device';
import { instantIn } from '@boiler/shared/rules/calendar';
import { wallClockAt } from '@boiler/shared/schedule/wallClock';
import { t } from 'i18next';
import { useNow } from '../../hooks/useNow';
import { calendarText, dayText } from '../../utils/format';
import { EditSheet } from '../EditSheet';
import { ChoiceRow } from '../ui/ChoiceRow';
import { RowGroup } from '../ui/RowGroup';
import { dateSchema } from './refillSchemas';

const RECENT_DAYS = 5;

/** A date as `YYYY-MM-DD`. Left undefined it is today, even in a form that stays open past midnight. */
export type RefillDate = string | undefined;

export const refillDateText = (date: RefillDate, now: number, timeZone: string) =>
  dayText(date ? instantIn(timeZone, date, 12) : now, now, timeZone);

interface Props {
  device: Device;
  date: RefillDate;
  onChoose: (date: RefillDate) => void;
  onClose: () => void;
}

export function RefillDateSheet({ device, date, onChoose, onClose }: Props) {
  const now = useNow(MINUTE_MS);
  const today = wallClockAt(now, device.timeZone).date;
  const dateBefore = (days: number) => calendarText(today - days, 'yyyy-MM-dd');
  const recent = Array.from({ length: RECENT_DAYS }, (_, days) =>
    days === 0 ? undefined : dateBefore(days),
  );

  return (
    <EditSheet
      title={t('pellets.refill.date')}
      label={t('pellets.refill.earlierDate')}
      initialText={recent.includes(date) ? '' : date}
      placeholder={dateBefore(RECENT_DAYS)}
      schema={dateSchema(device, now)}
      submitLabel={t('pellets.refill.useDate')}
      onSave={onChoose}
      onClose={onClose}
    >
      <RowGroup role="radiogroup">
        {recent.map((option) => (
          <ChoiceRow
            key={option ?? 'today'}
            label={refillDateText(option, now, device.timeZone)}
            chosen={option === date}
            onChoose={() => {
              onChoose(option);
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </EditSheet>
  );
}
