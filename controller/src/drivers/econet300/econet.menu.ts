import { fieldsOf, itemsOf, numberOf, textOf, type Fields } from '../network/replyValues.ts';

/** The numbered values that mean the same on every model. */
export const IDS = {
  ch: 1280,
  dhw: 1281,
  displayedState: 1792,
  hotWaterMode: 2048,
  season: 2049,
} as const;

const CHOICE_UNIT = 31;
const PARAMETER_ROW = 1;

/** Winter and summer as the first two choices, in the panel's language. */
const SEASON_WORDS = ['winter|summer', 'winter|sommer', 'zima|lato', 'zima|léto', 'зима|лято'];

interface Menu {
  /** `rmParamsData` */
  items: unknown;
  /** `rmParamsEnums` */
  choices: unknown;
  /** `rmStructure` */
  structure: unknown;
}

const choiceList = (choices: unknown, index: unknown) =>
  fieldsOf(itemsOf(choices)[numberOf(index) ?? -1]);

function isSeasonChoice(item: Fields, choices: unknown): boolean {
  const { values, first } = choiceList(choices, item.offset);
  const words = itemsOf(values)
    .slice(0, 2)
    .map((word) => textOf(word, 20)?.toLowerCase());
  return item.unit === CHOICE_UNIT && first === 0 && SEASON_WORDS.includes(words.join('|'));
}

/**
 * The menu position of summer mode. It differs by model, and a guess would change some other
 * setting, so it is null unless exactly one item fits and the owner may edit it.
 */
export function findSeasonItem({ items, choices, structure }: Menu): number | null {
  const [found, another] = itemsOf(items)
    .map((item, index) => ({ item: fieldsOf(item), index }))
    .filter(({ item }) => isSeasonChoice(item, choices));
  if (!found || another) return null;

  const { item, index } = found;
  const takesBoth = item.minv === 0 && (item.maxv === 1 || item.maxv === 2);
  const isRestricted = itemsOf(structure)
    .map(fieldsOf)
    .some(
      (row) => row.type === PARAMETER_ROW && row.index === index && (row.pass_index || row.lock),
    );
  return item.edit === true && takesBoth && !isRestricted ? index : null;
}

/** The state as the panel words it: a position in a list that each model has for itself. */
export function displayedState(values: unknown, labels: unknown, choices: unknown): string | null {
  const position = numberOf(fieldsOf(values)[IDS.displayedState]);
  const list = choiceList(choices, fieldsOf(fieldsOf(labels)[IDS.displayedState]).special);
  if (position === null) return null;
  return textOf(itemsOf(list.values)[position - (numberOf(list.first) ?? 0)], 120);
}
