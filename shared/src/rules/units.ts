import type { TempUnit } from '../contract/user.ts';

/** Adding 0 turns −0 into 0, which would otherwise be printed with its sign. */
export const roundTo = (value: number, decimals: number) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals + 0;

const fromCelsius = (celsius: number, unit: TempUnit) =>
  unit === 'F' ? celsius * 1.8 + 32 : celsius;

export const toCelsius = (degrees: number, unit: TempUnit) =>
  unit === 'F' ? (degrees - 32) / 1.8 : degrees;

/** A difference has no offset: 10 °C less is 18 °F less. */
export const shownDifference = (celsius: number, unit: TempUnit) =>
  roundTo(unit === 'F' ? celsius * 1.8 : celsius, 0);

/** Setpoints are whole degrees in either unit. */
export const shownSetpoint = (celsius: number, unit: TempUnit) =>
  roundTo(fromCelsius(celsius, unit), 0);

export const setpointWithUnit = (celsius: number, unit: TempUnit) =>
  `${shownSetpoint(celsius, unit)} °${unit}`;

/** Readings keep one decimal. */
export const shownReading = (celsius: number, unit: TempUnit) =>
  roundTo(fromCelsius(celsius, unit), 1);
