import { SAMPLE_INSTANT } from '@boiler/shared/testing/samples';
import fc, { type Arbitrary } from 'fast-check';
import type { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;
/** Values that mean something to the server under test, by the name of their field. */
export type Known = Record<string, unknown[]>;

const NOW = Date.parse(SAMPLE_INSTANT);

const ODD_NUMBERS = [0, -1, 0.1, 5e-324, 1e-50, 2 ** 31, 2 ** 53 - 1, -(2 ** 53), 1e39, 1.7e308];
const ODD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'Żar 🔥', 'a\nb', '"\\', "'; --", '{1,2}', '%', '%00'],
  ...['__proto__', 'constructor', 'null', '-1', '1e400', '9'.repeat(30), 'x'.repeat(3000)],
];
const DATES = [
  '0000-01-01',
  '0001-01-01',
  '0099-12-31',
  '1969-12-31',
  '2027-01-10',
  '2027-01-11',
  '2027-01-12',
  '9999-12-31',
];
const TIMES = ['T00:00:00+23:59', 'T12:00:00Z', 'T23:59:59.9999999-23:59'];

const FORMATS: Record<string, Arbitrary<string>> = {
  uuid: fc.noBias(fc.uuid({ version: 4 })),
  date: fc.constantFrom(...DATES, '2027-02-30'),
  'date-time': fc.constantFrom(...DATES.flatMap((date) => TIMES.map((time) => date + time))),
  // No host, so that there is nowhere for the server to call.
  uri: fc.constantFrom('about:blank', 'data:,\ud800', 'x:%00'),
};

export const oddText = fc.constantFrom(...ODD_TEXTS);
const anything = fc.oneof(oddText, fc.constantFrom(...ODD_NUMBERS, null, true, [], [[]], {}));

function numbers({ type, minimum = -1.7e308, maximum = 1.7e308 }: JsonSchema) {
  const fits = (n: number) => n >= minimum && n <= maximum && (type === 'number' || n % 1 === 0);
  return fc.constantFrom(...[minimum, maximum, 1, 15, 60, NOW, ...ODD_NUMBERS].filter(fits));
}

function texts({ format = '', pattern, minLength = 0, maxLength = 300 }: JsonSchema) {
  if (FORMATS[format]) return FORMATS[format];
  if (pattern && !format) return fc.stringMatching(new RegExp(pattern));
  return oddText.map((text) => text.padEnd(minLength, 'x').slice(0, maxLength));
}

/** Values at the edges of what the schema allows. One part in `oddOneIn` is anything at all. */
function fromSchema(root: JsonSchema, known: Known, oddOneIn: number): Arbitrary<unknown> {
  const part = (schema: unknown, name = ''): Arbitrary<unknown> =>
    fc.oneof(
      { arbitrary: fitting(schema as JsonSchema), weight: known[name] ? 1 : oddOneIn },
      {
        arbitrary: fc.constantFrom(...(known[name] ?? [null])),
        weight: known[name] ? oddOneIn : 0,
      },
      { arbitrary: anything, weight: 1 },
    );

  function objects({ properties, required = [], ...rest }: JsonSchema) {
    const names = (rest.propertyNames as JsonSchema | undefined)?.enum ?? [];
    const fields =
      properties ?? Object.fromEntries(names.map((n) => [n, rest.additionalProperties]));
    const model = Object.entries(fields).map(([name, field]) => [name, part(field, name)]);
    return fc.record<Record<string, unknown>>(Object.fromEntries(model), {
      requiredKeys: required,
      noNullPrototype: true,
    });
  }

  function fitting(schema: JsonSchema): Arbitrary<unknown> {
    const { type, allOf, anyOf = schema.oneOf, minItems = 0, maxItems = 3 } = schema;
    if ('const' in schema) return fc.constant(schema.const);
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (anyOf) return fc.oneof(...anyOf.map(fitting));
    if (allOf) return fc.tuple(...allOf.map(fitting)).map((parts) => Object.assign({}, ...parts));
    if (type === 'object') return objects(schema);
    if (type === 'string') return texts(schema);
    if (type === 'number' || type === 'integer') return numbers(schema);
    if (type === 'boolean') return fc.boolean();
    if (type === 'null') return fc.constant(null);
    if (type !== 'array') return anything;
    const maxLength = Math.min(maxItems, minItems + 2);
    return fc.array(part(schema.items), { minLength: minItems, maxLength });
  }

  return fc.noBias(part(root));
}

/** Seeded samples, of which some are valid throughout and some are not. */
export const samplesOf = (schema: JsonSchema, known: Known, count: number): unknown[] =>
  fc.sample(fc.oneof(fromSchema(schema, known, 1000), fromSchema(schema, known, 8)), count);
