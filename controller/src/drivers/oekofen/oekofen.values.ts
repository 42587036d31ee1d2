import {
  fieldsOf,
  isFields,
  numberOf,
  parseBoilerJson,
  switchOf,
  temperatureOf,
  type Fields,
  type Thermometer,
} from '../network/replyValues.ts';

/** Without metadata, temperatures are in tenths and all else is in whole units. */
export const TENTHS = 0.1;
const NO_VALUE = new Set([-32768, 32765, 32766, 32767]);

/** The reply's sections, or undefined. Firmware 4.02 leaves one key's closing quote out. */
export function parseSections(text: string): Fields | undefined {
  const sections = parseBoilerJson(text.replaceAll('"L_statetext:', '"L_statetext":'));
  return isFields(sections) ? sections : undefined;
}

export const hasMetadata = (sections: Fields) =>
  Object.values(sections).some((section) => Object.values(fieldsOf(section)).some(isFields));

/** Sections exist only for fitted equipment, and their numbers can have gaps. */
export function firstSectionName(sections: Fields, kind: 'pe' | 'hk' | 'ww' | 'pu') {
  return [1, 2, 3, 4, 5, 6].map((n) => `${kind}${n}`).find((name) => isFields(sections[name]));
}

export function firstSection(sections: Fields, kind: 'pe' | 'hk' | 'ww' | 'pu'): Fields {
  const name = firstSectionName(sections, kind);
  return name ? fieldsOf(sections[name]) : {};
}

/** A field is either its value or an object that describes it. Both occur in one reply. */
export const rawOf = (field: unknown) => (isFields(field) ? field.val : field);

export function rawNumberOf(field: unknown): number | null {
  const number = numberOf(rawOf(field));
  return number === null || NO_VALUE.has(number) ? null : number;
}

export function factorOf(field: unknown, usual: number): number | null {
  const { factor = usual } = fieldsOf(field);
  const number = numberOf(factor);
  return number !== null && number > 0 ? number : null;
}

function scale(raw: unknown, factor: number | null): number | null {
  const number = rawNumberOf(raw);
  // Dividing keeps 550 tenths at exactly 55, which multiplying does not.
  return number === null || factor === null ? null : number / (1 / factor);
}

export const amountOf = (field: unknown, usualFactor = 1) =>
  scale(field, factorOf(field, usualFactor));

/** A limit from the field's metadata; null where it states none. */
export const limitOf = (field: unknown, limit: 'min' | 'max', usualFactor = 1) =>
  scale(fieldsOf(field)[limit], factorOf(field, usualFactor));

export const celsiusOf = (field: unknown, thermometer: Thermometer) =>
  temperatureOf(amountOf(field, TENTHS), thermometer);

export const isOn = (field: unknown) => switchOf(rawOf(field));
