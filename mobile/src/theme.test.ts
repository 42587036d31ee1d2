import { MODE_LOOK } from './constants/modes';
import { colors, tint, waterColor } from './theme';

const AA_TEXT = 4.5;
const AA_GRAPHICS = 3;

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [dark, light] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const surfaces = [colors.page, colors.card, colors.raised];
const { text, soft, secondary, tertiary, blue, red, heat, good, warning } = colors;
const modeColors = Object.values(MODE_LOOK).map(({ color }) => color);
const inks = new Set([
  text,
  soft,
  secondary,
  tertiary,
  blue,
  red,
  heat,
  good,
  warning,
  ...modeColors,
]);

test.each([...inks])('%s is readable on every surface and on its own tints', (ink) => {
  for (const ground of [...surfaces, tint(ink, 'fill'), tint(ink, 'selection')]) {
    expect(contrast(ink, ground)).toBeGreaterThanOrEqual(AA_TEXT);
  }
});

test.each([colors.blueFill, colors.redFill, colors.border])('text is readable on %s', (fill) => {
  expect(contrast(text, fill)).toBeGreaterThanOrEqual(AA_TEXT);
});

test('outlines and every water colour stand out from every surface', () => {
  const waterColors = Array.from({ length: 101 }, (_, celsius) => waterColor(celsius));
  for (const graphic of [colors.outline, ...waterColors]) {
    for (const ground of surfaces) {
      expect(contrast(graphic, ground)).toBeGreaterThanOrEqual(AA_GRAPHICS);
    }
  }
});

test('the water ramp passes through its stops and is clamped at both ends', () => {
  expect([5, 35, 70, 80, 95].map(waterColor)).toEqual([
    '#5E8BC4',
    '#5E8BC4',
    '#FF9F6A',
    '#F96D2B',
    '#F96D2B',
  ]);
  expect(waterColor(45)).toBe('#779DD0');
});
