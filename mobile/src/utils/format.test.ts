import '../text/i18n';
import { clockText, dayText, momentText, readingText, setpointText, spanText } from './format';

const NOW = Date.parse('2027-01-10T23:30:00Z');

test('a missing value is a dash and never a zero', () => {
  expect(readingText(null, 'C')).toBe('—');
  expect(setpointText(null, 'F')).toBe('—');
  expect(readingText(0, 'C')).toBe('0.0°');
  expect(readingText(-0.02, 'C')).toBe('0.0°');
});

test('times and days follow the boiler’s zone', () => {
  const evening = '2027-01-10T20:00:00Z';
  expect(clockText(NOW, 'Europe/Warsaw')).toBe('00:30');
  expect(dayText(evening, NOW, 'Europe/Warsaw')).toBe('Yesterday');
  expect(dayText(evening, NOW, 'Europe/Lisbon')).toBe('Today');
  expect(dayText('2026-12-24T12:00:00Z', NOW, 'Europe/Lisbon')).toBe('24 Dec 2026');
});

test('a moment names its day only when that is not today', () => {
  expect(momentText('2027-01-10T23:10:00Z', NOW, 'Europe/Warsaw')).toBe('00:10');
  expect(momentText('2027-01-09T15:48:00Z', NOW, 'Europe/Warsaw')).toBe('Sat 16:48');
  expect(momentText('2027-01-04T15:48:00Z', NOW, 'Europe/Warsaw')).toBe('4 Jan 16:48');
});

test.each([
  [-500, '0 s'],
  [59_999, '59 s'],
  [28 * 60_000, '28 min'],
  [125 * 60_000, '2 h 5 min'],
  [47.5 * 3_600_000, '47 h'],
  [72 * 3_600_000, '3 days'],
])('%i ms reads as %s', (durationMs, text) => {
  expect(spanText(durationMs)).toBe(text);
});
