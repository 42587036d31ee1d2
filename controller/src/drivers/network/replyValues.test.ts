import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_REPLY_BYTES } from './httpLine.ts';
import { localTimeOf, numberOf, parseBoilerJson, textOf } from './replyValues.ts';

describe('JSON from a boiler', () => {
  it('is read as any parser would read it, when it is valid', () => {
    fc.assert(
      fc.property(fc.json(), (json) => {
        expect(parseBoilerJson(json)).toEqual(JSON.parse(json));
      }),
    );
  });

  it.each([
    ['["Tryb ""LATO""", ""]', ['Tryb "LATO"', '']],
    ['["""LATO"" mode"]', ['"LATO" mode']],
    ['{\n"a": "two\r\nlines"\n}', { a: 'two  lines' }],
  ])('is mended: %s', (text, value) => {
    expect(parseBoilerJson(text)).toEqual(value);
  });

  it.each(['"', '\\"', '\\', '[', '{"a":'])(
    'is given up on when it is the longest run of %s',
    (part) => {
      const text = `{"a":"${part.repeat(MAX_REPLY_BYTES / part.length)}`;

      expect(parseBoilerJson(text)).toBeUndefined();
    },
  );
});

describe('a value from a boiler', () => {
  it.each([null, '', ' ', true, [], [5], '07:00-10:00', '0x10', '1e3'])(
    '%j is no number',
    (value) => {
      expect(numberOf(value)).toBeNull();
    },
  );

  it('cannot carry control characters to a terminal', () => {
    expect(textOf('Alarm 5\\nNo\u001b[2J\n fuel ', 60)).toBe('Alarm 5 No [2J fuel');
  });

  it.each(['2027-02-30T10:00:00', '2027-01-11T10:00:00Z', '0000-00-00T00:00:00', ''])(
    '"%s" is no time on its clock',
    (text) => expect(localTimeOf(text)).toBeNull(),
  );
});
