import type { Reading } from '@boiler/shared/contract/status';
import { numberWithin, type Fields } from '../network/replyValues.ts';
import { amountOf, limitOf } from './oekofen.values.ts';

/** A boiler that does not weigh its fuel shows a store of this size as full or empty for ever. */
const FACTORY_STORE_KG = 6000;
/** The largest store that the panel accepts, for a reply that does not say. */
const LARGEST_STORE_KG = 30_000;
const DAY_KG = { min: 0, max: 10_000 };

export function pelletsOf(boiler: Fields): Pick<Reading, 'pelletLevelPct' | 'burntKgToday'> {
  const burnt = (field: unknown) => numberWithin(amountOf(field), DAY_KG);
  const today = burnt(boiler.L_pellets_today ?? boiler.storage_fill_today);
  const yesterday = burnt(boiler.L_pellets_yesterday ?? boiler.storage_fill_yesterday);

  const largest = limitOf(boiler.L_storage_max, 'max') ?? LARGEST_STORE_KG;
  const size = numberWithin(amountOf(boiler.L_storage_max), { min: 1, max: largest });
  const fill = numberWithin(amountOf(boiler.L_storage_fill), { min: 0, max: largest });
  const isUntouched = size === FACTORY_STORE_KG && (fill === 0 || fill === size);

  return {
    pelletLevelPct:
      size === null || fill === null || isUntouched
        ? null
        : Math.min(100, Math.floor((fill * 100) / size)),
    burntKgToday: isUntouched && !today && !yesterday ? null : today,
  };
}
