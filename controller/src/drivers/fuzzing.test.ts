import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BoilerError } from './boilerError.ts';
import type { BoilerState } from './driver.types.ts';
import { displayedState, findSeasonItem } from './econet300/econet.menu.ts';
import { econetState } from './econet300/econet.state.ts';
import { readSystem } from './econet300/econet.system.ts';
import { FakeEconet } from './econet300/testing/fakeEconet.ts';
import { fieldsOf, parseBoilerJson } from './network/replyValues.ts';
import { oekofenState } from './oekofen/oekofen.state.ts';
import { parseSections } from './oekofen/oekofen.values.ts';
import { allReply, burningPellematic } from './oekofen/testing/fakeOekofen.ts';
import { expectWithinContract, temperaturesOf } from './testing/contract.ts';

const RUNS = { numRuns: 1000 };

function econetReplies(): string {
  const { system, alarms, curr, edits, menu, choices, structure } = new FakeEconet();
  const labels = { 1792: { special: 2 } };
  const rest = { items: menu.slice(-2), choices, structure, labels, values: { 1792: 2 } };
  return JSON.stringify({ system: { ...system, schedules: {}, alarms }, curr, edits, ...rest });
}

function parseEconet(text: string): BoilerState | undefined {
  const replies = parseBoilerJson(text);
  if (replies === undefined) return undefined;
  const { system, curr, edits, items, choices, structure, labels, values } = fieldsOf(replies);
  return econetState({
    system: readSystem(fieldsOf(system)),
    curr: fieldsOf(curr),
    knownEdits: edits,
    edits,
    values,
    alarmNames: labels,
    panelState: displayedState(values, labels, choices),
    seasonItem: findSeasonItem({ items, choices, structure }),
    hasShownFuel: true,
  });
}

function parseOekofen(text: string): BoilerState | undefined {
  const sections = parseSections(text);
  return sections && oekofenState(sections);
}

const withAlarm = () => ({
  ...burningPellematic(),
  error: { error_1: '11-01-2027 10:00:00|Ash[5050]' },
});

/** Each place in a document that holds a value, as its holder and key. */
function placesIn(node: unknown): [Record<string, unknown>, string][] {
  if (typeof node !== 'object' || node === null) return [];
  const holder = node as Record<string, unknown>;
  return Object.keys(holder).flatMap((key) => [[holder, key], ...placesIn(holder[key])]);
}

function withReplaced(text: string, replacements: [number, unknown][]): string {
  const document = JSON.parse(text);
  const places = placesIn(document);
  for (const [position, value] of replacements) {
    const [holder, key] = places[position % places.length]!;
    holder[key] = value;
  }
  return JSON.stringify(document);
}

const position = fc.noBias(fc.nat());
const notANumber = fc.constantFrom(null, '', ' ', 'n/a', 'constructor', '1,5', [], {}, [7], true);
const oddValue = fc.oneof(
  notANumber,
  fc.jsonValue({ maxDepth: 2 }),
  fc.integer({ min: -300, max: 2000 }),
  fc.double({ min: -200, max: 200, noNaN: true }),
  fc.constantFrom(-32768, 32765, 32767, 2 ** 31, 1e308, -0.01, 'x'.repeat(2000)),
);

describe.each([
  ['ecoNET300', econetReplies(), parseEconet],
  ['ÖkoFEN', allReply(withAlarm()), parseOekofen],
  ['bare ÖkoFEN', allReply(withAlarm(), 'bare'), parseOekofen],
])('a damaged %s reply', (_, intact, parse) => {
  /** A refusal is fine. Any other error is a crash. */
  function attempt(text: string): BoilerState | undefined {
    try {
      return parse(text);
    } catch (error) {
      if (error instanceof BoilerError) return undefined;
      throw error;
    }
  }

  function expectValidOrRefused(text: string) {
    const state = attempt(text);
    if (!state) return;
    expectWithinContract(state);
    expect(state.description.capabilities.ranges.ch?.min ?? 45).toBeGreaterThanOrEqual(45);
  }

  it('is valid or refused, whatever its values are', () => {
    const replacements = fc.array(fc.tuple(position, oddValue), { maxLength: 12 });
    fc.assert(
      fc.property(replacements, (each) => expectValidOrRefused(withReplaced(intact, each))),
      RUNS,
    );
  });

  it('is valid or refused, whatever is spliced into its text', () => {
    const junk = fc.string({ unit: fc.constantFrom(...'"\\{}[]:,.-09e\n\0ü'), maxLength: 4 });
    fc.assert(
      fc.property(position, fc.nat(20), junk, (at, removed, inserted) => {
        const start = at % intact.length;
        expectValidOrRefused(intact.slice(0, start) + inserted + intact.slice(start + removed));
      }),
      RUNS,
    );
  });

  it('is never taken when it is cut short', () => {
    for (let length = 0; length < intact.length; length++) {
      expect(attempt(intact.slice(0, length))).toBeUndefined();
    }
  });

  it('gains no number from values that are not numbers', () => {
    const numbersOf = (state: BoilerState) => {
      const { powerPct, pelletLevelPct, burntKgToday } = state.reading;
      return [...temperaturesOf(state), powerPct, pelletLevelPct, burntKgToday, state.burnRateKgH];
    };
    const real = [null, ...numbersOf(parse(intact)!)];
    fc.assert(
      fc.property(fc.array(fc.tuple(position, notANumber), { maxLength: 12 }), (each) => {
        const state = attempt(withReplaced(intact, structuredClone(each)));
        for (const number of state ? numbersOf(state) : []) expect(real).toContain(number);
      }),
      RUNS,
    );
  });
});
