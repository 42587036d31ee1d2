export const colors = {
  page: '#0F172A',
  card: '#1B2336',
  raised: '#243044',
  border: '#334155',
  /** The edge of a control, and every graphic that shows stale data. */
  outline: '#6B7A92',
  scrim: 'rgba(0, 0, 0, 0.6)',

  text: '#F8FAFC',
  soft: '#CBD5E1',
  /** Also the text of stale data, which is greyed by colour and never by opacity. */
  secondary: '#94A3B8',
  tertiary: '#8C9BB1',

  blue: '#60A5FA',
  blueFill: '#2563EB',
  red: '#F87171',
  redFill: '#DC2626',
  heat: '#FF9F6A',
  good: '#22C55E',
  warning: '#F59E0B',
  lavender: '#A5B4FC',
  cyan: '#06B6D4',
} as const;

export const space = { xs: 4, sm: 6, md: 8, lg: 12, xl: 16, xxl: 24 } as const;

export const radius = { block: 4, chip: 8, control: 10, card: 12, pill: 20 } as const;

export const size = {
  target: 44,
  button: 48,
  row: 52,
  pill: 26,
  edge: 4,
  /** From this window width, screens use two columns. */
  wide: 700,
  /** A single column grows no wider than this. */
  column: 560,
} as const;

export const typeScale = {
  caption: { fontSize: 11, lineHeight: 16 },
  hint: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 20 },
  lead: { fontSize: 17, lineHeight: 24 },
  title: { fontSize: 20, lineHeight: 26 },
  value: { fontSize: 32, lineHeight: 40 },
  hero: { fontSize: 64, lineHeight: 64 },
} as const;

/** Inter is for words and JetBrains Mono for values. */
export const typefaces = {
  words: { regular: 'Inter_400Regular', medium: 'Inter_500Medium', bold: 'Inter_600SemiBold' },
  values: {
    regular: 'JetBrainsMono_400Regular',
    medium: 'JetBrainsMono_600SemiBold',
    bold: 'JetBrainsMono_600SemiBold',
  },
} as const;

function mix(from: string, to: string, share: number): string {
  const channel = (hex: string, at: number) => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) =>
    Math.round(channel(from, at) * (1 - share) + channel(to, at) * share),
  );
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

const TINT_SHARES = { fill: 0.08, selection: 0.12, gap: 0.17, invalid: 0.22, border: 0.36 };

/** A colour mixed into the card's. It is opaque, so its contrast does not depend on what lies below. */
export const tint = (color: string, strength: keyof typeof TINT_SHARES) =>
  mix(colors.card, color, TINT_SHARES[strength]);

const WATER_RAMP = [
  [35, '#5E8BC4'],
  [55, '#8FAEDC'],
  [60, '#EBCDB0'],
  [65, '#F9B98A'],
  [70, '#FF9F6A'],
  [75, '#FF8547'],
  [80, '#F96D2B'],
] as const;

/** The colour of water at this temperature, from cold blue to hot orange. */
export function waterColor(celsius: number): string {
  const below = WATER_RAMP.findLast(([stop]) => stop <= celsius) ?? WATER_RAMP[0];
  const above = WATER_RAMP.find(([stop]) => stop > celsius) ?? below;
  if (above === below) return below[1];
  return mix(below[1], above[1], (celsius - below[0]) / (above[0] - below[0]));
}
