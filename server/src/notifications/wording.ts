import type { UserNotification } from '@boiler/shared/contract/notification';
import type { TempUnit } from '@boiler/shared/contract/user';
import { setpointWithUnit, shownReading } from '@boiler/shared/rules/units';
import { wallClockAt } from '@boiler/shared/schedule/wallClock';
import { toWallTime } from '@boiler/shared/schedule/wallTime';
import type { Notice, NotifiedHint } from './notice.ts';

interface Reader {
  tempUnit: TempUnit;
  /** The boiler's zone. */
  timeZone: string;
}

type Wording = Pick<UserNotification, 'title' | 'body'>;
type NoticeOf<Kind> = Extract<Notice, { kind: Kind }>;

const say = (title: string, ...sentences: (string | false | null)[]): Wording => ({
  title,
  body: sentences.filter(Boolean).join(' '),
});

const waterIs = (celsius: number | null, unit: TempUnit) =>
  celsius !== null && `The water is at ${shownReading(celsius, unit).toFixed(1)} °${unit}.`;

function daysLeft(days: number | null) {
  if (days === null) return null;
  if (days === 0) return 'That is less than a day’s use.';
  return `That lasts about ${days} ${days === 1 ? 'day' : 'days'}.`;
}

function leftAs({ boilerOn, activeSetC }: NoticeOf<'noContact'>, unit: TempUnit): string {
  if (!boilerOn) return 'It was switched off.';
  if (activeSetC === null) return 'It was on, with no heating target.';
  return `It was left with a target of ${setpointWithUnit(activeSetC, unit)}.`;
}

function noContact(notice: NoticeOf<'noContact'>, { tempUnit, timeZone }: Reader): Wording {
  const since = toWallTime(wallClockAt(notice.lastSeenAt, timeZone).minute);
  return say(
    'No contact',
    `The boiler was last read at ${since}.`,
    leftAs(notice, tempUnit),
    notice.boilerUnreachable
      ? 'The gateway is online, but the boiler does not answer it.'
      : 'Check the power and the internet connection.',
  );
}

const HINTS: Record<NotifiedHint, (notice: NoticeOf<'hint'>, unit: TempUnit) => Wording> = {
  frostRisk: ({ boilerTempC }, unit) =>
    say(
      'Frost risk',
      'The heating is off, and it is cold enough for pipes to freeze.',
      waterIs(boilerTempC, unit),
    ),
  onButCold: ({ boilerTempC, activeSetC }, unit) =>
    say(
      'On but cold',
      waterIs(boilerTempC, unit),
      activeSetC !== null && `The target is ${setpointWithUnit(activeSetC, unit)}.`,
      'Check the pellets and the burner.',
    ),
};

export function wordingOf(notice: Notice, reader: Reader): Wording {
  switch (notice.kind) {
    case 'alarm':
      return say(
        notice.text,
        `Alarm ${notice.code}.`,
        notice.cleared ? 'It has cleared since.' : notice.advice,
      );
    case 'lowPellets':
      return say(
        'Pellets are low',
        `${notice.levelPct} % is left, about ${Math.round(notice.stockKg)} kg.`,
        daysLeft(notice.daysLeft),
      );
    case 'noContact':
      return noContact(notice, reader);
    case 'backOnline':
      return say(
        'Back online',
        'Readings are arriving again.',
        waterIs(notice.boilerTempC, reader.tempUnit),
      );
    case 'hint':
      return HINTS[notice.hint](notice, reader.tempUnit);
    case 'test':
      return say('Test notification', 'Alarms will reach you the same way.');
  }
}
