import type { StatusSnapshot } from '@boiler/shared/contract/status';
import type { TempUnit } from '@boiler/shared/contract/user';
import { activityOf } from '@boiler/shared/status/activity';
import type { Series } from '@boiler/shared/status/series';
import { t } from 'i18next';
import { DASH, readingText, setpointText, spokenReading } from '../../utils/format';

export const percentText = (percent: number | null) =>
  percent === null ? DASH : t('status.percent', { value: Math.round(percent) });

export const spokenPercent = (percent: number | null) =>
  percent === null
    ? t('common.unknown')
    : t('status.spokenPercent', { value: Math.round(percent) });

export const seriesText = (series: Series, value: number | null, unit: TempUnit) =>
  series === 'power' ? percentText(value) : readingText(value, unit);

export const spokenSeries = (series: Series, value: number | null, unit: TempUnit) =>
  series === 'power' ? spokenPercent(value) : spokenReading(value, unit);

/** "Flue: 142 degrees Celsius, Rising", leaving out the facts that there are not. */
export const spokenFacts = (name: string, ...facts: (string | null | false)[]) =>
  t('status.named', { name, value: facts.filter(Boolean).join(', ') });

/** What the boiler is doing, in one plain sentence. A stale one is in the past tense. */
export function sentenceOf(snapshot: StatusSnapshot, unit: TempUnit, stale: boolean): string {
  const { mode, modeText, activeSetC, powerPct } = snapshot;
  if (mode === 'other' && modeText) {
    return t(stale ? 'status.ownWordsWas' : 'status.ownWords', { words: modeText });
  }
  const target = setpointText(activeSetC, unit);
  const sentence = t(`status.${stale ? 'wasDoing' : 'is'}.${activityOf(snapshot)}`, { target });
  return mode === 'work' && powerPct !== null
    ? t('status.withPower', { sentence, power: percentText(powerPct) })
    : sentence;
}
