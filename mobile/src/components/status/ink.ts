import { colors } from '../../theme';

/** Stale data is greyed by swapping colours, so that it stays readable. */
export const textInk = (stale: boolean, color: string = colors.text) =>
  stale ? colors.secondary : color;

export const graphicInk = (stale: boolean, color: string) => (stale ? colors.outline : color);
