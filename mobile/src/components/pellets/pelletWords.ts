import type { Pellets } from '@boiler/shared/contract/pellets';
import { t } from 'i18next';

/** "Pellets for 4 days", or the most that is known. Running low is said, not only coloured. */
export function supplyText({ levelPct, daysLeft, low }: Pellets): string {
  if (levelPct === null) return t('pellets.line.unknown');
  if (low) return t('pellets.line.low');
  return daysLeft === null ? t('pellets.line.known') : t('pellets.line.days', { count: daysLeft });
}
